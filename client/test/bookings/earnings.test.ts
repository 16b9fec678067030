import { earningsEndpoints } from "@outlend/shared/contracts/earnings";
import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { aBooking, someEarnings } from "../server/bookings";
import { memoryServerForEachTest } from "../server/memoryServer";
import { aPage } from "../server/stores";
import { fillIn, pressButton } from "../support/forms";

const server = memoryServerForEachTest();
const haveEarnings = (fields) => server.on(earningsEndpoints.get, someEarnings(fields));

const JESS = {
  friendOwnerId: randomUUID(),
  label: "Jess",
  payoutSharePct: 70,
  pendingMinor: 0,
  owedMinor: 1418,
  settledMinor: 0,
};
const BANK_DETAILS = {
  "Name on the account": "Mia Nguyen",
  BSB: "062-000",
  "Account number": "1234 5678",
};

test("earnings show what is pending, what is paid and the commission", async () => {
  haveEarnings({ pendingMinor: 2025, paidMinor: 4860, commissionMinor: 765 });

  await server.open("/earnings");

  expect(await screen.findByLabelText("Pending: $20.25")).toBeOnTheScreen();
  expect(screen.getByLabelText("Paid: $48.60")).toBeOnTheScreen();
  expect(screen.getByText(/10% commission \(\$7.65 so far\)/)).toBeOnTheScreen();
});

test("a rental of a friend's outfit shows the split", async () => {
  const booking = aBooking({
    role: "lister",
    friendLabel: "Jess",
    friendShareMinor: 1418,
    runnerShareMinor: 607,
  });
  server.on(
    earningsEndpoints.list,
    aPage({ ...booking, bookingId: booking.id, status: "paid", friendSettledAt: null }),
  );

  await server.open("/earnings");

  expect(await screen.findByText("You $6.07 · Jess $14.18")).toBeOnTheScreen();
});

test("money that waits for a payout account asks for one", async () => {
  haveEarnings({ pendingMinor: 2025, readyMinor: 2025 });

  await server.open("/earnings");

  expect(await screen.findByText(/\$20.25 is ready. Add a payout account/)).toBeOnTheScreen();
});

test("a friend's statement adds up, and keeps what is pending apart", async () => {
  haveEarnings({ friends: [{ ...JESS, pendingMinor: 3780, settledMinor: 500, owedMinor: 1418 }] });

  await server.open(`/friend-statement/${JESS.friendOwnerId}`);

  expect(await screen.findByLabelText("From finished rentals: $19.18")).toBeOnTheScreen();
  expect(screen.getByText("Another $37.80 is still pending.")).toBeOnTheScreen();
});

test("a friend's statement is settled for the amount shown", async () => {
  haveEarnings({ friends: [JESS] });
  server.on(earningsEndpoints.settleFriend, ({ body }) => {
    const settled = { ...JESS, owedMinor: 0, settledMinor: body.owedMinor };
    haveEarnings({ friends: [settled] });
    return settled;
  });
  await server.open("/earnings");

  await pressButton(/You owe \$14.18/);
  await pressButton("Mark as settled");
  await pressButton("Yes, I've paid");

  expect(await screen.findByLabelText("Already settled: $14.18")).toBeOnTheScreen();
});

test("a saved payout account shows by its last four digits", async () => {
  server.on(earningsEndpoints.setPayoutAccount, ({ body }) => {
    const payoutAccount = { last4: body.accountNumber.slice(-4) };
    haveEarnings({ payoutAccount });
    return payoutAccount;
  });
  await server.open("/payout-account");
  await fillIn(BANK_DETAILS);

  await pressButton("Save account");

  expect(await screen.findByText("Account ending 5678")).toBeOnTheScreen();
});

test("a short BSB is refused beside its field", async () => {
  await server.open("/payout-account");
  await fillIn({ ...BANK_DETAILS, BSB: "062" });

  await pressButton("Save account");

  expect(await screen.findByText("Check the BSB. It has six digits.")).toBeOnTheScreen();
});
