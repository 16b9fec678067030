import { drawIdCard, drawSelfie } from "@outlend/dev/seed/pictures/identity";
import { illustrate } from "@outlend/dev/seed/pictures/illustrate";
import { bookingStateSchema } from "@outlend/shared/contracts/bookingViews";
import { earningsEndpoints } from "@outlend/shared/contracts/earnings";
import { APPLE_ISSUER, socialEndpoints } from "@outlend/shared/contracts/socialSignIn";
import {
  answerWith,
  breakServer,
  fillIn,
  fillInCheckout,
  filterBy,
  giveDrawings,
  goOffline,
  open,
  openTab,
  pick,
  press,
  scrollTo,
  see,
  stopClock,
  tick,
} from "./steps";

export const ALSO_DARK =
  /^(welcome|browse|filters|campus-search|item|checkout|bookings|booking-accepted|messages|chat|my-store|store|earnings|profile|safety-guide|verify)$/;

/** These take their size from the safe area, which a browser measures only once. */
export const NOT_RESIZED = ["item-photo"];

const SAM = { skin: "#D9A47A", hair: "#3B2A20", longHair: false };
const GREEN_SLIP = illustrate({ garment: "slip", colour: "green", fabric: "satin" }, 0);

/** Only their buttons are drawn. No tour presses one. */
const PROVIDERS = [
  { name: "Apple", issuer: APPLE_ISSUER, clientId: "outlend" },
  { name: "your uni login", issuer: "https://login.uni.example", clientId: "outlend" },
];

/**
 * Every screen. A tour is one page, signed in `as` one of the seed's logins. Each row names a
 * capture, and then the steps that lead to it from the row above.
 */
// prettier-ignore
export const tours = (links) => [
  { as: null, rows: [
    ["welcome", open("/welcome")],
    ["sign-up", press("Create account")],
    ["sign-up-invalid", press("Continue")],
    ["sign-up-about-you", fillIn({ Email: "new@example.com", Password: "sequins on sunday" }), press("Continue")],
    ["sign-up-campus", fillIn({ "Full name": "Ava Lee", "Day of birth": "14", "Month of birth": "3", "Year of birth": "2007" }), press("Continue")],
  ] },
  { as: null, rows: [
    ["sign-in", open("/sign-in")],
    ["forgot-password", open("/forgot-password?email=mia@outlend.example")],
    ["forgot-password-code", press("Email me a code")],
    ["claim-earnings", open("/claim-earnings")],
    ["lost-claim-code", open("/lost-claim-code")],
    ["legal", open("/legal/privacy")],
    ["unknown-link", open("/nowhere")],
  ] },
  { as: null, first: answerWith(socialEndpoints.providers, { results: PROVIDERS }), rows: [
    ["welcome-social", open("/welcome")],
    ["sign-in-social", press("Sign in")],
  ] },
  { as: "sam", rows: [
    ["profile-unverified", open("/profile")],
    ["verify", open("/verify")],
    ["verify-id", giveDrawings("Take selfie", [drawSelfie(SAM)])],
    ["verify-check", giveDrawings("Photograph ID", [drawIdCard(SAM, "Sam")])],
  ] },
  { as: "kofi", rows: [["verify-pending", open("/verify")]] },
  { as: "max", rows: [["verify-failed", open("/verify")]] },
  { as: "mia", rows: [["verified", open("/profile"), stopClock, open("/verify"), see("You're verified")]] },
  { as: "mia", rows: [
    ["browse-first-visit", open("/")],
    ["browse", press("Don't use my location")],
    ["browse-sort", press(/^Sort/)],
    ["filter-dates", press("Close"), press("Free on")],
    ["filter-label", press("Close"), press("Label")],
    ["filter-price", press("Close"), press("Price")],
    ["browse-filtered", press("Close"), filterBy("Event", "Formal"), filterBy("Size", "Size 10")],
    ["filters", press(/^Filters/)],
    ["saved-outfits", press("Close"), tick(/^Save Red satin cowl/), press("Save this search"), press(/^Saved/)],
    ["saved-searches", openTab("Searches")],
    ["browse-empty", press("Back"), fillIn({ "Search outfits": "kilt" }), see(/^Remove “kilt”/)],
  ] },
  { as: "mia", rows: [
    ["campus-picker", open("/"), press(/^Distances from/)],
    ["campus-map", press("Show the map")],
    ["campus-search", press("Show the list"), fillIn({ "Search campuses": "sydney" }), see(/Sydney Girls/)],
    ["campus-search-empty", fillIn({ "Search campuses": "Quokka Academy" }), see(/^No /)],
    ["campus-suggest", press(/^Suggest a campus/)],
  ] },
  { as: "mia", rows: [
    ["item", open(links.item)],
    ["item-photo", press(/^Enlarge photo 1/)],
    ["item-dates", press("Close photo"), press("Pick dates"), press("Friday 11 June"), press("Sunday 13 June")],
    ["checkout", press("Request")],
    ["checkout-invalid", press("Send request")],
    ["checkout-refused", fillInCheckout("4000 0000 0000 0002"), press("Send request")],
    ["checkout-change-dates", press("Change dates")],
  ] },
  { as: "mia", rows: [
    ["bookings", open("/bookings"), openTab("Borrowing")],
    ["bookings-lending", openTab("Lending")],
    ...bookingStateSchema.options.map((state) => [`booking-${state}`, open(links.booking(state))]),
    ["booking-to-accept", open(links.lending("requested"))],
    ["booking-code", open(links.lending("accepted"))],
    ["booking-timeline", scrollTo("Timeline")],
    ["booking-review", open(links.booking("returned")), press("Leave a review")],
    ["booking-report", press("Close"), press("Report issue")],
  ] },
  { as: "mia", rows: [
    ["messages", open("/messages")],
    ["notifications", open("/notifications")],
    ["chat", open(links.chatWith("priya"))],
    ["chat-flagged", open(links.chatWith("grace"))],
    ["safety-sheet", press("Report or block")],
    ["safety-report", press(/^Report Grace/)],
  ] },
  { as: "mia", rows: [
    ["store", open(links.store)],
    ["store-reviews", openTab("reviews")],
    ["my-store", open("/my-store")],
    ["my-store-options", press("Options for Green silk slip dress")],
    ["listing-edit", press("Close"), press(/^Green silk slip dress/)],
    ["my-store-edit", open("/edit-store")],
    ["friend-owners", open("/friend-owners")],
    ["friend-owner-add", press("Add a friend")],
    ["earnings", press("Close"), open("/earnings")],
    ["earnings-friend", press(/Jess.*50%/)],
    ["payout-account", open("/payout-account")],
  ] },
  { as: "anika", rows: [
    ["listing-photos-empty", open("/listing/new")],
    ["listing-photos", giveDrawings("Choose photos", GREEN_SLIP)],
    ["listing-details", press("Next"), fillIn({ Title: "Green satin slip" }), pick("Size", "10"), pick("Colour", "green")],
    ["listing-price", press("Next"), fillIn({ "Price a day": "15", Deposit: "50" })],
    ["listing-dates", press("Next")],
    ["listing-preview", press("Next"), press("Publish")],
    ["listing-published", tick(/I'll clean it/), press("Publish"), see("It's live!")],
    ["notification-offer", press("Done")],
  ] },
  { as: "mia", rows: [
    ["profile", open("/profile")],
    ["safety-guide", open("/safety")],
    ["report-user", open("/report-user")],
    ["notification-choices", open("/notification-choices")],
    ["settings-details", open("/settings/details")],
    ["settings-password", open("/settings/password")],
    ["settings-contact", open("/settings/contact")],
    ["delete-account-blocked", open("/settings/delete-account")],
  ] },
  { as: "newcomer", rows: [
    ...inState("empty", OWN_LISTS),
    ["my-store-set-up", open("/edit-store")],
    ["delete-account", open("/settings/delete-account")],
  ] },
  { as: "new-lister", rows: [["my-store-new", open("/my-store")]] },
  { as: "suspended", rows: [["suspended", open("/bookings")]] },
  { as: "grace", rows: [
    ["browse-offline-cached", open("/"), goOffline, openTab("Messages"), press(/^Notifications/), press("Back"), openTab("Browse")],
    ["item-offline-cached", press(/Pink linen puff-sleeve midi/)],
  ] },
  { as: "mia", first: answerWith(earningsEndpoints.get, {}), rows: [
    ["crash", open("/earnings"), see("Something came unstitched")],
  ] },
  { as: "mia", first: breakServer, rows: inState("error", loadedScreens(links)) },
  { as: "mia", first: goOffline, rows: inState("offline", loadedScreens(links)) },
  { desktop: true, as: null, rows: [["web-privacy", open("/privacy")]] },
  { desktop: true, as: null, rows: [["admin-sign-in", open("/admin/")]] },
  { desktop: true, as: "moderator", rows: [
    ...ADMIN_LISTS.map((list) => [`admin-${list}`, open(`/admin/${list}`)]),
    ...Object.entries(links.adminCases).map(([name, link]) => [`admin-${name}`, open(link)]),
  ] },
];

const ADMIN_LISTS = [
  "overview",
  "verifications",
  "reports",
  "flags",
  "disputes",
  "users",
  "campuses",
  "audit-log",
];

const OWN_LISTS = {
  bookings: "/bookings",
  "my-store": "/my-store",
  messages: "/messages",
  saved: "/saved",
  notifications: "/notifications",
  earnings: "/earnings",
  "blocked-users": "/blocked-users",
  "report-user": "/report-user",
};

function loadedScreens({ item, store, booking, chatWith }) {
  return {
    browse: "/",
    ...OWN_LISTS,
    item,
    store,
    booking: booking("accepted"),
    chat: chatWith("priya"),
  };
}

function inState(state, screens) {
  return Object.entries(screens).map(([name, link]) => [`${name}-${state}`, open(link)]);
}
