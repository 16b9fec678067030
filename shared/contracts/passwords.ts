import { z } from "zod";
import { newPasswordSchema, signedInSchema } from "./auth";
import { emailSchema, typedText } from "./common";
import type { Endpoints } from "./endpoint";
import { currentPasswordSchema } from "./users";

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 15;

const resetCodeSchema = typedText(40)
  .overwrite((code) => code.replace(/\D/g, ""))
  .length(RESET_CODE_DIGITS, `Enter the ${RESET_CODE_DIGITS}-digit code from the email.`);

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = resetRequestSchema.extend({
  code: resetCodeSchema,
  password: newPasswordSchema,
});
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const passwordEndpoints = {
  requestReset: {
    method: "post",
    path: "/auth/forgot-password",
    summary: "Email a reset code, if the address has an account",
    body: resetRequestSchema,
  },
  reset: {
    method: "post",
    path: "/auth/reset-password",
    summary: "Set a new password with an emailed code, ending every other sign-in",
    body: passwordResetSchema,
    response: signedInSchema,
  },
  change: {
    method: "put",
    path: "/me/password",
    summary: "Change your password, ending every other sign-in",
    body: passwordChangeSchema,
  },
} as const satisfies Endpoints;
