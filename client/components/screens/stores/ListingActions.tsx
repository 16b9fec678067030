import type { Listing } from "@outlend/shared/contracts/listings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/bases/Notice";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { Sheet } from "@/components/bases/Sheet";
import { useMarket } from "@/hooks/app/useMarket";
import { useRemoveItem } from "@/hooks/items/useRemoveItem";
import { useSetItemStatus } from "@/hooks/items/useSetItemStatus";
import { askToConfirm } from "@/stores/confirmation";
import { showDone, showFailure } from "@/stores/snackbar";
import { titleOf } from "./WardrobeRow";

interface Props {
  listing: Listing;
  open: boolean;
  onClose(): void;
}

export function ListingActions({ listing, open, onClose }: Props): ReactNode {
  const { id, status, hidden } = listing;
  const { supportEmail = "us" } = useMarket();
  const setStatus = useSetItemStatus();
  const remove = useRemoveItem();

  function go(link: string): void {
    onClose();
    router.push(link);
  }

  function report(change: Promise<unknown>, done: string): void {
    onClose();
    change.then(() => showDone(done), showFailure);
  }

  async function askToRemove(): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Remove ${titleOf(listing)}?`,
      message: "This can't be undone. Any requests and bookings for it stay in Bookings.",
      action: "Remove item",
      dismiss: "Keep it",
      destructive: true,
    });
    if (confirmed) report(remove.mutateAsync(id), "Item removed");
  }

  return (
    <Sheet open={open} onClose={onClose} title={titleOf(listing)}>
      {hidden && (
        <Notice
          tone="danger"
          title="A moderator hid this item"
          message={`It broke our listing rules, so it can't be edited or relisted. If that seems wrong, write to ${supportEmail}.`}
        />
      )}
      <RowGroup>
        {status === "live" && (
          <Row icon="eye-outline" title="View listing" onPress={() => go(`/item/${id}`)} />
        )}
        {!hidden && (
          <Row icon="create-outline" title="Edit item" onPress={() => go(`/listing/${id}`)} />
        )}
        {status === "live" && (
          <Row
            icon="pause-outline"
            title="Pause item"
            detail="Hides it. Your bookings go ahead."
            onPress={() => report(setStatus.mutateAsync({ id, status: "paused" }), "Item paused")}
          />
        )}
        {status === "paused" && !hidden && (
          <Row
            icon="play-outline"
            title="Make it live"
            onPress={() => report(setStatus.mutateAsync({ id, status: "live" }), "It's live again")}
          />
        )}
        <Row icon="trash-outline" title="Remove" destructive onPress={askToRemove} />
      </RowGroup>
    </Sheet>
  );
}
