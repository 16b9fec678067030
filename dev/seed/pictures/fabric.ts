import type { Colour } from "@outlend/shared/rules/lists";
import { times, wobble } from "./cloth";

type Tones = [base: string, shadow: string, highlight: string];

const DYES: Record<Colour, Tones> = {
  black: ["#201e23", "#020203", "#85828f"],
  white: ["#f8f6f2", "#a39c9c", "#ffffff"],
  red: ["#bd1428", "#46020e", "#ff7d78"],
  pink: ["#eda0b4", "#9c4564", "#fff0f2"],
  blue: ["#4a7cc9", "#12285f", "#cfe4ff"],
  green: ["#1b6b49", "#032317", "#8fdcb0"],
  navy: ["#213057", "#050919", "#7f96cc"],
  burgundy: ["#6f172f", "#1e020a", "#d9728a"],
  purple: ["#9876c6", "#3b2168", "#eee0ff"],
  teal: ["#11767f", "#012a31", "#88e2e0"],
  yellow: ["#f3d264", "#a06f14", "#fffbe0"],
  orange: ["#de6a2b", "#6f2206", "#ffcb9a"],
  cream: ["#f2e7cf", "#9f8762", "#fffef8"],
  beige: ["#ceb28b", "#69502f", "#fbeed6"],
  brown: ["#6d4029", "#1f0d05", "#d29f79"],
  grey: ["#7d8088", "#26282e", "#dadde3"],
  gold: ["#cda45e", "#55340c", "#fff6d8"],
  silver: ["#b8bdc6", "#454b58", "#ffffff"],
  multi: ["#f6e3c8", "#93624c", "#fffaf0"],
};

function flower(x: number, y: number, size: number, colour: string): string {
  const petals = times(
    6,
    (i) => `<ellipse cy="-5" rx="3.4" ry="5" fill-opacity=".88" transform="rotate(${i * 60})"/>`,
  );
  return `<g transform="translate(${x},${y}) rotate(${x * 9}) scale(${size})" fill="${colour}">
    <path fill="#6f9468" d="M4,4Q15,3 15,14Q4,14 4,4M-5,-2Q-15,0 -16,-9Q-7,-10 -5,-2"/>${petals}<circle r="2.2" fill="#d9992b"/></g>`;
}

function floral(colour: Colour): string {
  const isPale = ["white", "cream", "multi"].includes(colour);
  const [large, medium, small] = isPale
    ? (["#d9506b", "#ee9440", "#4c7fc0"] as const)
    : (["#fff4ea", "#f7c6cf", "#fff4ea"] as const);
  return [
    flower(19, 14, 1.15, large),
    flower(47, 31, 0.85, medium),
    flower(26, 62, 1, large),
    flower(69, 47, 0.6, small),
    flower(60, 67, 0.7, medium),
    flower(43, 8, 0.45, small),
    flower(8, 40, 0.5, small),
    flower(7, 73, 0.35, small),
    flower(69, 14, 0.55, large),
  ].join("");
}

function sequins(colour: Colour): string {
  const [, shadow, highlight] = DYES[colour];
  return times(400, (i) => {
    const glitter = wobble(i + 1);
    const row = Math.floor(i / 20);
    return `<circle cx="${(i % 20) * 4 + 1.4 + (row % 2) * 1.2}" cy="${row * 4 + 2}" r="1.8" fill="${glitter > 0 ? highlight : shadow}" fill-opacity="${Math.abs(glitter * wobble(i + 7)) ** 2 * (glitter > 0 ? 0.9 : 0.5) + 0.1}"/>`;
  });
}

const spots = (): string =>
  times(
    16,
    (i) =>
      `<circle cx="${(i % 4) * 20 + 5 + (Math.floor(i / 4) % 2) * 10}" cy="${Math.floor(i / 4) * 20 + 10}" r="3" fill="#fbf5ea"/>`,
  );

const pinstripes = (): string =>
  times(
    10,
    (i) => `<path d="M${i * 8 + 4},0v80" stroke="#fff" stroke-opacity=".4" stroke-width=".8"/>`,
  );

const checks = (colour: Colour): string =>
  times(
    4,
    (
      i,
    ) => `<g stroke="${DYES[colour][1]}" stroke-opacity=".2" stroke-width="8"><path d="M${i * 20 + 5},0v80"/><path d="M0,${i * 20 + 5}h80"/></g>
    <path d="M${i * 20 + 15},0v80M0,${i * 20 + 15}h80" stroke="#fff" stroke-opacity=".3" stroke-width=".7"/>`,
  );

const slubs = (colour: Colour): string =>
  times(
    32,
    (i) =>
      `<path d="M${i * 2.5},${wobble(i) * 30}v70M${wobble(i + 40) * 30},${i * 2.5}h70" stroke="${DYES[colour][i % 2 ? 1 : 2]}" stroke-opacity=".12" stroke-width=".7"/>`,
  );

export const FABRIC_NAMES = [
  "plain",
  "satin",
  "leather",
  "linen",
  "floral",
  "sequin",
  "spot",
  "stripe",
  "check",
] as const;
export type Fabric = (typeof FABRIC_NAMES)[number];

const FABRICS: Record<Fabric, { gloss: number; print?: (colour: Colour) => string }> = {
  plain: { gloss: 0.035 },
  satin: { gloss: 0.095 },
  leather: { gloss: 0.08 },
  linen: { gloss: 0.035, print: slubs },
  floral: { gloss: 0.03, print: floral },
  sequin: { gloss: 0.07, print: sequins },
  spot: { gloss: 0.03, print: spots },
  stripe: { gloss: 0.03, print: pinstripes },
  check: { gloss: 0.03, print: checks },
};

/** The styles and paints that turn a drawing into one colour and fabric. */
export function fabricPaints(colour: Colour, fabric: Fabric): string {
  const [base, shadow, highlight] = DYES[colour];
  const { gloss, print } = FABRICS[fabric];
  const stop = (offset: number, tone: string, opacity: number): string =>
    `<stop offset="${offset}" stop-color="${tone}" stop-opacity="${opacity}"/>`;
  return `<style>
      .cloth{fill:${print ? "url(#print)" : base}} .lining{fill:${shadow}}
      .shade{fill:${shadow};fill-opacity:.075} .light{fill:${highlight};fill-opacity:${gloss}}
      .seam,.edge{fill:none;stroke:${shadow};stroke-opacity:.55;stroke-width:.9;stroke-linejoin:round}
      .glint{fill:none;stroke:${highlight};stroke-opacity:.3;stroke-width:.8}
      .strap{fill:none;stroke:${base};stroke-linecap:round}
    </style>
    <pattern id="print" width="80" height="80" patternUnits="userSpaceOnUse"><rect x="-1" y="-1" width="82" height="82" fill="${base}"/>${print?.(colour) ?? ""}</pattern>
    <linearGradient id="round">${stop(0, shadow, 0.42)}${stop(0.18, shadow, 0)}${stop(0.19, highlight, 0)}${stop(0.36, highlight, gloss * 2.4)}${stop(0.56, highlight, 0)}${stop(0.57, shadow, 0)}${stop(1, shadow, 0.55)}</linearGradient>`;
}
