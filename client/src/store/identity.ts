import type { Database, Sql, Transaction } from "./database";
import { compareAgain } from "./households";
import { OWN_HOUSEHOLD } from "./stored-records";

/** The name that this device's edits carry. */
export async function deviceName(sql: Sql): Promise<string> {
  return (await sql.all<{ id: string }>("SELECT id FROM device", []))[0]!.id;
}

/**
 * Call it when the device forgets edits that the server may hold. A device's edit stands for all its earlier ones, so
 * under its old name it would erase those without having seen them.
 */
export async function renameDevice(tx: Transaction): Promise<void> {
  await tx.run("UPDATE device SET id = lower(hex(randomblob(6)))", []);
}

/**
 * If the data was saved under another account id, it becomes `userId`'s: a restored server may have lost the account,
 * and the same person then signs in to a new one.
 */
export async function claimFor({ read, write }: Database, userId: string, newUuid: () => string): Promise<void> {
  const [device] = await read((sql) => sql.all<{ userId: string }>("SELECT user_id AS userId FROM device", []));
  if (device!.userId === userId) return;

  await write(async (tx) => {
    for (const table of ["records", "outbox"]) {
      await tx.run(`UPDATE ${table} SET key = ? WHERE kind = 'profiles' AND key = ?`, [userId, device!.userId]);
    }
    await tx.run("UPDATE records SET edits = replace(edits, ?, ?)", [`"by":"${device!.userId}"`, `"by":"${userId}"`]);
    await tx.run("UPDATE device SET user_id = ?", [userId]);
    await compareAgain(tx, OWN_HOUSEHOLD, newUuid());
  });
}
