const BABEL_FILE_PATTERN = "\\.[jt]sx?$";

/** Packages that publish ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "d3-",
  "internmap",
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[BABEL_FILE_PATTERN];
  // Without this flag the tests would run components that the React Compiler has not memoized.
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-reanimated/jest/resolver",
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // The entry that Metro bundles. In the CommonJS build, worklets capture all of react-native.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts",
    },
    transform: {
      [BABEL_FILE_PATTERN]: [babelJest, { ...babelOptions, caller }],
      "\\.mjs$": [babelJest, { ...babelOptions, caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
