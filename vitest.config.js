import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";
import { BaseSequencer } from "vitest/node";

/** The call simulation outlasts all the other files together, so it must not start last. */
class SimulationFirst extends BaseSequencer {
  async sort(files) {
    const rank = ({ moduleId }) => (moduleId.includes("call-simulation") ? 0 : 1);
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("client/src", import.meta.url)) } },
  test: {
    include: ["{core,client,server}/src/**/*.test.ts", "{e2e,scripts}/**/*.test.ts"],
    // jest-expo runs these, once as Android and once as iOS.
    exclude: ["**/*.phone.test.*", "**/node_modules/**"],
    sequence: { sequencer: SimulationFirst },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
