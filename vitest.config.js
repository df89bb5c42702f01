import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";
import { BaseSequencer } from "vitest/node";

/** Files that take minutes start first, the longest before the rest, so that none is left running alone at the end. */
class SlowFirst extends BaseSequencer {
  async sort(files) {
    const rank = ({ moduleId }) => [/storms\.slow\./, /\.slow\./, /./].findIndex((name) => name.test(moduleId));
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("client/src", import.meta.url)) } },
  test: {
    include: ["{core,client,server}/src/**/*.test.ts", "{e2e,scripts}/**/*.test.ts"],
    // jest-expo runs these, once as Android and once as iOS.
    exclude: ["**/*.phone.test.*", "**/node_modules/**"],
    // Loading the packages and compiling PGlite takes seconds, so a process runs one file after another.
    isolate: false,
    setupFiles: ["scripts/lib/fresh-test-file.js"],
    maxWorkers: "100%",
    sequence: { sequencer: SlowFirst },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
