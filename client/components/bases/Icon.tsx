import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColourRole } from "@outlend/shared/theme";
import type { ReactNode } from "react";
import { useColours } from "@/hooks/app/useColours";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: ColourRole;
}

/** Decoration: the control or text beside it carries the meaning for a screen reader. */
export function Icon({ name, size = 20, colour = "ink" }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={useColours()[colour]} aria-hidden />;
}
