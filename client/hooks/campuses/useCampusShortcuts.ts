import type { Campus, CampusKind, ListedCampus } from "@outlend/shared/contracts/campuses";
import { MAX_PAGE_SIZE } from "@outlend/shared/contracts/common";
import type { Point } from "@outlend/shared/rules/distance";
import { useState } from "react";
import { allResults, type PagedQuery } from "@/api/paging";
import { useAccountQuery } from "@/hooks/auth/useAccount";
import { useRecentCampusesStore } from "@/stores/recentCampuses";
import { useCampusSearch } from "./useCampusSearch";
import { useNearbyCampuses } from "./useNearbyCampuses";

interface Shortcuts {
  groups: { title: string; campuses: Campus[] }[];
  nearby: PagedQuery<ListedCampus>;
}

/** What the picker offers before any typing. A campus shows once, in its first group. */
export function useCampusShortcuts(
  origin: Point | null,
  kind: CampusKind | undefined,
  ticked: Campus[],
): Shortcuts {
  const ownCampus = useAccountQuery().data?.campus;
  const own = ownCampus ? [ownCampus] : [];
  // As they were at first, so that ticking a row doesn't move it.
  const [chosen] = useState(ticked);
  const [recent] = useState(useRecentCampusesStore((state) => state.recent));

  const id = [...own, ...chosen, ...recent].slice(0, MAX_PAGE_SIZE).map((campus) => campus.id);
  const known = useCampusSearch({ id, limit: MAX_PAGE_SIZE, ...origin }, id.length > 0);
  const nearby = useNearbyCampuses(origin, kind);

  const listed = new Map(allResults(known.data).map((campus) => [campus.id, campus]));
  const stillListed = (campus: Campus): boolean => !known.data || listed.has(campus.id);
  const groups = [
    { title: "Your campus", campuses: own },
    { title: "Selected", campuses: chosen },
    { title: "Recent", campuses: recent.filter(stillListed) },
    { title: origin ? "Near you" : "Popular", campuses: allResults(nearby.data) },
  ];
  const firstGroupOf = ({ id: wanted }: Campus): number =>
    groups.findIndex((group) => group.campuses.some((campus) => campus.id === wanted));

  return {
    nearby,
    groups: groups
      .map(({ title, campuses }, index) => ({
        title,
        campuses: campuses
          .filter((campus) => firstGroupOf(campus) === index && (!kind || campus.kind === kind))
          .map((campus) => listed.get(campus.id) ?? campus),
      }))
      .filter((group) => group.campuses.length > 0),
  };
}
