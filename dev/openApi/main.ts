import { STAFF_COOKIE } from "@outlend/server/src/middlewares/staffGuard";
import { routes } from "@outlend/server/src/routes";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { version } from "../../package.json";
import { describeRoute } from "./describeRoute";
import { sharedShapes } from "./jsonSchema";

// Rewrites docs/openapi.json from the server's routes and their contracts.

const paths: Record<string, object> = {};
for (const route of routes) {
  const address = route.endpoint.path.replace(/:(\w+)/g, "{$1}");
  paths[address] = { ...paths[address], [route.endpoint.method]: describeRoute(route) };
}

const document = {
  openapi: "3.1.0",
  info: { title: "Outlend", version },
  paths,
  components: {
    schemas: sharedShapes,
    securitySchemes: {
      student: { type: "http", scheme: "bearer" },
      staff: { type: "apiKey", in: "cookie", name: STAFF_COOKIE },
    },
  },
};

writeFileSync(path.join(__dirname, "../../docs/openapi.json"), JSON.stringify(document));
