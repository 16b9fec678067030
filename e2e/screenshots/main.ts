import { STAFF_COOKIE } from "@outlend/server/src/middlewares/staffGuard";
import { startSignIn } from "@outlend/server/src/models/auth/signIns";
import { runCommand } from "@outlend/server/src/scripts/runCommand";
import { aModerator } from "@outlend/server/test/builders/moderators";
import { chromium } from "@playwright/test";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { chromiumOptions } from "../support/chromium";
import { openPhone, servePreview } from "../support/preview";
import { startThrowawayServer } from "../support/throwawayServer";
import { CAPTURES_FOLDER, captureTour } from "./capture";
import { tours } from "./screens";
import { seed } from "./seeded";

// npm run screenshots -- [part of a name]... [--scale 2]
const { positionals: names, values } = parseArgs({
  allowPositionals: true,
  options: { scale: { type: "string", default: "1" } },
});
const isWanted = (name) => names.length === 0 || names.some((part) => name.includes(part));

const PAGE_OPTIONS = {
  locale: "en-AU",
  timezoneId: "Australia/Sydney",
  reducedMotion: "reduce",
  deviceScaleFactor: Number(values.scale),
};

async function openPage({ browser, server, preview, idOf }, { desktop, as: login }) {
  const now = server.clock.now();
  if (!desktop) {
    const student = login && (await startSignIn(server, idOf(login)));
    return openPhone(browser, preview, { student, now, ...PAGE_OPTIONS });
  }
  const context = await browser.newContext({ baseURL: server.url, ...PAGE_OPTIONS });
  await context.clock.install({ time: now });
  if (login) {
    const { token } = await aModerator(server, { email: "kim@outlend.example" });
    await context.addCookies([{ name: STAFF_COOKIE, value: token, url: server.url }]);
  }
  return context.newPage();
}

async function takeTours(waiting, setting) {
  for (let tour = waiting.shift(); tour; tour = waiting.shift()) {
    const page = await openPage(setting, tour);
    await captureTour(page, tour, isWanted).catch((error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
    await page.context().close();
  }
}

runCommand(async () => {
  // Mia is on several pages at once.
  const server = await startThrowawayServer(undefined, { REQUESTS_PER_MINUTE_BY_ACCOUNT: "10000" });
  let preview, browser;
  try {
    const { idOf, links } = await seed(server);
    const waiting = tours(links).filter(({ rows }) => rows.some(([name]) => isWanted(name)));
    if (waiting.length === 0) {
      throw new Error("No screen has that name. See e2e/screenshots/screens.ts.");
    }

    preview = await servePreview(server);
    browser = await chromium.launch(chromiumOptions());
    const setting = { browser, server, preview, idOf };
    await Promise.all(
      Array.from({ length: availableParallelism() }, () => takeTours(waiting, setting)),
    );
    console.log(`Saved in ${CAPTURES_FOLDER}`);
  } finally {
    await browser?.close();
    await preview?.stop();
    await server.stop();
  }
});
