import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The white band at the top of a screen, clear of the status bar. */
export function HeaderFrame({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-line bg-surface" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}
