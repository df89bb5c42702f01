import type { Database } from "./database";
import { compareAgain } from "./households";
import { OWN_HOUSEHOLD } from "./stored-records";

/**
 * Gives the name that this device's edits carry. If the data was saved under another account id, it becomes
 * `userId`'s: a restored server may have lost the account, and the same person then signs in to a new one.
 */
export async function claimFor({ read, write }: Database, userId: string, newUuid: () => string): Promise<string> {
  const [device] = await read((sql) =>
    sql.all<{ id: string; userId: string }>("SELECT id, user_id AS userId FROM device", []),
  );
  if (device!.userId === userId) return device!.id;

  await write(async (tx) => {
    for (const table of ["records", "outbox"]) {
      await tx.run(`UPDATE ${table} SET key = ? WHERE kind = 'profiles' AND key = ?`, [userId, device!.userId]);
    }
    await tx.run("UPDATE records SET edits = replace(edits, ?, ?)", [`"by":"${device!.userId}"`, `"by":"${userId}"`]);
    await tx.run("UPDATE device SET user_id = ?", [userId]);
    await compareAgain(tx, OWN_HOUSEHOLD, newUuid());
  });
  return device!.id;
}
