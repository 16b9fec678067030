import { tipFor } from "@/content/tips";

const wordsOf = (moment, reader) => {
  const { title, message } = tipFor(moment, reader);
  return `${title}. ${message}`;
};

test.each([
  { role: "borrower", under18: false },
  { role: "borrower", under18: true },
  { role: "lister", under18: false },
  { role: "lister", under18: true },
])("at handover, %j is told to inspect first and keep the code out of chat", (reader) => {
  expect(wordsOf("handover", reader)).toMatch(/inspect.*never.*in chat/i);
});

test("once an outfit is overdue, only its lister is told not to chase it", () => {
  expect(wordsOf("overdue", { role: "lister" })).toMatch(/don't chase/i);
  expect(wordsOf("overdue", { role: "borrower" })).not.toMatch(/don't chase/i);
});

test("only an under-18 is told to check with a parent before accepting", () => {
  expect(wordsOf("accepting", { role: "lister", under18: true })).toMatch(/parent/);
  expect(wordsOf("accepting", { role: "lister", under18: false })).not.toMatch(/parent/);
});

test("an under-18 lister isn't given a borrower's tip", () => {
  expect(tipFor("overdue", { role: "lister", under18: true })).toBe(
    tipFor("overdue", { role: "lister" }),
  );
});

test("the photo tip names faces, uniforms and house fronts", () => {
  expect(wordsOf("photographing", { role: "lister" })).toMatch(/faces.*uniforms.*house fronts/);
});
