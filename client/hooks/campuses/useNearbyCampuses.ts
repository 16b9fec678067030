import type { CampusKind, ListedCampus } from "@outlend/shared/contracts/campuses";
import type { Point } from "@outlend/shared/rules/distance";
import type { PagedQuery } from "@/api/paging";
import { useCampusSearch } from "./useCampusSearch";

/** With no origin, the busiest campuses. */
export function useNearbyCampuses(
  origin: Point | null,
  kind: CampusKind | undefined,
): PagedQuery<ListedCampus> {
  return useCampusSearch({ kind, limit: 8, ...origin });
}
