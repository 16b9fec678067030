import { countDays } from "@outlend/shared/rules/dates";
import { EVENT_TYPE_NAMES } from "@outlend/shared/rules/lists";
import type { ReactNode } from "react";
import type { IconName } from "@/components/bases/Icon";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { formatCount } from "@/format/counts";
import { formatPrice } from "@/format/money";
import { useMarket } from "@/hooks/app/useMarket";
import { amountsOf, isPublished } from "@/hooks/drafts/draftListings";
import type { ListingStep } from "@/stores/listingDrafts";
import { DraftCard } from "./DraftCard";
import type { StepProps } from "./stepProps";
import { problemIn } from "./steps";

export function PreviewStep({ store, draft, problems, goTo }: StepProps): ReactNode {
  const { currency } = useMarket();
  const events = draft.eventTypes.map((event) => EVENT_TYPE_NAMES[event]).join(", ");
  const price = `${formatPrice(amountsOf(draft).pricePerDayMinor, currency)} a day`;
  const friend = store.friends.find(({ id }) => id === draft.friendOwnerId);
  const share = friend ? ` · ${friend.label} gets ${friend.payoutSharePct}%` : "";
  const blockedDays = draft.ownerBlocks.reduce((days, range) => days + countDays(range), 0);
  const blocked = `${blockedDays > 0 ? formatCount(blockedDays, "day") : "No days"} blocked`;
  const area = draft.ownArea ? "Your area" : "On campus";

  function stepRow(step: ListingStep, icon: IconName, title: string, detail: string): ReactNode {
    const problem = problemIn(step, problems);
    return (
      <Row
        icon={problem ? "alert-circle" : icon}
        title={title}
        detail={problem ?? detail}
        destructive={problem !== undefined}
        onPress={() => goTo(step)}
      />
    );
  }

  // Someone editing came to change something, so for them the rows come first.
  const editing = isPublished(draft);
  return (
    <>
      {!editing && <DraftCard store={store} draft={draft} />}
      <RowGroup>
        {stepRow("photos", "images-outline", "Photos", formatCount(draft.photos.length, "photo"))}
        {stepRow("details", "shirt-outline", "Details", events || "No events chosen")}
        {stepRow("price", "pricetag-outline", "Price", price + share)}
        {stepRow("dates", "calendar-outline", "Dates and area", `${blocked} · ${area}`)}
      </RowGroup>
      {editing && <DraftCard store={store} draft={draft} />}
    </>
  );
}
