import type { ReactNode } from "react";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { useColours } from "@/hooks/app/useColours";

const TILE = 420;
const LANES = [35, 95, 140, 265, 320, 380].map((at) => `M${at} 0V${TILE}M0 ${at}H${TILE}`).join("");
const MAIN_ROADS = "M200 0C200 140 240 260 200 420M0 200C140 160 280 240 420 200";

/** Made-up streets and parks that repeat for ever, shifted by `x` and `y`. */
export function DrawnStreets({ x, y }: { x: number; y: number }): ReactNode {
  const colours = useColours();
  return (
    <Svg width="100%" height="100%" style={{ position: "absolute" }}>
      <Defs>
        <Pattern
          id="streets"
          width={TILE}
          height={TILE}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${x} ${y}) rotate(12)`}
        >
          <Rect width={TILE} height={TILE} fill={colours.line} opacity={0.5} />
          <Path d="M35 35H140V95H35ZM265 265H320V380H265Z" fill={colours.safety} opacity={0.14} />
          <Path d={LANES} stroke={colours.surface} strokeWidth={3} />
          <Path d={MAIN_ROADS} stroke={colours.surface} strokeWidth={10} fill="none" />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#streets)" />
    </Svg>
  );
}
