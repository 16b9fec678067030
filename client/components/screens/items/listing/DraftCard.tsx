import { CLEANING_NOTE } from "@outlend/shared/rules/listings";
import { COLOUR_DETAILS, sizePhrase } from "@outlend/shared/rules/lists";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PricePerDay } from "@/components/badges/PricePerDay";
import { Card } from "@/components/bases/Card";
import { Text } from "@/components/bases/Text";
import { formatPrice } from "@/format/money";
import { useMarket } from "@/hooks/app/useMarket";
import { amountsOf } from "@/hooks/drafts/draftListings";
import { DraftPicture } from "./DraftPicture";
import type { StepProps } from "./stepProps";

/** The draft as borrowers will read it. */
export function DraftCard({ store, draft }: Pick<StepProps, "store" | "draft">): ReactNode {
  const { currency } = useMarket();
  const { pricePerDayMinor, depositMinor } = amountsOf(draft);
  const facts = [
    draft.label.trim(),
    draft.size && sizePhrase(draft.size),
    draft.colour && COLOUR_DETAILS[draft.colour].name,
  ];

  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <DraftPicture photo={draft.photos[0]} className="aspect-[3/4] w-[44%] rounded-control" />
        <View className="flex-1 gap-1">
          <Text variant="heading">{draft.title}</Text>
          <Text variant="detail">{facts.filter(Boolean).join(" · ")}</Text>
          <PricePerDay minor={pricePerDayMinor} currency={currency} />
          <Text variant="detail">
            {depositMinor > 0 ? `${formatPrice(depositMinor, currency)} deposit` : "No deposit"}
          </Text>
          <Text variant="detail">{store.campus.shortName}</Text>
        </View>
      </View>
      {draft.description ? <Text>{draft.description}</Text> : null}
      <Text variant="caption">{`${CLEANING_NOTE} ${draft.careNote}`}</Text>
    </Card>
  );
}
