// A new device's history: its logs, doses and entries in the order of their keys, which SQLite stores fastest.
import { DATED_KINDS } from "@senior-pet-care/core";
import { eq, sql } from "drizzle-orm";
import type { Db } from "../db/driver";
import { pets } from "../db/schema/records";
import { MAX_HISTORY_PAGE_BYTES } from "../limits";

export interface HistoryPage {
  /** An object from `kind/key` to `edits`, on one line. */
  json: string;
  /** The last `kind/key`, if the page is full. */
  stoppedAt: string | null;
}

/** What a page still has room for. */
interface Room {
  count: number;
  bytes: number;
}

type Part = Room & { members: string; last: string };

/** One pet's records of one kind that follow a key. The last may overstep the room's bytes. */
async function readPart(db: Db, kind: string, petId: string, afterKey: string, room: Room): Promise<Part | undefined> {
  // With the limit in a subquery, PostgreSQL walks the index, and does not fetch and sort the whole range.
  const { rows } = await db.execute<Pick<Part, keyof Part>>(sql`
    select string_agg(concat('"', kind, '/', key, '":', edits), ',') as members, max(key) as last,
      count(*)::int as count, max(bytes_so_far)::int as bytes
    from (
      select *, sum(size) over (order by key rows unbounded preceding) as bytes_so_far from (
        select kind, key, edits, octet_length(key) + octet_length(edits) as size from records
        where kind = ${kind} and key > ${afterKey} and key < ${`${petId}/~`} order by key limit (select ${room.count}::int)
      ) sized
    ) summed where bytes_so_far - size < ${room.bytes} having count(*) > 0`);
  return rows[0];
}

/** The page that follows the record named `after`, as `kind/key`. Keys hold only ids and dates, so need no escaping. */
export async function readHistory(db: Db, ownerId: string, after: string, limit: number): Promise<HistoryPage> {
  const owned = await db.select({ id: pets.id }).from(pets).where(eq(pets.ownerId, ownerId)).orderBy(pets.id);
  const ranges = DATED_KINDS.toSorted().flatMap((kind) => owned.map(({ id }) => ({ kind, petId: id })));
  const room = { count: limit, bytes: MAX_HISTORY_PAGE_BYTES };
  const members: string[] = [];
  let stoppedAt: string | null = null;

  for (const { kind, petId } of ranges.filter((range) => `${range.kind}/${range.petId}/~` > after)) {
    const afterKey = after.startsWith(`${kind}/${petId}/`) ? after.slice(kind.length + 1) : petId;
    const part = await readPart(db, kind, petId, afterKey, room);
    if (!part) continue;
    members.push(part.members);
    room.count -= part.count;
    room.bytes -= part.bytes;
    if (room.count === 0 || room.bytes <= 0) {
      stoppedAt = `${kind}/${part.last}`;
      break;
    }
  }
  return { json: `{${members.join()}}`, stoppedAt };
}
