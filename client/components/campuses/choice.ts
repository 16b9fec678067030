import type { Campus } from "@outlend/shared/contracts/campuses";

/** What has been chosen in the picker so far, and how to choose. Each of its views takes one. */
export interface CampusChoice {
  selected: Campus[];
  multiple: boolean;
  pick(campus: Campus): void;
}

export function isSelected(choice: CampusChoice, campus: Campus): boolean {
  return choice.selected.some(({ id }) => id === campus.id);
}
