import type { Campus, CampusKind } from "@outlend/shared/contracts/campuses";
import type { Point } from "@outlend/shared/rules/distance";
import type { ReactNode } from "react";
import { allResults } from "@/api/paging";
import { useNearbyCampuses } from "@/hooks/campuses/useNearbyCampuses";
import { CampusGroup } from "./CampusGroup";
import type { CampusChoice } from "./choice";

const MAX_SHOWN = 3;

interface Props {
  origin: Point;
  kind: CampusKind | undefined;
  alreadyShown: Campus[];
  choice: CampusChoice;
}

/** Fills the room that a short list of matches leaves. */
export function NearYou({ origin, kind, alreadyShown, choice }: Props): ReactNode {
  const campuses = allResults(useNearbyCampuses(origin, kind).data)
    .filter(({ id }) => !alreadyShown.some((shown) => shown.id === id))
    .slice(0, MAX_SHOWN);
  if (campuses.length === 0) return null;
  return <CampusGroup title="Near you" campuses={campuses} choice={choice} />;
}
