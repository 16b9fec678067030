import { runCommand } from "@outlend/server/src/scripts/runCommand";
import { darkColours as dark, lightColours as light } from "@outlend/shared/theme";
import { readFileSync } from "node:fs";
import path from "node:path";
import sharp, { type Sharp } from "sharp";

const ASSETS = path.join(__dirname, "../client/assets");
const MARK = readFileSync(path.join(ASSETS, "mark.svg"), "utf8");

/** The mark in one colour, centred on a clear square, of whose side it takes the given share. */
function mark(colour: string, share: number, pixels = 1024): Sharp {
  const margin = (pixels * (1 - share)) / 2;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
      <g color="${colour}" transform="translate(${margin},${margin}) scale(${share})">${MARK}</g>
    </svg>`),
  );
}

runCommand(async () => {
  const icons = {
    "icon.png": mark(light["brand-tint"], 0.72).flatten({ background: light.brand }),
    "icon-dark.png": mark(dark.brand, 0.72),
    // Android's masks leave only the middle 61% of an adaptive icon sure to show.
    "adaptive-icon.png": mark(light["brand-tint"], 0.5),
    "monochrome-icon.png": mark("white", 0.5),
    "notification-icon.png": mark("white", 0.92, 96),
    "splash.png": mark(light.brand, 0.9),
    "splash-dark.png": mark(dark.brand, 0.9),
  };
  for (const [name, icon] of Object.entries(icons)) await icon.toFile(path.join(ASSETS, name));
});
