import { z } from "zod";
import { dateSchema, emailSchema, idSchema, typedText } from "./common";
import type { Endpoints } from "./endpoint";
import { accountSchema, currentPasswordSchema, displayNameSchema } from "./users";

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores everything past this. */
const MAX_PASSWORD_BYTES = 72;

export const newPasswordSchema = z
  .string("Choose a password.")
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    "That password is too long.",
  );

/** What every new account gives, however it signs in. */
export const newStudentSchema = z.object({
  displayName: displayNameSchema,
  dob: dateSchema,
  campusId: idSchema.nullish(),
  acceptedTerms: z.literal(true, "Accept the terms and privacy policy to continue."),
});
export type NewStudent = z.output<typeof newStudentSchema>;

export const newLoginSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signUpSchema = newLoginSchema.extend(newStudentSchema.shape);
export type SignUp = z.output<typeof signUpSchema>;

export const loginSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type Login = z.output<typeof loginSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

const refreshTokenBody = z.object({ refreshToken: typedText(200) });

const refreshSchema = refreshTokenBody.extend({
  /** Random, and repeated only to ask again for an answer that never arrived. */
  retryKey: z.uuid("Use a random UUID.").optional(),
});
export type Refresh = z.output<typeof refreshSchema>;

export const authEndpoints = {
  signUp: {
    method: "post",
    path: "/auth/signup",
    summary: "Create an account",
    body: signUpSchema,
    response: signedInSchema,
    status: 201,
  },
  logIn: {
    method: "post",
    path: "/auth/login",
    summary: "Sign in with an email and password",
    body: loginSchema,
    response: signedInSchema,
  },
  refresh: {
    method: "post",
    path: "/auth/refresh",
    summary: "Swap a refresh token for a new pair of tokens",
    body: refreshSchema,
    response: tokensSchema,
  },
  logOut: {
    method: "post",
    path: "/auth/logout",
    summary: "End a sign-in, named by its refresh token or else by the access token",
    body: refreshTokenBody.partial(),
  },
} as const satisfies Endpoints;
