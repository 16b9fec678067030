import { dateSchema } from "@outlend/shared/contracts/common";
import type { Market } from "@outlend/shared/contracts/deployment";
import { displayNameSchema } from "@outlend/shared/contracts/users";
import { contactDetailsProblem } from "@outlend/shared/rules/contactDetails";
import { dateAt } from "@outlend/shared/rules/dates";
import { ageProblem } from "@outlend/shared/rules/people";
import { z } from "zod";

/** A date of birth as it is typed. */
export interface Birthday {
  day: string;
  month: string;
  year: string;
}

export interface AboutYou {
  displayName: string;
  dob: Birthday;
}

export function toDate({ day, month, year }: Birthday): string {
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

function birthdayProblem(birthday: Birthday, minimumAge: number): string | null {
  if (Object.values(birthday).includes("")) return "Enter the day, month and year you were born.";
  if (birthday.year.length < 4) return "Write the year in full, like 2008.";
  if (!dateSchema.safeParse(toDate(birthday)).success) return "That isn't a real date.";
  return ageProblem(toDate(birthday), dateAt(new Date(), "system"), minimumAge);
}

export function aboutYouSchema(
  market: Pick<Market, "minimumAge" | "phoneRegion">,
): z.ZodType<AboutYou, AboutYou> {
  return z.object({
    displayName: displayNameSchema.superRefine((name, context) => {
      const problem = contactDetailsProblem(name, market.phoneRegion);
      if (problem) context.addIssue(problem);
    }),
    dob: z.custom<Birthday>().superRefine((birthday, context) => {
      const problem = birthdayProblem(birthday, market.minimumAge);
      if (problem) context.addIssue(problem);
    }),
  });
}
