import { fakeLocator } from "@/test/fakes/locator";
import { findButton } from "@/test/support/forms";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

const ON_CAMPUS = { lat: -33.917, lng: 151.231 };
const THREE_KM_NORTH = { lat: -33.89, lng: 151.231 };

test("without permission, distances are from the campus and not from the phone", async () => {
  const ownCampus = await server.run("aCampus", { name: "Harbour University", ...ON_CAMPUS });
  const otherCampus = await server.run("aCampus", THREE_KM_NORTH);
  await server.run("anItem", await server.run("aLister", { campusId: otherCampus.id }));
  const student = await server.run("aStudent", { campusId: ownCampus.id });
  const locator = fakeLocator({ permission: "denied", position: THREE_KM_NORTH });

  await server.open("/", student, { services: { locator } });

  expect(await findButton(/Velvet mini/)).toHaveTextContent(/^3 km/);
  expect(await findButton("Distances from Harbour University")).toBeOnTheScreen();
});
