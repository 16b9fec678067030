export interface PushSender {
  /** Without this, only open apps hear, so phones schedule their own return reminders. */
  reachesClosedApps?: true;
  /** Rejects when the push didn't go, so that it is tried again. */
  send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}
