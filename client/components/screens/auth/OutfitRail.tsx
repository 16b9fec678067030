import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { useColours } from "@/hooks/app/useColours";
import { GOWN, JUMPSUIT, PUFF_SLEEVE_MIDI, SEQUIN_MINI, SUIT, SWING_TAG } from "./garments";

const RAIL_Y = 30;
const HANGER_WOOD = "#B98A5E";
const SPARKLE_GOLD = "#E9B949";
const ARCH = "M62 345V80A133 133 0 0 1 328 80V345Z";
const SPARKLES =
  "M326-44q2 12 14 14q-12 2-14 14q-2-12-14-14q12-2 14-14Z" +
  "M350-16q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7Z" +
  "M52-26q1 8 9 9q-8 1-9 9q-1-8-9-9q8-1 9-9Z";

/** Back to front. The outer ones come into view on a short screen, where the picture shrinks. */
const OUTFITS = [
  { pieces: SEQUIN_MINI, x: -198, swing: 0 },
  { pieces: JUMPSUIT, x: 592, swing: 0 },
  { pieces: SUIT, x: -130, swing: 0 },
  { pieces: PUFF_SLEEVE_MIDI, x: 520, swing: 0 },
  { pieces: PUFF_SLEEVE_MIDI, x: -56, swing: 1 },
  { pieces: SUIT, x: 446, swing: -1 },
  { pieces: JUMPSUIT, x: 20, swing: 1 },
  { pieces: SEQUIN_MINI, x: 370, swing: -2 },
  { pieces: SUIT, x: 101, swing: 2 },
  { pieces: PUFF_SLEEVE_MIDI, x: 295, swing: -2 },
  { pieces: [...GOWN, ...SWING_TAG], x: 195, swing: -1.5 },
];

export function OutfitRail(): ReactNode {
  const colours = useColours();
  return (
    <View
      accessible
      role="img"
      aria-label="A gown, a suit and party outfits hanging on a rail"
      className="absolute inset-0"
    >
      <Svg width="100%" height="100%" viewBox="0 -56 390 400" preserveAspectRatio="xMidYMax meet">
        <Path d={ARCH} fill={colours.brand} opacity={0.12} />
        <Path d={SPARKLES} fill={SPARKLE_GOLD} />
        <Path d={`M-600 ${RAIL_Y}H990`} stroke={colours.brand} strokeWidth={5} />
        {OUTFITS.map(({ pieces, x, swing }) => (
          <G
            key={x}
            transform={`translate(${x} ${RAIL_Y}) rotate(${swing})`}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d="M-7 0A7 7 0 1 1 3 6Q0 8 0 15" stroke={colours.muted} strokeWidth={2} />
            <Path d="M-32 31L0 15L32 31" stroke={HANGER_WOOD} strokeWidth={5} />
            {pieces.map(({ d, fill = "none", stroke, width }) => (
              <Path key={d} d={d} fill={fill} stroke={stroke} strokeWidth={width} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
