import { z } from "zod";
import { idSchema, latSchema, lngSchema } from "./common";

export const campusKindSchema = z.enum(["school", "university"]);
export type CampusKind = z.infer<typeof campusKindSchema>;

export const campusSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** For tight places, such as "UNSW Kensington". The same as `name` where there is none. */
  shortName: z.string(),
  kind: campusKindSchema,
  locality: z.string(),
  region: z.string(),
  lat: latSchema,
  lng: lngSchema,
  timeZone: z.string(),
  status: z.enum(["pending", "approved"]),
});
export type Campus = z.infer<typeof campusSchema>;
