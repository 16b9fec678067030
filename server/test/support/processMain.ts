import { once } from "node:events";
import { openContext } from "../../src/openContext";
import { runCommand } from "../../src/scripts/runCommand";
import { serveUntilStopped } from "../../src/serve";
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
  const context = await openContext(settings, createLogger("info"), (db) => ({
    ...fakeServices(settings, new FakeClock()),
    push: createSocketPushSender(db),
    mail,
  }));
  await serveUntilStopped(context);
});
