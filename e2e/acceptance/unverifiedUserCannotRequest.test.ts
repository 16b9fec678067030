import { screen } from "@testing-library/react-native";
import { findButton, pressButton } from "@/test/support/forms";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

test("Request takes an unverified student to Verify identity", async () => {
  const item = await server.run("anItem", await server.run("aLister"));
  const student = await server.run("aStudent", { verification: "none" });
  const app = await server.open(`/item/${item.id}`, student);
  await screen.findByText("About this outfit");

  await pressButton("Request");

  expect(await findButton("Take selfie")).toBeOnTheScreen();
  expect(app.pathname()).toBe("/verify");
});
