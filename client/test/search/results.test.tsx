import { searchEndpoints } from "@outlend/shared/contracts/search";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { ScrollView } from "react-native";
import { anItemSummary } from "../server/items";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { someFacets } from "../server/search";
import { aPage } from "../server/stores";
import { findButton, pressButton } from "../support/forms";
import { expectSearch, filterBy, openBrowse } from "./browse";

const server = memoryServerForEachTest();

const searchField = () => screen.getByLabelText("Search outfits");

test("a card shows the price a day, the distance and the campus", async () => {
  await openBrowse(server);

  const card = await findButton(/Velvet mini/);
  expect(card).toHaveTextContent(/\$7\.50 \/ day/);
  expect(card).toHaveTextContent(/1\.5 km/);
  expect(card).toHaveTextContent(/UNSW Kensington/);
});

test("a distance that rounds to zero reads as under half a kilometre", async () => {
  server.on(searchEndpoints.items, aPage(anItemSummary({ distanceKm: 0 })));
  await server.open("/");

  expect(await screen.findByText("Under 0.5 km")).toBeOnTheScreen();
});

test("a safety tip sits above the results", async () => {
  await openBrowse(server);

  expect(screen.getByText("Meet where people are")).toBeOnTheScreen();
});

test("the count line gives the total and the radius", async () => {
  server.on(searchEndpoints.facets, someFacets({ total: 38 }));
  await openBrowse(server);

  expect(await screen.findByText("38 outfits within 10 km")).toBeOnTheScreen();
});

test("a skeleton stands in while the first results load", async () => {
  server.on(searchEndpoints.items, never);
  await server.open("/");
  await findButton("Filters");

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("a search that failed can be tried again", async () => {
  server.on(searchEndpoints.items, refuse("internal"));
  await server.open("/");
  await findButton("Try again");

  server.on(searchEndpoints.items, aPage(anItemSummary()));
  await pressButton("Try again");

  expect(await screen.findByText("Velvet mini")).toBeOnTheScreen();
});

test("a search that failed has nothing to sort", async () => {
  server.on(searchEndpoints.items, refuse("internal"));

  await server.open("/");

  await findButton("Try again");
  expect(screen.queryByLabelText(/^Sort:/)).not.toBeOnTheScreen();
});

test("the results can be sorted by price", async () => {
  await openBrowse(server);

  await pressButton("Sort: Nearest");
  await userEvent.press(screen.getByRole("radio", { name: "Lowest price" }));

  await expectSearch(server, { sort: "price" });
});

test("text is searched for once, when the typing pauses", async () => {
  await openBrowse(server);

  for (const text of ["s", "si", "sil", "silk "]) fireEvent.changeText(searchField(), text);

  await expectSearch(server, { q: "silk" });
  const searched = server.callsTo(searchEndpoints.items).map(({ query }) => query.q);
  expect(searched).toEqual([undefined, "silk"]);
});

test("typing doesn't redraw the grid until it pauses", async () => {
  const drawGrid = jest.spyOn(require("@/components/items/ItemGrid"), "ItemGrid");
  await openBrowse(server);
  drawGrid.mockClear();

  for (const text of ["s", "si", "sil", "silk"]) fireEvent.changeText(searchField(), text);

  expect(searchField()).toHaveDisplayValue("silk");
  expect(drawGrid).not.toHaveBeenCalled();
  await expectSearch(server, { q: "silk" });
  expect(drawGrid).toHaveBeenCalled();
});

test("the old results stay up while new ones load", async () => {
  await openBrowse(server);
  server.on(searchEndpoints.items, never);

  await filterBy("Size", "Size 10");

  expect(screen.getByText("Velvet mini")).toBeOnTheScreen();
});

describe("with 40 results in pages of 20", () => {
  const outfits = Array.from({ length: 40 }, (_, place) =>
    anItemSummary({ title: `Outfit ${place + 1}` }),
  );
  const titlesOnShow = () => screen.getAllByText(/^Outfit \d+$/).map((title) => title.children[0]);
  const grid = () => screen.getByLabelText("Outfits");
  const scrolling = ScrollView.prototype.scrollTo;

  beforeEach(() => {
    server.on(searchEndpoints.items, ({ query }) => {
      const start = Number(query.cursor ?? 0);
      const end = start + 20;
      return { results: outfits.slice(start, end), nextCursor: end < 40 ? String(end) : null };
    });
  });

  test("opening result 25 and going back keeps the filters, order and scroll position", async () => {
    const app = await server.open("/");
    await filterBy("Size", "Size 10");
    await screen.findByRole("button", { name: "Show more", busy: false });
    await userEvent.scrollTo(grid(), { y: 1500 });
    await screen.findByText("Outfit 25");
    const before = { grid: grid(), titles: titlesOnShow() };
    scrolling.mockClear();

    await pressButton(/Outfit 25/);
    expect(app.pathname()).toBe(`/item/${outfits[24].id}`);
    await act(async () => router.back());

    expect(await findButton("Remove Size 10")).toBeOnTheScreen();
    expect(titlesOnShow()).toEqual(before.titles);
    expect(grid() === before.grid).toBe(true);
    expect(scrolling).not.toHaveBeenCalled();
  });

  test("a new search starts from the top", async () => {
    await server.open("/");
    await screen.findByText("Outfit 1");
    await userEvent.scrollTo(grid(), { y: 1500 });
    scrolling.mockClear();

    await filterBy("Size", "Size 10");

    expect(scrolling).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });
});
