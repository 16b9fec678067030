import { setTimeout as pause } from "node:timers/promises";
import qrcode from "qrcode-terminal";

export type Ports = Record<"api" | "admin" | "metro" | "preview", number>;

async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await pause(500, undefined, { ref: false });
}

export async function announceWhenReady(host: string, ports: Ports): Promise<void> {
  await untilAnswering(`http://localhost:${ports.api}/health`);
  await untilAnswering(`http://localhost:${ports.metro}/status`);
  await untilAnswering(`http://localhost:${ports.preview}/status`);

  const phoneLink = `exp://${host}:${ports.metro}`;
  console.log(
    "\nOutlend is running. Scan this with a phone that has Expo Go, on the same Wi-Fi.\n",
  );
  qrcode.generate(phoneLink, { small: true });
  console.log(`  Phone    ${phoneLink}
  Preview  http://localhost:${ports.preview}
  Admin    http://localhost:${ports.admin}/admin/
  API      http://${host}:${ports.api}

The logins are in dev/README.md. Ctrl-C stops everything.\n`);
}
