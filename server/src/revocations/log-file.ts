import { appendFile, mkdir, readdir, readFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { z } from "zod";
import { syncPath } from "../disk";
import { OperatorError } from "../operator-error";

const revocationSchema = z.object({ id: z.uuid(), kind: z.string(), subject: z.string() });
const FILE_NAME = /^revocations-.+\.log$/;

export type Revocation = z.output<typeof revocationSchema>;

export function logPath(dataDir: string, serviceId: string): string {
  return join(dataDir, `revocations-${serviceId}.log`);
}

export async function listLogs(dataDir: string): Promise<string[]> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return (await readdir(dataDir)).filter((name) => FILE_NAME.test(name)).map((name) => join(dataDir, name));
}

/** A line without its closing full stop was cut short by a crash. It is left out, and written again from the database. */
export async function readLog(path: string): Promise<Revocation[]> {
  const lines = (await readFile(path, "utf8")).split(/\r?\n/).filter((line) => line.endsWith(" ."));
  return lines.map((line) => {
    const [id, kind, subject] = line.split(" ");
    const entry = revocationSchema.safeParse({ id, kind, subject });
    if (!entry.success) throw new OperatorError(`${path} is damaged. Put back a copy of it, or remove it.`);
    return entry.data;
  });
}

/** Makes the file if there is none. Processes may share it, as each write is appended and starts a new line. */
export async function appendToLog(path: string, entries: Revocation[]): Promise<void> {
  try {
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await appendFile(path, entries.map(({ id, kind, subject }) => `\n${id} ${kind} ${subject} .`).join(""));
    syncPath(path);
    syncPath(dirname(path));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot write to ${path} (${code}). Set DATA_DIR to a folder that you can write to.`);
  }
}
