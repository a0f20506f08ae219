process.env.TZ = "Australia/Sydney";

const PACKAGES_TO_TRANSFORM = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "d3-",
  "internmap",
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/tests"],
    testMatch: ["<rootDir>/tests/{screens,native}/**/*.test.{ts,tsx}"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    setupFiles: ["<rootDir>/tests/support/jest-setup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join("|")}))`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a cold run also transforms React Native's sources.
  testTimeout: 180_000,
};
