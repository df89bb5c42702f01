// Installs and builds what is missing or stale, then becomes the server. Arguments go to its command line.
import { installPackages } from "./lib/install.js";
import { inRoot } from "./lib/run.js";
import { buildWeb } from "./lib/web.js";

await installPackages();
await buildWeb();

process.chdir(inRoot());
const { register } = await import("tsx/esm/api");
register();
await import("../server/src/cli.ts");
