import AsyncStorage from "@react-native-async-storage/async-storage";
import { safetyEndpoints } from "@outlend/shared/contracts/safety";
import { savedItemEndpoints } from "@outlend/shared/contracts/saved";
import { searchEndpoints } from "@outlend/shared/contracts/search";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { router } from "expo-router";
import { randomUUID } from "node:crypto";
import { useSignInStore } from "@/stores/signIn";
import { fakeLocator } from "../fakes/locator";
import { anItemSummary } from "../server/items";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { aPage } from "../server/stores";
import { endApp } from "../support/endApp";
import { findButton, pressButton } from "../support/forms";
import { everythingStored } from "../support/phoneStorage";
import { filterBy, openBrowse } from "./browse";

const server = memoryServerForEachTest();

const BONDI = { lat: -33.89151, lng: 151.27672 };
const atBondi = () => ({
  services: { locator: fakeLocator({ permission: "granted", position: BONDI }) },
});

const resultsAreStored = () =>
  waitFor(async () => expect(await everythingStored()).toContain("Velvet mini"));
const setTokens = (tokens) => act(async () => useSignInStore.getState().setTokens(tokens));

async function goOffline(app) {
  await resultsAreStored();
  server.stop();
  await app.setConnected(false);
}

async function restartWithoutServer(options) {
  await resultsAreStored();
  await endApp();
  server.stop();
  await server.open("/", options);
}

test("going offline keeps the results, under a banner", async () => {
  await goOffline(await openBrowse(server));

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText("Velvet mini")).toBeOnTheScreen();
});

test("a restart offline shows the last results, under a banner", async () => {
  await openBrowse(server);

  await restartWithoutServer({ connected: false });

  expect(await screen.findByText("Velvet mini")).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test("a restart with the server out of reach shows them too", async () => {
  await openBrowse(server);

  await restartWithoutServer({ connected: true });

  await screen.findByText("From your last visit");
  expect(screen.getByText("Velvet mini")).toBeOnTheScreen();
});

test("a search that fails shows what was kept of it, and says so", async () => {
  await openBrowse(server);
  await resultsAreStored();
  await endApp();
  server.on(searchEndpoints.items, refuse("unavailable"));

  await server.open("/");

  await screen.findByText(/these may be out of date/);
  expect(screen.getByText("Velvet mini")).toBeOnTheScreen();
});

test("saved outfits are there after a restart offline, though Saved was never opened", async () => {
  server.on(savedItemEndpoints.list, aPage(anItemSummary({ available: true })));
  await server.open("/");
  await restartWithoutServer({ connected: false });

  await pressButton("Saved");

  expect(await screen.findByText("Velvet mini")).toBeOnTheScreen();
});

test("results found from the phone's position are there after a restart without it", async () => {
  await openBrowse(server, atBondi());

  await restartWithoutServer({ connected: false });

  expect(await screen.findByText("Velvet mini")).toBeOnTheScreen();
});

test("offline, a search that was never run doesn't pass off another's results", async () => {
  await goOffline(await openBrowse(server));

  await filterBy("Colour", "Blue");

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
  expect(screen.queryByText("Velvet mini")).toBeNull();
});

test("the results' photos are fetched to disk", async () => {
  const prefetch = jest.spyOn(Image, "prefetch");
  const outfit = anItemSummary();
  server.on(searchEndpoints.items, aPage(outfit));

  await server.open("/");
  await screen.findByText(outfit.title);

  expect(prefetch).toHaveBeenCalledWith([server.apiUrl + outfit.coverUrl], "disk");
});

test("the phone's coordinates are never written to storage", async () => {
  AsyncStorage.setItem.mockClear();
  await openBrowse(server, atBondi());
  await pressButton("Distances from your location");

  await resultsAreStored();

  expect(AsyncStorage.setItem.mock.calls.join()).not.toMatch(/-33\.89|151\.27/);
});

test("blocking someone erases the stored results, which may hold their outfits", async () => {
  server.on(safetyEndpoints.block, null);
  await openBrowse(server);
  await resultsAreStored();
  server.on(searchEndpoints.items, aPage());
  await filterBy("Colour", "Blue");
  await act(async () => router.push(`/store/${randomUUID()}`));

  await pressButton("Report or block");
  await pressButton(/^Block Zoe/);
  await pressButton("Block");

  await waitFor(async () => expect(await everythingStored()).not.toContain("Velvet mini"));
});

test("signing out erases the stored results", async () => {
  await openBrowse(server);
  await resultsAreStored();

  await setTokens(null);

  await waitFor(async () => expect(await everythingStored()).not.toContain("Velvet mini"));
});

test("whoever signs in next starts with no filters", async () => {
  await openBrowse(server);
  await filterBy("Colour", "Red");

  await setTokens(null);
  await setTokens({ accessToken: "next", refreshToken: "next" });

  expect(await findButton("Filters")).toBeOnTheScreen();
});
