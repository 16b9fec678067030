import type { ReactNode } from "react";
import { View } from "react-native";

interface Props {
  covered: boolean;
  children: ReactNode;
}

/** Keeps screen readers out of what a sheet or a dialog covers. `aria-modal` doesn't, on a phone. */
export function Coverable({ covered, children }: Props): ReactNode {
  return (
    // Never flattened away, or being covered would move the native screens to a new parent.
    <View collapsable={false} aria-hidden={covered} className="flex-1">
      {children}
    </View>
  );
}
