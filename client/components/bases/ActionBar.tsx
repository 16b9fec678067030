import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The bar pinned to the bottom of a screen. It clears the home bar and rides on the keyboard. */
export function ActionBar(props: Pick<ViewProps, "children" | "onLayout">): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className="gap-2 border-t border-line bg-surface px-4 pt-3"
        style={{ paddingBottom: 12 + bottom }}
        {...props}
      />
    </KeyboardStickyView>
  );
}
