import { z } from "zod";
import type { Endpoints } from "./endpoint";

/** The operator's settings that the app needs to know. */
export const marketSchema = z.object({
  currency: z.string(),
  phoneRegion: z.string(),
  minimumAge: z.int(),
  supportEmail: z.string(),
});
export type Market = z.infer<typeof marketSchema>;

export const DEFAULT_MARKET = { currency: "AUD", phoneRegion: "AU", minimumAge: 13 } as const;

export const deploymentEndpoints = {
  health: {
    method: "get",
    path: "/health",
    summary: "200 when the database answers",
    response: z.object({ status: z.literal("ok") }),
  },
  market: {
    method: "get",
    path: "/market",
    summary: "Read the currency, phone region, minimum age and contact address",
    response: marketSchema,
  },
} as const satisfies Endpoints;
