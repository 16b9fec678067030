import { z } from "zod";
import { campusApprovalSchema, campusEditSchema, campusSchema } from "../campuses";
import { idParams, idSchema, pageOf, pageQuery } from "../common";
import type { Endpoints } from "../endpoint";
import { listedSchema } from "./people";

const campusFileSchema = campusSchema.extend({
  ...listedSchema.shape,
  aliases: z.array(z.string()),
  postcode: z.string(),
  studentCount: z.int(),
  /** The listed campus whose point a suggestion borrows. */
  nearestName: z.string().nullable(),
});
export type CampusFile = z.infer<typeof campusFileSchema>;

export const campusFileEndpoints = {
  suggestions: {
    method: "get",
    path: "/admin/api/campus-suggestions",
    summary: "List the suggested campuses, the oldest first",
    query: pageQuery,
    response: pageOf(campusFileSchema),
  },
  get: {
    method: "get",
    path: "/admin/api/campuses/:id",
    summary: "Read a campus with its aliases",
    params: idParams,
    response: campusFileSchema,
  },
  edit: {
    method: "patch",
    path: "/admin/api/campuses/:id",
    summary: "Correct a campus's names, aliases or place",
    params: idParams,
    body: campusEditSchema,
  },
  approve: {
    method: "post",
    path: "/admin/api/campuses/:id/approve",
    summary: "List a suggested campus at its real point",
    params: idParams,
    body: campusApprovalSchema,
  },
  merge: {
    method: "post",
    path: "/admin/api/campuses/:id/merge",
    summary: "Merge a campus into a listed one",
    params: idParams,
    body: z.object({
      intoId: idSchema,
      /** As the moderator saw it, so that one just approved by a colleague is left alone. */
      status: campusSchema.shape.status.default("pending"),
    }),
  },
  reject: {
    method: "post",
    path: "/admin/api/campuses/:id/reject",
    summary: "Reject a suggested campus",
    params: idParams,
  },
} as const satisfies Endpoints;
