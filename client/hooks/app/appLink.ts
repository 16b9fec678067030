import { z } from "zod";

/** One of our own screens. The router would hand anything else to the browser or another app. */
export const appLinkSchema = z.string().regex(/^\/(?![/\\\s])/);
