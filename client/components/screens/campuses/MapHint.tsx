import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Text } from "@/components/bases/Text";
import type { useCampusesOnMap } from "@/hooks/campuses/useCampusesOnMap";

type MapQuery = ReturnType<typeof useCampusesOnMap>;

function hintFor({ data, isError, isPaused }: MapQuery): string {
  if (isPaused) return "Campuses will load when you're back online.";
  if (isError) return "The campuses here didn't load.";
  if (!data) return "Finding campuses…";
  if (data.results.length === 0) return "No campuses here. Zoom out or move the map.";
  return "Tap a campus. Its number counts its outfits.";
}

export function MapHint({ query }: { query: MapQuery }): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center justify-center px-4 py-1">
      <Text variant="detail" aria-live="polite" className="shrink text-center">
        {hintFor(query)}
      </Text>
      {query.isError && <Button label="Try again" variant="link" onPress={query.refetch} />}
    </View>
  );
}
