import type { Campus } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { IconCircle } from "@/components/bases/IconCircle";
import { Row } from "@/components/bases/Row";
import { CampusPicker } from "@/components/selectors/CampusPicker";
import { atCampuses } from "@/hooks/search/filters";
import type { Origin } from "@/hooks/search/useOrigin";
import { useMeasureFromPhone } from "@/hooks/search/useMeasureFromPhone";
import { measureFrom } from "@/stores/origin";
import { changeFilters } from "@/stores/search";

interface Props {
  origin: Origin;
  open: boolean;
  onClose(): void;
}

const showOutfitsAt = (campus: Campus): void => changeFilters(atCampuses([campus]));

export function OriginPicker({ origin, open, onClose }: Props): ReactNode {
  const { permission, measureFromPhone } = useMeasureFromPhone();
  return (
    <CampusPicker
      title="Find outfits near"
      open={open}
      onClose={onClose}
      near={origin.point}
      selected={origin.campus && [origin.campus]}
      onPick={measureFrom}
      onPickOnMap={showOutfitsAt}
      topRow={
        <Row
          leading={<IconCircle icon="navigate-outline" />}
          title="Use my location"
          detail={
            permission === "denied" ? "Turned off in Settings" : "Never stored or shown to anyone"
          }
          onPress={() => {
            onClose();
            measureFromPhone();
          }}
        />
      }
    />
  );
}
