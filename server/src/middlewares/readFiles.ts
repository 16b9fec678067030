import { MAX_PHOTO_MEGABYTES } from "@outlend/shared/contracts/photos";
import type { Request, Response } from "express";
import multer, { MulterError } from "multer";
import { promisify } from "node:util";
import { invalidField, Refusal } from "../refusal";
import { limitUploads } from "./limitUploads";

const uploads = multer({
  limits: { fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024, fields: 10, fieldSize: 1024 },
});

/** Reads a multipart body that holds one file under each of the given names. */
export async function readFiles(
  names: readonly string[],
  request: Request,
  response: Response,
): Promise<Record<string, Buffer>> {
  limitUploads(response);
  const parse = promisify(uploads.fields(names.map((name) => ({ name, maxCount: 1 }))));
  try {
    await parse(request, response);
  } catch (error) {
    throw error instanceof MulterError && error.code === "LIMIT_FILE_SIZE"
      ? new Refusal("too_large", `A photo can be up to ${MAX_PHOTO_MEGABYTES} MB.`)
      : new Refusal("invalid_input", `Send a multipart form with ${names.join(" and ")}.`);
  }

  const received = (request.files ?? {}) as Record<string, Express.Multer.File[]>;
  const files = names.map((name) => {
    const file = received[name]?.[0];
    if (!file) throw invalidField(name, "Add a photo.");
    return [name, file.buffer];
  });
  return Object.fromEntries(files);
}
