import { savedSearchEndpoints as endpoints } from "@outlend/shared/contracts/saved";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { fakeLocator } from "../fakes/locator";
import { anAccount } from "../server/accounts";
import { aCampus } from "../server/campuses";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { aSavedSearch } from "../server/search";
import { aPage } from "../server/stores";
import { findButton, pressButton } from "../support/forms";
import { expectSearch, filterBy, openBrowse } from "./browse";

const server = memoryServerForEachTest();

async function openSearches(search, options) {
  server.on(endpoints.list, aPage(search));
  const app = await server.open("/saved", options);
  await userEvent.press(await screen.findByRole("tab", { name: "Searches" }));
  await screen.findByText(search.name);
  return app;
}

test("a search is saved under its filters' names, without the phone's position", async () => {
  server.on(endpoints.save, aSavedSearch());
  const locator = fakeLocator({ permission: "granted", position: { lat: -33.89, lng: 151.27 } });
  await openBrowse(server, { services: { locator } });
  await filterBy("Event", "Formal");
  await filterBy("Colour", "Red");

  await pressButton("Save this search");

  await screen.findByText(/^Search saved/);
  expect(server.callsTo(endpoints.save)[0].body).toEqual({
    name: "Formal · Red",
    filters: { eventType: ["formal"], colour: ["red"], radiusKm: 10 },
    sort: "nearest",
    originCampusId: null,
    alerts: true,
  });
});

test("with no campus for its alerts to measure from, a search is saved without its radius", async () => {
  server.on(endpoints.save, aSavedSearch());
  server.on(accountEndpoints.get, anAccount({ campus: null }));
  const locator = fakeLocator({ permission: "granted", position: { lat: -33.89, lng: 151.27 } });
  await openBrowse(server, { services: { locator } });
  await filterBy("Colour", "Red");

  await pressButton("Save this search");

  await screen.findByText(/^Search saved/);
  expect(server.callsTo(endpoints.save)[0].body.filters).toEqual({ colour: ["red"] });
});

test("Browse recognises a search that is already saved", async () => {
  server.on(endpoints.list, aPage(aSavedSearch({ filters: { colour: ["red"], radiusKm: 10 } })));
  await openBrowse(server);

  await filterBy("Colour", "Red");

  expect(await findButton("Remove this saved search")).toBeOnTheScreen();
});

test("a refused save says why", async () => {
  server.on(endpoints.save, refuse("conflict", "You've saved 20 searches. Remove one first."));
  await openBrowse(server);
  await filterBy("Colour", "Red");

  await pressButton("Save this search");

  expect(await screen.findByText(/Remove one first/)).toBeOnTheScreen();
});

test("one tap runs a saved search, with its text, sort and origin", async () => {
  const originCampus = aCampus({ lat: -37.808, lng: 144.963 });
  const filters = { q: "silk", size: ["10"], radiusKm: 5 };
  await openSearches(aSavedSearch({ name: "Silk", filters, sort: "price", originCampus }));

  await pressButton(/^Silk/);

  await expectSearch(server, { ...filters, sort: "price", lat: originCampus.lat });
  expect(screen.getByLabelText("Search outfits")).toHaveDisplayValue("silk");
});

test("dates that have passed are left out", async () => {
  const filters = { size: ["10"], from: "2035-05-18", to: "2035-05-20" };
  await openSearches(aSavedSearch({ name: "Ball", filters }), { now: "2035-06-01T00:00:00Z" });

  await pressButton(/^Ball/);

  expect(screen.getByText(/Those dates have passed/)).toBeOnTheScreen();
  await expectSearch(server, { size: ["10"], from: undefined });
});

test("the link in a new-match notification runs its search", async () => {
  const search = aSavedSearch();
  server.on(endpoints.list, aPage(search));

  await server.open(`/saved?search=${search.id}`);

  expect(await findButton("Remove Formal")).toBeOnTheScreen();
});

test("a search's alerts can be turned off", async () => {
  const search = aSavedSearch();
  server.on(endpoints.update, { ...search, alerts: false });
  await openSearches(search);

  fireEvent(screen.getByRole("switch"), "valueChange", false);

  await waitFor(() =>
    expect(server.callsTo(endpoints.update)).toMatchObject([
      { params: { id: search.id }, body: { alerts: false } },
    ]),
  );
});

test("a saved search is removed after a question", async () => {
  server.on(endpoints.remove, () => server.on(endpoints.list, aPage()));
  await openSearches(aSavedSearch({ name: "Ball" }));

  await pressButton("Remove Ball");
  await pressButton("Remove");

  expect(await screen.findByText("No saved searches yet")).toBeOnTheScreen();
});
