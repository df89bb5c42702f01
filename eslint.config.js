import js from "@eslint/js";
import boundaries from "eslint-plugin-boundaries";
import importX from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.*", "**/*.spec.*", "**/testing/**", "e2e/**"];

const FEATURES = ["account", "calls", "reminders", "sync"];
const FOUNDATIONS = ["api", "store", "platform", "lib"];

/** What each source folder may import; docs/architecture.md says why. Files directly in `src` have no direction. */
const MAY_IMPORT = {
  core: {
    time: [],
    schemas: ["time"],
    calls: ["schemas", "time"],
    reminders: ["schemas", "time"],
    records: ["reminders", "schemas", "time"],
    sync: ["records", "reminders", "schemas", "time"],
    trends: ["records", "reminders", "schemas", "time"],
  },
  client: {
    lib: [],
    platform: ["lib"],
    ui: ["platform", "lib"],
    api: ["platform", "lib"],
    store: ["platform", "lib"],
    account: FOUNDATIONS,
    sync: FOUNDATIONS,
    reminders: ["account", "sync", "store", "platform", "lib"],
    calls: ["account", "sync", ...FOUNDATIONS],
    screens: ["ui", ...FEATURES, ...FOUNDATIONS],
    navigation: ["ui", ...FEATURES, ...FOUNDATIONS],
    startup: ["ui", ...FEATURES, ...FOUNDATIONS],
    app: ["screens", "navigation", "startup", "ui", ...FEATURES, ...FOUNDATIONS],
  },
  server: {
    db: [],
    gateways: [],
    account: ["db", "gateways"],
    audit: ["db"],
    records: ["account", "db"],
    calls: ["audit", "records", "account", "db", "gateways"],
    carers: ["calls", "records", "account", "db", "gateways"],
    erasure: ["carers", "calls", "account", "db"],
    http: ["erasure", "carers", "calls", "records", "account", "db"],
    socket: ["http", "carers", "calls", "records", "account", "db"],
    revocations: ["erasure", "carers", "records", "account", "db"],
    metrics: ["http", "calls", "gateways"],
    commands: ["revocations", "erasure", "audit", "calls", "records", "account", "db", "gateways"],
  },
};

const policies = Object.entries(MAY_IMPORT).flatMap(([type, folders]) =>
  Object.entries(folders).flatMap(([from, allowed]) =>
    allowed.map((to) => ({
      from: { element: { type, captured: { folder: from } } },
      allow: { to: { element: { type, captured: { folder: to } } } },
    })),
  ),
);

const resolver = { typescript: { project: `${import.meta.dirname}/client/tsconfig.json` } };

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
    files: ["{core,client,server}/src/**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    rules: {
      // An interface may ask for a promise that one of its implementations has no need to wait for.
      "@typescript-eslint/require-await": "off",
      // Services are objects of closures, whose functions are meant to be passed on alone.
      "@typescript-eslint/unbound-method": "off",
      // A cast to `Href` is needed only once `expo start` has written the routes' types.
      "@typescript-eslint/no-unnecessary-type-assertion": "off",
      "@typescript-eslint/no-misused-promises": ["error", { checksVoidReturn: false }],
    },
  },
  {
    files: ["{core,client,server}/src/**"],
    ignores: TESTS,
    plugins: { boundaries, "import-x": importX },
    settings: {
      "boundaries/root-path": import.meta.dirname,
      "boundaries/elements": Object.keys(MAY_IMPORT).map((type) => ({
        type,
        pattern: `${type}/src/*`,
        capture: ["folder"],
      })),
      "import/resolver": resolver,
      "import-x/resolver": resolver,
      "import-x/extensions": [".ts", ".tsx"],
    },
    rules: {
      "boundaries/dependencies": [
        "error",
        {
          default: "disallow",
          policies,
          message:
            "{{from.element.captured.folder}}/ may not import {{to.element.captured.folder}}/. See MAY_IMPORT in eslint.config.js.",
        },
      ],
      "import-x/no-relative-packages": "error",
      // It passes over `import type`, which does not run.
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
    },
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
