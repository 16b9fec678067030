import { z } from "zod";
import { BOOKING_STATES } from "../rules/bookingStates";
import { digitsSchema } from "./cards";
import {
  dateSchema,
  emailSchema,
  idParams,
  idSchema,
  minorSchema,
  pageOf,
  pageQuery,
  timestampSchema,
  typedText,
} from "./common";
import type { Endpoints } from "./endpoint";

export const bankAccountSchema = z.object({
  accountName: typedText(60).min(1, "Enter the name on the account."),
  /** The BSB, in Australia. */
  bankCode: digitsSchema(6, 9, "Check the BSB. It has six digits."),
  accountNumber: digitsSchema(5, 17, "Check the account number."),
});
export type BankAccount = z.output<typeof bankAccountSchema>;

/** For someone who deleted their account while it was still owed money. */
export const earningsClaimSchema = bankAccountSchema.extend({
  code: typedText(100).min(1, "Paste the code from the email."),
});
export type EarningsClaim = z.output<typeof earningsClaimSchema>;

export const claimCodeRequestSchema = z.object({ email: emailSchema });

/** All that is kept of a bank account, apart from the gateway's id for it. */
export const payoutAccountSchema = z.object({ last4: z.string() });
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

/** A friend's share is paid to the store runner, who passes it on. */
export const friendStatementSchema = z.object({
  friendOwnerId: idSchema,
  label: z.string(),
  payoutSharePct: z.int(),
  /** From rentals that are still under way. */
  pendingMinor: minorSchema,
  /** From finished rentals, and not yet marked as settled. */
  owedMinor: minorSchema,
  settledMinor: minorSchema,
});
export type FriendStatement = z.infer<typeof friendStatementSchema>;

/** Every amount but the commission is after commission, and includes friends' shares. */
export const earningsSchema = z.object({
  currency: z.string(),
  /** Earned and not yet paid. */
  pendingMinor: minorSchema,
  /** The part of `pendingMinor` that is from finished rentals, and needs only a payout account. */
  readyMinor: minorSchema,
  paidMinor: minorSchema,
  commissionMinor: minorSchema,
  payoutAccount: payoutAccountSchema.nullable(),
  friends: z.array(friendStatementSchema),
});
export type Earnings = z.infer<typeof earningsSchema>;

const claimedEarningsSchema = earningsSchema.pick({ pendingMinor: true, currency: true });
export type ClaimedEarnings = z.infer<typeof claimedEarningsSchema>;

/** What one booking earned. */
export const earningSchema = z.object({
  bookingId: idSchema,
  state: z.enum(BOOKING_STATES),
  itemTitle: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  status: z.enum(["pending", "ready", "paid"]),
  currency: z.string(),
  commissionMinor: minorSchema,
  runnerShareMinor: minorSchema,
  friendShareMinor: minorSchema,
  friendLabel: z.string().nullable(),
  friendSettledAt: timestampSchema.nullable(),
});
export type Earning = z.infer<typeof earningSchema>;

export const earningsQuery = pageQuery.extend({ friendOwnerId: idSchema.optional() });
export type EarningsQuery = z.output<typeof earningsQuery>;

export const earningsEndpoints = {
  get: {
    method: "get",
    path: "/me/earnings",
    summary: "Read your earnings, payout account and friends' statements",
    response: earningsSchema,
  },
  list: {
    method: "get",
    path: "/me/earnings/bookings",
    summary: "List what each booking earned, for the store or for one friend",
    query: earningsQuery,
    response: pageOf(earningSchema),
  },
  settleFriend: {
    method: "post",
    path: "/me/earnings/friends/:id/settle",
    summary: "Mark what a friend is owed, as shown, as passed on",
    params: idParams,
    body: z.object({ owedMinor: minorSchema }),
    response: friendStatementSchema,
  },
  setPayoutAccount: {
    method: "put",
    path: "/me/payout-account",
    summary: "Set the bank account that earnings are paid to",
    body: bankAccountSchema,
    response: payoutAccountSchema,
  },
  claim: {
    method: "post",
    path: "/earnings-claims",
    summary: "Have a deleted account's unpaid earnings sent to a bank account",
    body: earningsClaimSchema,
    response: claimedEarningsSchema,
  },
  requestClaimCode: {
    method: "post",
    path: "/earnings-claims/codes",
    summary: "Email another claim code, if the address had an account that is still owed money",
    body: claimCodeRequestSchema,
  },
} as const satisfies Endpoints;
