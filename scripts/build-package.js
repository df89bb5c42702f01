// npm's `prepare` step: builds what `npm pack` ships, which is the server as one file and the web app.
import { realpathSync } from "node:fs";
import { installPackages } from "./lib/install.js";
import { fail, inRoot } from "./lib/run.js";
import { buildServer } from "./lib/server.js";
import { buildWeb } from "./lib/web.js";

const { npm_command: command, npm_config_local_prefix: project, npm_config_cache: cache } = process.env;
const isGlobal = process.env.npm_config_global === "true";
const root = realpathSync(inRoot());

// npm would report success, and leave only a link to its temporary clone.
if (isGlobal && root.startsWith(realpathSync(cache))) {
  fail("npm cannot install this globally from git. Run `npm pack <git URL>`, and install the tarball that it makes.");
}

// An install from git runs no other step, so the build has to be here; but a checkout's own install runs it too.
const isOwnInstall =
  !isGlobal && command !== "pack" && command !== "publish" && project && realpathSync(project) === root;

if (!isOwnInstall) {
  await installPackages();
  await buildWeb();
  await buildServer();
}
