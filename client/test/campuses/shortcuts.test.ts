import { campusEndpoints } from "@outlend/shared/contracts/campuses";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { screen, waitFor } from "@testing-library/react-native";
import { fakeLocator } from "../fakes/locator";
import { anAccount, MY_CAMPUS } from "../server/accounts";
import { campusPage } from "../server/campuses";
import { memoryServerForEachTest } from "../server/memoryServer";
import { findButton, pressButton } from "../support/forms";
import { openPicker, searchesOn, ST_CATHERINES } from "./picker";

const server = memoryServerForEachTest();

const BONDI = { lat: -33.89, lng: 151.27 };

const searchedFrom = ({ lat, lng }) =>
  waitFor(() => expect(searchesOn(server)).toContainEqual(expect.objectContaining({ lat, lng })));

async function pickStCatherines() {
  server.on(campusEndpoints.search, campusPage(ST_CATHERINES));
  const app = await openPicker(server);
  await pressButton(/^St Catherine's School/);
  return app;
}

test("your campus shows once, above those nearby", async () => {
  server.on(campusEndpoints.search, campusPage(MY_CAMPUS, ST_CATHERINES));
  await openPicker(server);

  await screen.findByText("Near you");

  expect(screen.getByText("Your campus")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^UNSW Kensington/ })).toHaveLength(1);
});

test("with location denied, distances are measured from your campus", async () => {
  await openPicker(server);

  await searchedFrom(MY_CAMPUS);
});

test("with location allowed, distances are measured from the phone", async () => {
  const locator = fakeLocator({ permission: "granted", position: BONDI });
  await openPicker(server, { services: { locator } });

  await searchedFrom(BONDI);
});

test("a student with no campus can ask for those near them", async () => {
  server.on(accountEndpoints.get, anAccount({ campus: null }));
  const locator = fakeLocator({ permission: "unasked", position: BONDI });
  await openPicker(server, { services: { locator } });

  await pressButton(/Show campuses near me/);

  await searchedFrom(BONDI);
});

test("a campus picked before is offered again, even offline", async () => {
  const app = await pickStCatherines();
  await app.setConnected(false);

  await pressButton(/^School or campus/);

  expect(await screen.findByText("Recent")).toBeOnTheScreen();
  expect(await findButton(/^St Catherine's School/)).toBeOnTheScreen();
});
