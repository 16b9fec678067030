export const ADULT_AGE = 18;

/** Whole years between two `YYYY-MM-DD` dates. */
export function ageOn(dob: string, date: string): number {
  const years = Number(date.slice(0, 4)) - Number(dob.slice(0, 4));
  const hadBirthday = date.slice(5) >= dob.slice(5);
  return hadBirthday ? years : years - 1;
}

/** Why someone born on `dob` can't join yet, in words fit to show, or null if they can. */
export function ageProblem(dob: string, today: string, minimumAge: number): string | null {
  if (dob > today) return "That date is in the future. Check the year.";
  if (ageOn(dob, today) < minimumAge) {
    return `You need to be at least ${minimumAge} to use Outlend.`;
  }
  return null;
}

export function isUnder18(dob: string, now: Date): boolean {
  return ageOn(dob, now.toISOString().slice(0, 10)) < ADULT_AGE;
}

/** All that other students see of a name: "Mia Nguyen" is "Mia N." */
export function publicName(displayName: string): string {
  const [first = "", ...rest] = displayName.trim().split(/\s+/);
  const [initial] = rest.at(-1) ?? "";
  return initial ? `${first} ${initial.toUpperCase()}.` : first;
}
