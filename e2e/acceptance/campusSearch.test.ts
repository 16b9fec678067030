import { screen, waitFor } from "@testing-library/react-native";
import { tick } from "@/test/search/browse";
import { fillIn, pressButton } from "@/test/support/forms";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

async function listAt(name, titles) {
  const campus = await server.run("aCampus", { name });
  const lister = await server.run("aLister", { campusId: campus.id });
  for (const title of titles) await server.run("anItem", lister, { title });
}

const titlesShown = () => screen.getAllByText(/ mini$/).map(({ props }) => props.children);

test("filtering to a campus shows its two outfits and not the other campus's", async () => {
  await listAt("Harbour University", ["Satin mini", "Velvet mini"]);
  await listAt("Hilltop College", ["Linen mini"]);
  await server.open("/", await server.run("aStudent"));
  await screen.findByText("Linen mini");

  await pressButton("Campus");
  await fillIn({ "Search campuses": "harbour" });
  await tick(/^Harbour University/);
  await pressButton(/^Done/);

  await waitFor(() => expect(titlesShown().sort()).toEqual(["Satin mini", "Velvet mini"]));
  expect(await screen.findByText("2 outfits")).toBeOnTheScreen();
});
