import { campusEndpoints } from "@outlend/shared/contracts/campuses";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { setImmediate as nextTurn } from "node:timers/promises";
import { aCampus, campusPage } from "../server/campuses";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { fillIn, findButton, pressButton } from "../support/forms";
import { openPicker, ST_CATHERINES, typeSearch } from "./picker";

const server = memoryServerForEachTest();

/** Only a search for `found` finds St Catherine's. */
async function startSuggesting(name, found = "Waverley") {
  server.on(campusEndpoints.search, ({ query }) =>
    query.q === found ? campusPage(ST_CATHERINES) : campusPage(),
  );
  const app = await openPicker(server);
  await typeSearch(name);
  await pressButton(/Suggest a campus/);
  return app;
}

async function suggestRiverbend() {
  await startSuggesting("Riverbend College");
  await fillIn({ "Suburb or town": "Waverley" });
  await pressButton(/^Nearest listed campus/);
  await pressButton(/^St Catherine's School/);
  await pressButton("Suggest and use it");
}

test("a suggested campus is chosen straight away", async () => {
  server.on(
    campusEndpoints.suggest,
    aCampus({ shortName: "Riverbend College", status: "pending" }),
  );

  await suggestRiverbend();

  await waitFor(async () => {
    expect(screen.getByLabelText("School or campus: Riverbend College")).toBeOnTheScreen();
    // The form's unsaved-changes guard switches on a turn later.
    await nextTurn();
  });
  expect(server.callsTo(campusEndpoints.suggest)[0].body).toEqual({
    name: "Riverbend College",
    kind: "school",
    locality: "Waverley",
    nearestCampusId: ST_CATHERINES.id,
  });
});

test("a likely duplicate can be chosen in place of suggesting", async () => {
  await startSuggesting("Saint Caths", "Saint Caths");
  await screen.findByText("Is it one of these?");

  await pressButton(/^St Catherine's School/);

  expect(await findButton("School or campus: St Catherine's School")).toBeOnTheScreen();
});

test("a suggestion needs its suburb and the nearest listed campus", async () => {
  await startSuggesting("Riverbend College");

  await pressButton("Suggest and use it");

  expect(await screen.findByText("Enter its suburb or town.")).toBeOnTheScreen();
  expect(screen.getByText("Choose the nearest campus on our list.")).toBeOnTheScreen();
});

test("a refused suggestion says why and keeps what was typed", async () => {
  server.on(campusEndpoints.suggest, refuse("too_many_requests", "Try again tomorrow."));

  await suggestRiverbend();

  expect(await screen.findByText("Try again tomorrow.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Campus name")).toHaveDisplayValue("Riverbend College");
});

test("a look back at the list loses nothing typed", async () => {
  await startSuggesting("River");
  await fillIn({ "Campus name": "Riverbend College", "Suburb or town": "Bronte" });

  await userEvent.press(screen.getAllByRole("button", { name: "Back" }).at(-1));
  expect(screen.getByLabelText("Search campuses")).toHaveDisplayValue("River");
  await pressButton(/Suggest a campus/);

  expect(screen.getByLabelText("Campus name")).toHaveDisplayValue("Riverbend College");
  expect(screen.getByLabelText("Suburb or town")).toHaveDisplayValue("Bronte");
});

test("offline, a suggestion can't be sent", async () => {
  const app = await startSuggesting("Riverbend College");

  await app.setConnected(false);

  expect(await findButton("Suggest and use it")).toBeDisabled();
});
