import { DEFAULT_MARKET } from "@outlend/shared/contracts/deployment";
import { APPLE_ISSUER } from "@outlend/shared/contracts/socialSignIn";
import { z } from "zod";
import { providersSetting } from "./services/issuers/providersSetting";

const wholeNumber = z.coerce.number().int().min(0);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string("Give PostgreSQL's address, such as postgres://user:password@host/outlend.")
    .regex(/^postgres(ql)?:\/\//, "Start it with postgres://."),
});

export const settingsSchema = databaseSettingsSchema.extend({
  TOKEN_SECRET: z
    .string("Give a random secret, such as the output of `openssl rand -hex 32`.")
    .min(32, "Use at least 32 characters."),
  SUPPORT_EMAIL: z.email("Give the address that students can write to."),
  PROCESS_ROLE: z.enum(["api", "jobs", "both"], "Choose api, jobs or both.").default("both"),
  LISTEN_ADDRESS: z.string().optional(),
  PORT: wholeNumber.max(65535).default(4000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  DATABASE_POOL_SIZE: wholeNumber.min(2).default(10),
  DATABASE_TIMEOUT_MS: wholeNumber.min(100).default(8000),
  TRUSTED_PROXIES: wholeNumber.default(0),
  REQUESTS_PER_MINUTE_BY_ACCOUNT: wholeNumber.min(1).default(600),
  REQUESTS_PER_MINUTE_BY_ADDRESS: wholeNumber.min(1).default(30_000),
  SIGN_INS_PER_HOUR_BY_ADDRESS: wholeNumber.min(1).default(5000),
  OIDC_PROVIDERS: providersSetting,
  APPLE_ISSUER: z.url().default(APPLE_ISSUER),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  PASSWORD_COST: wholeNumber.min(4).max(15).default(12),
  // Checkout makes two calls in a row, and the app gives up at 15 s.
  PAYMENT_TIMEOUT_MS: wholeNumber.min(1).max(7000).default(5000),
  // The app waits 15 s once the photos are sent.
  FACE_MATCH_TIMEOUT_MS: wholeNumber.min(1).max(14_000).default(12_000),
  FACE_MATCH_THREADS: wholeNumber.min(1).max(32).default(1),
  CURRENCY: z.string().toUpperCase().length(3).default(DEFAULT_MARKET.currency),
  PHONE_REGION: z.string().toUpperCase().length(2).default(DEFAULT_MARKET.phoneRegion),
  MINIMUM_AGE: wholeNumber.default(DEFAULT_MARKET.minimumAge),
  PHOTO_FOLDER: z.string().default(".data/photos"),
});
export type Settings = z.output<typeof settingsSchema>;

/** Checks the environment against a schema, and names every setting at fault. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues.map(
    (issue) => `  ${issue.path.join(".")}: ${issue.message}`,
  );
  throw new Error(["Check these settings:", ...problems].join("\n"));
}
