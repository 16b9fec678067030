import { z } from "zod";
import { newStudentSchema, signedInSchema } from "./auth";
import { pageOf } from "./common";
import type { Endpoints } from "./endpoint";

export const APPLE_ISSUER = "https://appleid.apple.com";

/** The app's registration with an OpenID Connect issuer. None of it is secret. */
export const providerSchema = z.object({
  /** As in "Continue with Google". */
  name: z.string().min(1),
  issuer: z.url(),
  clientId: z.string().min(1),
  /** For an issuer that registers iOS and Android apart. */
  platform: z.enum(["ios", "android"]).optional(),
});
export type Provider = z.infer<typeof providerSchema>;

/** Someone the issuer vouches for who has no account yet. */
export const newcomerSchema = z.object({
  signUpToken: z.string(),
  email: z.string(),
  suggestedName: z.string(),
});
export type Newcomer = z.infer<typeof newcomerSchema>;

const signedTokenSchema = z.string().min(1).max(10_000);

const socialLoginSchema = z.object({
  idToken: signedTokenSchema,
  /** Required with Apple's ID token, and ignored with any other. */
  authorizationCode: signedTokenSchema.optional(),
});
export type SocialLogin = z.output<typeof socialLoginSchema>;

const socialSignUpSchema = newStudentSchema.extend({ signUpToken: signedTokenSchema });
export type SocialSignUp = z.output<typeof socialSignUpSchema>;

export const socialEndpoints = {
  providers: {
    method: "get",
    path: "/auth/social/providers",
    summary: "List the issuers that students can sign in with",
    response: pageOf(providerSchema),
  },
  nonce: {
    method: "post",
    path: "/auth/social/nonce",
    summary: "Get a single-use nonce for the issuer to put in its ID token",
    response: z.object({ nonce: z.string() }),
    status: 201,
  },
  logIn: {
    method: "post",
    path: "/auth/social/login",
    summary: "Sign in with an ID token; a new identity gets a token to sign up with",
    body: socialLoginSchema,
    response: z.union([signedInSchema, newcomerSchema]),
  },
  signUp: {
    method: "post",
    path: "/auth/social/signup",
    summary: "Create an account for a new identity",
    body: socialSignUpSchema,
    response: signedInSchema,
    status: 201,
  },
} as const satisfies Endpoints;
