module.exports = {
  roots: ["<rootDir>/test"],
  transform: { "\\.ts$": "@swc/jest" },
  globalSetup: "<rootDir>/test/support/createTemplate.ts",
  globalTeardown: "<rootDir>/test/support/dropTemplate.ts",
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1GB",
};
