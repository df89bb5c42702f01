import { fileURLToPath } from "node:url";

// These hold from server/src and from the bundle in server/dist.
export const MIGRATIONS_DIR = fileURLToPath(new URL("../migrations", import.meta.url));
export const MANIFEST_FILE = fileURLToPath(new URL("../../package.json", import.meta.url));
export const WEB_DIR = fileURLToPath(new URL("../../client/dist", import.meta.url));
