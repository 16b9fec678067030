import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { useColours } from "@/hooks/app/useColours";

/** A line drawing in the brand colour, which fills its parent. */
function Sketch({ children }: { children: ReactNode }): ReactNode {
  const { brand } = useColours();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 180">
      <G fill="none" stroke={brand} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

/** A head and shoulders, with the face centred on the origin. */
function Person({ transform }: { transform: string }): ReactNode {
  const { brand, surface } = useColours();
  return (
    <G transform={transform}>
      <Path d="M-36 66c0-20 12-30 26-32q10 10 20 0c14 2 26 12 26 32z" fill={brand} />
      <Ellipse rx={22} ry={27} fill={surface} />
      <Path d="M-22 -2c-7-38 51-38 44 0q-4-12-12-16-12 12-32 16z" fill={brand} />
      <Path d="M-8 1v2M8 1v2M-7 13q7 6 14 0" />
    </G>
  );
}

export function SelfieDrawing(): ReactNode {
  const { surface } = useColours();
  return (
    <Sketch>
      <Rect x={110} y={12} width={100} height={156} rx={16} fill={surface} />
      <Path d="M151 22h18" />
      <Path d="M123 54v-8q0-8 8-8h8M181 38h8q8 0 8 8v8M123 92v8q0 8 8 8M197 92v8q0 8-8 8" />
      <Person transform="translate(160 76) scale(0.92)" />
      <Circle cx={160} cy={153} r={7} />
      <G opacity={0.5}>
        <Circle cx={62} cy={58} r={11} />
        <Path d="M62 34v6M62 76v6M38 58h6M80 58h6M45 41l4 4M75 71l4 4M79 41l-4 4M49 71l-4 4" />
        <Path d="M254 104v20M244 114h20M274 84v10M269 89h10" />
      </G>
    </Sketch>
  );
}

export function IdDrawing(): ReactNode {
  const { brand, surface } = useColours();
  return (
    <Sketch>
      <Path d="M50 42V26q0-10 10-10h16M244 16h16q10 0 10 10v16M270 138v16q0 10-10 10h-16M76 164H60q-10 0-10-10v-16" />
      <Rect x={66} y={31} width={188} height={118} rx={10} fill={surface} />
      <Path d="M66 50v-9q0-10 10-10h168q10 0 10 10v9z" fill={brand} />
      <Rect x={80} y={63} width={60} height={73} rx={6} strokeWidth={2} />
      <Person transform="translate(110 93) scale(0.64)" />
      <Path d="M156 76h68" strokeWidth={7} />
      <Path d="M156 96h82M156 111h52M156 126h66" strokeWidth={5} opacity={0.3} />
    </Sketch>
  );
}
