import { installPackages } from "./lib/install.js";
import { buildWeb } from "./lib/web.js";

await installPackages();
await buildWeb();
