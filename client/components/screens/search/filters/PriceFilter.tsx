import type { ReactNode } from "react";
import { FILTER_TITLES } from "@/format/filters";
import { formatPrice } from "@/format/money";
import { useMarket } from "@/hooks/app/useMarket";
import type { FilterProps } from "./filterProps";
import { LimitSlider } from "./LimitSlider";

const TRACK_MINOR = { min: 200, max: 8000, step: 100 };
const PRESETS_MINOR = [1000, 1500, 2000, 3000, 5000];

export function PriceFilter({ draft, onChange }: FilterProps): ReactNode {
  const { currency } = useMarket();
  return (
    <LimitSlider
      {...TRACK_MINOR}
      title={FILTER_TITLES.maxPriceMinor}
      limit={draft.filters.maxPriceMinor}
      onChange={(maxPriceMinor) => onChange({ maxPriceMinor })}
      presets={PRESETS_MINOR}
      nameOf={(price) => (price === null ? "Any price" : formatPrice(price, currency))}
      suffix="a day or less"
    />
  );
}
