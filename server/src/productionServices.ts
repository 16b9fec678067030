import type { Logger } from "pino";
import { z } from "zod";
import type { Services } from "./context";
import type { Database } from "./db/connection";
import { systemClock } from "./services/clock";
import { createThreadedFaceMatcher } from "./services/faces/threadedFaceMatcher";
import { createAppleTokens } from "./services/issuers/appleTokens";
import { createIssuerKeys } from "./services/issuers/issuerKeys";
import { createSmtpMailer } from "./services/mail/smtpMailer";
import type { PhotoStorage } from "./services/photoStorage/photoStorage";
import { loadPaymentGateway } from "./services/payments/loadPaymentGateway";
import { loadPushSender } from "./services/push/loadPushSender";
import { settingsSchema } from "./settings";

/** The settings that only the real services need. */
export const productionSettingsSchema = settingsSchema.extend({
  PAYMENT_ADAPTER: z.string().optional(),
  PUSH_ADAPTER: z.string().optional(),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "Give the mail server's address, such as smtps://user:password@host.",
  }),
});
type ProductionSettings = z.output<typeof productionSettingsSchema>;

/** No job matches faces, so a process that only runs jobs is spared the models' memory. */
const NO_FACE_MATCHER = {
  compare: () => Promise.reject(new Error("Only an API process matches faces")),
};

export async function productionServices(
  settings: ProductionSettings,
  db: Database,
  logger: Logger,
  photoStorage: PhotoStorage,
): Promise<Services> {
  return {
    clock: systemClock,
    payments: await loadPaymentGateway(settings.PAYMENT_ADAPTER),
    faces:
      settings.PROCESS_ROLE === "jobs"
        ? NO_FACE_MATCHER
        : createThreadedFaceMatcher(settings.FACE_MATCH_THREADS, logger),
    push: await loadPushSender(db, settings.PUSH_ADAPTER),
    issuerKeys: createIssuerKeys(),
    appleTokens: createAppleTokens(settings),
    mail: createSmtpMailer(settings.SMTP_URL, `Outlend <${settings.SUPPORT_EMAIL}>`),
    photoStorage,
  };
}
