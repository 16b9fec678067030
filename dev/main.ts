import { runCommand } from "@outlend/server/src/scripts/runCommand";
import { createLogger } from "@outlend/server/src/services/logger";
import concurrently from "concurrently";
import path from "node:path";
import { announceWhenReady, type Ports } from "./announce";
import { prepareDatabase } from "./prepareDatabase";
import { readDevSettings } from "./settings";
import { wifiAddress } from "./wifiAddress";

const folder = (name: string): string => path.join(__dirname, "..", name);

runCommand(async () => {
  const settings = readDevSettings(process.env);
  await prepareDatabase(settings.DATABASE_URL, createLogger(settings.LOG_LEVEL));

  const host = process.env.DEV_HOST || wifiAddress();
  const ports: Ports = { api: settings.PORT, admin: 5173, metro: 8081, preview: 8082 };
  const localApi = `http://localhost:${ports.api}`;
  const expo = { EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

  const { result } = concurrently(
    [
      { name: "api", cwd: folder("."), command: "tsx dev/api.ts" },
      {
        name: "admin",
        cwd: folder("admin"),
        command: `vite --port ${ports.admin} --strictPort --logLevel warn`,
        env: { API_URL: localApi },
      },
      {
        name: "phone",
        cwd: folder("client"),
        command: `expo start --port ${ports.metro}`,
        env: {
          ...expo,
          EXPO_PUBLIC_API_URL: `http://${host}:${ports.api}`,
          REACT_NATIVE_PACKAGER_HOSTNAME: host,
        },
      },
      {
        name: "preview",
        cwd: folder("dev/phone"),
        command: `expo start --port ${ports.preview}`,
        env: { ...expo, EXPO_PUBLIC_API_URL: localApi },
      },
    ],
    { killOthersOn: ["success", "failure"], prefixColors: ["auto"] },
  );

  announceWhenReady(host, ports);
  await result.catch(() => {
    throw new Error("Outlend stopped because one of its parts did. The lines above say why.");
  });
});
