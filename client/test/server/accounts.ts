import { DEFAULT_MARKET, deploymentEndpoints } from "@outlend/shared/contracts/deployment";
import { socialEndpoints } from "@outlend/shared/contracts/socialSignIn";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { randomUUID } from "node:crypto";
import { aCampus } from "./campuses";

export const MY_ID = randomUUID();
export const MY_CAMPUS = aCampus();

export const anAccount = (overrides = {}) => ({
  id: MY_ID,
  email: "mia@example.com",
  displayName: "Mia Nguyen",
  dob: "2005-03-14",
  under18: false,
  campusId: MY_CAMPUS.id,
  campus: MY_CAMPUS,
  verification: "verified",
  suspended: false,
  hasPassword: true,
  payoutAccountId: null,
  ratingAvg: 0,
  ratingCount: 0,
  createdAt: "2026-02-01T00:00:00.000Z",
  ...overrides,
});

export const aSignIn = (overrides = {}) => ({
  accessToken: "access",
  refreshToken: "refresh",
  user: anAccount(overrides),
});

export const aPublicUser = (overrides = {}) => ({
  id: randomUUID(),
  name: "Zoe K.",
  photoMatched: true,
  active: true,
  ratingAvg: 4.9,
  ratingCount: 23,
  ...overrides,
});

export const accountAnswers = () => [
  [deploymentEndpoints.health, { status: "ok" }],
  [deploymentEndpoints.market, { ...DEFAULT_MARKET, supportEmail: "help@outlend.example" }],
  [accountEndpoints.get, anAccount()],
  [socialEndpoints.providers, { results: [], nextCursor: null }],
];
