import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { inRoot } from "./run.js";

const NOT_AN_INPUT = /\/(node_modules|dist|testing|android|ios|\.expo|expo-env\.d\.ts)$|\.test\.tsx?$/;

function filesUnder(path) {
  if (NOT_AN_INPUT.test(path)) return [];
  if (!statSync(inRoot(path)).isDirectory()) return [path];
  return readdirSync(inRoot(path))
    .sort()
    .flatMap((name) => filesUnder(`${path}/${name}`));
}

/** Runs `make` unless the stamp file shows that it last ran on inputs with the same content. */
export async function whenStale(stampPath, inputs, make) {
  const hash = createHash("sha256");
  for (const file of inputs.flatMap(filesUnder)) hash.update(`\0${file}\0`).update(readFileSync(inRoot(file)));
  const digest = hash.digest("hex");
  const stamp = inRoot(stampPath);
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === digest) return;
  await make();
  writeFileSync(stamp, digest);
}
