import type { Item } from "@outlend/shared/contracts/items";
import { MAX_RENTAL_DAYS } from "@outlend/shared/rules/dates";
import { CLEANING_NOTE } from "@outlend/shared/rules/listings";
import type { ReactNode } from "react";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { Text } from "@/components/bases/Text";
import { formatPrice } from "@/format/money";
import { PickUpRow } from "./PickUpRow";

export function AboutOutfit({ item }: { item: Item }): ReactNode {
  const { description, pricePerDayMinor, depositMinor, currency } = item;
  return (
    <RowGroup title="About this outfit">
      {description ? <Text className="p-3">{description}</Text> : null}
      <Row
        icon="pricetag-outline"
        title={`${formatPrice(pricePerDayMinor, currency)} a day`}
        detail={`For 1 to ${MAX_RENTAL_DAYS} days. The first and the last both count.`}
      />
      {depositMinor > 0 && (
        <Row
          icon="lock-closed-outline"
          title={`${formatPrice(depositMinor, currency)} deposit`}
          detail="Held on your card, and released after a safe return."
        />
      )}
      <Row
        icon="sparkles-outline"
        title="Cleaning"
        detail={`${CLEANING_NOTE} ${item.careNote}`.trim()}
      />
      <PickUpRow item={item} />
    </RowGroup>
  );
}
