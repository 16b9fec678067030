import { MAX_RADIUS_KM, MIN_RADIUS_KM } from "@outlend/shared/contracts/search";
import type { ReactNode } from "react";
import { FILTER_TITLES } from "@/format/filters";
import type { FilterProps } from "./filterProps";
import { LimitSlider } from "./LimitSlider";

const PRESETS_KM = [2, 5, 10, 25, MAX_RADIUS_KM];

export function DistanceFilter({ draft, onChange, brief }: FilterProps): ReactNode {
  if (!draft.origin.point) return null;
  return (
    <LimitSlider
      title={FILTER_TITLES.radiusKm}
      limit={draft.filters.radiusKm}
      onChange={(radiusKm) => onChange({ radiusKm })}
      min={MIN_RADIUS_KM}
      max={MAX_RADIUS_KM}
      step={1}
      presets={PRESETS_KM}
      nameOf={(km) => (km === null ? "Any distance" : `${km} km`)}
      suffix={`from ${draft.origin.name}`}
      brief={brief}
    />
  );
}
