import { once } from "node:events";
import { createServer } from "node:net";
import { createSmtpMailer } from "../../src/services/mail/smtpMailer";

const silentServer = createServer((socket) => socket.resume());

beforeAll(() => once(silentServer.listen(0, "127.0.0.1"), "listening"));
afterAll(() => {
  jest.useRealTimers();
  silentServer.close();
});

test("a mail server that never answers is given up on after ten seconds", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${silentServer.address().port}`,
    "help@outlend.example",
  );
  silentServer.once("connection", () => setImmediate(() => jest.advanceTimersByTime(10_000)));

  const sending = mailer.send({ to: "mia@example.com", subject: "Hello", text: "Hello" });

  await expect(sending).rejects.toMatchObject({ code: "ETIMEDOUT" });
});
