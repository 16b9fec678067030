import type { OwnStore } from "@outlend/shared/contracts/stores";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { NotLoadedScreen } from "@/components/bases/NotLoadedScreen";
import { WithMyStore } from "@/components/screens/stores/WithMyStore";
import { draftOfListing } from "@/hooks/drafts/draftListings";
import { useDraftsRestored, useMyDrafts } from "@/hooks/drafts/useMyDrafts";
import { useListing } from "@/hooks/items/useListing";
import { ListingSteps } from "./ListingSteps";

const TITLE = "Edit item";

/** Carries on from the phone's draft with this id, or else starts from the server's item. */
function DraftOrItem({ id, store }: { id: string; store: OwnStore }): ReactNode {
  const [saved] = useState(useMyDrafts().find((draft) => draft.id === id));
  const listing = useListing(saved ? null : id);
  const start = saved ?? (listing.data && draftOfListing(listing.data, store.ownerUserId));
  if (start) return <ListingSteps start={start} store={store} />;
  return <NotLoadedScreen title={TITLE} query={listing} />;
}

export function EditListingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (!useDraftsRestored()) return null;
  return (
    <WithMyStore title={TITLE}>
      {(store) => <DraftOrItem key={id} id={id} store={store} />}
    </WithMyStore>
  );
}
