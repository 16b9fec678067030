import { searchEndpoints } from "@outlend/shared/contracts/search";
import { fireEvent, screen } from "@testing-library/react-native";
import { memoryServerForEachTest } from "../server/memoryServer";
import { someFacets } from "../server/search";
import { findButton, pressButton } from "../support/forms";
import { expectSearch, filterBy, openBrowse, findOption, showResults, tick } from "./browse";

const server = memoryServerForEachTest();

async function openFilters() {
  await openBrowse(server);
  await pressButton("Filters");
}

test("event, size and colour are searched for together", async () => {
  await openFilters();

  await tick(/^Formal/);
  await tick(/^Size 10/);
  await tick(/^Red/);
  await showResults();

  await expectSearch(server, { eventType: ["formal"], size: ["10"], colour: ["red"] });
});

test("a second tap takes a choice back", async () => {
  await openFilters();

  await tick(/^Red/);
  await tick(/^Red/);

  expect(await findOption(/^Red/)).not.toBeChecked();
});

test("the button counts the outfits as choices are made", async () => {
  server.on(searchEndpoints.facets, ({ query }) => someFacets({ total: query.size ? 14 : 38 }));
  await openFilters();
  await findButton("Show 38 outfits");

  await tick(/^Size 10/);

  expect(await findButton("Show 14 outfits")).toBeOnTheScreen();
});

test("each option has its count", async () => {
  server.on(
    searchEndpoints.facets,
    someFacets({
      eventType: [{ value: "party", count: 22 }],
      size: [{ value: "8", count: 1 }],
      colour: [{ value: "green", count: 5 }],
    }),
  );
  await openFilters();

  expect(await findOption("Party, 22 outfits")).toBeOnTheScreen();
  expect(await findOption("Size 8, 1 outfit")).toBeOnTheScreen();
  expect(await findOption("Green, 5 outfits")).toBeOnTheScreen();
});

test("an empty option says so, and can still be chosen", async () => {
  await openFilters();

  await tick("Races, no outfits");

  expect(await findOption(/^Races/)).toBeChecked();
});

test("More sizes adds suits and shoes", async () => {
  await openFilters();
  expect(screen.queryByText("Suit 38")).toBeNull();

  await pressButton("More sizes");

  expect(screen.getByText("Suit 38")).toBeOnTheScreen();
  expect(screen.getByText("Shoe 9")).toBeOnTheScreen();
});

test("an uncommon size that is chosen is never hidden behind More sizes", async () => {
  await openBrowse(server);
  await filterBy("Size", "Suit 38");

  await pressButton("Filters, 1 on");

  expect(await findOption(/^Suit 38/)).toBeChecked();
});

test("the slider names the radius and its origin while it is dragged", async () => {
  await openFilters();

  fireEvent(screen.getByLabelText("Distance"), "slidingStart", 10);
  fireEvent(screen.getByLabelText("Distance"), "valueChange", 25);

  expect(screen.getByText("25 km from UNSW Kensington")).toBeOnTheScreen();
});

test.each([
  ["its start", 1, 1],
  ["its last step", 50, 50],
  ["its far end", 51, undefined],
])("letting the slider go at %s sets the radius", async (_where, position, radiusKm) => {
  await openFilters();

  fireEvent(screen.getByLabelText("Distance"), "slidingComplete", position);
  await showResults();

  await expectSearch(server, { radiusKm });
});

test("a filter opened from its row adds to the sheet's other choices", async () => {
  await openFilters();
  await tick(/^Formal/);

  await pressButton("Price");
  await pressButton("$20");
  await pressButton("Done");
  await showResults();

  await expectSearch(server, { eventType: ["formal"], maxPriceMinor: 2000 });
});

test("closing the sheet drops its choices", async () => {
  await openFilters();
  await tick(/^Formal/);

  await pressButton("Close");
  await pressButton("Filters");

  expect(await findOption(/^Formal/)).not.toBeChecked();
});

test("Clear all keeps the typed text", async () => {
  await openBrowse(server);
  fireEvent.changeText(screen.getByLabelText("Search outfits"), "silk");
  await expectSearch(server, { q: "silk" });
  await filterBy("Colour", "Red");

  await pressButton("Filters, 1 on");
  await pressButton("Clear all");
  await showResults();

  expect(await findButton("Filters")).toBeOnTheScreen();
  expect(screen.getByLabelText("Search outfits")).toHaveDisplayValue("silk");
});
