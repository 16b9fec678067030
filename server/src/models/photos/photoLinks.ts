import type { Photo } from "@outlend/shared/contracts/photos";
import { HOUR_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { readToken, signToken } from "../auth/signedTokens";

const PASS_LIFETIME_MS = 6 * HOUR_MS;

/** Links to a photo on a listing. They need no sign-in and never change. */
export function listedPhoto(id: string): Photo {
  return { id, url: `/photos/${id}/full.jpg`, gridUrl: `/photos/${id}/grid.webp` };
}

/** Expiring links to any other upload. Give them only to someone who may see it. */
export function privatePhoto(context: Context, id: string): Photo {
  const pass = signToken(context, "photo", { sub: id }, PASS_LIFETIME_MS);
  const { url, gridUrl } = listedPhoto(id);
  return { id, url: `${url}?pass=${pass}`, gridUrl: `${gridUrl}?pass=${pass}` };
}

export function passOpens(context: Context, pass: string | undefined, id: string): boolean {
  return readToken(context, "photo", pass)?.sub === id;
}
