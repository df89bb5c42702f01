import {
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

/** `sharedBy` is the id of the owner, if that is someone else. */
export type HeldPet = RowOf<"pets"> & { sharedBy: string | null };

export interface Reads {
  /** In the order they were added. */
  pets(): Promise<HeldPet[]>;
  pet(id: string): Promise<HeldPet | null>;
  /** By title, without those that are deleted. */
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
  /** One pet's latest record that `isWanted`, however long ago. */
  latest<Kind extends DatedKind>(
    kind: Kind,
    petId: string,
    isWanted?: (row: RowOf<Kind>) => boolean,
  ): Promise<RowOf<Kind> | null>;
}

const LIVE_PETS = "SELECT key FROM records WHERE kind = 'pets' AND edits IS NOT NULL";
const FIRST_STEP = 4;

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

  async function latest<Kind extends DatedKind>(
    kind: Kind,
    petId: string,
    isWanted: (row: RowOf<Kind>) => boolean = () => true,
  ): Promise<RowOf<Kind> | null> {
    const [firstKey, lastKey] = keyRange(petId, ALL_DAYS);
    for (let before = lastKey, step = FIRST_STEP; ; step *= 4) {
      const newest = "records WHERE kind = ? AND key >= ? AND key < ? ORDER BY key DESC LIMIT ?";
      const records = await select<Kind>(newest, [kind, firstKey, before, step]);
      const found = rowsOf(records).find(isWanted);
      if (found || records.length < step) return found ?? null;
      before = records.at(-1)!.key;
    }
  }

  return {
    all,
    days,
    latest,
    pets: async () =>
      (await select<"pets">("records WHERE kind = 'pets'", []))
        .flatMap((record) => petOf(record) ?? [])
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    pet: async (id) => petOf(await read((sql) => findRecord(sql, { kind: "pets", key: id }))),
    reminders: async () =>
      (await all("reminders")).filter(({ deleted }) => !deleted).sort((a, b) => a.title.localeCompare(b.title)),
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
