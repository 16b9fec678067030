import { once } from "node:events";
import { openContext } from "../../src/openContext";
import { runCommand } from "../../src/scripts/runCommand";
import { serveUntilStopped } from "../../src/serve";
import { systemClock } from "../../src/services/clock";
import { createLogger } from "../../src/services/logger";
import { createSocketPushSender } from "../../src/services/push/socketPushSender";
import { readSettings, settingsSchema } from "../../src/settings";
import { FakeClock } from "../fakes/fakeClock";
import { fakeServices } from "../fakes/fakeServices";

/** Hands each mail to the test that started this process, and waits until it has taken it. */
const mail = {
  async send(message) {
    process.send(message);
    await once(process, "message");
  },
};

process.on("disconnect", () => process.exit(1));

runCommand(async () => {
  const settings = readSettings(settingsSchema, process.env);
  // The queue dates its locks by the real time. On a fake clock, a worker would take its own jobs
  // for abandoned whenever a real minute happened to turn.
  const clock = settings.PROCESS_ROLE === "jobs" ? systemClock : new FakeClock();
  const context = await openContext(settings, createLogger("info"), (db) => ({
    ...fakeServices(settings, clock),
    push: createSocketPushSender(db),
    mail,
  }));
  await serveUntilStopped(context);
});
