import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "@/components/bases/IconButton";
import { Text } from "@/components/bases/Text";
import { STEP_ORDER } from "@/components/screens/items/listing/steps";
import { useDiscardDraft } from "@/hooks/drafts/useDiscardDraft";
import { askToConfirm } from "@/stores/confirmation";
import type { Draft } from "@/stores/listingDrafts";
import { titleOf, WardrobeRow } from "./WardrobeRow";

export function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const discardDraft = useDiscardDraft();

  async function askToDelete(): Promise<void> {
    const confirmed = await askToConfirm({
      title: "Delete this draft?",
      message: "Its details and the photos that you took for it go too.",
      action: "Delete draft",
      dismiss: "Keep it",
      destructive: true,
    });
    if (confirmed) discardDraft(draft.id);
  }

  return (
    <WardrobeRow
      cover={draft.photos[0]}
      title={titleOf(draft)}
      onPress={() => router.push(`/listing/${draft.id}`)}
      action={
        <IconButton
          icon="trash-outline"
          colour="muted"
          label={`Delete ${titleOf(draft)}`}
          onPress={askToDelete}
        />
      }
    >
      <Text variant="caption">Saved on this phone</Text>
      <Text variant="label" className="text-brand">
        {`Carry on from step ${STEP_ORDER.indexOf(draft.step) + 1}`}
      </Text>
    </WardrobeRow>
  );
}
