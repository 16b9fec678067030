import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { SegmentedTabs } from "@/components/bases/SegmentedTabs";
import { BackHeader } from "@/components/header/BackHeader";
import { SavedOutfits } from "./SavedOutfits";
import { SavedSearches } from "./SavedSearches";

type Tab = "outfits" | "searches";

const TABS: { value: Tab; label: string }[] = [
  { value: "outfits", label: "Outfits" },
  { value: "searches", label: "Searches" },
];

/** A notification of new matches links here with `?search=`, the id of the search to run. */
export function SavedScreen(): ReactNode {
  const { search: linkedId } = useLocalSearchParams<{ search?: string }>();
  const [tab, setTab] = useState<Tab>(linkedId ? "searches" : "outfits");
  const header = (
    <BackHeader title="Saved">
      <SegmentedTabs<Tab> value={tab} onChange={setTab} tabs={TABS} />
    </BackHeader>
  );
  if (tab === "outfits") return <SavedOutfits header={header} />;
  return <SavedSearches header={header} linkedId={linkedId} />;
}
