import { mkdirSync } from "node:fs";
import { fail, inRoot, runTool } from "./run.js";

export function expoExport(args, env) {
  // Metro caches in the temporary folder, where one checkout could be handed another's routes.
  const cache = inRoot("node_modules/.cache/expo");
  mkdirSync(cache, { recursive: true });
  const settings = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", NODE_ENV: "production", TMPDIR: cache, TEMP: cache };
  // Expo lists every asset on stdout, and reports errors on stderr.
  const options = { cwd: inRoot("client"), stdio: ["ignore", "ignore", 2], env: { ...settings, ...env } };
  if (!runTool("expo", ["export", ...args], options)) fail("Expo could not export the app.");
}
