import { DAY_MS } from "@outlend/shared/rules/dates";
import { photoFileName } from "../../src/models/photos/photoFiles";
import { decideVerification } from "../../src/models/verification/decideVerification";
import { aVerification } from "../builders/verifications";
import { runDueJobs, runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";
import { statusOf } from "./calls";

const server = serverForEachTest();

const APPROVE = { decision: "approve" };
const REJECT = { decision: "reject", reason: "The card is blurry." };

let moderator;
beforeEach(async () => {
  moderator = await server.db
    .insertInto("moderators")
    .values({ email: "staff@example.com", passwordHash: "", createdAt: server.clock.now() })
    .returning("id")
    .executeTakeFirstOrThrow();
});

const decide = ({ id }, ruling) => decideVerification(server, moderator.id, id, ruling);

describe("a moderator's decision", () => {
  test.each([
    ["pending", 0.7],
    ["failed", 0.3],
  ])("approving a %s case verifies the student", async (_status, matchScore) => {
    const verification = await aVerification(server, { matchScore });

    await decide(verification, APPROVE);

    expect((await statusOf(server, verification.student)).status).toBe("verified");
  });

  test("a rejection shows the student its reason", async () => {
    const verification = await aVerification(server);

    await decide(verification, REJECT);

    expect(await statusOf(server, verification.student)).toMatchObject({
      status: "failed",
      rejectionReason: REJECT.reason,
    });
  });

  test.each([
    [APPROVE, "You're verified"],
    [REJECT, "We couldn't verify your photos"],
  ])("%j is pushed to the student", async (ruling, title) => {
    const verification = await aVerification(server);

    await decide(verification, ruling);
    await runDueJobs(server);

    expect(server.push.sent).toMatchObject([{ userId: verification.userId, title }]);
  });

  test("of two decisions at once, only one stands", async () => {
    const verification = await aVerification(server);

    const outcomes = await Promise.allSettled([
      decide(verification, REJECT),
      decide(verification, APPROVE),
    ]);

    expect(outcomes.flatMap((outcome) => outcome.reason?.code ?? [])).toEqual(["conflict"]);
  });

  test("a failure that newer photos replaced can't be decided", async () => {
    const older = await aVerification(server, { matchScore: 0.3 });
    await aVerification(server, { student: older.student, matchScore: 0.9 });

    await expect(decide(older, REJECT)).rejects.toMatchObject({ code: "conflict" });
  });
});

describe("keeping the photos", () => {
  async function filesKeptAfter(ms, { selfiePhotoId, idPhotoId }) {
    server.clock.advance(ms);
    await runScheduledTask(server, "erase_old_identity_photos");
    const reads = await Promise.allSettled(
      [selfiePhotoId, idPhotoId].map((id) => server.photoStorage.read(photoFileName(id, "full"))),
    );
    return reads.filter(({ status }) => status === "fulfilled").length;
  }

  test("both are erased 30 days after the decision", async () => {
    const verification = await aVerification(server, { matchScore: 0.9 });

    expect(await filesKeptAfter(30 * DAY_MS, verification)).toBe(0);
  });

  test("the 30 days run from the moderator's decision", async () => {
    const verification = await aVerification(server);
    server.clock.advance(5 * DAY_MS);
    await decide(verification, APPROVE);

    expect(await filesKeptAfter(30 * DAY_MS - 1, verification)).toBe(2);
  });

  test("an undecided case keeps them", async () => {
    expect(await filesKeptAfter(90 * DAY_MS, await aVerification(server))).toBe(2);
  });
});
