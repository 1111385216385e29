const { readdirSync } = require("node:fs");

const PURE = "<rootDir>/lib/(journal|language|documents|storage|content|look)/";
/** Each file replaces one native library, and nothing else is ever mocked. */
const FAKES = readdirSync(`${__dirname}/testing/fakes`).map(
  (file) => `<rootDir>/testing/fakes/${file}`,
);
const shared = {
  // Outside a release build each message keeps its English, so Jest needs no catalog.
  moduleNameMapper: { "\\.po$": "<rootDir>/testing/empty-catalog.ts", "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/.build/", "<rootDir>/dist/"],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.ts?(x)"],
  testPathIgnorePatterns: ["/node_modules/", PURE, "<rootDir>/plugins/"],
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@formatjs|standard-navigation))",
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
  ],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/seed.ts", "<rootDir>/testing/english.ts", ...FAKES],
});

module.exports = {
  // On a fresh clone the first phone test also compiles the whole app.
  testTimeout: 300_000,
  projects: [
    // Pure rules do not depend on the platform, so they run once.
    {
      ...shared,
      displayName: "rules",
      testMatch: [`${PURE}**/*.test.ts`, "<rootDir>/plugins/**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/testing/seed.ts", "<rootDir>/testing/english.ts"],
    },
    phone("ios"),
    phone("android"),
  ],
};
