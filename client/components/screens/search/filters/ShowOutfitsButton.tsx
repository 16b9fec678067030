import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { formatCount } from "@/format/counts";
import { useFacets } from "@/hooks/search/useFacets";
import type { Search } from "@/hooks/search/useSearch";

function labelFor(total: number | undefined): string {
  if (total === undefined) return "Show outfits";
  return total === 0 ? "No matches. See what's close" : `Show ${formatCount(total, "outfit")}`;
}

export function ShowOutfitsButton({
  draft,
  onPress,
}: {
  draft: Search;
  onPress(): void;
}): ReactNode {
  const total = useFacets(draft).data?.total;
  return <Button aria-live="polite" label={labelFor(total)} onPress={onPress} />;
}
