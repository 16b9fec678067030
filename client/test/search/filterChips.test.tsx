import { campusEndpoints } from "@outlend/shared/contracts/campuses";
import { searchEndpoints } from "@outlend/shared/contracts/search";
import { fireEvent, screen } from "@testing-library/react-native";
import { aCampus, campusPage } from "../server/campuses";
import { memoryServerForEachTest } from "../server/memoryServer";
import { someFacets } from "../server/search";
import { pressDay } from "../support/calendar";
import { findButton, pressButton } from "../support/forms";
import { expectSearch, filterBy, openBrowse, findOption, showResults, tick } from "./browse";

const server = memoryServerForEachTest();

const UTS = aCampus({ name: "UTS City", shortName: "UTS City", lat: -33.883, lng: 151.2 });
const WEDNESDAY_6_JUNE = "2035-06-06T10:00:00+10:00";

async function filterByCampus() {
  server.on(campusEndpoints.search, campusPage(UTS));
  await openBrowse(server);
  await pressButton("Campus");
  await tick(/^UTS City/);
  await pressButton(/^Done/);
}

test("a chip opens just its own filter", async () => {
  await openBrowse(server);

  await pressButton("Colour");

  expect(await findOption(/^Burgundy/)).toBeOnTheScreen();
  expect(screen.queryByText("Formal")).toBeNull();
});

test("removing a chip leaves the filter's other values", async () => {
  await openBrowse(server);
  await pressButton("Colour");
  await tick(/^Red/);
  await tick(/^Green/);
  await showResults();

  await pressButton("Remove Red");

  await expectSearch(server, { colour: ["green"] });
});

test("a filter is offered again once its last chip is removed", async () => {
  await openBrowse(server);
  await filterBy("Event", "Formal");

  await pressButton("Remove Formal");

  expect(await findButton("Event")).toBeOnTheScreen();
});

test("a label is found by typing", async () => {
  const alemais = { value: "alemais", name: "Alémais", count: 2 };
  server.on(searchEndpoints.facets, ({ query }) =>
    someFacets({ label: query.labelQ === "alem" ? [alemais] : [] }),
  );
  await openBrowse(server);
  await pressButton("Label");

  fireEvent.changeText(screen.getByLabelText("Search labels"), "alem");
  await tick("Alémais, 2 outfits");
  await showResults();

  await expectSearch(server, { label: ["Alémais"] });
});

test("filtering by campus switches the radius off", async () => {
  await filterByCampus();

  await expectSearch(server, { campusId: [UTS.id], radiusKm: undefined });
});

test("the radius can be set again beside a campus", async () => {
  await filterByCampus();

  await pressButton("Distance");
  await pressButton("5 km");
  await showResults();

  await expectSearch(server, { campusId: [UTS.id], radiusKm: 5 });
});

test("a campus tapped on the map becomes the Campus filter, not the origin", async () => {
  server.on(campusEndpoints.onMap, campusPage({ ...UTS, outfitCount: 74 }));
  await openBrowse(server);
  await pressButton("Distances from UNSW Kensington");

  await pressButton("Show the map");
  await pressButton(/^UTS City/);
  await pressButton("Show 74 outfits");

  await expectSearch(server, { campusId: [UTS.id], radiusKm: undefined });
  expect(await findButton("Distances from UNSW Kensington")).toBeOnTheScreen();
});

test("Next Friday is one tap", async () => {
  await openBrowse(server, { now: WEDNESDAY_6_JUNE });
  await pressButton("Free on");

  await pressButton("Next Friday");
  await showResults();

  await expectSearch(server, { from: "2035-06-15", to: "2035-06-15" });
});

test("other dates are picked on the calendar", async () => {
  await openBrowse(server, { now: WEDNESDAY_6_JUNE });
  await pressButton("Free on");

  await pressDay("2035-06-19");
  await pressDay("2035-06-21");
  await showResults();

  await expectSearch(server, { from: "2035-06-19", to: "2035-06-21" });
});

test("a top price becomes a chip", async () => {
  await openBrowse(server);
  await pressButton("Price");

  await pressButton("$15");
  await showResults();

  expect(await findButton("Remove Up to $15")).toBeOnTheScreen();
});
