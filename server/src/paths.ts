import { fileURLToPath } from "node:url";

// Both hold from server/src and from the bundle in server/dist.
export const MIGRATIONS_DIR = fileURLToPath(new URL("../migrations", import.meta.url));
export const WEB_DIR = fileURLToPath(new URL("../../client/dist", import.meta.url));
