import { verificationEndpoints } from "@outlend/shared/contracts/verification";

export const aVerification = (overrides = {}) => ({
  status: "none",
  retriesLeft: 3,
  retryAt: null,
  rejectionReason: null,
  ...overrides,
});

export const verificationAnswers = () => [
  [verificationEndpoints.get, aVerification()],
  [verificationEndpoints.submit, aVerification({ status: "verified" })],
];
