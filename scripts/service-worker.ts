import { createHash } from "node:crypto";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import { getManifest } from "workbox-build";

/** Writes sw.js into an exported web app, listing every file of it. */
export async function buildServiceWorker(webDir: string): Promise<void> {
  const { manifestEntries: files, warnings } = await getManifest({
    globDirectory: webDir,
    globPatterns: ["**/*"],
    // The server picks a compressed copy by itself.
    globIgnores: ["sw.js", "metadata.json", "**/*.{br,gz,map}"],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
  });
  if (warnings.length > 0) throw new Error(`The web app would not work offline: ${warnings.join(" ")}`);

  const version = createHash("sha256").update(JSON.stringify(files)).digest("hex").slice(0, 16);
  await build({
    entryPoints: [fileURLToPath(new URL("../client/worker/service-worker.ts", import.meta.url))],
    outfile: join(webDir, "sw.js"),
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify({ version, files }), "process.env.NODE_ENV": '"production"' },
  });
}
