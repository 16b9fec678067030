import { aLister, anItem } from "@outlend/server/test/builders/items";
import { aStudent } from "@outlend/server/test/builders/students";
import { expect, test } from "../../support/journey";
import { control, filterBy, press, see, sortBy, text } from "../../support/phoneSteps";

/** Where each title on the screen is. A recycling list's order in the page means nothing. */
async function titlePositions(page) {
  const titles = await text(page, /^Outfit \d+$/).evaluateAll((elements) =>
    elements.map((element) => [element.textContent, element.getBoundingClientRect().toJSON()]),
  );
  return Object.fromEntries(titles.filter(([, { y }]) => y > 0 && y < page.viewportSize().height));
}

async function scrollDownTo(page, card) {
  const grid = page.getByLabel("Outfits", { exact: true });
  await expect(async () => {
    await grid.evaluate((element) => element.scrollBy(0, 300));
    await card.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

test("going back from result 25 keeps the filters, order and scroll position", async ({
  server,
  phone,
}) => {
  const lister = await aLister(server);
  await anItem(server, lister, { title: "Too small", size: "8", pricePerDayMinor: 100 });
  for (let place = 1; place <= 30; place++) {
    await anItem(server, lister, { title: `Outfit ${place}`, pricePerDayMinor: place * 100 });
  }
  const page = await phone(await aStudent(server));
  await filterBy(page, "Size", "Size 10");
  await sortBy(page, "Lowest price");
  await see(page, "30 outfits");
  await scrollDownTo(page, control(page, "button", /Outfit 25/));
  const before = await titlePositions(page);

  await press(page, /Outfit 25/);
  await see(page, "About this outfit");
  await press(page, "Back");

  await expect(control(page, "button", /Outfit 25/)).toBeInViewport();
  await expect.poll(() => titlePositions(page)).toMatchObject(before);
  await expect(control(page, "button", "Remove Size 10")).toBeVisible();
  await expect(control(page, "button", "Sort: Lowest price")).toBeAttached();
});

test("Browse shows the last results after a reload with the server out of reach", async ({
  server,
  phone,
}) => {
  await anItem(server, await aLister(server), { title: "Velvet mini" });
  const page = await phone(await aStudent(server));
  await page.waitForFunction(() => localStorage.getItem("outlend.cache")?.includes("Velvet mini"));

  // The app's own code still loads, as it would from a phone's storage.
  const app = new URL(page.url());
  await page.route(
    ({ origin }) => origin !== app.origin,
    (route) => route.abort(),
  );
  await page.routeWebSocket(/\/ws/, (socket) => socket.close());
  await page.reload();

  await see(page, /You're offline/);
  await press(page, /Velvet mini/);
  await expect(control(page, "button", "Request")).toBeDisabled();
});
