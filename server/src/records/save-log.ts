import { latestDateOnEarth, rowProblem, type HealthLog } from "@senior-pet-care/core";
import { and, eq, getTableColumns, lt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { toInstant } from "../db/schema/columns";
import { healthLogs, ledgers, pets } from "../db/schema/records";
import { MAX_ROWS_PER_ACCOUNT } from "../limits";
import { saveOne } from "./changes";
import { excludedValues } from "./kinds";
import { versionFloor } from "./ledger";

export type SaveLog = (ownerId: string, log: HealthLog) => Promise<HealthLog>;

/**
 * Logs are most of what is written, so the ordinary one takes a single prepared statement: the owner's pet, a stamp
 * that is not in the future, and nothing later stored. Whatever that statement leaves alone, `saveOne` decides.
 */
export function createSaveLog(context: Context): SaveLog {
  const { db } = context;
  const value = sql.placeholder;
  const isOwnPet = sql`${pets.id} = ${value("petId")} and ${pets.ownerId} = ${value("ownerId")}`;
  const isNewDay = sql`not exists (select from ${healthLogs} where pet_id = ${value("petId")} and date = ${value("date")})`;

  const ledger = db.$with("ledger").as(
    db
      .update(ledgers)
      .set({
        version: sql`greatest(${ledgers.version}, ${value("floor")}) + 1`,
        rowCount: sql`${ledgers.rowCount} + (${isNewDay})::int`,
      })
      .where(
        and(
          eq(ledgers.ownerId, value("ownerId")),
          sql`${ledgers.rowCount} < ${MAX_ROWS_PER_ACCOUNT} and exists (select from ${pets} where ${isOwnPet})`,
        ),
      )
      .returning({ version: ledgers.version }),
  );

  const columnValues = Object.keys(getTableColumns(healthLogs)).map((field) =>
    field === "version" ? sql`ledger.version` : sql`${value(field)}`,
  );
  const { id, clampedStamps, ...editable } = excludedValues(healthLogs);

  // Locking the pet finds out whether it was deleted while this statement waited for the ledger.
  const statement = db
    .with(ledger)
    .insert(healthLogs)
    .select(
      sql`select ${sql.join(columnValues, sql`, `)} from ledger, ${pets} where ${isOwnPet} for key share of ${pets}`,
    )
    .onConflictDoUpdate({
      target: [healthLogs.petId, healthLogs.date],
      set: editable,
      setWhere: and(
        lt(healthLogs.updatedAt, sql`excluded.updated_at`),
        sql`array_position(${healthLogs.clampedStamps}, ${value("updatedAt")}) is null`,
      ),
    })
    .returning({ id: healthLogs.id })
    .prepare("save_log");

  return async (ownerId, log) => {
    const nowMs = context.now();
    if (log.updatedAt <= toInstant(nowMs) && rowProblem(log, latestDateOnEarth(nowMs)) === null) {
      const medsGiven = JSON.stringify(log.medsGiven);
      const [row] = await statement.execute({
        ...log,
        medsGiven,
        ownerId,
        clampedStamps: null,
        floor: versionFloor(nowMs),
      });
      if (row) return { ...log, id: row.id };
    }
    return saveOne(context, ownerId, "logs", log);
  };
}
