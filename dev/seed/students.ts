import type { Context } from "@outlend/server/src/context";
import { signUp } from "@outlend/server/src/models/auth/signUp";
import { addDays, dateAt } from "@outlend/shared/rules/dates";
import { z } from "zod";
import { daysAgo } from "./daysAgo";
import { readRows } from "./readRows";
import { Seeded } from "./Seeded";

export const SEED_PASSWORD = "borrow-it-all";
const JOINED_DAYS_AGO = 120;

const studentRow = z.object({
  login: z.string(),
  name: z.string(),
  age: z.coerce.number(),
  campus: z.string(),
  verified: z.stringbool(),
});

export interface Student {
  id: string;
  campusId: string;
}

async function seedStudent(context: Context, row: z.infer<typeof studentRow>): Promise<Student> {
  const { db, clock } = context;
  const campus = await db
    .selectFrom("campuses")
    .select(["id", "timeZone"])
    .where("shortName", "=", row.campus)
    .executeTakeFirstOrThrow(() => new Error(`No campus has the short name "${row.campus}".`));

  // Half a year past a birthday, so that the age was the same on the day they joined.
  const dob = addDays(dateAt(clock.now(), campus.timeZone), -Math.round((row.age + 0.5) * 365.25));
  const { user } = await signUp(daysAgo(context, row.verified ? JOINED_DAYS_AGO : 0), {
    email: `${row.login}@outlend.example`,
    password: SEED_PASSWORD,
    displayName: row.name,
    dob,
    campusId: campus.id,
    acceptedTerms: true,
  });
  // Set directly, because the seed has no faces to match.
  if (row.verified) {
    await db
      .updateTable("users")
      .set({ verification: "verified" })
      .where("id", "=", user.id)
      .execute();
  }
  return { id: user.id, campusId: campus.id };
}

/** Gives the students by login, such as "mia". */
export async function seedStudents(context: Context): Promise<Seeded<Student>> {
  const students = new Seeded<Student>();
  for (const row of readRows("students.csv", studentRow)) {
    students.set(row.login, await seedStudent(context, row));
  }
  return students;
}
