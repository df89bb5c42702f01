import { addCalendarDays, entryOf, latestDateOnEarth, RECORD_KINDS, type PullQuery } from "@senior-pet-care/core";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { builtOnce } from "../db/prepared";
import { ledgers, syncReceipts } from "../db/schema/records";
import { MAX_PAGE_BYTES, RECORD_OVERHEAD_BYTES } from "../limits";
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

/** The first of `chosen`, by `place`, that fit in a page: as JSON that the database joins, and the last one's version. */
async function readPage(db: Db, chosen: SQL): Promise<{ json: string; lastVersion: number | null }> {
  const { rows } = await db.execute<{ json: string | null; last: string | null }>(sql`
    select max(version)::text as last, string_agg(
      '{"kind":"' || kind || '","key":' || to_json(key)::text || ',"petId":' || coalesce('"' || pet_id || '"', 'null')
        || ',"edits":' || coalesce(edits, 'null') || '}', ',') as json
    from (
      select *, sum(${RECORD_OVERHEAD_BYTES}::int + coalesce(octet_length(edits), 0))
        over (order by place rows between unbounded preceding and 1 preceding) as bytes_before
      from (${chosen}) chosen
    ) sized where coalesce(bytes_before, 0) < ${MAX_PAGE_BYTES}`);
  const [{ json, last } = { json: null, last: null }] = rows;
  return { json: json ?? "", lastVersion: last === null ? null : Number(last) };
}

/** What a new device needs for its first screens and its alerts: pets first, then reminders, then the latest days. */
function firstRecords(ownerId: string, limit: number, nowMs: number): SQL {
  const recent = RECORD_KINDS.flatMap((kind) => {
    const { recentDays } = entryOf(kind);
    if (recentDays === undefined) return [];
    const from = addCalendarDays(latestDateOnEarth(nowMs), -recentDays);
    return sql`select recent.*, '3' || (date '2999-12-31' - substr(key, 38, 10)::date) as place from pets, lateral (
      select * from records where kind = ${kind} and key between pets.id || '/' || ${from}::text and pets.id || '/~'
      order by key desc limit ${limit}) recent where pets.owner_id = ${ownerId}`;
  });
  const undated = sql`select *, case when kind in ('profiles', 'pets') then '0' when kind = 'reminders' then '1'
    else '4' end as place from records where owner_id = ${ownerId} and ${IS_UNDATED} and edits is not null`;
  return sql`${sql.join([undated, ...recent], sql` union all `)} order by place limit ${limit}`;
}

/**
 * A household's versions commit in order, so a page that ends at one cannot have stepped over an earlier. A record that
 * changes while the page is read moves past its end, and comes in a later page.
 */
export async function pullPage({ db, now }: Context, ownerId: string, query: PullQuery): Promise<string> {
  const { cursor, limit, series } = query;
  const [head] = await headQuery(db).execute({ ownerId, series });
  if ((head?.receipt ?? 0) < query.receipt) throw wentBack();
  if (!head || head.version <= (cursor ?? 0)) {
    return JSON.stringify({ records: [], receipt: query.receipt, cursor: cursor ?? 0, more: false });
  }

  const { json, lastVersion } = await readPage(
    db,
    cursor === undefined
      ? firstRecords(ownerId, limit, now())
      : sql`select *, version as place from records where owner_id = ${ownerId} and version > ${cursor}
          order by version limit ${limit}`,
  );
  const end = cursor === undefined ? 0 : (lastVersion ?? head.version);
  const receipt = await nextReceipt(db, ownerId, series, head.version);
  return `{"records":[${json}],"receipt":${receipt},"cursor":${end},"more":${end < head.version}}`;
}
