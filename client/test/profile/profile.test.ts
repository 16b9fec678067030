import { safetyEndpoints } from "@outlend/shared/contracts/safety";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { anAccount } from "../server/accounts";
import { aCampus } from "../server/campuses";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { findButton, pressButton } from "../support/forms";
import { sendFrame } from "../support/socket";

const server = memoryServerForEachTest();

async function openProfile(overrides = {}) {
  server.on(accountEndpoints.get, anAccount(overrides));
  const app = await server.open("/profile");
  await screen.findByText("Mia Nguyen");
  return app;
}

test("the profile shows what other students see", async () => {
  await openProfile();

  expect(screen.getByText(/Others see “Mia N.”/)).toBeOnTheScreen();
  expect(screen.getByText("Photo matched")).toBeOnTheScreen();
});

test("the profile waits for the account", async () => {
  server.on(accountEndpoints.get, never);
  await server.open("/profile");

  expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
});

test("an account that didn't load can be tried again", async () => {
  server.on(accountEndpoints.get, refuse("internal"));
  await server.open("/profile");
  await findButton("Try again");
  server.on(accountEndpoints.get, anAccount());

  await pressButton("Try again");

  expect(await screen.findByText("Mia Nguyen")).toBeOnTheScreen();
});

test.each([
  ["none", "Verify your photo"],
  ["pending", "We're checking your photos"],
  ["failed", "Your photos didn't match"],
])("a verification of %s has a prompt that leads to Verify", async (verification, prompt) => {
  const app = await openProfile({ verification });

  await pressButton(prompt);

  expect(app.pathname()).toBe("/verify");
});

test.each([
  ["Saved outfits and searches", "/saved"],
  ["Earnings", "/earnings"],
  ["Payout account", "/payout-account"],
  ["Safety guide", "/safety"],
  ["Blocked users", "/blocked-users"],
  ["Report a user", "/report-user"],
  ["Name and campus", "/settings/details"],
  ["Notification choices", "/notification-choices"],
  ["Change password", "/settings/password"],
  ["Contact us", "/settings/contact"],
  ["Privacy policy", "/legal/privacy"],
])("%s leads to %s", async (row, link) => {
  server.on(safetyEndpoints.listBlocked, never);
  server.on(safetyEndpoints.listContacts, never);
  const app = await openProfile();

  await pressButton(row);

  await findButton("Back");
  expect(app.pathname()).toBe(link);
});

test("an account without a password isn't offered to change it", async () => {
  await openProfile({ hasPassword: false });

  expect(screen.queryByText("Change password")).not.toBeOnTheScreen();
});

test("a suspended student is told so, and offered only what will open", async () => {
  await openProfile({ suspended: true });

  expect(screen.getByText("Your account is suspended")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Contact us" })).toBeOnTheScreen();
  expect(screen.queryByText("Name and campus")).not.toBeOnTheScreen();
});

test("a suspension shows as soon as the server refuses a screen for it", async () => {
  await openProfile();
  server.on(accountEndpoints.get, anAccount({ suspended: true }));
  server.on(accountEndpoints.checkDeletion, refuse("suspended"));

  await pressButton("Delete account");
  await findButton("Try again");
  await pressButton("Back");

  expect(await screen.findByText("Your account is suspended")).toBeOnTheScreen();
});

test("the profile follows a moderator's change of campus", async () => {
  await openProfile();

  const campus = aCampus({ name: "Coogee College", shortName: "Coogee College" });
  server.on(accountEndpoints.get, anAccount({ campus, campusId: campus.id }));
  await sendFrame(server, "notification:new", {
    title: "We couldn't add your campus",
    body: "The nearest one takes its place.",
    data: { id: randomUUID(), topic: "account", link: "/profile" },
  });

  expect(await screen.findByText(/Coogee College/)).toBeOnTheScreen();
});
