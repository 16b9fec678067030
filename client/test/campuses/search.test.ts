import { campusEndpoints } from "@outlend/shared/contracts/campuses";
import { screen, waitFor } from "@testing-library/react-native";
import { campusPage } from "../server/campuses";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { findButton, pressButton } from "../support/forms";
import { openPicker, searchesOn, ST_CATHERINES, typeSearch } from "./picker";

const server = memoryServerForEachTest();

async function searchAnswering(answer) {
  server.on(campusEndpoints.search, ({ query }) => (query.q ? answer(query) : campusPage()));
  await openPicker(server);
  await typeSearch("st cath");
}

test("a row gives the campus's kind, place, distance and outfits", async () => {
  await searchAnswering(() => campusPage(ST_CATHERINES));

  expect(
    await findButton("St Catherine's School, School, Waverley NSW · 3 km, 21 outfits"),
  ).toBeOnTheScreen();
});

test("only the matched words are set in bold", async () => {
  await searchAnswering(() => campusPage({ ...ST_CATHERINES, matchedWords: ["catherines"] }));

  expect((await screen.findByText("Catherine's")).props.className).toContain("font-bold");
  expect(screen.queryByText("School")).toBeNull();
});

test("a match on a nickname shows the nickname", async () => {
  const match = { matchedName: "St Cath's", matchedWords: ["st", "caths"] };
  await searchAnswering(() => campusPage({ ...ST_CATHERINES, ...match }));

  expect(await screen.findByText("St Cath's")).toBeOnTheScreen();
});

test("tapping a result fills the field and closes the picker", async () => {
  await searchAnswering(() => campusPage(ST_CATHERINES));

  await pressButton(/^St Catherine's School/);

  expect(await findButton("School or campus: St Catherine's School")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Search campuses")).toBeNull();
});

test("the Schools chip narrows the search", async () => {
  await searchAnswering(() => campusPage());

  await pressButton("Schools");

  const narrowed = expect.objectContaining({ q: "st cath", kind: "school" });
  await waitFor(() => expect(searchesOn(server)).toContainEqual(narrowed));
});

test("more results load on request", async () => {
  await searchAnswering(({ cursor }) =>
    cursor ? campusPage(ST_CATHERINES) : { ...campusPage({}), nextCursor: "MTI" },
  );

  await pressButton("Show more campuses");

  expect(await findButton(/^St Catherine's School/)).toBeOnTheScreen();
});

test("a search with no match offers to suggest the campus", async () => {
  await searchAnswering(() => campusPage());

  await screen.findByText("No campus matches “st cath”");

  expect(await findButton(/Suggest a campus/)).toBeOnTheScreen();
});

test("a slow search shows a skeleton", async () => {
  await searchAnswering(never);

  expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
});

test("a failed search can be tried again", async () => {
  await searchAnswering(() => refuse("internal"));
  await findButton("Try again");
  server.on(campusEndpoints.search, campusPage(ST_CATHERINES));

  await pressButton("Try again");

  expect(await findButton(/^St Catherine's School/)).toBeOnTheScreen();
});
