import { randomUUID } from "node:crypto";
import { aPublicUser } from "./accounts";

const LONG_AGO = "2026-02-01T00:00:00.000Z";

export const aContact = () => aPublicUser({ itemTitle: "Velvet mini", lastDealtAt: LONG_AGO });

export const aBlockedUser = () => aPublicUser({ blockedAt: LONG_AGO });

export const aReportReceipt = () => ({
  id: randomUUID(),
  targetUserId: randomUUID(),
  status: "open",
});
