import { loadBundledCampuses } from "@outlend/server/src/models/campuses/loadBundledCampuses";
import { aJpeg } from "@outlend/server/test/builders/photos";
import { aStudent } from "@outlend/server/test/builders/students";
import { serverForEachTest } from "@outlend/server/test/support/testServer";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { seedIfEmpty } from "../seed";
import { GARMENT_NAMES, illustrate } from "../seed/pictures/illustrate";

describe("seeding", () => {
  const server = serverForEachTest();
  const userIds = () => server.db.selectFrom("users").select("id").execute();
  let folder;

  beforeEach(async () => {
    await loadBundledCampuses(server.db);
    folder = mkdtempSync(path.join(tmpdir(), "outlend-seed-"));
    writeFileSync(path.join(folder, "07-red-velvet-dress.jpg"), await aJpeg());
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  test("a photo is listed with the title and colour in its file name", async () => {
    await seedIfEmpty(server, folder);

    const items = await server.db.selectFrom("items").selectAll().execute();
    expect(items).toMatchObject([{ title: "Red velvet dress", colour: "red", status: "live" }]);
  });

  test("the documented login signs in as a verified student", async () => {
    await seedIfEmpty(server, folder);

    const { body } = await server.visitor
      .post("/auth/login")
      .send({ email: "mia@outlend.example", password: "borrow-it-all" });
    expect(body.user.verification).toBe("verified");
  });

  test("a store gets its rating from a rental that was completed", async () => {
    await seedIfEmpty(server, folder);

    const listers = await server.db
      .selectFrom("bookings")
      .innerJoin("users", "users.id", "bookings.listerId")
      .select("users.ratingCount")
      .where("bookings.state", "=", "completed")
      .execute();
    expect(listers).toEqual([{ ratingCount: 1 }]);
  });

  test("a database that has a user is left alone", async () => {
    const { id } = await aStudent(server);

    await seedIfEmpty(server, folder);

    expect(await userIds()).toEqual([{ id }]);
  });

  test("a seed that fails part-way leaves no users behind", async () => {
    jest.spyOn(server.photoStorage, "write").mockRejectedValue(new Error("The disk is full."));

    await expect(seedIfEmpty(server, folder)).rejects.toThrow("The disk is full.");

    expect(await userIds()).toEqual([]);
  });
});

test.each(GARMENT_NAMES)("both views of the %s are 3:4 pictures", async (garment) => {
  const views = illustrate({ garment, colour: "red", fabric: "satin" }, 0);

  const sizes = await Promise.all(views.map((svg) => sharp(Buffer.from(svg)).metadata()));
  expect(sizes.map(({ width, height }) => width / height)).toEqual([0.75, 0.75]);
});
