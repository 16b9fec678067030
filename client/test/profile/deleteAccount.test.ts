import { earningsEndpoints } from "@outlend/shared/contracts/earnings";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { anAccount } from "../server/accounts";
import { someEarnings } from "../server/bookings";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { fillIn, findButton, pressButton } from "../support/forms";
import { expectRetryOffered } from "../support/retry";

const server = memoryServerForEachTest();

function openDeletion(check = { blocker: null }) {
  server.on(accountEndpoints.checkDeletion, check);
  server.on(accountEndpoints.delete, undefined);
  return server.open("/settings/delete-account");
}

async function askToDelete(choice) {
  await fillIn({ Password: "a long password" });
  await pressButton("Delete my account");
  await pressButton(choice);
}

test("deleting with the password ends on Welcome", async () => {
  await openDeletion();

  await askToDelete("Delete for good");

  expect(await findButton("Create account")).toBeOnTheScreen();
  expect(server.callsTo(accountEndpoints.delete)[0].body).toEqual({ password: "a long password" });
});

test("a change of mind deletes nothing", async () => {
  await openDeletion();

  await askToDelete("Keep my account");

  expect(await findButton("Delete my account")).toBeEnabled();
  expect(server.callsTo(accountEndpoints.delete)).toEqual([]);
});

test("an account without a password isn't asked for one", async () => {
  server.on(accountEndpoints.get, anAccount({ hasPassword: false }));
  await openDeletion();

  await pressButton("Delete my account");
  await pressButton("Delete for good");

  expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
});

test("unpaid earnings are named, and lead to the payout account", async () => {
  server.on(earningsEndpoints.get, someEarnings({ pendingMinor: 2025 }));
  await openDeletion();

  await pressButton(/\$20.25 is still yours/);

  expect(await findButton("Save account")).toBeOnTheScreen();
});

test("after deleting, the emailed code claims what is owed", async () => {
  server.on(earningsEndpoints.claim, { pendingMinor: 2025, currency: "AUD" });
  await openDeletion();
  await askToDelete("Delete for good");
  await pressButton("Sign in");
  await pressButton("Claim earnings");

  await fillIn({
    Code: "the-code",
    "Name on the account": "Mia Nguyen",
    BSB: "062-000",
    "Account number": "12345678",
  });
  await pressButton("Send my earnings");

  expect(await screen.findByText("$20.25 is on its way")).toBeOnTheScreen();
});

test("someone who has lost their claim code can have another emailed", async () => {
  server.on(earningsEndpoints.requestClaimCode, undefined);
  await openDeletion();
  await askToDelete("Delete for good");
  await pressButton("Sign in");
  await pressButton("Claim earnings");

  await pressButton("Lost your code?");
  await fillIn({ Email: "mia@example.com" });
  await pressButton("Email me a code");

  expect(await screen.findByText(/owe money to mia@example.com/)).toBeOnTheScreen();
});

test("a booking under way is given as the reason, in place of the button", async () => {
  const message = "Your booking for Velvet mini is still under way.";
  await openDeletion({ blocker: { bookingId: randomUUID(), message } });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText("Delete my account")).not.toBeOnTheScreen();
});

test("a refusal at the last moment is shown", async () => {
  await openDeletion();
  server.on(accountEndpoints.delete, refuse("conflict", "A booking was just accepted."));

  await askToDelete("Delete for good");

  expect(await screen.findByText("A booking was just accepted.")).toBeOnTheScreen();
});

test("the screen waits while bookings are checked", async () => {
  await openDeletion(never);
  await screen.findByText("Delete account");

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

test("a failed check can be tried again", async () => {
  await openDeletion(refuse("internal"));

  await expectRetryOffered();
});
