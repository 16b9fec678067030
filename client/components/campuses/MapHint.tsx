import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Text } from "@/components/bases/Text";
import type { useCampusesOnMap } from "@/hooks/campuses/useCampusesOnMap";

interface Props {
  query: ReturnType<typeof useCampusesOnMap>;
  /** Some campuses in view have no room for a pin. */
  crowded: boolean;
}

function hintFor({ query: { data, isError, isPaused }, crowded }: Props): string {
  if (isPaused) return "Campuses will load when you're back online.";
  if (isError) return "The campuses here didn't load.";
  if (!data) return "Finding campuses…";
  if (data.results.length === 0) return "No campuses here. Zoom out or move the map.";
  return `Numbers count outfits. ${crowded ? "Zoom in for more campuses." : "Tap a campus."}`;
}

export function MapHint({ query, crowded }: Props): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center justify-center px-4 py-1">
      <Text variant="detail" aria-live="polite" className="shrink text-center">
        {hintFor({ query, crowded })}
      </Text>
      {query.isError && <Button label="Try again" variant="link" onPress={query.refetch} />}
    </View>
  );
}
