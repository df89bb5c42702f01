import { addCalendarDays, latestDateOnEarth, type PullPage, type PullQuery } from "@senior-pet-care/core";
import { and, desc, eq, gt, gte, inArray, lte, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { doseRecords, healthLogs, ledgers, pets, reminders, tombstones } from "../db/schema/records";
import { recordColumns, type RecordTable } from "./kinds";

const NOTHING = { pets: [], reminders: [], logs: [], doses: [], tombstones: [] };
const RECENT_LOG_DAYS = 92;
const RECENT_DOSE_DAYS = 16;

/** What a new device needs for its first screens and its alerts. The pages from cursor 0 then bring everything. */
async function firstPage({ db, now }: Context, ownerId: string, limit: number): Promise<PullPage> {
  const ownPets = await db.select(recordColumns(pets)).from(pets).where(eq(pets.ownerId, ownerId));
  const isRecent = (table: typeof healthLogs | typeof doseRecords, days: number): SQL | undefined =>
    and(
      inArray(
        table.petId,
        ownPets.map(({ id }) => id),
      ),
      gte(table.date, addCalendarDays(latestDateOnEarth(now()), -days)),
    );

  return {
    pets: ownPets,
    reminders: await db
      .select(recordColumns(reminders))
      .from(reminders)
      .where(eq(reminders.ownerId, ownerId))
      .orderBy(desc(reminders.version))
      .limit(limit),
    logs: await db
      .select(recordColumns(healthLogs))
      .from(healthLogs)
      .where(isRecent(healthLogs, RECENT_LOG_DAYS))
      .orderBy(desc(healthLogs.date))
      .limit(limit),
    doses: await db
      .select(recordColumns(doseRecords))
      .from(doseRecords)
      .where(isRecent(doseRecords, RECENT_DOSE_DAYS))
      .orderBy(desc(doseRecords.date))
      .limit(limit),
    tombstones: [],
    cursor: 0,
    more: true,
  };
}

/** The version of the `limit`th change after the cursor, if there are that many. */
async function pageEnd(db: Db, ownerId: string, cursor: number, limit: number): Promise<number | undefined> {
  const versions = [pets, reminders, healthLogs, doseRecords, tombstones].map(
    (table) =>
      sql`(select version from ${table} where owner_id = ${ownerId} and version > ${cursor} order by version limit ${limit})`,
  );
  const [end] = await db
    .select({ version: sql`version`.mapWith(Number) })
    .from(sql`(${sql.join(versions, sql` union all `)}) as changes`)
    .orderBy(sql`version`)
    .offset(limit - 1)
    .limit(1);
  return end?.version;
}

/**
 * A page ends at a version that has committed, and with it all earlier ones. A row that changes while the page is
 * read moves past that end and comes in a later page, so the reads need no transaction.
 */
export async function pullChanges(context: Context, ownerId: string, { cursor, limit }: PullQuery): Promise<PullPage> {
  if (cursor === undefined) return firstPage(context, ownerId, limit);
  const { db } = context;
  const [ledger] = await db.select({ version: ledgers.version }).from(ledgers).where(eq(ledgers.ownerId, ownerId));
  if (!ledger || ledger.version <= cursor) return { ...NOTHING, cursor, more: false };

  const end = (await pageEnd(db, ownerId, cursor, limit)) ?? ledger.version;
  const isInPage = (table: RecordTable | typeof tombstones): SQL | undefined =>
    and(eq(table.ownerId, ownerId), gt(table.version, cursor), lte(table.version, end));
  return {
    pets: await db.select(recordColumns(pets)).from(pets).where(isInPage(pets)),
    reminders: await db.select(recordColumns(reminders)).from(reminders).where(isInPage(reminders)),
    logs: await db.select(recordColumns(healthLogs)).from(healthLogs).where(isInPage(healthLogs)),
    doses: await db.select(recordColumns(doseRecords)).from(doseRecords).where(isInPage(doseRecords)),
    tombstones: await db
      .select({ kind: tombstones.kind, id: tombstones.id })
      .from(tombstones)
      .where(isInPage(tombstones)),
    cursor: end,
    more: end < ledger.version,
  };
}
