import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { WithMyStore } from "@/components/screens/stores/WithMyStore";
import { useAccount } from "@/hooks/auth/useAccount";
import { blankDraft } from "@/hooks/drafts/draftListings";
import { ListingSteps } from "./ListingSteps";

export function NewListingScreen(): ReactNode {
  const account = useAccount();
  const [start] = useState(() => blankDraft(randomUUID(), account.id));
  return (
    <WithMyStore title="List an item">
      {(store) => <ListingSteps start={start} store={store} />}
    </WithMyStore>
  );
}
