import type { ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Card } from "./Card";

/** A grey block where content will be. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={twMerge("rounded-control bg-line", className)} />;
}

/** The skeleton of most lists. */
export function SkeletonRows({ count = 5 }: { count?: number }): ReactNode {
  return (
    <View className="gap-3">
      {Array.from({ length: count }, (_, row) => (
        <Card key={row} className="flex-row items-center">
          <Skeleton className="h-14 w-14" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-4/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
