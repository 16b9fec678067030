import { loadBundledCampuses } from "@outlend/server/src/models/campuses/loadBundledCampuses";
import { aLister, anItem } from "@outlend/server/test/builders/items";
import { expect, test } from "../../support/journey";
import {
  choose,
  control,
  fillIn,
  fillInCheckout,
  filterBy,
  givePictures,
  openTab,
  pick,
  press,
  see,
  tick,
} from "../../support/phoneSteps";
import { aPicture } from "../../support/pictures";

async function signUp(page, { email, name }) {
  await press(page, "Create account");
  await fillIn(page, { Email: email, Password: "sequins on sunday" });
  await press(page, "Continue");
  await fillIn(page, {
    "Full name": name,
    "Day of birth": "14",
    "Month of birth": "3",
    "Year of birth": "2014",
  });
  await press(page, "Continue");
  await press(page, /^School or campus/);
  await fillIn(page, { "Search campuses": "unsw kensington" });
  await press(page, /^UNSW Kensington/);
  await tick(page, /^I accept the terms/);
  await press(page, "Create account");
}

async function verify(page) {
  await givePictures(page, "Take selfie", await aPicture("tan"));
  await givePictures(page, "Photograph ID", await aPicture("skyblue"));
  await press(page, "Submit");
  await expect(control(page, "tab", "Browse")).toBeVisible();
}

async function setUpStore(page) {
  await openTab(page, "My store");
  await press(page, "Set up my store");
  await fillIn(page, { "Store name": "Second Dance" });
  await press(page, "Open my store");
  await see(page, "List your first item");
}

async function listOutfit(page) {
  await press(page, "List an item");
  await givePictures(page, "Choose photos", [await aPicture("green"), await aPicture("teal")]);
  await page.getByLabel("Cover photo").first().waitFor();
  await press(page, "Next");
  await fillIn(page, { Title: "Satin slip", "Label (optional)": "Alémais" });
  await pick(page, "Size", "10");
  await pick(page, "Colour", "green");
  await press(page, "Formal");
  await press(page, "Next");
  await fillIn(page, { "Price a day": "7.50", Deposit: "40" });
  await press(page, "Next");
  await press(page, "Next");
  await tick(page, /I'll clean it/);
  await press(page, "Publish");
  await see(page, "It's live!");
  await press(page, "Done");
  await press(page, "Not now");
}

async function findOutfit(page) {
  await see(page, "2 outfits within 10 km");
  await press(page, "Campus");
  await fillIn(page, { "Search campuses": "uni of new south wales" });
  await tick(page, /^UNSW Kensington/);
  await press(page, /^Done/);
  await see(page, /^1 outfit/);
  await filterBy(page, "Event", "Formal");
  await filterBy(page, "Size", "Size 10");
  await filterBy(page, "Colour", "Green");
  await filterBy(page, "Label", "Alémais");
  await press(page, /Satin slip/);
}

async function request(page) {
  await press(page, "Friday 1 June");
  await press(page, "Sunday 3 June");
  await press(page, "Request");
  await expect(page.getByLabel("Total authorised: $62.50")).toBeVisible();
  await fillInCheckout(page);
  await press(page, "Send request");
  await press(page, "Not now");
  await see(page, "Requested");
}

async function accept(page) {
  await openTab(page, "Bookings, 1 waiting");
  await press(page, /Satin slip.*To Mia/);
  await press(page, "Accept");
  await see(page, "Your handover code");
  await expect(page.getByLabel("You earn: $20.25")).toBeVisible();
}

async function handOver(lister, borrower) {
  const code = await control(lister, "img", /^Code /).textContent();
  await fillIn(borrower, { "Handover code": code });
  await press(borrower, "Handed over");
}

async function giveBack(lister, borrower) {
  await press(borrower, "Returned");
  await press(borrower, "Yes, it's back");
  await expect(control(borrower, "button", "Returned")).toBeHidden();
  await press(lister, "Confirm return");
  await press(lister, "Yes, it's back");
}

async function review(page, words) {
  await press(page, "Leave a review");
  await choose(page, "5 stars");
  await fillIn(page, { "How did it go? (optional)": words });
  await press(page, "Post review");
}

test("two new students go from signing up to reviewing a rental", async ({ server, phone }) => {
  test.slow();
  await loadBundledCampuses(server.db);
  await anItem(server, await aLister(server), { title: "At another campus" });

  const zoe = await phone();
  await signUp(zoe, { email: "zoe@example.com", name: "Zoe Park" });
  await verify(zoe);
  await setUpStore(zoe);
  await listOutfit(zoe);

  const mia = await phone();
  await signUp(mia, { email: "mia@example.com", name: "Mia Nguyen" });
  await verify(mia);
  await findOutfit(mia);
  await request(mia);

  await accept(zoe);
  await handOver(zoe, mia);
  await giveBack(zoe, mia);
  await review(mia, "Just like the photos.");
  await review(zoe, "Back early, and spotless.");

  await see(mia, "Back early, and spotless.");
  await see(zoe, "Just like the photos.");
  expect(server.loggedErrors()).toEqual([]);
});
