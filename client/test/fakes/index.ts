import { fakeCamera } from "./camera";
import { fakeDraftPhotos } from "./draftPhotos";
import { fakeLocator } from "./locator";
import { FakeMap } from "./map";
import { fakeNotifications } from "./notifications";
import { fakeScreenReader } from "./screenReader";
import { fakeSecureStorage } from "./secureStorage";
import { fakeSocialSignIn } from "./socialSignIn";

export function fakeServices() {
  return {
    camera: fakeCamera(),
    crashReports: { report: jest.fn() },
    draftPhotos: fakeDraftPhotos(),
    locator: fakeLocator(),
    MapView: FakeMap,
    notifications: fakeNotifications(),
    screenReader: fakeScreenReader(),
    secureStorage: fakeSecureStorage(),
    socialSignIn: fakeSocialSignIn(),
  };
}
