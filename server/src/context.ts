import type { Logger } from "pino";
import type { Database } from "./db/connection";
import type { CampusDirectory } from "./models/campuses/campusDirectory";
import type { Broadcasts } from "./realtime/broadcasts";
import type { Clock } from "./services/clock";
import type { FaceMatcher } from "./services/faces/faceMatcher";
import type { AppleTokens } from "./services/issuers/appleTokens";
import type { IssuerKeys } from "./services/issuers/issuerKeys";
import type { Mailer } from "./services/mail/mailer";
import type { PaymentGateway } from "./services/payments/paymentGateway";
import type { PhotoStorage } from "./services/photoStorage/photoStorage";
import type { PushSender } from "./services/push/pushSender";
import type { Settings } from "./settings";

/** The outside world. Each entry point hands in its own. */
export interface Services {
  clock: Clock;
  payments: PaymentGateway;
  faces: FaceMatcher;
  push: PushSender;
  mail: Mailer;
  issuerKeys: IssuerKeys;
  appleTokens: AppleTokens;
  photoStorage: PhotoStorage;
}

/** Everything that a model may use. It is the first argument of each. */
export interface Context extends Services {
  db: Database;
  broadcasts: Broadcasts;
  campusDirectory: CampusDirectory;
  settings: Settings;
  logger: Logger;
}
