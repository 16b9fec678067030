import { darkColours, lightColours, type Palette } from "@outlend/shared/theme";
import { useColorScheme } from "react-native";

/** The colour roles as values, for props that take no class. */
export function useColours(): Palette {
  return useColorScheme() === "dark" ? darkColours : lightColours;
}
