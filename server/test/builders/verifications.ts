import { encodePhoto } from "../../src/models/photos/photoFiles";
import { recordAttempt } from "../../src/models/verification/recordAttempt";
import { aJpeg } from "./photos";
import { aStudent } from "./students";

export const aNewcomer = (context) => aStudent(context, { verification: "none" });

/** A try with both photos. Its score sets its status, which is pending unless one is given. */
export async function aVerification(context, { student: given, ...match } = {}) {
  const student = given ?? (await aNewcomer(context));
  const files = await encodePhoto(await aJpeg(), "selfie");
  const photos = { selfie: files, idPhoto: files };
  const id = await recordAttempt(context, student.id, photos, { matchScore: 0.7, ...match });
  const row = await context.db
    .selectFrom("verifications")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return { ...row, student };
}
