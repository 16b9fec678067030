import type { Services } from "@/services/services";
import { browserCamera } from "./camera";
import { browserLocator } from "./locator";
import { browserNotifications } from "./notifications";
import { browserStorage } from "./secureStorage";
import { browserSocialSignIn } from "./socialSignIn";

export const browserServices: Services = {
  // A journey points each page at its own server.
  apiUrl: localStorage.getItem("outlend.apiUrl") ?? String(process.env.EXPO_PUBLIC_API_URL),
  camera: browserCamera,
  crashReports: { report: console.error },
  locator: browserLocator,
  notifications: browserNotifications,
  // A browser can't tell, and react-native-web always answers yes.
  screenReader: { isOn: async () => false },
  secureStorage: browserStorage,
  socialSignIn: browserSocialSignIn,
};
