import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { describeFilter, FILTER_TITLES } from "@/format/filters";
import { useMarket } from "@/hooks/app/useMarket";
import type { FilterName } from "@/hooks/search/filters";
import { ColourFilter } from "./ColourFilter";
import { DistanceFilter } from "./DistanceFilter";
import { EventFilter } from "./EventFilter";
import type { FilterProps } from "./filterProps";
import { FilterSection } from "./FilterSection";
import { SizeFilter } from "./SizeFilter";

/** These need more room, so each has a row that opens it. */
const OPENED_ALONE = ["campuses", "label", "dates", "maxPriceMinor"] as const;

interface Props extends FilterProps {
  onOpen(name: FilterName): void;
}

export function AllFilters({ onOpen, ...props }: Props): ReactNode {
  const { currency } = useMarket();
  const summaryOf = (name: FilterName): string =>
    describeFilter(name, props.draft.filters, currency).join(", ");

  return (
    <View className="gap-2.5">
      <FilterSection title={FILTER_TITLES.eventType}>
        <EventFilter {...props} brief />
      </FilterSection>
      <FilterSection title={FILTER_TITLES.size}>
        <SizeFilter {...props} brief />
      </FilterSection>
      <FilterSection title={FILTER_TITLES.colour} summary={summaryOf("colour")}>
        <ColourFilter {...props} brief />
      </FilterSection>
      <DistanceFilter {...props} brief />
      <RowGroup>
        {OPENED_ALONE.map((name) => (
          <Row
            key={name}
            title={FILTER_TITLES[name]}
            value={summaryOf(name) || "Any"}
            onPress={() => onOpen(name)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
