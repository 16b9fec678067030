import { providerSchema } from "@outlend/shared/contracts/socialSignIn";
import { z } from "zod";

/** Signing keys fetched over plain HTTP could be swapped on the way. */
const HTTPS_OR_LOOPBACK = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1):\d+(\/|$))/;

export const providersSetting = z
  .string()
  .transform((json, { addIssue }): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      addIssue('Give a JSON list, such as [{"name":"…","issuer":"https://…","clientId":"…"}].');
      return z.NEVER;
    }
  })
  .pipe(
    z.array(
      providerSchema.refine(
        ({ issuer }) => HTTPS_OR_LOOPBACK.test(issuer),
        "Start the issuer with https://.",
      ),
    ),
  )
  .default([]);
