import { savedItemEndpoints as endpoints } from "@outlend/shared/contracts/saved";
import { screen, waitFor } from "@testing-library/react-native";
import { anItemSummary } from "../server/items";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { aPage } from "../server/stores";
import { pressButton } from "../support/forms";
import { expectRetryOffered } from "../support/retry";
import { openBrowse, findOption, tick } from "./browse";

const server = memoryServerForEachTest();

const HEART = "Save Velvet mini";

function haveSaved(overrides) {
  const outfit = anItemSummary({ available: true, ...overrides });
  server.on(endpoints.list, aPage(outfit));
  server.on(endpoints.ids, { itemIds: [outfit.id] });
}

test("a heart fills before the server answers", async () => {
  server.on(endpoints.save, never);
  await openBrowse(server);

  await tick(HEART);

  expect(await screen.findByRole("checkbox", { name: HEART, checked: true })).toBeOnTheScreen();
});

test("a refused save empties the heart again, and says why", async () => {
  server.on(endpoints.save, refuse("conflict", "You've saved 500 outfits."));
  await openBrowse(server);

  await tick(HEART);

  await screen.findByText("You've saved 500 outfits.");
  expect(await screen.findByRole("checkbox", { name: HEART, checked: false })).toBeOnTheScreen();
});

test("a second tap waits for the first to be answered", async () => {
  let answerSave;
  const saving = new Promise((resolve) => (answerSave = resolve));
  server.on(endpoints.save, () => saving);
  await openBrowse(server);
  await tick(HEART);
  await screen.findByRole("checkbox", { name: HEART, checked: true });

  await tick(HEART);

  expect(server.callsTo(endpoints.remove)).toHaveLength(0);
  answerSave();
  await waitFor(() => expect(server.callsTo(endpoints.remove)).toHaveLength(1));
});

test("Saved opens from Browse and lists the saved outfits", async () => {
  haveSaved({ title: "Satin slip" });
  await openBrowse(server);

  await pressButton("Saved");

  expect(await findOption("Save Satin slip")).toBeChecked();
});

test("an outfit leaves Saved when its heart is tapped", async () => {
  haveSaved();
  await server.open("/saved");
  await screen.findByRole("checkbox", { name: HEART, checked: true });
  server.on(endpoints.list, aPage());

  await tick(HEART);

  expect(await screen.findByText("No saved outfits yet")).toBeOnTheScreen();
  expect(server.callsTo(endpoints.remove)).toHaveLength(1);
});

test("a saved outfit that its lister has paused says so", async () => {
  haveSaved({ available: false });
  await server.open("/saved");

  expect(await screen.findByText("Paused")).toBeOnTheScreen();
});

test("with nothing saved, it leads to Browse, even from Profile", async () => {
  const app = await server.open("/profile");
  await pressButton(/^Saved outfits/);

  await pressButton("Browse outfits");

  expect(app.pathname()).toBe("/");
});

test("a list that fails offers another try", async () => {
  server.on(endpoints.list, refuse("internal"));
  await server.open("/saved");

  await expectRetryOffered();
});
