import { countDays } from "@outlend/shared/rules/dates";
import { CLEANING_NOTE } from "@outlend/shared/rules/listings";
import { COLOUR_DETAILS, EVENT_TYPE_NAMES, sizePhrase } from "@outlend/shared/rules/lists";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PricePerDay } from "@/components/badges/PricePerDay";
import { Card } from "@/components/bases/Card";
import type { IconName } from "@/components/bases/Icon";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { Text } from "@/components/bases/Text";
import { formatCount } from "@/format/counts";
import { formatPrice } from "@/format/money";
import { useMarket } from "@/hooks/app/useMarket";
import { amountsOf, isPublished } from "@/hooks/drafts/draftListings";
import type { ListingStep } from "@/stores/listingDrafts";
import { DraftPicture } from "./DraftPicture";
import type { StepProps } from "./stepProps";
import { problemIn } from "./steps";

export function PreviewStep({ store, draft, problems, goTo }: StepProps): ReactNode {
  const { currency } = useMarket();
  const { pricePerDayMinor, depositMinor } = amountsOf(draft);
  const friend = store.friends.find(({ id }) => id === draft.friendOwnerId);
  const blockedDays = draft.ownerBlocks.reduce((days, range) => days + countDays(range), 0);
  const facts = [
    draft.label.trim(),
    draft.size && sizePhrase(draft.size),
    draft.colour && COLOUR_DETAILS[draft.colour].name,
  ];
  const events = draft.eventTypes.map((event) => EVENT_TYPE_NAMES[event]).join(", ");

  function stepRow(step: ListingStep, icon: IconName, title: string, value: string): ReactNode {
    const problem = problemIn(step, problems);
    const look = problem
      ? { icon: "alert-circle" as const, detail: problem, destructive: true }
      : { icon, value };
    return <Row title={title} onPress={() => goTo(step)} {...look} />;
  }

  // Someone editing came to change something, so for them the rows come first.
  return (
    <View className={isPublished(draft) ? "flex-col-reverse gap-4" : "gap-4"}>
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
      <RowGroup>
        {stepRow("photos", "images-outline", "Photos", formatCount(draft.photos.length, "photo"))}
        {stepRow("details", "shirt-outline", "Details", events || "No events chosen")}
        {stepRow(
          "price",
          "pricetag-outline",
          "Price",
          friend
            ? `${friend.label} gets ${friend.payoutSharePct}%`
            : `${formatPrice(pricePerDayMinor, currency)} a day`,
        )}
        {stepRow(
          "dates",
          "calendar-outline",
          "Dates and area",
          blockedDays > 0 ? `${formatCount(blockedDays, "day")} blocked` : "None blocked",
        )}
      </RowGroup>
    </View>
  );
}
