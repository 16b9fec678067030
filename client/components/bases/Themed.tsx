import { vars } from "nativewind";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { useColours } from "@/hooks/app/useColours";

/** Gives the colour classes their light or dark values. A Modal needs its own. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const colours = useColours();
  const variables = useMemo(() => vars(colours), [colours]);
  return (
    <View style={variables} className="flex-1">
      {children}
    </View>
  );
}
