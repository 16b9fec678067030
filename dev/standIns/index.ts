import type { Services } from "@outlend/server/src/context";
import type { Database } from "@outlend/server/src/db/connection";
import { systemClock } from "@outlend/server/src/services/clock";
import { createAppleTokens } from "@outlend/server/src/services/issuers/appleTokens";
import { createIssuerKeys } from "@outlend/server/src/services/issuers/issuerKeys";
import { createFolderStorage } from "@outlend/server/src/services/photoStorage/folderStorage";
import { createSocketPushSender } from "@outlend/server/src/services/push/socketPushSender";
import type { Settings } from "@outlend/server/src/settings";
import { FakeFaceMatcher } from "@outlend/server/test/fakes/fakeFaceMatcher";
import { FakeGateway } from "@outlend/server/test/fakes/fakeGateway";
import { printedMailer, printedPush } from "./printed";

export async function standIns(settings: Settings, db: Database): Promise<Services> {
  return {
    clock: systemClock,
    payments: new FakeGateway(settings.DATABASE_URL, systemClock),
    faces: new FakeFaceMatcher(),
    push: printedPush(createSocketPushSender(db)),
    issuerKeys: createIssuerKeys(),
    appleTokens: createAppleTokens(settings),
    mail: printedMailer,
    photoStorage: createFolderStorage(settings.PHOTO_FOLDER),
  };
}
