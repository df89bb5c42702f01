import {
  addCalendarDays,
  DATED_KINDS,
  FIRST_CURSOR,
  KINDS,
  latestDateOnEarth,
  type PullQuery,
} from "@senior-pet-care/core";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { builtOnce } from "../db/prepared";
import { ledgers, syncReceipts } from "../db/schema/records";
import { MAX_PAGE_BYTES, RECORD_OVERHEAD_BYTES } from "../limits";
import { readHistory } from "./history";
import { IS_UNDATED } from "./reads";
import { nextReceipt } from "./receipts";
import { wentBack } from "./refusals";

const headQuery = builtOnce((db) =>
  db
    .select({ version: ledgers.version, receipt: syncReceipts.count })
    .from(ledgers)
    .leftJoin(
      syncReceipts,
      and(eq(syncReceipts.ownerId, ledgers.ownerId), eq(syncReceipts.series, sql.placeholder("series"))),
    )
    .where(eq(ledgers.ownerId, sql.placeholder("ownerId")))
    .prepare("household_head"),
);

interface Page {
  /** The records, which the database has joined as JSON. */
  json: string | null;
  /** The last record's version, if the page is full. */
  stoppedAt: string | null;
}

/** The first of `chosen`, by `place`, that fit in a page. */
async function readPage(db: Db, chosen: SQL, limit: number): Promise<Page> {
  const { rows } = await db.execute<Pick<Page, keyof Page>>(sql`
    select case when count(*) = ${limit} or max(bytes_so_far) >= ${MAX_PAGE_BYTES} then max(version)::text end as "stoppedAt",
      string_agg(
      '{"kind":"' || kind || '","key":' || to_json(key)::text || ',"petId":' || coalesce('"' || pet_id || '"', 'null')
        || ',"edits":' || coalesce(edits, 'null') || '}', ',') as json
    from (
      select *, sum(size) over (order by place rows unbounded preceding) as bytes_so_far from (
        select *, ${RECORD_OVERHEAD_BYTES}::int + coalesce(octet_length(edits), 0) as size
        from (${chosen}) chosen order by place limit ${limit}
      ) sized
    ) summed where bytes_so_far - size < ${MAX_PAGE_BYTES}`);
  return rows[0]!;
}

/** What a new device needs for its first screens and its alerts: pets first, then reminders, then the latest days. */
function firstRecords(ownerId: string, limit: number, nowMs: number): SQL {
  const recent = DATED_KINDS.map((kind) => {
    const from = addCalendarDays(latestDateOnEarth(nowMs), -KINDS[kind].recentDays);
    return sql`select recent.*, '3' || (date '2999-12-31' - substr(key, 38, 10)::date) as place from pets, lateral (
      select * from records where kind = ${kind} and key between pets.id || '/' || ${from}::text and pets.id || '/~'
      order by key desc limit ${limit}) recent where pets.owner_id = ${ownerId}`;
  });
  const undated = sql`select *, case when edits is null then '5' when kind in ('profiles', 'pets') then '0'
    when kind = 'reminders' then '1' else '4' end as place from records where owner_id = ${ownerId} and ${IS_UNDATED}`;
  return sql.join([undated, ...recent], sql` union all `);
}

/**
 * What follows a cursor, and the cursor that follows that. A cursor is a version of the household. Versions commit in
 * order, so no page can step over an earlier one. During a new device's history it also holds a slash and the last record
 * sent, and its version stays that of the first page: so whatever changes meanwhile comes afterwards.
 */
async function readOn(
  { db, now }: Context,
  ownerId: string,
  { cursor, limit }: PullQuery,
  latest: number,
): Promise<{ records?: string | null; history?: string; next: string }> {
  if (cursor === undefined) {
    const { json, stoppedAt } = await readPage(db, firstRecords(ownerId, limit, now()), limit);
    // The history has only the kinds that are read by day. If the others may not have fitted, everything must follow.
    return { records: json, next: stoppedAt === null ? `${latest}/` : FIRST_CURSOR };
  }
  const [version = "", ...lastSent] = cursor.split("/");
  if (lastSent.length > 0) {
    const { json, stoppedAt } = await readHistory(db, ownerId, lastSent.join("/"), limit);
    return { history: json, next: stoppedAt === null ? version : `${version}/${stoppedAt}` };
  }
  const changes = sql`select *, version as place from records where owner_id = ${ownerId} and version > ${version}`;
  const { json, stoppedAt } = await readPage(db, changes, limit);
  return { records: json, next: stoppedAt ?? `${latest}` };
}

/** Gives the reply as JSON. */
export async function pullPage(context: Context, ownerId: string, query: PullQuery): Promise<string> {
  const { cursor = FIRST_CURSOR, series } = query;
  const [head] = await headQuery(context.db).execute({ ownerId, series });
  if ((head?.receipt ?? 0) < query.receipt) throw wentBack();
  const isBehind = (at: string): boolean => at.includes("/") || Number(at) < (head?.version ?? 0);
  if (!head || !isBehind(cursor)) return JSON.stringify({ records: [], receipt: query.receipt, cursor, more: false });

  const { records, history, next } = await readOn(context, ownerId, query, head.version);
  const receipt = await nextReceipt(context.db, ownerId, series, head.version);
  const position = `"receipt":${receipt},"cursor":"${next}","more":${isBehind(next)}`;
  return `{"records":[${records ?? ""}],${position}${history ? `,"history":\n${history}\n` : ""}}`;
}
