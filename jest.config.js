// Jest runs the rules. The whole app is tested on its real bundles; see docs/testing.md.
module.exports = {
  testMatch: ["<rootDir>/**/*.test.ts"],
  testTimeout: 300_000,
  moduleNameMapper: {
    // Outside a release build each message keeps its English, so Jest needs no catalog.
    "\\.po$": "<rootDir>/testing/empty-catalog.ts",
    "^@react-native-community/netinfo$": "<rootDir>/testing/phone-network.ts",
    "^@/(.*)$": "<rootDir>/$1",
  },
  modulePathIgnorePatterns: ["<rootDir>/.build/", "<rootDir>/dist/"],
  setupFilesAfterEnv: ["<rootDir>/testing/seed.ts", "<rootDir>/testing/english.ts"],
};
