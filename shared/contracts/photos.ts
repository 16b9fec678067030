import { z } from "zod";
import { idSchema } from "./common";
import type { Endpoints } from "./endpoint";

export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_MEGAPIXELS = 50;
/** The longest side of a stored photo. The phone shrinks to it before uploading. */
export const FULL_PHOTO_PIXELS = 1600;

/** Both links are paths on the API's own address. A private photo's links expire. */
export const photoSchema = z.object({ id: idSchema, url: z.string(), gridUrl: z.string() });
export type Photo = z.infer<typeof photoSchema>;

export const photoEndpoints = {
  upload: {
    method: "post",
    path: "/photos",
    summary: "Upload a photo for a listing, a chat or a report",
    files: ["photo"],
    response: photoSchema,
    status: 201,
  },
} as const satisfies Endpoints;
