import {
  forgetPaidClaimants,
  resendClaimCode,
  resendClaimCodeJob,
} from "../models/earnings/claimCodes";
import { leaveForLater } from "../models/payments/askGateway";
import {
  payOutListerJob,
  performTransferJob,
  renewDepositJob,
  voidHoldJob,
} from "../models/payments/jobs";
import { payOutLister } from "../models/payments/payOut";
import { performTransfer } from "../models/payments/performTransfer";
import { reconcilePayments } from "../models/payments/reconcilePayments";
import { voidHold } from "../models/payments/releaseHold";
import { renewDeposit } from "../models/payments/renewDeposit";
import { queuedTask, scheduledTask } from "./task";

export const paymentTasks = [
  queuedTask(performTransferJob, (context, { id }) =>
    performTransfer(context, id).catch(leaveForLater),
  ),
  queuedTask(voidHoldJob, (context, { id }) => voidHold(context, id).catch(leaveForLater)),
  queuedTask(renewDepositJob, (context, { id }) => renewDeposit(context, id)),
  queuedTask(payOutListerJob, (context, { id }) => payOutLister(context, id)),
  queuedTask(resendClaimCodeJob, resendClaimCode),
  scheduledTask("reconcile_payments", "* * * * *", reconcilePayments),
  scheduledTask("forget_paid_claimants", "40 17 * * *", forgetPaidClaimants),
];
