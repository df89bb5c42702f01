import { entryOf, FIRST_CURSOR, firstRecentDays, RECORD_KINDS, type PullQuery } from "@senior-pet-care/core";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { builtOnce } from "../db/prepared";
import { ledgers, syncReceipts } from "../db/schema/records";
import { MAX_PAGE_BYTES, RECORD_OVERHEAD_BYTES } from "../limits";
import { IS_UNDATED } from "./reads";
import { nextReceipt } from "./receipts";
import { wentBack } from "./refusals";

const DATED_KINDS = RECORD_KINDS.filter((kind) => entryOf(kind).recentDays);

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
  /** The records, as JSON that the database has joined. */
  json: string;
  /** The `place` of the last record, if the page is full. */
  stoppedAt: string | null;
}

/** Records, each with its `place` in their order. `order` may give that same order in columns that need no sorting. */
interface Chosen {
  records: SQL;
  order?: SQL;
}

/** The first of the chosen records that fit in a page. */
async function readPage(db: Db, { records, order = sql`place` }: Chosen, limit: number): Promise<Page> {
  const { rows } = await db.execute<{ json: string | null; stoppedAt: string | null }>(sql`
    select case when count(*) = ${limit} or max(bytes_so_far) >= ${MAX_PAGE_BYTES} then max(place)::text end as "stoppedAt",
      string_agg(concat('{"kind":"', kind, '","key":', to_json(key), ',"petId":', coalesce('"' || pet_id || '"', 'null'),
        ',"edits":', coalesce(edits, 'null'), '}'), ',') as json
    from (
      select *, sum(size) over (order by ${order} rows unbounded preceding) as bytes_so_far
      from (
        select *, ${RECORD_OVERHEAD_BYTES}::int + coalesce(octet_length(edits), 0) as size
        from (${records}) chosen order by ${order} limit ${limit}
      ) sized
    ) summed where bytes_so_far - size < ${MAX_PAGE_BYTES}`);
  return { json: rows[0]!.json ?? "", stoppedAt: rows[0]!.stoppedAt };
}

/** What a new device needs for its first screens and its alerts: pets first, then reminders, then the latest days. */
function firstRecords(ownerId: string, limit: number, nowMs: number): Chosen {
  const recent = [...firstRecentDays(nowMs)].map(
    ([kind, from]) => sql`
      select recent.*, '3' || (date '2999-12-31' - substr(key, 38, 10)::date) as place from pets, lateral (
        select * from records where kind = ${kind} and key between pets.id || '/' || ${from}::text and pets.id || '/~'
        order by key desc limit ${limit}) recent where pets.owner_id = ${ownerId}`,
  );
  const undated = sql`select *, case when kind in ('profiles', 'pets') then '0' when kind = 'reminders' then '1'
    else '4' end as place from records where owner_id = ${ownerId} and ${IS_UNDATED} and edits is not null`;
  return { records: sql.join([undated, ...recent], sql` union all `) };
}

/** Every record after a kind and key, in their order, which a device's SQLite stores far faster than any other. */
function everyRecord(ownerId: string, limit: number, [kind = "", ...keyParts]: string[]): Chosen {
  const key = keyParts.join("/");
  const dated = sql`
    select ranges.kind, prefix, key, pet_id, edits from (
      select kind collate "C", id::text collate "C" as prefix from pets, unnest(${`{${DATED_KINDS.join()}}`}::text[]) kind
      where owner_id = ${ownerId} and kind collate "C" >= ${kind} order by 1, 2
    ) ranges, lateral (
      select * from records where kind = ranges.kind and key < prefix || '/~'
        and key > greatest(prefix, case when ranges.kind = ${kind} then ${key}::text end)
      order by key limit ${limit}
    ) found order by 1, 2, 3 limit ${limit}`;
  const undated = sql`
    select kind, key as prefix, key, pet_id, edits from records
    where owner_id = ${ownerId} and ${IS_UNDATED} and (kind, key) > (${kind}, ${key})`;
  return {
    records: sql`select *, kind || '/' || key as place from ((${dated}) union all (${undated})) every`,
    order: sql`kind, prefix, key`,
  };
}

function changesSince(ownerId: string, version: number): Chosen {
  return { records: sql`select *, version as place from records where owner_id = ${ownerId} and version > ${version}` };
}

/** The records that follow a cursor, and the cursor that follows them. */
async function readOn(
  { db, now }: Context,
  ownerId: string,
  { cursor, limit }: PullQuery,
  latest: string,
): Promise<{ json: string; next: string }> {
  if (cursor === undefined) {
    return { json: (await readPage(db, firstRecords(ownerId, limit, now()), limit)).json, next: FIRST_CURSOR };
  }
  const [version = "", ...lastSent] = (cursor === FIRST_CURSOR ? `${latest}/` : cursor).split("/");
  if (lastSent.length === 0) {
    const { json, stoppedAt } = await readPage(db, changesSince(ownerId, Number(version)), limit);
    return { json, next: stoppedAt ?? latest };
  }
  const { json, stoppedAt } = await readPage(db, everyRecord(ownerId, limit, lastSent), limit);
  return { json, next: stoppedAt === null ? version : `${version}/${stoppedAt}` };
}

/**
 * A pull of everything notes the household's version, and goes on from there once it has been through every key. So a
 * record that changes meanwhile comes again. Versions commit in order, so no page can step over an earlier one.
 */
export async function pullPage(context: Context, ownerId: string, query: PullQuery): Promise<string> {
  const { cursor = FIRST_CURSOR, series } = query;
  const [head] = await headQuery(context.db).execute({ ownerId, series });
  if ((head?.receipt ?? 0) < query.receipt) throw wentBack();
  const isBehind = (at: string): boolean => at.includes("/") || Number(at) < (head?.version ?? 0);
  if (!head || !isBehind(cursor)) {
    return JSON.stringify({ records: [], receipt: query.receipt, cursor, more: false });
  }

  const { json, next } = await readOn(context, ownerId, query, `${head.version}`);
  const receipt = await nextReceipt(context.db, ownerId, series, head.version);
  return `{"records":[${json}],"receipt":${receipt},"cursor":"${next}","more":${isBehind(next)}}`;
}
