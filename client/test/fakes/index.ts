import { fakeCamera } from "./camera";
import { fakeLocator } from "./locator";
import { fakeSecureStorage } from "./secureStorage";
import { fakeSocialSignIn } from "./socialSignIn";

export function fakeServices() {
  return {
    camera: fakeCamera(),
    crashReports: { report: jest.fn() },
    locator: fakeLocator(),
    secureStorage: fakeSecureStorage(),
    socialSignIn: fakeSocialSignIn(),
  };
}
