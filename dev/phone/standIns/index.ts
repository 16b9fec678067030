import type { Services } from "@/services/services";
import { browserCamera } from "./camera";
import { browserLocator } from "./locator";
import { browserStorage } from "./secureStorage";
import { browserSocialSignIn } from "./socialSignIn";

export const browserServices: Services = {
  // A journey points each page at its own server.
  apiUrl: localStorage.getItem("outlend.apiUrl") ?? String(process.env.EXPO_PUBLIC_API_URL),
  camera: browserCamera,
  crashReports: { report: console.error },
  locator: browserLocator,
  secureStorage: browserStorage,
  socialSignIn: browserSocialSignIn,
};
