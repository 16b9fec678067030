import type { SavedSearch } from "@outlend/shared/contracts/saved";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/bases/IconButton";
import { IconCircle } from "@/components/bases/IconCircle";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { Text } from "@/components/bases/Text";
import { Toggle } from "@/components/bases/Toggle";
import { useRemoveSearch } from "@/hooks/saved/useRemoveSearch";
import { useSetSearchAlerts } from "@/hooks/saved/useSetSearchAlerts";
import { askToConfirm } from "@/stores/confirmation";

function describeReach({ filters, originCampus }: SavedSearch): string {
  if (filters.radiusKm === undefined) return "Any distance";
  return `Within ${filters.radiusKm} km of ${originCampus?.shortName ?? "you"}`;
}

export function SavedSearchCard({
  search,
  onRun,
}: {
  search: SavedSearch;
  onRun(): void;
}): ReactNode {
  const setAlerts = useSetSearchAlerts(search.id);
  const remove = useRemoveSearch();

  async function askToRemove(): Promise<void> {
    const confirmed = await askToConfirm({
      title: "Remove this search?",
      message: "You won't hear about its new matches any more.",
      action: "Remove",
      dismiss: "Keep it",
      destructive: true,
    });
    if (confirmed) remove.mutate(search.id);
  }

  return (
    <RowGroup>
      <Row
        leading={<IconCircle icon="search-outline" />}
        title={search.name}
        detail={describeReach(search)}
        onPress={onRun}
      />
      <View className="flex-row items-center gap-3 pl-3">
        <Toggle
          label={`Tell me about new matches for ${search.name}`}
          on={setAlerts.isPending ? setAlerts.variables : search.alerts}
          onChange={(alerts) => setAlerts.mutate(alerts)}
        />
        <Text aria-hidden variant="detail" className="flex-1">
          Tell me about new matches
        </Text>
        <IconButton
          icon="trash-outline"
          colour="muted"
          label={`Remove ${search.name}`}
          disabled={remove.isPending}
          onPress={askToRemove}
        />
      </View>
    </RowGroup>
  );
}
