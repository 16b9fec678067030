import { fakeCamera } from "./camera";
import { fakeLocator } from "./locator";
import { fakeSecureStorage } from "./secureStorage";

export function fakeServices() {
  return {
    camera: fakeCamera(),
    crashReports: { report: jest.fn() },
    locator: fakeLocator(),
    secureStorage: fakeSecureStorage(),
  };
}
