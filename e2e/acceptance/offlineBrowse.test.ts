import { screen } from "@testing-library/react-native";
import { pickDates } from "@/test/bookings/openItem";
import { endApp } from "@/test/support/endApp";
import { findButton, pressButton } from "@/test/support/forms";
import { untilCached } from "@/test/support/phoneStorage";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

const DESCRIPTION = "Worn once, to a winter formal.";

async function browseOnline() {
  await server.run("anItem", await server.run("aLister"), { description: DESCRIPTION });
  const student = await server.run("aStudent");
  await server.open("/", student);
  await untilCached("Velvet mini");
  return student;
}

async function restartOffline(student) {
  await endApp();
  await server.run("stop");
  await server.open("/", student, { connected: false });
}

test("Browse shows the cached outfits under an offline banner", async () => {
  await restartOffline(await browseOnline());

  expect(await screen.findByText("Velvet mini")).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test("Request is disabled, even with free dates picked", async () => {
  const student = await browseOnline();
  await pressButton(/Velvet mini/);
  await untilCached(DESCRIPTION);
  await restartOffline(student);

  await pressButton(/Velvet mini/);
  await pickDates("2035-06-08", "2035-06-10");

  expect(await findButton("Request")).toBeDisabled();
});
