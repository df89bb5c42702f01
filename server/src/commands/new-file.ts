import { existsSync } from "node:fs";
import { mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { syncPath } from "../disk";
import { OperatorError } from "../operator-error";

/** `fill` writes to a draft, which only its owner can read. It becomes `file` once `fill` has succeeded. */
export async function writeNewFile<Result>(file: string, fill: (draft: string) => Promise<Result>): Promise<Result> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name, or remove it.`);
  const folder = await mkdtemp(`${file}.unfinished-`).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot write to ${file} (${code}).`);
  });
  try {
    const draft = join(folder, "draft");
    await writeFile(draft, "", { mode: 0o600 });
    const result = await fill(draft);
    syncPath(draft);
    await rename(draft, file);
    syncPath(dirname(file));
    return result;
  } finally {
    await rm(folder, { recursive: true });
  }
}
