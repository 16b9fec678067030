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

interface Settings {
  apiUrl?: string;
  sentryDsn?: string;
  androidMapsKey?: string;
}

export function deviceServices(settings: Settings): Services {
  return {
    apiUrl: readApiUrl(settings.apiUrl),
    camera: deviceCamera,
    crashReports: startCrashReports(settings.sentryDsn),
    draftPhotos: deviceDraftPhotos,
    locator: deviceLocator,
    MapView: deviceMap(settings.androidMapsKey),
    notifications: deviceNotifications,
    screenReader: deviceScreenReader,
    secureStorage: deviceSecureStorage,
    socialSignIn: deviceSocialSignIn,
  };
}
