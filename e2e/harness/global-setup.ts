import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

/** Builds the web app if its sources have changed. */
export default function ensureWebBuild(): void {
  const script = fileURLToPath(new URL("../../scripts/build-web.js", import.meta.url));
  execFileSync(process.execPath, [script], { stdio: "inherit" });
}
