import { fakeCamera } from "./camera";
import { fakeLocator } from "./locator";
import { fakeNotifications } from "./notifications";
import { fakeScreenReader } from "./screenReader";
import { fakeSecureStorage } from "./secureStorage";
import { fakeSocialSignIn } from "./socialSignIn";

export function fakeServices() {
  return {
    camera: fakeCamera(),
    crashReports: { report: jest.fn() },
    locator: fakeLocator(),
    notifications: fakeNotifications(),
    screenReader: fakeScreenReader(),
    secureStorage: fakeSecureStorage(),
    socialSignIn: fakeSocialSignIn(),
  };
}
