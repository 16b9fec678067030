import * as phone from "../support/phoneSteps";
import { aPicture } from "../support/pictures";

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

export const givePicture = (button, colour) => async (page) =>
  phone.givePictures(page, button, await aPicture(colour));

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
