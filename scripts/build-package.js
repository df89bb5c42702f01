// npm's `prepare` step: builds what `npm pack` ships, which is the server as one file and the web app.
import { realpathSync } from "node:fs";
import { installPackages } from "./lib/install.js";
import { inRoot } from "./lib/run.js";
import { buildWeb } from "./lib/web.js";

// An install from git runs no other step, so it has to be this one; but installing inside a checkout runs it too.
const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isOwnInstall =
  command !== "pack" && command !== "publish" && project && realpathSync(project) === realpathSync(inRoot());

if (!isOwnInstall) {
  await installPackages();
  await buildWeb();
  const { build } = await import("esbuild");
  await build({
    entryPoints: [inRoot("server/src/cli.ts")],
    outfile: inRoot("server/dist/cli.js"),
    bundle: true,
    platform: "node",
    target: "node20.19",
    format: "esm",
    // PGlite loads WebAssembly from beside its own files. The root package.json depends on it for that reason.
    external: ["@electric-sql/pglite"],
    // Fastify and its plugins are CommonJS, and require Node's own modules.
    banner: {
      js: 'import { createRequire as toRequire } from "node:module"; const require = toRequire(import.meta.url);',
    },
  });
}
