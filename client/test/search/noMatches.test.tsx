import { savedSearchEndpoints } from "@outlend/shared/contracts/saved";
import { searchEndpoints } from "@outlend/shared/contracts/search";
import { fireEvent, screen } from "@testing-library/react-native";
import { memoryServerForEachTest } from "../server/memoryServer";
import { aSavedSearch } from "../server/search";
import { findButton, pressButton } from "../support/forms";
import { expectSearch, filterBy } from "./browse";

const server = memoryServerForEachTest();

const suggest = (alternatives) =>
  server.on(searchEndpoints.alternatives, {
    widerRadius: null,
    withoutFilter: null,
    ...alternatives,
  });

test("one tap widens the radius", async () => {
  suggest({ widerRadius: { radiusKm: 25, count: 12 } });
  await server.open("/");

  await pressButton("Widen to 25 km · 12 outfits");

  await expectSearch(server, { radiusKm: 25 });
});

test("widening is suggested even when nothing is further out yet", async () => {
  await server.open("/");

  await pressButton("Widen to 50 km · none yet");

  await expectSearch(server, { radiusKm: 50 });
});

test("one tap removes the filter that is most in the way, and no other", async () => {
  await server.open("/");
  await filterBy("Event", "Formal");
  suggest({ withoutFilter: { filter: "colour", count: 5 } });
  await filterBy("Colour", "Red");

  await pressButton("Remove Red · 5 outfits");

  expect(await findButton("Colour")).toBeOnTheScreen();
  expect(await findButton("Remove Formal")).toBeOnTheScreen();
});

test("removing the text empties the search field", async () => {
  await server.open("/");
  await screen.findByText("No outfits here yet");
  suggest({ withoutFilter: { filter: "q", count: 38 } });
  fireEvent.changeText(screen.getByLabelText("Search outfits"), "kilt");

  await pressButton("Remove “kilt” · 38 outfits");

  expect(screen.getByLabelText("Search outfits")).toHaveDisplayValue("");
});

test("with nothing inside the widest radius, it offers to look everywhere", async () => {
  suggest({ withoutFilter: { filter: "radiusKm", count: 120 } });
  await server.open("/");

  await pressButton("Look everywhere · 120 outfits");

  await expectSearch(server, { radiusKm: undefined });
});

test("when no one change helps, it offers to start again", async () => {
  await server.open("/");
  await filterBy("Colour", "Red");

  await pressButton("Start again");

  expect(await findButton("Colour")).toBeOnTheScreen();
});

test("a search with no matches can be saved, to hear when one is listed", async () => {
  server.on(savedSearchEndpoints.save, aSavedSearch());
  await server.open("/");
  await filterBy("Colour", "Red");

  await pressButton("Tell me when one is listed");

  await screen.findByText(/^Search saved/);
  expect(server.callsTo(savedSearchEndpoints.save)[0].body.alerts).toBe(true);
});
