import type { CookieOptions, Request } from "express";
import { identifyModerator, type SignedInModerator } from "../models/moderation/staff/staffSignIns";
import { Refusal } from "../refusal";
import type { Guard } from "./guards";

export const STAFF_COOKIE = "outlend_staff";

export function staffCookieOptions(request: Request): CookieOptions {
  // The origin shows https even behind a proxy that TRUSTED_PROXIES doesn't count.
  const secure = request.secure || request.headers.origin?.startsWith("https:");
  return { httpOnly: true, sameSite: "strict", secure, path: "/admin" };
}

/** Reads the cookie alone, so no student's token is of any use here. */
export const staff: Guard<SignedInModerator> = async (context, request) => {
  // A same-site cookie still goes with requests from a sibling subdomain.
  if (request.headers["sec-fetch-site"] === "same-site") {
    throw new Refusal("forbidden", "Open the admin at its own address.");
  }
  const token: unknown = request.cookies[STAFF_COOKIE];
  return identifyModerator(context, typeof token === "string" ? token : "");
};
