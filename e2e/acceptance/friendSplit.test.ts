import { screen } from "@testing-library/react-native";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

test("a friend on 70% gets 14.18 of 20.25, and the store runner 6.07", async () => {
  const lister = await server.run("aLister");
  const item = await server.run("aFriendsItem", lister, { payoutSharePct: 70 });
  await server.run("aBooking", { item, state: "completed" });

  await server.open("/earnings", lister);

  const rental = await screen.findByRole("button", { name: /Velvet mini/ });
  expect(rental).toHaveTextContent("$20.25", { exact: false });
  expect(rental).toHaveTextContent("You $6.07 · Priya $14.18", { exact: false });
});
