import express, { Router } from "express";
import { contentSecurityPolicy } from "helmet";
import path from "node:path";
import type { Context } from "../context";
import { unknownPath } from "../middlewares/errors";
import { ADMIN_BUILD_FOLDER } from "../paths";
import { Refusal } from "../refusal";
import { LEGAL_LINKS, renderLegalPage } from "../views/legalPage";

function adminRouter(): Router {
  const assets = path.join(ADMIN_BUILD_FOLDER, "assets");
  return (
    Router()
      // Everything loads from the page's own origin, and upgrading it would break plain http.
      .use(contentSecurityPolicy({ directives: { upgradeInsecureRequests: null } }))
      .use("/assets", express.static(assets, { immutable: true, maxAge: "1y", redirect: false }))
      .use(["/api", "/assets"], unknownPath)
      .get("/{*page}", (_request, response, next) => {
        response.sendFile("index.html", { root: ADMIN_BUILD_FOLDER }, (error) => {
          if (!error || response.headersSent) return;
          next(new Refusal("unavailable", "The admin isn't built. Run `npm run build`."));
        });
      })
  );
}

/** What a browser opens: the admin, and the public pages that app stores ask for. */
export function webPageRouter({ settings }: Context): Router {
  const router = Router().use("/admin", adminRouter());
  const facts = { minimumAge: settings.MINIMUM_AGE, supportEmail: settings.SUPPORT_EMAIL };
  for (const { name, href } of LEGAL_LINKS) {
    const html = renderLegalPage(name, facts);
    router.get(href, (_request, response) => response.send(html));
  }
  return router;
}
