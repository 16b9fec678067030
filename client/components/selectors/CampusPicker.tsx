import { zodResolver } from "@hookform/resolvers/zod";
import {
  campusSchema,
  campusSuggestionSchema,
  type Campus,
  type CampusKind,
  type CampusSuggestion,
} from "@outlend/shared/contracts/campuses";
import type { Point } from "@outlend/shared/rules/distance";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { FullScreenModal } from "@/components/bases/FullScreenModal";
import { FindCampus } from "@/components/campuses/FindCampus";
import { SuggestCampus } from "@/components/campuses/SuggestCampus";
import { useRecentCampusesStore } from "@/stores/recentCampuses";

interface Props {
  open: boolean;
  onClose(): void;
  onPick(campus: Campus): void;
  title?: string;
  /** Where distances are measured from. Otherwise the phone, or the student's campus. */
  near?: Point | null;
  selected?: Campus[];
  /** Stays open and calls `onPick` on every tap, for the caller to toggle `selected`. */
  multiple?: boolean;
  /** Shown first until something is typed, such as a "Use my location" row. */
  topRow?: ReactNode;
  /** Makes the map offer "Show 14 outfits" for a tapped campus, in place of choosing it. */
  onPickOnMap?(campus: Campus): void;
}

const BLANK_SUGGESTION = { name: "", kind: "school", locality: "" } as const;

/** The one campus picker: search, map and suggestion. It also works signed out. */
export function CampusPicker(props: Props): ReactNode {
  const { open, onClose, onPick, onPickOnMap, selected = [], multiple = false, ...view } = props;
  const remember = useRecentCampusesStore((state) => state.remember);
  const [suggesting, setSuggesting] = useState(false);
  const suggestion = useForm<CampusSuggestion>({
    resolver: zodResolver(campusSuggestionSchema),
    defaultValues: BLANK_SUGGESTION,
  });

  function handOver(row: Campus, receive: (campus: Campus) => void): void {
    // Parsing drops the row's count and distance, which would go stale in the caller's hands.
    const campus = campusSchema.parse(row);
    if (campus.status === "approved") remember(campus);
    receive(campus);
    setSuggesting(false);
    suggestion.reset(BLANK_SUGGESTION);
    if (!multiple) onClose();
  }

  function startSuggesting({ name, kind }: { name: string; kind?: CampusKind }): void {
    if (!suggestion.getFieldState("name").isDirty) suggestion.setValue("name", name);
    if (kind) suggestion.setValue("kind", kind);
    suggestion.unregister("nearestCampusId");
    Keyboard.dismiss();
    setSuggesting(true);
  }

  const pick = (campus: Campus): void => handOver(campus, onPick);
  const back = suggesting ? () => setSuggesting(false) : onClose;
  return (
    <FullScreenModal open={open} onClose={back}>
      {suggesting && <SuggestCampus form={suggestion} onPick={pick} onBack={back} />}
      {/* Hidden, not removed, so that the search is still there on the way back. */}
      <View className="flex-1" style={{ display: suggesting ? "none" : "flex" }}>
        <FindCampus
          {...view}
          title={view.title ?? (multiple ? "Choose campuses" : "Choose a campus")}
          choice={{ selected, multiple, pick }}
          onClose={onClose}
          onShowOutfits={onPickOnMap && ((campus) => handOver(campus, onPickOnMap))}
          onSuggest={multiple ? undefined : startSuggesting}
        />
      </View>
    </FullScreenModal>
  );
}
