import { screen } from "@testing-library/react-native";
import { endApp } from "@/test/support/endApp";
import { pressButton } from "@/test/support/forms";
import { reachPreview } from "@/test/support/listingSteps";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

describe("Publish without the cleaning confirmation", () => {
  let lister;

  beforeEach(async () => {
    lister = await server.run("aLister");
    await server.open("/listing/new", lister);
    await reachPreview();
    await pressButton("Publish");
  });

  test("highlights the checkbox", () => {
    expect(screen.getByRole("checkbox", { name: /clean it/ })).not.toBeChecked();
    expect(screen.getByRole("alert")).toHaveTextContent(/Confirm that it's accurate/);
  });

  test("leaves the item a draft", async () => {
    await endApp();
    await server.open("/my-store?group=draft", lister);

    expect(await screen.findByText("Velvet mini")).toBeOnTheScreen();
    expect(await server.run("rowsOf", "items")).toEqual([]);
  });
});
