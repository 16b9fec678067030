export interface PushSender {
  /** Rejects when the push didn't go, so that it is tried again. */
  send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}
