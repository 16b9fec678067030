import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/bases/Card";
import { Skeleton } from "@/components/bases/Skeleton";

function CardSkeleton(): ReactNode {
  return (
    <Card className="flex-1 gap-0 p-0">
      <Skeleton className="aspect-[3/4] rounded-none" />
      <View className="gap-2.5 p-2.5">
        <Skeleton className="h-4 w-4/5" />
        <Skeleton className="h-3 w-3/5" />
        <Skeleton className="h-4 w-2/5" />
        <Skeleton className="h-3 w-3/5" />
      </View>
    </Card>
  );
}

export function ItemGridSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      {[1, 2].map((row) => (
        <View key={row} className="flex-row gap-3">
          <CardSkeleton />
          <CardSkeleton />
        </View>
      ))}
    </View>
  );
}
