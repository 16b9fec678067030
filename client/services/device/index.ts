import type { Services } from "../services";
import { readApiUrl } from "./apiUrl";
import { deviceCamera } from "./camera";
import { startCrashReports } from "./crashReports";
import { deviceDraftPhotos } from "./draftPhotos";
import { deviceLocator } from "./locator";
import { deviceMap } from "./map";
import { deviceNotifications } from "./notifications";
import { deviceScreenReader } from "./screenReader";
import { deviceSecureStorage } from "./secureStorage";
import { deviceSocialSignIn } from "./socialSignIn";

export const deviceServices: Services = {
  apiUrl: readApiUrl(),
  camera: deviceCamera,
  crashReports: startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
  draftPhotos: deviceDraftPhotos,
  locator: deviceLocator,
  MapView: deviceMap,
  notifications: deviceNotifications,
  screenReader: deviceScreenReader,
  secureStorage: deviceSecureStorage,
  socialSignIn: deviceSocialSignIn,
};
