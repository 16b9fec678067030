import { listen } from "@outlend/server/src/listen";
import cors from "cors";
import express from "express";
import { once } from "node:events";
import path from "node:path";

const PREVIEW_BUILD = path.join(__dirname, "../../dev/phone/dist");

/** Serves the built preview, and the server's API on a port that the preview may call. */
export async function servePreview(server) {
  const api = await listen(server, (app) => express().use(cors(), app));
  const site = express()
    .use(express.static(PREVIEW_BUILD, { dotfiles: "allow" }))
    .use((_request, response) => response.sendFile("index.html", { root: PREVIEW_BUILD }))
    .listen(0, "127.0.0.1");
  await once(site, "listening");

  return {
    url: `http://127.0.0.1:${site.address().port}`,
    apiUrl: `http://127.0.0.1:${api.port}`,
    async stop() {
      site.close();
      await api.stop();
    },
  };
}

/** A phone-sized page whose clock starts at `now`. Other options are Playwright's. */
export async function openPhone(browser, preview, { student, now, ...options }) {
  const context = await browser.newContext({
    baseURL: preview.url,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: preview.url,
          localStorage: [
            { name: "outlend.apiUrl", value: preview.apiUrl },
            { name: "outlend.tokens", value: student ? JSON.stringify(student) : "" },
          ],
        },
      ],
    },
    ...options,
  });
  await context.clock.install({ time: now });
  return context.newPage();
}
