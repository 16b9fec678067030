const path = require("node:path");

const client = path.join(__dirname, "../..");

/** Jest projects that run the tests in a folder as iOS and as Android. */
function phoneProjects(folder) {
  return ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: client,
    roots: [folder],
    testMatch: ["**/*.test.{ts,tsx}"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          configFile: `${client}/babel.config.js`,
          caller: { name: "metro", bundler: "metro", platform },
        },
      ],
    },
    transformIgnorePatterns: [
      "/node_modules/(?!(react-native|@react-native|expo|@expo|@sentry|@shopify|@gorhom|nativewind|standard-navigation))",
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
      "/node_modules/express",
    ],
    moduleNameMapper: {
      "^@/(.*)$": `${client}/$1`,
      // Node's build of axios, because Jest has no native networking for the phone's.
      "^axios$": require.resolve("axios"),
    },
    setupFilesAfterEnv: [`${__dirname}/nativeMocks.ts`, `${__dirname}/resetPhone.ts`],
  }));
}

module.exports = { phoneProjects };
