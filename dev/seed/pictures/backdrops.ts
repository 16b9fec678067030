import { inTurn } from "../inTurn";
import { times } from "./cloth";

type Palette = [wall: string, accent: string, floor: string];

const PALE_ROOMS: Palette[] = [
  ["#f0e6dc", "#e2cfbd", "#d8c6b4"],
  ["#f3e0dd", "#e8c5c0", "#dcbfb8"],
  ["#e2e7dd", "#c9d4c3", "#c5c7b6"],
  ["#eeebe8", "#dcd6d1", "#cbc2ba"],
  ["#e0e7ee", "#c6d4e2", "#c3c8ce"],
  ["#f5ead2", "#ecd5a6", "#dac6a2"],
  ["#e9e2ee", "#d6c9e0", "#cbc0d0"],
];

const DEEP_ROOMS: Palette[] = [
  ["#b9826b", "#a86d57", "#94644f"],
  ["#8c9d8b", "#778b78", "#6f7a69"],
  ["#8397ab", "#6f859c", "#667384"],
  ["#7e5568", "#6d4458", "#5b3c4a"],
];

const WALLS: ((accent: string) => string)[] = [
  (accent) => `<path d="M-205,690V240A205,205 0 0 1 205,240V690" fill="${accent}"/>
    <path d="M-205,690V240A205,205 0 0 1 60,44A205,205 0 0 0 -191,246V690" fill-opacity=".06"/>`,
  () =>
    times(6, (i) =>
      times(
        4,
        (blur) =>
          `<rect transform="skewY(18)" x="${-250 + (i % 2) * 170 + blur * 2}" y="${90 + Math.floor(i / 2) * 175 + blur * 2}" width="${160 - blur * 4}" height="${165 - blur * 4}" fill="#fffaf0" fill-opacity=".11"/>`,
      ),
    ),
  (accent) => `<circle cy="330" r="235" fill="${accent}"/>`,
  (accent) =>
    times(
      3,
      (
        i,
      ) => `<path d="M${-400 + i * 280},20h240v470h-240zM${-400 + i * 280},525h240v125h-240z" fill="none" stroke="${accent}" stroke-width="6"/>
    <path d="M${-394 + i * 280},26h228v458h-228z" fill="none" stroke="#fff" stroke-opacity=".35" stroke-width="1.5"/>`,
    ),
  (accent) =>
    times(20, (i) =>
      times(
        3,
        (layer) =>
          `<rect x="${-300 + i * 30}" width="${4 + layer * 6}" height="690" fill="${accent}" fill-opacity=".3"/>`,
      ),
    ),
];

/** A studio wall and floor. Each number gives another, in tones that the garment stands out on. */
export function backdrop(number: number, garmentIsPale: boolean): string {
  const rooms = garmentIsPale ? DEEP_ROOMS : PALE_ROOMS;
  const [wall, accent, floor] = inTurn(rooms, number);
  return `<rect x="-300" width="600" height="800" fill="${wall}"/>${inTurn(WALLS, number)(accent)}
    <rect x="-300" y="690" width="600" height="110" fill="${floor}"/>
    <rect x="-300" y="680" width="600" height="10" fill="#fff" fill-opacity=".3"/>`;
}
