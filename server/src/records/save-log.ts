import { latestDateOnEarth, rowProblem, type HealthLog } from "@senior-pet-care/core";
import { and, getTableColumns, isNull, lt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { batched } from "../db/batched";
import { toInstant } from "../db/schema/columns";
import { healthLogs } from "../db/schema/records";
import { MAX_ROWS_PER_ACCOUNT } from "../limits";
import { saveOne } from "./changes";
import { excludedValues } from "./kinds";
import { versionFloor } from "./ledger";

export type SaveLog = (ownerId: string, log: HealthLog) => Promise<HealthLog>;

type OwnedLog = HealthLog & { ownerId: string };

const SENT_COLUMNS = Object.entries(getTableColumns(healthLogs))
  .filter(([field]) => field !== "version")
  .map(([field, column]) => `"${field}" ${column.getSQLType()}`);

// A ledger that is held elsewhere is skipped, so one busy owner never holds up the rest, and nothing can deadlock.
// Locking the pet finds out whether it was deleted since the statement began.
const TAKEN = sql`
  select sent.*,
    greatest(ledger.version, ${sql.placeholder("floor")}) + row_number() over (partition by "ownerId") as version,
    (select true from health_logs where pet_id = "petId" and date = sent.date) is null as is_new
  from json_to_recordset(${sql.placeholder("logs")}::text::json) as sent (${sql.raw(SENT_COLUMNS.join(", "))}),
    lateral (select owner_id, version from ledgers
      where owner_id = "ownerId" and row_count <= ${sql.placeholder("fullAt")} for no key update skip locked) as ledger,
    lateral (select from pets where id = "petId" and owner_id = ledger.owner_id for key share) as pet`;

// Every one of these ledgers exists. An upsert finds each by its key, where an update's join might scan the table.
const COUNTED = sql`
  insert into ledgers select "ownerId", max(version), sum(is_new::int) from taken group by "ownerId"
  on conflict (owner_id) do update set version = excluded.version, row_count = ledgers.row_count + excluded.row_count`;

const keyOf = ({ petId, date }: Pick<HealthLog, "petId" | "date">): string => `${petId} ${date}`;

/**
 * Logs are most of what is written, so the ordinary ones that arrive together share one statement and one commit: the
 * owner's pet, a stamp that is not in the future, and nothing later stored. Whatever that leaves alone, `saveOne` decides.
 */
export function createSaveLog(context: Context): SaveLog {
  const { db } = context;
  const { id, clampedStamps, ...editable } = excludedValues(healthLogs);
  const fields = Object.keys(getTableColumns(healthLogs)).map((field) => sql.identifier(field));
  const statement = db
    .with(db.$with("taken", {}).as(TAKEN), db.$with("counted", {}).as(COUNTED))
    .insert(healthLogs)
    .select(sql`select ${sql.join(fields, sql`, `)} from taken`)
    .onConflictDoUpdate({
      target: [healthLogs.petId, healthLogs.date],
      set: editable,
      // Only `saveOne` can tell whether a stamp is one that was clamped before.
      setWhere: and(lt(healthLogs.updatedAt, sql`excluded.updated_at`), isNull(healthLogs.clampedStamps)),
    })
    .returning({ id: healthLogs.id, petId: healthLogs.petId, date: healthLogs.date })
    .prepare("save_logs");

  /** Gives each saved log's id. One statement can write a row only once, so of two saves of a day it takes one. */
  const saveOrdinary = batched(async (logs: OwnedLog[]) => {
    const sent = new Map(logs.map((log) => [keyOf(log), log]));
    const rows = await statement.execute({
      logs: JSON.stringify([...sent.values()]),
      floor: versionFloor(context.now()),
      fullAt: MAX_ROWS_PER_ACCOUNT - sent.size,
    });
    const ids = new Map(rows.map((row) => [sent.get(keyOf(row)), row.id]));
    return logs.map((log) => ids.get(log));
  });

  return async (ownerId, log) => {
    const nowMs = context.now();
    const isOrdinary = log.updatedAt <= toInstant(nowMs) && rowProblem(log, latestDateOnEarth(nowMs)) === null;
    const savedId = isOrdinary && (await saveOrdinary({ ...log, ownerId }));
    return savedId ? { ...log, id: savedId } : saveOne(context, ownerId, "logs", log);
  };
}
