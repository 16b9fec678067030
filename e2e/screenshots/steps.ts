import sharp from "sharp";
import * as phone from "../support/phoneSteps";

// A step is a function of the page, so that a row of the table can list several.

const stepFrom =
  (action) =>
  (...values) =>
  (page) =>
    action(page, ...values);

export const press = stepFrom(phone.press);
export const tick = stepFrom(phone.tick);
export const pick = stepFrom(phone.pick);
export const see = stepFrom(phone.see);
export const fillIn = stepFrom(phone.fillIn);
export const openTab = stepFrom(phone.openTab);
export const filterBy = stepFrom(phone.filterBy);
export const fillInCheckout = stepFrom(phone.fillInCheckout);

/** After the first link, the router is told of a new address, which is quicker than a reload. */
export const open = (link) => async (page) => {
  if (page.url() === "about:blank") return page.goto(link);
  await page.evaluate((address) => {
    history.pushState(null, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
  }, link);
};

export const scrollTo = (words) => (page) =>
  phone.text(page, words).evaluate((element) => element.scrollIntoView({ block: "center" }));

const asPhoto = async (svg, index) => ({
  name: `${index}.jpg`,
  mimeType: "image/jpeg",
  buffer: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
});

export const giveDrawings = (button, drawings) => async (page) =>
  phone.givePictures(page, button, await Promise.all(drawings.map(asPhoto)));

/** Holds a screen that would move on by itself. The clock can only be stopped in its future. */
export async function stopClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

/** Answers one call in the server's place. */
export const answerWith = (endpoint, json) => (page) =>
  page.route(
    ({ pathname }) => pathname === endpoint.path,
    (route) => route.fulfill({ json }),
  );

const NEEDED_TO_START = ["/me", "/market"];

const answerCalls = (answer) => (page) =>
  page.route(
    ({ pathname }) => !NEEDED_TO_START.includes(pathname),
    (route) => (route.request().resourceType() === "xhr" ? answer(route) : route.continue()),
  );

export const breakServer = answerCalls((route) => route.fulfill({ status: 500 }));

export async function goOffline(page) {
  await answerCalls((route) => route.abort())(page);
  await page.routeWebSocket(/\/ws/, (socket) => socket.close());
}
