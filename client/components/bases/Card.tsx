import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={twMerge(
        "gap-3 overflow-hidden rounded-card border border-line bg-surface p-3",
        className,
      )}
      {...props}
    />
  );
}
