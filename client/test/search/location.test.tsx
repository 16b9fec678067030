import { campusEndpoints } from "@outlend/shared/contracts/campuses";
import { searchEndpoints } from "@outlend/shared/contracts/search";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { fakeLocator } from "../fakes/locator";
import { anAccount, MY_CAMPUS } from "../server/accounts";
import { aCampus, campusPage } from "../server/campuses";
import { memoryServerForEachTest } from "../server/memoryServer";
import { endApp } from "../support/endApp";
import { findButton, pressButton } from "../support/forms";
import { expectSearch, openBrowse } from "./browse";

const server = memoryServerForEachTest();

const BONDI = { lat: -33.89151, lng: 151.27672 };
const RMIT = aCampus({ name: "RMIT City", shortName: "RMIT City", lat: -37.808, lng: 144.963 });

const openWith = (locator) => openBrowse(server, { services: { locator: fakeLocator(locator) } });

async function chooseRmit() {
  server.on(campusEndpoints.search, campusPage(RMIT));
  await pressButton(/^Distances from/);
  await pressButton(/^RMIT City/);
}

test("opening Browse doesn't set off the phone's prompt", async () => {
  const app = await openWith({ permission: "unasked" });

  expect(await findButton(/^Use my location/)).toBeOnTheScreen();
  expect(app.services.locator.askPermission).not.toHaveBeenCalled();
});

test("accepting the offer measures from the phone", async () => {
  await openWith({ permission: "unasked", position: BONDI });

  await pressButton(/^Use my location/);
  await pressButton("Continue");

  expect(await findButton("Distances from your location")).toBeOnTheScreen();
  await expectSearch(server, BONDI);
});

test("a dismissed offer stays away after a restart", async () => {
  await openWith({ permission: "unasked" });
  await pressButton("Don't use my location");

  await endApp();
  await openWith({ permission: "unasked" });

  await findButton("Distances from UNSW Kensington");
  expect(screen.queryByText("Use my location")).toBeNull();
});

test("with permission, the first search waits for the phone's position", async () => {
  await openWith({ permission: "granted", position: BONDI });

  expect(server.callsTo(searchEndpoints.items)).toMatchObject([{ query: BONDI }]);
});

test.each([
  ["a denial", { permission: "denied" }],
  ["a time-out", { permission: "granted", position: null }],
])("after %s, distances are from the student's campus", async (_cause, locator) => {
  await openWith(locator);

  expect(await findButton("Distances from UNSW Kensington")).toBeOnTheScreen();
  await expectSearch(server, { lat: MY_CAMPUS.lat, lng: MY_CAMPUS.lng });
});

test("asking for the phone's location after a refusal offers Settings", async () => {
  await openWith({ permission: "denied" });
  await pressButton(/^Distances from/);

  await pressButton(/^Use my location/);
  await pressButton("Open Settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("permission given in Settings takes effect on coming back", async () => {
  const app = await openWith({ permission: "denied", position: BONDI });
  await act(async () => focusManager.setFocused(false));

  app.services.locator.permission = async () => "granted";
  await act(async () => focusManager.setFocused(true));

  expect(await findButton("Distances from your location")).toBeOnTheScreen();
});

test("a phone that can't be found when asked says so", async () => {
  await openWith({ permission: "granted", position: null });
  await pressButton(/^Distances from/);

  await pressButton(/^Use my location/);

  expect(await screen.findByText(/couldn't tell where you are/)).toBeOnTheScreen();
});

test("a campus chosen in the header moves the origin and filters nothing", async () => {
  await openWith({ permission: "granted", position: BONDI });

  await chooseRmit();

  await expectSearch(server, { lat: RMIT.lat, lng: RMIT.lng, campusId: undefined, radiusKm: 10 });
});

test("a chosen campus is remembered after a restart", async () => {
  await openBrowse(server);
  await chooseRmit();

  await endApp();
  await openBrowse(server);

  expect(await findButton("Distances from RMIT City")).toBeOnTheScreen();
});

describe("with no location and no campus", () => {
  beforeEach(async () => {
    server.on(accountEndpoints.get, anAccount({ campusId: null, campus: null }));
    await openWith({ permission: "denied" });
  });

  test("the search is newest first, with no radius", async () => {
    await expectSearch(server, { sort: "newest", radiusKm: undefined, lat: undefined });
  });

  test("the header asks for a place", async () => {
    expect(await findButton("Choose a place")).toBeOnTheScreen();
  });

  test("Nearest isn't offered", async () => {
    await pressButton("Sort: Newest");

    expect(screen.getByRole("radio", { name: "Newest" })).toBeChecked();
    expect(screen.queryByText("Nearest")).toBeNull();
  });

  test("Distance is neither a chip nor in the sheet", async () => {
    await pressButton("Filters");

    await findButton("Clear all");
    expect(screen.queryByText("Distance", { includeHiddenElements: true })).toBeNull();
  });
});
