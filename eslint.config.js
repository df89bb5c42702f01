import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";
import { importDirections } from "./scripts/lib/import-directions.js";

const TESTS = ["**/*.test.*", "**/*.spec.*", "**/testing/**", "e2e/**"];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/test-results", "client/android", "client/ios", "client/*.d.ts", ".data"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  {
    files: ["{core,client,server}/src/**"],
    ignores: TESTS,
    plugins: { project: { rules: { "import-directions": importDirections } } },
    rules: { "project/import-directions": "error" },
  },
  { files: ["client/src/**"], ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },
  {
    files: ["client/src/**", "core/src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        ...["toSorted", "groupBy", "fromAsync", "formatToParts"].map((property) => ({
          property,
          message: "Hermes, the phones' engine, lacks it or gets it wrong, and no test here runs on Hermes.",
        })),
      ],
    },
  },
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: globals.node } },
  { files: ["client/*.js", ...TESTS], rules: { "@typescript-eslint/no-require-imports": "off" } },
);
