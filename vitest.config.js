import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("client/src", import.meta.url)) } },
  test: {
    include: ["{core,client,server}/src/**/*.test.ts", "{e2e,scripts}/**/*.test.ts"],
    // jest-expo runs these, once as Android and once as iOS.
    exclude: ["**/*.phone.test.*", "**/node_modules/**"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
