import { rowJob } from "../../jobs/rowJob";

export const performTransferJob = rowJob("perform_transfer");
export const voidHoldJob = rowJob("void_hold");
export const renewDepositJob = rowJob("renew_deposit");
export const payOutListerJob = rowJob("pay_out_lister");
