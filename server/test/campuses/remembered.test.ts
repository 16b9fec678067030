import { remembered } from "../../src/models/campuses/remembered";

async function holding(first) {
  const load = jest.fn().mockResolvedValueOnce(first);
  const memory = remembered(load);
  await memory.get();
  return { load, memory };
}

test("the old value is given while a refresh is under way", async () => {
  const { load, memory } = await holding("old");
  load.mockReturnValueOnce(new Promise(() => {}));

  memory.refresh();

  expect(await memory.get()).toBe("old");
});

test("a slow refresh doesn't undo a later one", async () => {
  const { load, memory } = await holding("old");
  let finishSlow;
  load.mockReturnValueOnce(new Promise((resolve) => (finishSlow = resolve)));
  load.mockResolvedValueOnce("newest");

  const slow = memory.refresh();
  await memory.refresh();
  finishSlow("newer");
  await slow;

  expect(await memory.get()).toBe("newest");
});

test("after a failed refresh, the next use loads again", async () => {
  const { load, memory } = await holding("old");
  load.mockRejectedValueOnce(new Error("Down")).mockResolvedValueOnce("new");

  await memory.refresh();

  expect(await memory.get()).toBe("new");
});
