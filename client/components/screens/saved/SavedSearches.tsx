import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { useRunSavedSearch } from "@/hooks/saved/useRunSavedSearch";
import { useSavedSearches } from "@/hooks/saved/useSavedSearches";
import { SavedSearchCard } from "./SavedSearchCard";

interface Props {
  header: ReactNode;
  /** A search to run as soon as it has loaded. */
  linkedId?: string;
}

export function SavedSearches({ header, linkedId }: Props): ReactNode {
  const searches = useSavedSearches();
  const run = useRunSavedSearch();

  const linked = searches.data?.find((search) => search.id === linkedId);
  useEffect(() => {
    if (linked) run(linked);
  }, [linked, run]);

  return (
    <ScrollScreen header={header} onRefresh={searches.refetch}>
      {!searches.data && <NotLoaded query={searches} />}
      {searches.data?.length === 0 && (
        <NextStep
          icon="bookmark-outline"
          title="No saved searches yet"
          message="Set some filters, then tap the bookmark above the results. We'll tell you about new matches."
        >
          <Button label="Browse outfits" onPress={() => router.dismissTo("/")} />
        </NextStep>
      )}
      {searches.data?.map((search) => (
        <SavedSearchCard key={search.id} search={search} onRun={() => run(search)} />
      ))}
    </ScrollScreen>
  );
}
