import type { ReactNode } from "react";
import { View } from "react-native";
import { OfflineBanner } from "./OfflineBanner";

/** A header, the offline banner and the rest. For content that does its own scrolling. */
export function Screen({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="flex-1 bg-page">
      {header}
      <OfflineBanner />
      {children}
    </View>
  );
}
