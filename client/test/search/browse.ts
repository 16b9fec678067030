import { searchEndpoints } from "@outlend/shared/contracts/search";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { anItemSummary } from "../server/items";
import { aPage } from "../server/stores";
import { findButton, pressButton } from "../support/forms";

export const findOption = (name) => screen.findByRole("checkbox", { name });
export const tick = async (name) => userEvent.press(await findOption(name));

/** Opens Browse on one outfit, "Velvet mini". */
export async function openBrowse(server, options) {
  server.on(searchEndpoints.items, aPage(anItemSummary()));
  const app = await server.open("/", options);
  await screen.findByText("Velvet mini");
  return app;
}

/** Chooses one option through its filter's chip, and shows the results. */
export async function filterBy(chip, optionName) {
  await pressButton(chip);
  await tick(new RegExp(`^${optionName}(,|$)`));
  await showResults();
  await findButton(`Remove ${optionName}`);
}

export const showResults = () => pressButton(/^(Show .*outfits?|No matches.*)$/);

const lastSearch = (server) => server.callsTo(searchEndpoints.items).at(-1)?.query;

/** Waits for the latest search to have these values. `undefined` stands for one left out. */
export const expectSearch = (server, values) =>
  waitFor(() => {
    const query = lastSearch(server);
    expect(Object.fromEntries(Object.keys(values).map((name) => [name, query[name]]))).toEqual(
      values,
    );
  });
