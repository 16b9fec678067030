import { COLOUR_DETAILS, type Colour } from "@outlend/shared/rules/lists";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function Swatch({ colour, size }: { colour: Colour; size: number }): ReactNode {
  const [first, second = first, ...rest] = COLOUR_DETAILS[colour].swatch;
  return (
    <View
      // The usual hairline would leave black unseen on a dark surface.
      className={`overflow-hidden rounded-full border ${colour === "black" ? "border-muted" : "border-line"}`}
      style={{ width: size, height: size }}
    >
      <LinearGradient
        colors={[first, second, ...rest]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
