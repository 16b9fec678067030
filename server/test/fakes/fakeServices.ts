import { createAppleTokens } from "../../src/services/issuers/appleTokens";
import { createIssuerKeys } from "../../src/services/issuers/issuerKeys";
import { createFolderStorage } from "../../src/services/photoStorage/folderStorage";
import { FakeFaceMatcher } from "./fakeFaceMatcher";
import { FakeGateway } from "./fakeGateway";
import { FakeMailer } from "./fakeMailer";
import { FakePushSender } from "./fakePushSender";

export function fakeServices(settings, clock) {
  return {
    clock,
    payments: new FakeGateway(settings.DATABASE_URL, clock),
    faces: new FakeFaceMatcher(),
    push: new FakePushSender(),
    issuerKeys: createIssuerKeys(),
    appleTokens: createAppleTokens(settings),
    mail: new FakeMailer(),
    photoStorage: createFolderStorage(settings.PHOTO_FOLDER),
  };
}
