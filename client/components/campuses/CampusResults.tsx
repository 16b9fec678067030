import type { CampusKind } from "@outlend/shared/contracts/campuses";
import type { Point } from "@outlend/shared/rules/distance";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useDebounce } from "use-debounce";
import { allResults } from "@/api/paging";
import { NextStep } from "@/components/bases/NextStep";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { useCampusSearch } from "@/hooks/campuses/useCampusSearch";
import { CampusGroup } from "./CampusGroup";
import type { CampusChoice } from "./choice";
import { MoreCampuses } from "./MoreCampuses";
import { NearYou } from "./NearYou";

const PAGE_SIZE = 12;
const SHORT_LIST = 4;
const TYPING_PAUSE_MS = 120;

interface Props {
  text: string;
  kind: CampusKind | undefined;
  origin: Point | null;
  choice: CampusChoice;
}

export function CampusResults({ text, kind, origin, choice }: Props): ReactNode {
  const [q] = useDebounce(text, TYPING_PAUSE_MS);
  const search = useCampusSearch({ q, kind, limit: PAGE_SIZE, ...origin });
  if (!search.data) return <NotLoaded query={search} />;

  const campuses = allResults(search.data);
  // With no match at all, nothing may push "Suggest a campus" under the keyboard.
  const roomToFill = campuses.length > 0 && campuses.length <= SHORT_LIST;
  return (
    <>
      {campuses.length > 0 ? (
        <CampusGroup campuses={campuses} choice={choice} />
      ) : (
        <View>
          <NextStep
            title={`No ${kind ?? "campus"} matches “${q}”`}
            message={
              kind ? "Tap All, or try its suburb or postcode." : "Try its suburb or postcode."
            }
          />
        </View>
      )}
      <MoreCampuses query={search} />
      {origin && roomToFill && (
        <NearYou origin={origin} kind={kind} alreadyShown={campuses} choice={choice} />
      )}
    </>
  );
}
