import type { PushSender } from "../../src/services/push/pushSender";

export class FakePushSender implements PushSender {
  sent: { userId: string; title: string; body: string; data: Record<string, string> }[] = [];

  async send(userId: string, title: string, body: string, data: Record<string, string>) {
    this.sent.push({ userId, title, body, data });
  }
}
