import type { Services } from "../services";
import { readApiUrl } from "./apiUrl";
import { deviceCamera } from "./camera";
import { deviceCrashReports } from "./crashReports";
import { deviceLocator } from "./locator";
import { deviceNotifications } from "./notifications";
import { deviceScreenReader } from "./screenReader";
import { deviceSecureStorage } from "./secureStorage";
import { deviceSocialSignIn } from "./socialSignIn";

export const deviceServices: Services = {
  apiUrl: readApiUrl(),
  camera: deviceCamera,
  crashReports: deviceCrashReports,
  locator: deviceLocator,
  notifications: deviceNotifications,
  screenReader: deviceScreenReader,
  secureStorage: deviceSecureStorage,
  socialSignIn: deviceSocialSignIn,
};
