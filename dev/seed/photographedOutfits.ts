import { encodePhoto } from "@outlend/server/src/models/photos/photoFiles";
import { COLOURS, type Colour } from "@outlend/shared/rules/lists";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { readOutfitRows, type Outfit, type OutfitRow } from "./drawnOutfits";
import { inTurn } from "./inTurn";
import type { Garment } from "./pictures/illustrate";

const SHADES: Record<string, Colour> = { charcoal: "grey", mustard: "yellow" };

const DRESSES: Garment[] = ["slip", "wrap", "skater", "oneShoulder"];
const SIMILAR_GARMENTS: [titleEnding: RegExp, garments: Garment[]][] = [
  [/(heels|sandals|boots)$/, ["heels"]],
  [/shoes$/, ["dressShoes"]],
  [/suit( jacket)?$/, ["suit"]],
  [/blazer$/, ["blazer"]],
  [/(jacket|coat)$/, ["bikerJacket", "trench"]],
  [/skirt$/, ["pleatedSkirt"]],
  [/shirt$/, ["shirt"]],
  [/top$/, ["corset"]],
];

/** "07-red-velvet-dress.webp" is a "Red velvet dress", in red. */
function describePhoto(fileName: string): { title: string; colour: Colour } {
  const words: string[] = path
    .parse(fileName)
    .name.toLowerCase()
    .match(/\p{L}+/gu) ?? ["outfit"];
  const title = words.join(" ");
  const colourWords = words.map((word) => SHADES[word] ?? word);
  return {
    title: title.charAt(0).toUpperCase() + title.slice(1),
    colour: COLOURS.find((colour) => colourWords.includes(colour)) ?? "multi",
  };
}

function rowsLike(title: string, rows: OutfitRow[]): OutfitRow[] {
  const garments =
    SIMILAR_GARMENTS.find(([ending]) => ending.test(title.toLowerCase()))?.[1] ?? DRESSES;
  return rows.filter((row) => garments.includes(row.garment));
}

/** One outfit for each photo, with the store, label, size and price of a similar drawn one. */
export async function photographedOutfits(folder: string): Promise<Outfit[]> {
  const fileNames = (await readdir(folder)).filter((name) => /\.(jpe?g|png|webp)$/i.test(name));
  if (fileNames.length === 0) throw new Error(`${folder} has no JPEG, PNG or WebP photos.`);

  const rows = readOutfitRows();
  return Promise.all(
    fileNames.sort().map(async (fileName, index) => {
      const { title, colour } = describePhoto(fileName);
      return {
        ...inTurn(rowsLike(title, rows), index),
        title,
        colour,
        description: `${title}, worn a few times and well looked after. Ask me for measurements.`,
        careNote: "",
        photos: [await encodePhoto(await readFile(path.join(folder, fileName)), fileName)],
      };
    }),
  );
}
