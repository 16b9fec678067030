import type { PhotoFiles } from "@outlend/server/src/models/photos/photoFiles";
import { colourSchema, eventTypeSchema, sizeSchema } from "@outlend/shared/contracts/items";
import { parsePrice } from "@outlend/shared/rules/prices";
import { z } from "zod";
import { encodePicture } from "./pictures/encodePicture";
import { FABRIC_NAMES, type Fabric } from "./pictures/fabric";
import { GARMENT_NAMES, illustrate } from "./pictures/illustrate";
import { readRows } from "./readRows";

const dollarsAsMinor = z.string().transform(parsePrice).pipe(z.int());

const outfitRow = z.object({
  login: z.string(),
  title: z.string(),
  label: z.string(),
  size: sizeSchema,
  colour: colourSchema,
  garment: z.enum(GARMENT_NAMES),
  fabric: z.enum(FABRIC_NAMES),
  events: z
    .string()
    .transform((events) => events.split(" "))
    .pipe(z.array(eventTypeSchema)),
  price: dollarsAsMinor,
  deposit: dollarsAsMinor,
  friendOwns: z.stringbool(),
  description: z.string(),
});
export type OutfitRow = z.infer<typeof outfitRow>;

export interface Outfit extends OutfitRow {
  careNote: string;
  photos: PhotoFiles[];
}

const CARE_NOTES: Partial<Record<Fabric, string>> = {
  satin: "Satin marks easily, so let perfume and fake tan dry first.",
  sequin: "Sequins catch on bracelets and rings, so put those on last.",
  leather: "If it gets wet, let it dry away from heaters.",
  linen: "Don't worry about creases. I'll steam them out.",
};

export const readOutfitRows = (): OutfitRow[] => readRows("outfits.csv", outfitRow);

export function drawnOutfits(): Promise<Outfit[]> {
  return Promise.all(
    readOutfitRows().map(async (row, index) => ({
      ...row,
      careNote: CARE_NOTES[row.fabric] ?? "",
      photos: await Promise.all(illustrate(row, index).map(encodePicture)),
    })),
  );
}
