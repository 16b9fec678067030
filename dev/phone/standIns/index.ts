import type { Services } from "@/services/services";
import { browserCamera } from "./camera";
import { DrawnMap } from "./DrawnMap";
import { browserDraftPhotos } from "./draftPhotos";
import { browserLocator } from "./locator";
import { browserNotifications } from "./notifications";
import { browserStorage } from "./secureStorage";
import { browserSocialSignIn } from "./socialSignIn";

export const browserServices: Services = {
  // A journey points each page at its own server.
  apiUrl: localStorage.getItem("outlend.apiUrl") ?? String(process.env.EXPO_PUBLIC_API_URL),
  camera: browserCamera,
  crashReports: { report: console.error },
  draftPhotos: browserDraftPhotos,
  locator: browserLocator,
  MapView: DrawnMap,
  notifications: browserNotifications,
  // A browser can't tell, and react-native-web always answers yes.
  screenReader: { isOn: async () => false, moveTo: () => {} },
  secureStorage: browserStorage,
  socialSignIn: browserSocialSignIn,
};
