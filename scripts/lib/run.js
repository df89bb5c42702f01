import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

/** An absolute path, from one relative to the repository's root. */
export const inRoot = (path = "") => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Progress goes to stderr, so that stdout holds results alone. */
export const PROGRESS = ["ignore", 2, 2];

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a program to its end, and says whether it succeeded. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: inRoot(),
    stdio: "inherit",
    env: { ...process.env, ...env },
    // On Windows npm is a batch file.
    shell: process.platform === "win32" && command === "npm",
    ...options,
  });
  if (error) console.error(error.message);
  return status === 0;
}

/** Runs a tool that a package installed, such as `expo` or `vitest`. */
export function runTool(name, args, options) {
  return run("npm", ["exec", "--global=false", "--no", "--", name, ...args], options);
}
