import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { Sheet } from "@/components/bases/Sheet";
import { CampusPicker } from "@/components/selectors/CampusPicker";
import { FILTER_TITLES } from "@/format/filters";
import { atCampuses, cleared, toggled } from "@/hooks/search/filters";
import { ColourFilter } from "./ColourFilter";
import { DatesFilter } from "./DatesFilter";
import { DistanceFilter } from "./DistanceFilter";
import { EventFilter } from "./EventFilter";
import { LabelFilter } from "./LabelFilter";
import { PriceFilter } from "./PriceFilter";
import { ShowOutfitsButton } from "./ShowOutfitsButton";
import { SizeFilter } from "./SizeFilter";
import type { FilterEditor } from "./useFilterEditor";

const CONTROLS = {
  eventType: EventFilter,
  size: SizeFilter,
  colour: ColourFilter,
  dates: DatesFilter,
  label: LabelFilter,
  radiusKm: DistanceFilter,
  maxPriceMinor: PriceFilter,
};

/** One filter by itself. From a chip it leads to the results, and from the full sheet back there. */
export function OneFilterSheet({ editor }: { editor: FilterEditor }): ReactNode {
  const { draft, change, allOpen, closeOne, apply } = editor;
  const { name, open } = editor.one;

  if (name === "campuses") {
    const { campuses } = draft.filters;
    return (
      <CampusPicker
        multiple
        open={open}
        onClose={allOpen ? closeOne : apply}
        near={draft.origin.point}
        selected={campuses}
        onPick={(campus) => change(atCampuses(toggled(campuses, campus, ({ id }) => id)))}
      />
    );
  }

  const Control = CONTROLS[name];
  return (
    <Sheet
      tall={name === "label"}
      title={FILTER_TITLES[name]}
      open={open}
      onClose={closeOne}
      headerAction={<Button variant="link" label="Clear" onPress={() => change(cleared(name))} />}
      footer={
        allOpen ? (
          <Button label="Done" onPress={closeOne} />
        ) : (
          <ShowOutfitsButton draft={draft} onPress={apply} />
        )
      }
    >
      <Control draft={draft} onChange={change} />
    </Sheet>
  );
}
