import type { Campus } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { useDebounce } from "use-debounce";
import { allResults } from "@/api/paging";
import { useCampusSearch } from "@/hooks/campuses/useCampusSearch";
import { usePickerOrigin } from "@/hooks/campuses/usePickerOrigin";
import { CampusGroup } from "./CampusGroup";

const MIN_LETTERS = 3;
const TYPING_PAUSE_MS = 400;

interface Props {
  name: string;
  locality: string;
  nearest: Campus | null;
  onPick(campus: Campus): void;
}

/** Listed campuses that a suggestion may be another name for. */
export function LikelyDuplicates({ name, locality, nearest, onPick }: Props): ReactNode {
  const { origin } = usePickerOrigin(nearest);
  const named = name.trim().length >= MIN_LETTERS;
  const [q] = useDebounce(named ? `${name} ${locality}`.trim() : "", TYPING_PAUSE_MS);
  const campuses = allResults(useCampusSearch({ q, limit: 3, ...origin }, q !== "").data);
  if (q === "" || campuses.length === 0) return null;
  return (
    <CampusGroup
      title="Is it one of these?"
      campuses={campuses}
      choice={{ selected: [], multiple: false, pick: onPick }}
    />
  );
}
