const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

process.env.EXPO_PUBLIC_SERVER_URL = "https://server.test";

// These ship only as ES modules or as JSX.
const UNCOMPILED = ["nativewind", "gifted-charts-core", "nanoid", "@hookform"];

const SCRIPTS = "\\.[jt]sx?$";

function project({ watchPlugins, transform, transformIgnorePatterns, ...preset }) {
  const [packages, ...tools] = transformIgnorePatterns;
  // The React Compiler changes when a screen redraws, so tests run its output, as phones do.
  const [babel, { caller }] = transform[SCRIPTS];
  return {
    ...preset,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.phone.test.ts?(x)"],
    transform: { ...transform, [SCRIPTS]: [babel, { caller: { ...caller, supportsReactCompiler: true } }] },
    transformIgnorePatterns: [packages.replace("(?!(", `(?!(${UNCOMPILED.join("|")}|`), ...tools],
    moduleNameMapper: { "\\.css$": "<rootDir>/src/testing/empty.ts", ...preset.moduleNameMapper },
    setupFilesAfterEnv: ["<rootDir>/src/testing/native-fakes.ts"],
  };
}

module.exports = {
  projects: [project(getAndroidPreset()), project(getIOSPreset())],
  // The first test of a file waits for Babel.
  testTimeout: 120_000,
};
