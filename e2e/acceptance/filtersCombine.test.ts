import { screen } from "@testing-library/react-native";
import { filterBy } from "@/test/search/browse";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

test("size 10 and red leave only what is both", async () => {
  const lister = await server.run("aLister");
  for (const size of ["8", "10"]) {
    for (const colour of ["red", "blue"]) {
      await server.run("anItem", lister, { title: `Mini in ${colour}, ${size}`, size, colour });
    }
  }
  await server.open("/", await server.run("aStudent"));
  await screen.findByText("4 outfits");

  await filterBy("Size", "Size 10");
  await filterBy("Colour", "Red");

  // findByText waits until there is exactly one match.
  expect(await screen.findByText(/^Mini in/)).toHaveTextContent("Mini in red, 10");
});
