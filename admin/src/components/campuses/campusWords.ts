import type { Campus } from "@outlend/shared/contracts/campuses";

export const KIND_LABELS = { school: "School", university: "University" };

export function placeOf({ locality, region }: Campus): string {
  return [locality, region].filter(Boolean).join(", ");
}
