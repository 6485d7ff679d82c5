const ALIASES = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@dev/(.*)$": "<rootDir>/dev/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

const UNTRANSPILED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "jest-expo",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "@hugeicons",
  "immer",
  "react-redux",
  "@reduxjs",
];

function createTransform(caller) {
  return {
    "\\.[cm]?[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", ...caller } },
    ],
  };
}

/** `*.test.tsx` files render screens, compiled by React Compiler as in the app. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    transform: createTransform({ platform, supportsReactCompiler: true }),
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join("|")})`],
    // No test uses snapshots, and loading the preset's resolver makes Node print a warning.
    snapshotResolver: undefined,
    setupFilesAfterEnv: ["<rootDir>/test/support/screen-setup.ts"],
    moduleNameMapper: {
      ...ALIASES,
      // expo-router/testing-library installs Reanimated's mock, with which the sheet crashes.
      "^react-native-reanimated/mock$": "react-native-reanimated/src/index",
      // Worklets need ES module sources. In CommonJS builds they capture whole modules.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = {
  // The first screen test of a cold run waits for Babel to transform React Native.
  testTimeout: 180_000,
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      transform: createTransform({}),
      moduleNameMapper: ALIASES,
    },
    createScreenProject("android"),
    createScreenProject("ios"),
  ],
};
