import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { Skeleton } from "@/components/bases/Skeleton";

function BubbleSkeletons(): ReactNode {
  return (
    <View className="gap-2">
      <Skeleton className="h-10 w-1/2 self-end rounded-sheet" />
      <Skeleton className="h-16 w-2/3 rounded-sheet" />
      <Skeleton className="h-10 w-2/5 self-end rounded-sheet" />
      <Skeleton className="h-10 w-1/2 rounded-sheet" />
    </View>
  );
}

export function ThreadNotLoaded({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <View className="flex-1 p-4">
      <NotLoaded query={query} skeleton={<BubbleSkeletons />} />
    </View>
  );
}
