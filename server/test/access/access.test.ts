import { stageForAllTests } from "./stage";
import { ROUTES, SERVED_ROUTES, TABLE } from "./table";
import { ALLOWED } from "./table/access";

const { repeatedly } = stageForAllTests();

test("the table has a row for each route, and no others", () => {
  expect(Object.keys(TABLE).sort()).toEqual(SERVED_ROUTES.map((route) => route.name).sort());
});

test.each(ROUTES)("$name lets in only those that the table names", async (route) => {
  const send = repeatedly(route);
  const outcomes = {};

  for (const caller of Object.keys(route.access)) {
    const { ok, body } = await send({ caller });
    outcomes[caller] = ok ? ALLOWED : body.error.code;
  }

  expect(outcomes).toEqual(route.access);
});
