import { expoExport } from "./expo.js";
import { inRoot } from "./run.js";
import { whenStale } from "./stamp.js";

const INPUTS = ["client", "core/src", "package-lock.json", "scripts/service-worker.ts"];

/** Builds client/dist, unless it was built from the same sources. */
export function buildWeb() {
  return whenStale("client/dist/.built", INPUTS, async () => {
    console.error("Building the web app…");
    expoExport(["--platform", "web"]);
    const { tsImport } = await import("tsx/esm/api");
    const { buildServiceWorker } = await tsImport("../service-worker.ts", import.meta.url);
    await buildServiceWorker(inRoot("client/dist"));
  });
}
