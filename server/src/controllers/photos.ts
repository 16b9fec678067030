import { idParams } from "@outlend/shared/contracts/common";
import type { photoEndpoints } from "@outlend/shared/contracts/photos";
import type { RequestHandler } from "express";
import { z } from "zod";
import type { Context } from "../context";
import { PHOTO_NAMES, type PhotoSize } from "../models/photos/photoFiles";
import { readPhoto } from "../models/photos/readPhoto";
import { uploadPhoto } from "../models/photos/uploadPhoto";
import type { Controllers } from "./controller";

export const photoControllers: Controllers<typeof photoEndpoints> = {
  upload: (context, { caller, files }) => uploadPhoto(context, caller.id, files.photo),
};

const fileQuery = z.object({ pass: z.string().optional() });

export function sendPhotoFile(context: Context, size: PhotoSize): RequestHandler {
  return async (request, response) => {
    const { id } = idParams.parse(request.params);
    const { pass } = fileQuery.parse(request.query);
    const { bytes, listed } = await readPhoto(context, id, size, pass);
    response
      .type(PHOTO_NAMES[size])
      .set("Cache-Control", listed ? "public, max-age=604800, immutable" : "private, max-age=3600")
      .set("Cross-Origin-Resource-Policy", "cross-origin")
      .send(bytes);
  };
}
