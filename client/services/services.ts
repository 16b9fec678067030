import { createContext, use, type ComponentType } from "react";
import type { Camera } from "./camera";
import type { CrashReports } from "./crashReports";
import type { DraftPhotos } from "./draftPhotos";
import type { Locator } from "./locator";
import type { MapProps } from "./map";
import type { Notifications } from "./notifications";
import type { ScreenReader } from "./screenReader";
import type { SecureStorage } from "./secureStorage";
import type { SocialSignIn } from "./socialSignIn";

/** What the app needs from the device. Each entry point hands in its own. */
export interface Services {
  apiUrl: string;
  camera: Camera;
  crashReports: CrashReports;
  draftPhotos: DraftPhotos;
  locator: Locator;
  /** Null where the device has no map to show. */
  MapView: ComponentType<MapProps> | null;
  notifications: Notifications;
  screenReader: ScreenReader;
  secureStorage: SecureStorage;
  socialSignIn: SocialSignIn;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices needs <App> above it");
  return services;
}
