import { campusEndpoints } from "@outlend/shared/contracts/campuses";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { areaOf, withRoomForPin } from "@/components/campuses/mapLayout";
import { campusPage } from "../server/campuses";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { findButton, pressButton } from "../support/forms";
import { openPicker, ST_CATHERINES } from "./picker";

const server = memoryServerForEachTest();

const PIN = "St Catherine's School, 21 outfits";

async function openMap(answer) {
  server.on(campusEndpoints.onMap, answer);
  await openPicker(server);
  await pressButton("Show the map");
}

test("a campus can be chosen by its pin", async () => {
  await openMap(campusPage(ST_CATHERINES));

  await pressButton(PIN);
  await pressButton("Choose this campus");

  expect(await findButton("School or campus: St Catherine's School")).toBeOnTheScreen();
});

test("moving the map asks for the campuses now in view", async () => {
  await openMap(campusPage());
  const map = await screen.findByLabelText("Map");

  await act(async () =>
    fireEvent(map, "regionChange", { lat: -38, lng: 145, latSpan: 2, lngSpan: 2 }),
  );

  const asked = () => server.callsTo(campusEndpoints.onMap).map((call) => call.query);
  await waitFor(() =>
    expect(asked()).toContainEqual({ south: -39, north: -37, west: 144, east: 146 }),
  );
});

test("pins that failed to load can be tried again", async () => {
  await openMap(refuse("internal"));
  await screen.findByText("The campuses here didn't load.");
  server.on(campusEndpoints.onMap, campusPage(ST_CATHERINES));

  await pressButton("Try again");

  expect(await findButton(PIN)).toBeOnTheScreen();
});

test("a device with no map isn't offered one", async () => {
  await openPicker(server, { services: { MapView: null } });

  await screen.findByLabelText("Search campuses");

  expect(screen.queryByLabelText("Show the map")).toBeNull();
});

describe("two campuses a kilometre apart", () => {
  const campuses = [151, 151.01].map((lng) => ({ lat: -34, lng }));

  test("share the first one's pin from afar", () => {
    expect(withRoomForPin(campuses, { lat: -34, lngSpan: 1 }, 390)).toEqual([campuses[0]]);
  });

  test("each get a pin up close", () => {
    expect(withRoomForPin(campuses, { lat: -34, lngSpan: 0.03 }, 390)).toEqual(campuses);
  });
});

test("an area past the date line wraps round", () => {
  expect(areaOf({ lat: -40, lng: 178, latSpan: 10, lngSpan: 10 })).toMatchObject({
    west: 173,
    east: -177,
  });
});
