import { LAYERS, lining, overlay, times, wobble } from "./cloth";

interface SkirtCut {
  top: number;
  hem: number;
  /** Half of the width at the top, at the hip and at the hem. */
  widths: [top: number, hip: number, hem: number];
  flutes: number;
  /** How unevenly the flutes fall. Pleats are 0. */
  looseness?: number;
}

/** A skirt that falls in flutes, with a hem that ripples to match. */
export function skirt({ top, hem, widths, flutes, looseness = 0.3 }: SkirtCut): string {
  const [waist, hip, flare] = widths;
  const drop = hem - top;
  const hipY = top + Math.min(drop * 0.25, 60);
  const kneeY = top + drop * 0.55;
  const knee = (hip + flare) / 2;
  const step = 2 / flutes;

  // `across` runs from -1 at the left edge to 1 at the right.
  const valley = (i: number): number =>
    -1 + step * (i + (i % flutes ? wobble(i + hem) * looseness : 0));
  const hemAt = (across: number, lower = 0): string =>
    `${across * flare},${hem - across ** 2 * flare * 0.13 + lower}`;
  const down = (from: number, to: number, lower = 0): string =>
    `C${from * hip},${hipY} ${((from + to) / 2) * knee},${kneeY} ${hemAt(to, lower)}`;
  const up = (from: number, to: number): string =>
    `C${((from + to) / 2) * knee},${kneeY} ${to * hip},${hipY} ${to * waist},${top}`;
  const wedge = (tone: string, across: number, width: number): string =>
    LAYERS.map((layer) => {
      const [left, right] = [across - width * layer, across + width * layer * 0.6];
      return `<path class="${tone}" d="M${across * waist},${top}${down(across, left)}v24L${hemAt(right, 24)}v-24${up(right, across)}"/>`;
    }).join("");

  const ripple = Math.min(13, step * flare * 0.3);
  const hemline = times(
    flutes,
    (i) =>
      `C${hemAt(valley(i) + step * 0.1, ripple)} ${hemAt(valley(i + 1) - step * 0.2, ripple)} ${hemAt(valley(i + 1))}`,
  );
  const fluting = times(flutes, (i) => {
    const width = valley(i + 1) - valley(i);
    return (
      wedge("light", valley(i) + width * 0.42, width * 0.36) +
      wedge("shade", valley(i + 1), width * 0.48) +
      (i % 2 ? wedge("shade", valley(i + 1), width * 0.14) : "")
    );
  });
  return (
    lining(`M${hemAt(-0.97, -4)}Q0,${hem + flare * 0.13 + ripple} ${hemAt(0.97, -4)}`) +
    overlay(`M${-waist},${top}${down(-1, -1)}${hemline}${up(1, 1)}Z`, fluting)
  );
}
