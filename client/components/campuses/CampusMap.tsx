import type { Campus, CampusKind, ListedCampus } from "@outlend/shared/contracts/campuses";
import type { Point } from "@outlend/shared/rules/distance";
import { useState, type ComponentType, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { allResults } from "@/api/paging";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { Skeleton } from "@/components/bases/Skeleton";
import { formatOutfitCount } from "@/format/campuses";
import { useCampusesOnMap } from "@/hooks/campuses/useCampusesOnMap";
import { useCampusSearch } from "@/hooks/campuses/useCampusSearch";
import { useNearbyCampuses } from "@/hooks/campuses/useNearbyCampuses";
import type { MapPin, MapProps } from "@/services/map";
import { CampusPin } from "./CampusPin";
import { isSelected, type CampusChoice } from "./choice";
import { MapHint } from "./MapHint";
import { areaOf, regionAround, withRoomForPin } from "./mapLayout";
import { TappedCampus } from "./TappedCampus";

interface Props {
  MapView: ComponentType<MapProps>;
  kind: CampusKind | undefined;
  choice: CampusChoice;
  onShowOutfits?(campus: Campus): void;
}

function MapAround(props: Props & { centre: Point; found?: ListedCampus }): ReactNode {
  const { MapView, centre, found, kind, choice, onShowOutfits } = props;
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [initialRegion] = useState(regionAround(centre));
  const [region, setRegion] = useState(initialRegion);
  const [tapped, setTapped] = useState(found);
  const query = useCampusesOnMap({ ...areaOf(region), kind });
  const campuses = query.data?.results ?? [];
  const pinned = withRoomForPin(tapped ? [tapped, ...campuses] : campuses, region, width);

  function toPin(campus: ListedCampus): MapPin {
    const active = campus.id === tapped?.id || (choice.multiple && isSelected(choice, campus));
    return {
      key: `${campus.id} ${active} ${campus.outfitCount}`,
      point: campus,
      label: `${campus.shortName}, ${formatOutfitCount(campus.outfitCount)}`,
      look: <CampusPin campus={campus} active={active} />,
      onPress: () => setTapped(campus),
    };
  }

  return (
    <View className="flex-1">
      <MapView initialRegion={initialRegion} pins={pinned.map(toPin)} onRegionChange={setRegion} />
      <View
        className="border-t border-line bg-surface"
        style={{ paddingBottom: choice.multiple ? 0 : bottom }}
      >
        {tapped ? (
          <TappedCampus campus={tapped} choice={choice} onShowOutfits={onShowOutfits} />
        ) : (
          <MapHint query={query} crowded={pinned.length < campuses.length} />
        )}
      </View>
    </View>
  );
}

/** Opens on the best match for what was typed, else on the origin, else on the busiest campus. */
export function CampusMap(props: Props & { text: string; origin: Point | null }): ReactNode {
  const { text, origin } = props;
  const search = useCampusSearch({ q: text, limit: 1, ...origin }, text !== "");
  const nearby = useNearbyCampuses(origin, undefined);
  const awaited = (text === "" ? [nearby] : [search, nearby]).find((query) => !query.data);
  if (awaited) return <NotLoaded query={awaited} skeleton={<Skeleton className="h-full" />} />;

  const [found] = allResults(search.data);
  const centre = found ?? origin ?? allResults(nearby.data)[0] ?? { lat: 0, lng: 0 };
  return <MapAround {...props} centre={centre} found={found} />;
}
