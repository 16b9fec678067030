import type { Mailer } from "@outlend/server/src/services/mail/mailer";
import type { PushSender } from "@outlend/server/src/services/push/pushSender";

export const printedMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`Mail to ${to}: ${subject}\n${text}\n`);
  },
};

export function printedPush(sender: PushSender): PushSender {
  return {
    async send(userId, title, body, data) {
      console.log(`Push to ${userId}: ${title}: ${body}`);
      await sender.send(userId, title, body, data);
    },
  };
}
