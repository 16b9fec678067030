import { randomUUID } from "node:crypto";
import { sendResetCode } from "../../../src/models/auth/requestReset";
import { signSignUpToken } from "../../../src/models/auth/socialSignUp";
import { PASSWORD } from "../../builders/students";
import { ANYONE, EVEN_SUSPENDED, row, STUDENTS } from "./access";

const NEW_PASSWORD = "another long password";
const anEmail = () => `${randomUUID()}@example.com`;

const detailsLike = (owner) => ({
  displayName: "Riley Chen",
  dob: "2005-03-14",
  campusId: owner.store.campusId,
  acceptedTerms: true,
});

export const ACCOUNT_ROUTES = {
  "GET /health": row(ANYONE),
  "GET /market": row(ANYONE),

  "POST /auth/signup": row(ANYONE, ({ owner }) => ({
    body: { ...detailsLike(owner), email: anEmail(), password: PASSWORD },
  })),
  "POST /auth/login": row(ANYONE, ({ owner }) => ({
    body: { email: owner.email, password: PASSWORD },
  })),
  "POST /auth/refresh": row(ANYONE, ({ owner }) => ({
    body: { refreshToken: owner.refreshToken, retryKey: randomUUID() },
  })),
  "POST /auth/logout": row(ANYONE, ({ owner }) => ({ body: { refreshToken: owner.refreshToken } })),

  "POST /auth/forgot-password": row(ANYONE, ({ owner }) => ({ body: { email: owner.email } })),
  "POST /auth/reset-password": row(ANYONE, async ({ server, owner }) => {
    await sendResetCode(server, owner);
    const [code] = server.mail.sent.at(-1).text.match(/\d{8}/);
    return { body: { email: owner.email, code, password: NEW_PASSWORD } };
  }),
  "PUT /me/password": row(STUDENTS, {
    body: { currentPassword: PASSWORD, password: NEW_PASSWORD },
  }),

  "GET /auth/social/providers": row(ANYONE),
  "POST /auth/social/nonce": row(ANYONE),
  "POST /auth/social/login": row(ANYONE, async ({ anIdToken }) => ({
    body: { idToken: await anIdToken() },
  })),
  "POST /auth/social/signup": row(ANYONE, ({ server, owner }) => {
    const identity = { issuer: "https://uni.example", subject: randomUUID(), email: anEmail() };
    return { body: { ...detailsLike(owner), signUpToken: signSignUpToken(server, identity) } };
  }),

  "GET /me": row(EVEN_SUSPENDED),
  "PATCH /me": row(STUDENTS, ({ owner }) => ({
    body: { displayName: "Mia Park", campusId: owner.store.campusId },
  })),
  "GET /me/deletion": row(STUDENTS),
  "POST /me/deletion": row(STUDENTS, { body: { password: PASSWORD } }),

  "GET /me/verification": row(STUDENTS),
  "POST /verifications": row({ ...STUDENTS, stranger: "conflict", owner: "conflict" }),
};
