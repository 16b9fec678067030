import { z } from "zod";
import { loginSchema, newPasswordSchema } from "../auth";
import { idSchema } from "../common";
import type { Endpoints } from "../endpoint";
import { currentPasswordSchema } from "../users";

export const MIN_STAFF_PASSWORD_LENGTH = 12;

export const moderatorSchema = z.object({ id: idSchema, email: z.string() });
export type Moderator = z.infer<typeof moderatorSchema>;

const staffPasswordSchema = z
  .string("Choose a password.")
  .min(MIN_STAFF_PASSWORD_LENGTH, `Use at least ${MIN_STAFF_PASSWORD_LENGTH} characters.`)
  .pipe(newPasswordSchema);

export const staffPasswordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: staffPasswordSchema,
});
export type StaffPasswordChange = z.output<typeof staffPasswordChangeSchema>;

export const staffEndpoints = {
  signIn: {
    method: "post",
    path: "/admin/api/sign-in",
    summary: "Sign in as a moderator, which sets a cookie",
    body: loginSchema,
    response: moderatorSchema,
  },
  signOut: { method: "post", path: "/admin/api/sign-out", summary: "End this staff sign-in" },
  me: {
    method: "get",
    path: "/admin/api/me",
    summary: "Read the signed-in moderator",
    response: moderatorSchema,
  },
  changePassword: {
    method: "put",
    path: "/admin/api/me/password",
    summary: "Change your staff password, which ends your other sign-ins",
    body: staffPasswordChangeSchema,
  },
  list: {
    method: "get",
    path: "/admin/api/moderators",
    summary: "List the moderators, past and present",
    response: z.object({ results: z.array(moderatorSchema) }),
  },
} as const satisfies Endpoints;
