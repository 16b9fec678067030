import type { Device } from "@outlend/shared/contracts/notifications";
import type { Permission } from "./permission";

export interface LocalNotification {
  /** A notification with the same id is replaced. */
  id: string;
  title: string;
  body: string;
  /** The app screen that a tap opens. */
  link: string;
}

export interface ScheduledNotification extends LocalNotification {
  at: Date;
}

export interface Notifications {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Null when this build or phone can't get a push token. */
  device(): Promise<Device | null>;
  show(notification: LocalNotification): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Removes every notification, waiting or showing, and gives up the push token. */
  clear(): Promise<void>;
  /** Tells of each tap, starting with one that launched the app. Gives the unsubscribe. */
  onTap(listener: (data: unknown) => void): () => void;
}
