import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { isOutage } from "../../src/db/failures";
import { openPhotoStorage } from "../../src/services/photoStorage/openPhotoStorage";

const folder = mkdtempSync(path.join(tmpdir(), "outlend-photos-"));
afterAll(() => rmSync(folder, { recursive: true }));

// With TEST_S3=1 and the S3 settings in the environment, these run against that store.
describe("photo storage", () => {
  const open = () => openPhotoStorage(folder, process.env.TEST_S3 ? process.env : {});
  const aName = () => `${randomUUID()}-full.jpg`;

  test("gives one server the bytes that another wrote", async () => {
    const [writer, reader] = [await open(), await open()];
    const [name, bytes] = [aName(), randomBytes(300_000)];

    await writer.write(name, bytes);
    const read = await reader.read(name);
    await writer.erase(name);

    expect(read.equals(bytes)).toBe(true);
  });

  test("no longer has a file that was erased", async () => {
    const [storage, name] = [await open(), aName()];
    await storage.write(name, randomBytes(10));

    await storage.erase(name);

    await expect(storage.read(name)).rejects.toThrow();
  });

  test("doesn't mind erasing what is already gone", async () => {
    await expect((await open()).erase(aName())).resolves.toBeUndefined();
  });
});

describe("an S3 store", () => {
  let store;

  /** A store that answers the check at start with one status, and the rest with another or never. */
  async function openStoreAnswering(atStart, afterwards) {
    store = createServer((request, response) => {
      const status = request.method === "HEAD" ? atStart : afterwards;
      if (status) response.writeHead(status).end();
    });
    await once(store.listen(0, "127.0.0.1"), "listening");
    return openPhotoStorage(folder, {
      S3_ENDPOINT: `http://127.0.0.1:${store.address().port}`,
      S3_BUCKET: "photos",
      S3_ACCESS_KEY: "access",
      S3_SECRET_KEY: "secret",
      S3_TIMEOUT_MS: "2000",
    });
  }
  afterEach(() => store.close().closeAllConnections());

  test("without the bucket is refused at start", async () => {
    await expect(openStoreAnswering(404)).rejects.toThrow(/bucket photos .* doesn't exist/);
  });

  test("that hangs is given up on, as an outage", async () => {
    const storage = await openStoreAnswering(200);

    expect(await storage.write("a.webp", randomBytes(10)).catch(isOutage)).toBe(true);
  });

  test("that is failing counts as an outage", async () => {
    const storage = await openStoreAnswering(200, 503);

    expect(await storage.read("a.webp").catch(isOutage)).toBe(true);
  });
});

test("half of the S3 settings is an error, not a fall back to the folder", async () => {
  await expect(openPhotoStorage(folder, { S3_BUCKET: "photos" })).rejects.toThrow(
    /S3_ENDPOINT.*S3_ACCESS_KEY/s,
  );
});
