import type { Mail, Mailer } from "../../src/services/mail/mailer";

export class FakeMailer implements Mailer {
  sent: Mail[] = [];

  async send(mail: Mail) {
    this.sent.push(mail);
  }
}
