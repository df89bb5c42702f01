// The two statements of a write. Each takes any number of households, so that small writes can share them.
import type { RecordAddress, RecordKind } from "@senior-pet-care/core";
import { sql } from "drizzle-orm";
import type { Db } from "../db/driver";
import { MAX_PAGE_BYTES } from "../limits";

export interface Wanted {
  ownerId: string;
  series: string | null;
  addresses: RecordAddress[];
}

export interface HeldRecord {
  ownerId: string;
  petId: string | null;
  /** JSON. Null after a final deletion. */
  edits: string | null;
}

/** A household as one statement saw it. */
export interface Snapshot {
  version: number;
  bytes: number;
  receipt: number;
  /** Who else is told of a change. Reading them here spares each write a query. */
  carerIds: string[];
  /** One for each wanted address, in order, or fewer if they are too large to read at once. */
  found: { record: HeldRecord | null; pet: { ownerId: string; isDeleted: boolean } | null }[];
}

export interface Write {
  ownerId: string;
  series: string | null;
  /** The snapshot's version. If the household has moved on from it, nothing is written. */
  from: number;
  to: number;
  bytes: number;
  records: { kind: RecordKind; key: string; petId: string | null; version: number; edits: string | null }[];
}

export interface Storage {
  /** Null for a household that has no ledger yet. */
  load(wanted: Wanted[]): Promise<(Snapshot | null)[]>;
  /** Gives each write's new receipt, which is 0 without a series; or null if the write was not made. */
  commit(writes: Write[]): Promise<(number | null)[]>;
}

const INPUT = sql`${sql.placeholder("input")}::text::json`;

// Each lookup is a subquery by primary key, so that no plan made while the tables were small ever scans one.
const LOADED = sql`(
  select wanted."ownerId" as owner_id, (
    select json_build_object('version', version, 'bytes', bytes,
      'receipt', coalesce((select count from sync_receipts where owner_id = wanted."ownerId" and series = wanted.series), 0),
      'carerIds', array(select carer_id from carers
        where owner_id = wanted."ownerId" and carer_id is not null and ended_at is null),
      'found', (
        select coalesce(json_agg(json_build_object(
          'record', case when owner_id is not null then json_build_object('ownerId', owner_id, 'petId', pet_id, 'edits', edits) end,
          'pet', (select json_build_object('ownerId', pet.owner_id, 'isDeleted', pet.edits is null)
            from records pet where pet.kind = 'pets' and pet.key = address ->> 'petId')) order by place), '[]')
        from (
          select address, place, held.*,
            sum(octet_length(edits)) over (order by place rows between unbounded preceding and 1 preceding) as bytes_before
          from json_array_elements(wanted.addresses) with ordinality as addresses (address, place)
          left join lateral (select owner_id, pet_id, edits from records
            where kind = address ->> 'kind' and key = address ->> 'key' limit 1) held on true
        ) sized where coalesce(bytes_before, 0) < ${sql.raw(String(MAX_PAGE_BYTES))}))
    from ledgers where owner_id = wanted."ownerId")::text as snapshot
  from json_to_recordset(${INPUT}) as wanted ("ownerId" uuid, series uuid, addresses json)
) loaded`;

// A ledger that is held elsewhere is skipped, so one busy household never holds up the rest, and nothing can deadlock.
const HELD = sql`
  select write.* from json_to_recordset(${INPUT})
      as write ("ownerId" uuid, series uuid, "from" bigint, "to" bigint, bytes bigint, records json),
    lateral (select from ledgers where owner_id = "ownerId" and version = "from" for no key update skip locked) ledger`;

// Every one of these ledgers exists. An upsert finds each by its key, where an update's join might scan the table.
const ADVANCED = sql`
  insert into ledgers (owner_id, version, bytes) select "ownerId", "to", bytes from held
  on conflict (owner_id) do update set version = excluded.version, bytes = excluded.bytes`;

const SAVED = sql`
  insert into records (kind, key, owner_id, pet_id, version, edits)
  select kind, key, "ownerId", "petId", version, edits
  from held, json_to_recordset(held.records) as sent (kind text, key text, "petId" uuid, version bigint, edits text)
  on conflict (kind, key) do update set version = excluded.version, edits = excluded.edits
    where records.owner_id = excluded.owner_id`;

const COUNTED = sql`
  insert into sync_receipts select "ownerId", series, 1, "to" from held where series is not null
  on conflict (owner_id, series) do update set count = sync_receipts.count + 1, version = excluded.version
  returning owner_id, count`;

export function createStorage(db: Db): Storage {
  const load = db
    .select({ ownerId: sql<string>`owner_id`, snapshot: sql<string | null>`snapshot` })
    .from(LOADED)
    .prepare("load_records");
  const steps = Object.entries({ held: HELD, advanced: ADVANCED, saved: SAVED, counted: COUNTED });
  const commit = db
    .with(...steps.map(([name, step]) => db.$with(name, {}).as(step)))
    .select({ ownerId: sql<string>`"ownerId"`, receipt: sql`coalesce(count, 0)`.mapWith(Number) })
    .from(sql`held left join counted on owner_id = "ownerId"`)
    .prepare("commit_records");

  return {
    async load(wanted) {
      const rows = await load.execute({ input: JSON.stringify(wanted) });
      const snapshots = new Map(rows.map(({ ownerId, snapshot }) => [ownerId, snapshot]));
      return wanted.map(({ ownerId }) => JSON.parse(snapshots.get(ownerId) ?? "null") as Snapshot | null);
    },
    async commit(writes) {
      const rows = await commit.execute({ input: JSON.stringify(writes) });
      const receipts = new Map(rows.map(({ ownerId, receipt }) => [ownerId, receipt]));
      return writes.map(({ ownerId }) => receipts.get(ownerId) ?? null);
    },
  };
}
