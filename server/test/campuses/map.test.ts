import { aCampus } from "../builders/campuses";
import { aLister, anItem } from "../builders/items";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const SYDNEY = { south: -34.1, north: -33.7, west: 150.9, east: 151.4 };
const onMap = async (area) =>
  (await server.visitor.get("/campuses/map").query(area).expect(200)).body.results;

test("the map gets only the campuses in view", async () => {
  const inView = await aCampus(server);
  await aCampus(server, { lat: -37.8, lng: 145 });

  expect(await onMap(SYDNEY)).toMatchObject([{ id: inView.id }]);
});

test("an outfit kept in its lister's own area is counted at the campus's point", async () => {
  const { id, lat, lng } = await aCampus(server);
  const lister = await aLister(server, { campusId: id });
  await anItem(server, lister, { ownArea: true, lat: -33.8, lng: 151.1 });

  expect(await onMap(SYDNEY)).toMatchObject([{ lat, lng, outfitCount: 1 }]);
});

test("an area may cross the date line", async () => {
  await aCampus(server, { lat: -43.95, lng: -176.56 });

  expect(await onMap({ south: -50, north: -30, west: 170, east: -170 })).toHaveLength(1);
});
