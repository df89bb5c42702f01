import {
  isLiving,
  keyRange,
  rowOf,
  rowsOf,
  type CalendarDate,
  type DatedKind,
  type RecordKind,
  type RowOf,
} from "@senior-pet-care/core";
import type { Database } from "./database";
import { ALL_DAYS, findRecord, OWN_HOUSEHOLD, selectRecords, type HeldRecord } from "./stored-records";

/** Both ends are inclusive. Without `petId`, all pets. */
export interface DayRange {
  petId?: string;
  from: CalendarDate;
  to: CalendarDate;
}

export interface NewestQuery {
  petId: string;
  to: CalendarDate;
  count: number;
  /** Runs of digits and lower-case letters. A record whose stored text lacks one of them, in any case, is not even read. */
  holding: string[];
}

/** `sharedBy` is the id of the owner, if that is someone else. */
export type HeldPet = RowOf<"pets"> & { sharedBy: string | null };

export interface Reads {
  /** In the order they were added. */
  pets(): Promise<HeldPet[]>;
  pet(id: string): Promise<HeldPet | null>;
  /** By title, without those that are deleted or whose pet has died. */
  reminders(): Promise<RowOf<"reminders">[]>;
  reminder(id: string): Promise<RowOf<"reminders"> | null>;
  logs(range: DayRange): Promise<RowOf<"logs">[]>;
  log(petId: string, date: CalendarDate): Promise<RowOf<"logs"> | null>;
  latestLog(petId: string): Promise<RowOf<"logs"> | null>;
  doses(range: DayRange): Promise<RowOf<"doses">[]>;
  /** Every record of a kind that is not read by day. */
  all<Kind extends Exclude<RecordKind, DatedKind>>(kind: Kind): Promise<RowOf<Kind>[]>;
  /** The records of a range of days, oldest day first. */
  days<Kind extends DatedKind>(kind: Kind, range: DayRange): Promise<RowOf<Kind>[]>;
  /** Up to `count` of one pet's records that `isWanted`, latest day first. */
  newest<Kind extends DatedKind>(
    kind: Kind,
    query: NewestQuery,
    isWanted?: (row: RowOf<Kind>) => boolean,
  ): Promise<RowOf<Kind>[]>;
  /** One pet's latest record that `isWanted`, however long ago. */
  latest<Kind extends DatedKind>(
    kind: Kind,
    petId: string,
    isWanted?: (row: RowOf<Kind>) => boolean,
  ): Promise<RowOf<Kind> | null>;
}

const LIVE_PETS = "SELECT key FROM records WHERE kind = 'pets' AND edits IS NOT NULL";
/** Some records are deleted, or not wanted. */
const SPARE_ROWS = 3;

/** Matches stored text that holds these letters in any case. LIKE is far quicker, but knows only English ones. */
function holds(letters: string): { condition: string; pattern: string } {
  if (/^[a-z\d]+$/.test(letters)) return { condition: "AND edits LIKE ?", pattern: `%${letters}%` };
  const cases = [...letters].map((letter) => `[${letter}${letter.toUpperCase()}]`);
  return { condition: "AND edits GLOB ?", pattern: `*${cases.join("")}*` };
}

function petOf(record: HeldRecord<"pets"> | null): HeldPet | null {
  const pet = record && rowOf(record);
  return pet && { ...pet, sharedBy: record.household === OWN_HOUSEHOLD ? null : record.household };
}

/** A dated record's key starts with its pet and date, so a read walks only the days asked for, whatever the history. */
export function createReads({ read }: Database): Reads {
  const select = <Kind extends RecordKind>(from: string, params: (string | number)[]): Promise<HeldRecord<Kind>[]> =>
    read((sql) => selectRecords<Kind>(sql, from, params));

  async function one<Kind extends RecordKind>(kind: Kind, key: string): Promise<RowOf<Kind> | null> {
    const record = await read((sql) => findRecord(sql, { kind, key }));
    return record && rowOf(record);
  }

  // A pull can bring a record one page ahead of its pet.
  const all: Reads["all"] = async (kind) =>
    rowsOf(await select(`records WHERE kind = ? AND (pet_id IS NULL OR pet_id IN (${LIVE_PETS}))`, [kind]));

  const days: Reads["days"] = async (kind, { petId, ...range }) =>
    rowsOf(
      await (petId === undefined
        ? select(
            `(${LIVE_PETS}) AS pet CROSS JOIN records WHERE kind = ? AND records.key BETWEEN pet.key || ? AND pet.key || ?
             ORDER BY substr(records.key, length(pet.key) + 2)`,
            [kind, ...keyRange("", range)],
          )
        : select("records WHERE kind = ? AND key BETWEEN ? AND ? ORDER BY key", [kind, ...keyRange(petId, range)])),
    );

  async function newest<Kind extends DatedKind>(
    kind: Kind,
    { petId, to, count, holding }: NewestQuery,
    isWanted: (row: RowOf<Kind>) => boolean = () => true,
  ): Promise<RowOf<Kind>[]> {
    const [firstKey, lastKey] = keyRange(petId, { ...ALL_DAYS, to });
    const tests = holding.map(holds);
    const query = `records WHERE kind = ? AND key >= ? AND key < ? ${tests.map((test) => test.condition).join(" ")}
      ORDER BY key DESC LIMIT ?`;
    const found: RowOf<Kind>[] = [];
    for (let before = lastKey, step = count + SPARE_ROWS; ; step *= 4) {
      const records = await select<Kind>(query, [kind, firstKey, before, ...tests.map((test) => test.pattern), step]);
      found.push(...rowsOf(records).filter(isWanted));
      if (found.length >= count || records.length < step) return found.slice(0, count);
      before = records.at(-1)!.key;
    }
  }

  const latest: Reads["latest"] = async (kind, petId, isWanted) =>
    (await newest(kind, { petId, to: ALL_DAYS.to, count: 1, holding: [] }, isWanted))[0] ?? null;

  const pets: Reads["pets"] = async () =>
    (await select<"pets">("records WHERE kind = 'pets'", []))
      .flatMap((record) => petOf(record) ?? [])
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

  async function reminders(): ReturnType<Reads["reminders"]> {
    const [everyPet, every] = await Promise.all([pets(), all("reminders")]);
    const living = new Set(everyPet.filter(isLiving).map(({ id }) => id));
    return every
      .filter(({ deleted, petId }) => !deleted && living.has(petId))
      .sort((a, b) => a.title.localeCompare(b.title));
  }

  return {
    all,
    days,
    newest,
    latest,
    pets,
    pet: async (id) => petOf(await read((sql) => findRecord(sql, { kind: "pets", key: id }))),
    reminders,
    async reminder(id) {
      const reminder = await one("reminders", id);
      return reminder?.deleted ? null : reminder;
    },
    logs: (range) => days("logs", range),
    log: (petId, date) => one("logs", `${petId}/${date}`),
    latestLog: (petId) => latest("logs", petId),
    doses: (range) => days("doses", range),
  };
}
