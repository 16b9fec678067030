import {
  MAX_CAMPUS_QUERY_LENGTH,
  type Campus,
  type CampusKind,
} from "@outlend/shared/contracts/campuses";
import type { Point } from "@outlend/shared/rules/distance";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { ActionBar } from "@/components/bases/ActionBar";
import { Button } from "@/components/bases/Button";
import { Screen } from "@/components/bases/Screen";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SearchField } from "@/components/bases/SearchField";
import { IconButton } from "@/components/bases/IconButton";
import { BackHeader } from "@/components/header/BackHeader";
import { usePickerOrigin } from "@/hooks/campuses/usePickerOrigin";
import { useServices } from "@/services/services";
import { CampusMap } from "./CampusMap";
import { CampusResults } from "./CampusResults";
import { CampusShortcuts } from "./CampusShortcuts";
import type { CampusChoice } from "./choice";
import { KindChips } from "./KindChips";
import { SuggestCampusRow } from "./SuggestCampusRow";

interface Props {
  title: string;
  choice: CampusChoice;
  onClose(): void;
  near?: Point | null;
  topRow?: ReactNode;
  initialText?: string;
  onShowOutfits?(campus: Campus): void;
  onSuggest?(typed: { name: string; kind?: CampusKind }): void;
}

/** The picker's main view: a search over the list, or the map. */
export function FindCampus(props: Props): ReactNode {
  const { title, choice, onClose, topRow, onShowOutfits, onSuggest } = props;
  const { MapView } = useServices();
  const from = usePickerOrigin(props.near);
  const [typed, setTyped] = useState(props.initialText ?? "");
  const [kind, setKind] = useState<CampusKind>();
  const [mapWanted, setMapWanted] = useState(false);
  const onMap = mapWanted && MapView !== null;
  const search = { text: typed.trim(), kind, choice, origin: from.origin };

  // The best match is at the top, wherever the last list was scrolled to.
  const list = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    list.current?.scrollTo({ y: 0, animated: false });
  }, [search.text, kind]);

  const header = (
    <BackHeader
      title={title}
      onBack={onClose}
      actions={
        MapView && (
          <IconButton
            icon={onMap ? "list-outline" : "map-outline"}
            label={onMap ? "Show the list" : "Show the map"}
            onPress={() => setMapWanted(!onMap)}
          />
        )
      }
    >
      <View className="gap-1.5 px-4 pb-2">
        {!onMap && (
          <SearchField
            label="Search campuses"
            placeholder="School, uni, suburb or postcode"
            maxLength={MAX_CAMPUS_QUERY_LENGTH}
            value={typed}
            onChangeText={setTyped}
          />
        )}
        <KindChips value={kind} onChange={setKind} />
      </View>
    </BackHeader>
  );
  const count = choice.selected.length;
  const done = choice.multiple && (
    <Button label={count > 0 ? `Done (${count} selected)` : "Done"} onPress={onClose} />
  );

  if (onMap) {
    return (
      <Screen header={header}>
        <CampusMap MapView={MapView} {...search} onShowOutfits={onShowOutfits} />
        {done && <ActionBar>{done}</ActionBar>}
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header} footer={done} scrollRef={list}>
      {search.text === "" ? (
        <CampusShortcuts {...from} kind={kind} choice={choice} topRow={topRow} />
      ) : (
        <CampusResults {...search} />
      )}
      {onSuggest && <SuggestCampusRow onPress={() => onSuggest({ name: search.text, kind })} />}
    </ScrollScreen>
  );
}
