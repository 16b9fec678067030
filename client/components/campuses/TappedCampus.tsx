import type { Campus, ListedCampus } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { CampusRow } from "@/components/cards/CampusRow";
import { formatCount } from "@/format/counts";
import { isSelected, type CampusChoice } from "./choice";

interface Props {
  campus: ListedCampus;
  choice: CampusChoice;
  onShowOutfits?(campus: Campus): void;
}

/** Names the campus whose pin was tapped, and offers what can be done with it. */
export function TappedCampus({ campus, choice, onShowOutfits }: Props): ReactNode {
  const action =
    onShowOutfits && campus.outfitCount > 0
      ? { label: `Show ${formatCount(campus.outfitCount, "outfit")}`, run: onShowOutfits }
      : { label: "Choose this campus", run: choice.pick };
  return (
    <>
      <CampusRow
        campus={campus}
        selected={isSelected(choice, campus)}
        multiple={choice.multiple}
        onPress={() => action.run(campus)}
      />
      {!choice.multiple && (
        <Button label={action.label} className="mx-4 mb-3" onPress={() => action.run(campus)} />
      )}
    </>
  );
}
