export interface ChecklistItem {
  key: string;
  label: string;
}

const FOR_EVERYONE: ChecklistItem[] = [
  { key: "public_place", label: "I'll meet in a busy public place" },
  { key: "someone_knows", label: "Someone I trust knows where I'll be" },
  { key: "stay_in_app", label: "I'll keep chat and payment in the app" },
];
const GUARDIAN: ChecklistItem = {
  key: "guardian_knows",
  label: "A parent or guardian knows about this",
};

/** What a borrower ticks before a request is sent. The booking records the keys. */
export function checklistFor(under18: boolean): ChecklistItem[] {
  return under18 ? [...FOR_EVERYONE, GUARDIAN] : FOR_EVERYONE;
}
