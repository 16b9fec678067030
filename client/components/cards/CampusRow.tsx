import type { Campus, ListedCampus } from "@outlend/shared/contracts/campuses";
import { CAMPUS_KIND_NAMES, formatPlace } from "@outlend/shared/rules/campusWords";
import { describeDistance } from "@outlend/shared/rules/distance";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/bases/Icon";
import { IconCircle } from "@/components/bases/IconCircle";
import { Text } from "@/components/bases/Text";
import { formatOutfitCount } from "@/format/campuses";
import { CAMPUS_ICONS } from "./campusIcons";
import { MatchedWords } from "./MatchedWords";

interface Props {
  /** Offline, a remembered campus has no count or distance. */
  campus: Campus & Partial<ListedCampus>;
  selected?: boolean;
  /** Shows a tick box, for choosing several. */
  multiple?: boolean;
  onPress(): void;
}

/** Past this, half a kilometre is noise. */
const WHOLE_KM_FROM = 20;
/** On a narrower phone, or with large text, the count goes below the name. */
const ROOMY_WIDTH = 350;

function notesOn({ distanceKm, status }: Props["campus"]): string[] {
  if (status === "pending") return ["being checked"];
  if (typeof distanceKm !== "number") return [];
  return [describeDistance(distanceKm < WHOLE_KM_FROM ? distanceKm : Math.round(distanceKm))];
}

export function CampusRow({ campus, selected = false, multiple, onPress }: Props): ReactNode {
  const { shortName, kind, outfitCount, matchedName, matchedWords = [] } = campus;
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= ROOMY_WIDTH;
  const searched = matchedWords.length > 0;
  const otherName = [matchedName, campus.name].find((name) => name && name !== shortName);
  const place = [formatPlace(campus), ...notesOn(campus)].filter(Boolean).join(" · ");
  const outfits = outfitCount === undefined ? "" : formatOutfitCount(outfitCount);
  const count = outfits ? (
    <Text variant="caption" className={outfitCount ? "font-semibold text-brand" : undefined}>
      {outfits}
    </Text>
  ) : null;

  return (
    <Pressable
      role={multiple ? "checkbox" : "button"}
      aria-label={[shortName, CAMPUS_KIND_NAMES[kind], place, outfits].filter(Boolean).join(", ")}
      aria-checked={multiple ? selected : undefined}
      aria-selected={multiple ? undefined : selected}
      onPress={() => onPress()}
      className="min-h-16 flex-row items-center gap-3 px-3 py-2.5 active:opacity-60"
    >
      {selected && !multiple ? (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-brand">
          <Icon name="checkmark" colour="on-fill" />
        </View>
      ) : (
        <IconCircle icon={CAMPUS_ICONS[kind]} />
      )}
      <View className="flex-1">
        <Text className={searched ? "font-normal" : "font-medium"}>
          <MatchedWords text={shortName} words={matchedWords} />
        </Text>
        {searched && otherName ? (
          <Text variant="caption">
            <MatchedWords text={otherName.replace(/ - .*/, "")} words={matchedWords} />
          </Text>
        ) : null}
        <Text variant="caption">
          <MatchedWords text={place} words={campus.matchedPlaceWords ?? []} />
        </Text>
        {!roomy && count}
      </View>
      {roomy && count}
      {multiple && (
        <Icon
          name={selected ? "checkbox" : "square-outline"}
          size={24}
          colour={selected ? "brand" : "muted"}
        />
      )}
    </Pressable>
  );
}
