import type { Photo } from "@outlend/shared/contracts/photos";
import { HOUR_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { spendAllowance, type Allowance } from "../auth/allowances";
import { encodePhoto } from "./photoFiles";
import { privatePhoto } from "./photoLinks";
import { storePhoto } from "./storePhoto";

const UPLOADS: Allowance = {
  name: "upload",
  limit: 300,
  windowMs: HOUR_MS,
  message: "That's a lot of photos. Try again in an hour.",
};

export async function uploadPhoto(
  context: Context,
  userId: string,
  upload: Buffer,
): Promise<Photo> {
  await spendAllowance(context, UPLOADS, userId);
  const files = await encodePhoto(upload, "photo");
  return privatePhoto(context, await storePhoto(context, userId, "upload", files));
}
