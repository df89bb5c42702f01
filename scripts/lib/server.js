import { inRoot } from "./run.js";

/** Builds the server as the package ships it, in one file, and gives that file's path. */
export async function buildServer() {
  const outfile = inRoot("server/dist/cli.js");
  const { build } = await import("esbuild");
  await build({
    entryPoints: [inRoot("server/src/cli.ts")],
    outfile,
    bundle: true,
    platform: "node",
    target: "node20.19",
    format: "esm",
    // These load WebAssembly or native code from beside their own files, so the root package.json depends on them.
    external: ["@electric-sql/pglite", "sharp"],
    // Fastify and its plugins are CommonJS, and require Node's own modules.
    banner: {
      js: 'import { createRequire as toRequire } from "node:module"; const require = toRequire(import.meta.url);',
    },
  });
  return outfile;
}
