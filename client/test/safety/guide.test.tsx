import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { GUIDE } from "@/content/guide";
import { memoryServerForEachTest } from "../server/memoryServer";
import { pressButton } from "../support/forms";

const server = memoryServerForEachTest();

test("the guide can be read signed out and offline", async () => {
  await server.open("/safety", { tokens: null, connected: false });
  await pressButton(/For parents and carers/);
  expect(screen.getByText(GUIDE.parents.points[0].text)).toBeOnTheScreen();
});

test("a link opens only its own section", async () => {
  await server.open("/safety?section=scams");
  expect(await screen.findByRole("button", { expanded: true })).toHaveTextContent(/Spotting scams/);
});

test("a link to an unknown section still shows the guide", async () => {
  await server.open("/safety?section=nonsense");
  expect(await screen.findByText("Meeting up")).toBeOnTheScreen();
});

test.each([
  [/Emergency/, "tel:000"],
  [/Kids Helpline/, "tel:1800551800"],
])("tapping %s dials %s", async (name, url) => {
  Linking.openURL.mockResolvedValueOnce(true);
  await server.open("/safety");
  await pressButton(name);
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test("a device that can't call is given the number to dial", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No dialler"));
  await server.open("/safety");
  await pressButton(/Emergency/);
  expect(await screen.findByText(/Dial 000 on any phone/)).toBeOnTheScreen();
});
