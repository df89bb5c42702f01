import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { brotliCompressSync, constants } from "node:zlib";
import { expoExport } from "./expo.js";
import { inRoot } from "./run.js";
import { whenStale } from "./stamp.js";

const INPUTS = ["client", "core/src", "package-lock.json", "scripts/service-worker.ts", "scripts/lib/web.js"];

/** The server sends a .br file in place of its original. */
function compress(folder) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  for (const file of readdirSync(folder, { recursive: true }).filter((name) => /\.(js|css|wasm|ttf)$/.test(name))) {
    writeFileSync(`${folder}/${file}.br`, brotliCompressSync(readFileSync(`${folder}/${file}`), { params }));
  }
}

/** Builds client/dist, unless it was built from the same sources. */
export function buildWeb() {
  return whenStale("client/dist/.built", INPUTS, async () => {
    console.error("Building the web app, which can take a minute…");
    expoExport(["--platform", "web"]);
    const { tsImport } = await import("tsx/esm/api");
    const { buildServiceWorker } = await tsImport("../service-worker.ts", import.meta.url);
    await buildServiceWorker(inRoot("client/dist"));
    compress(inRoot("client/dist"));
  });
}
