import { accountEndpoints } from "@outlend/shared/contracts/users";
import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { Share } from "react-native";
import { mainActionOf } from "@/components/screens/bookings/detail/pageActions";
import { tipFor } from "@/content/tips";
import { anAccount, aPublicUser } from "../server/accounts";
import { aBooking, aStep, NOW } from "../server/bookings";
import { memoryServerForEachTest } from "../server/memoryServer";
import { CONVERSATION_ID } from "../server/messages";
import { findButton, pressButton } from "../support/forms";
import { sendFrame } from "../support/socket";
import { openBooking } from "./openBooking";

const server = memoryServerForEachTest();

test.each([
  ["requested", "borrower", "accepting"],
  ["requested", "lister", "accepting"],
  ["accepted", "borrower", "handover"],
  ["accepted", "lister", "handover"],
  ["handed_over", "borrower", "return"],
  ["handed_over", "lister", "return"],
  ["late", "borrower", "overdue"],
  ["late", "lister", "overdue"],
])("in %s, the %s's one safety reminder is for %s", async (state, role, moment) => {
  await openBooking(server, { state, role });

  const reminder = screen.getByRole("link", { name: /Safety tip/ });
  expect(reminder).toHaveTextContent(tipFor(moment, { role }).title, { exact: false });
});

test("a borrower who has given the outfit back gets no advice on running late", async () => {
  await openBooking(server, { state: "late", returnClaimedAt: NOW });

  expect(screen.queryByRole("link", { name: /Safety tip/ })).not.toBeOnTheScreen();
});

test.each([
  [{ deadline: { kind: "answer", at: "2035-06-01T05:30:00.000Z" } }, "5 hours left for an answer"],
  [
    {
      dueAt: "2035-05-29T10:00:00.000Z",
      deadline: { kind: "return_late", at: "2035-06-05T10:00:00.000Z" },
    },
    "2 days overdue",
  ],
])("the clock on %j reads %j", async (fields, words) => {
  await openBooking(server, fields);

  expect(screen.getByText(words)).toBeOnTheScreen();
});

test("the timeline gives a moderator's reason", async () => {
  const ruling = aStep({ step: "complete", actor: "moderator", note: "The zip was broken." });

  await openBooking(server, { state: "completed", timeline: [aStep(), ruling] });

  expect(screen.getByText("Completed by a moderator")).toBeOnTheScreen();
  expect(screen.getByText("The zip was broken.")).toBeOnTheScreen();
});

test("the lister sees the commission, the friend's share and their own", async () => {
  const shares = { friendLabel: "Jess", friendShareMinor: 1418, runnerShareMinor: 607 };

  await openBooking(server, { role: "lister", state: "completed", ...shares });

  expect(screen.getByLabelText("Outlend's 10%: −$2.25")).toBeOnTheScreen();
  expect(screen.getByLabelText("Jess's share: −$14.18")).toBeOnTheScreen();
  expect(screen.getByLabelText("You earned: $6.07")).toBeOnTheScreen();
});

test("a declined request shows that nothing was paid", async () => {
  await openBooking(server, { state: "declined" });

  expect(screen.getByLabelText("You paid: $0.00")).toBeOnTheScreen();
});

test("a dispute that the other party opened asks for your side", async () => {
  const theirReport = aStep({ step: "report", actor: "lister" });

  await openBooking(server, { state: "disputed", timeline: [aStep(), theirReport] });

  expect(await findButton("Add your side")).toBeEnabled();
});

test("a lister whose handover was missed has Report issue as their main action", () => {
  const deadline = { kind: "report_missed_handover", at: NOW };

  expect(mainActionOf(aBooking({ state: "accepted", role: "lister", deadline }))).toBe("report");
});

test("a declined borrower is led back to Browse", async () => {
  const app = await openBooking(server, { state: "declined" });

  await pressButton("Find another outfit");

  await waitFor(() => expect(app.pathname()).toBe("/"));
});

test("the lister's name opens their store", async () => {
  const storeId = randomUUID();
  const app = await openBooking(server, { storeId });

  await pressButton(/Lister/);

  await waitFor(() => expect(app.pathname()).toBe(`/store/${storeId}`));
});

test("Message opens the booking's conversation", async () => {
  const app = await openBooking(server);

  await pressButton("Message");

  await waitFor(() => expect(app.pathname()).toBe(`/conversation/${CONVERSATION_ID}`));
});

test("the page follows a change that the other party makes", async () => {
  const booking = await openBooking(server);

  booking.change({ state: "accepted" });
  await sendFrame(server, "booking:update", { id: booking.id, state: "accepted" });

  expect(await screen.findByLabelText("Handover code")).toBeOnTheScreen();
});

test("the meeting can be shared with someone trusted", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openBooking(server, { state: "accepted" });

  await pressButton("Share meeting details");

  expect(share.mock.lastCall[0].message).toContain("Where: Campus library\nWhen: Fri 8 June");
});

test("someone whose account has gone can be reported, but not messaged", async () => {
  const otherParty = aPublicUser({ active: false });

  await openBooking(server, { state: "handed_over", otherParty, canMessage: false });

  expect(screen.getByText(/No longer active/)).toBeOnTheScreen();
  expect(await findButton("Report issue")).toBeEnabled();
  expect(screen.queryByText("Message")).not.toBeOnTheScreen();
});

test("a suspended student can only go back, or read what was agreed", async () => {
  server.on(accountEndpoints.get, anAccount({ suspended: true }));

  await openBooking(server, { state: "late", actions: [], nextAction: null, canMessage: false });

  const readingButtons = screen.getAllByRole("button", { name: /^Back$|Velvet mini/ });
  expect(screen.getAllByRole("button")).toHaveLength(readingButtons.length);
});

test("a late booking gives its due time in the past tense", async () => {
  await openBooking(server, { state: "late" });

  expect(screen.getByText(/^Was due Sunday/)).toBeOnTheScreen();
});
