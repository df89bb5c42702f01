import {
  checkRecord,
  entryOf,
  latestDateOnEarth,
  movedToAnotherPet,
  Refusal,
  type Edit,
  type RecordAddress,
  type RecordKind,
  type StoredRecord,
} from "@senior-pet-care/core";
import { MAX_ACCOUNT_BYTES, MAX_RECORD_BYTES, RECORD_OVERHEAD_BYTES } from "../limits";
import type { Access } from "./access";
import { checkCarerMay } from "./carer-rules";
import { notFound, orRefusal } from "./refusals";
import { mapInSlices } from "./slices";
import type { Snapshot, Write } from "./storage";

/** Something to do to one record. */
export interface Change {
  address: RecordAddress;
  /** Gets the record as it is held, with no edits if it is new, and gives it as it should be. It may throw a refusal. */
  apply(held: StoredRecord): StoredRecord;
}

export interface Decision {
  /** One for each change that the snapshot covers: the record as it now is, its deleted pet, or why not. */
  outcomes: (StoredRecord | Refusal)[];
  /** The records that differ from the snapshot. */
  changed: StoredRecord[];
  write: Omit<Write, "series">;
}

/** How many live records the household has, of each kind that has a limit. */
export type Counts = Partial<Record<RecordKind, number>>;

/** A full account can still correct and delete what it has, within this much more. */
const ROOM_FOR_EDITS = 1.1;

const sizeOf = (text: string | null): number => RECORD_OVERHEAD_BYTES + Buffer.byteLength(text ?? "");

function checkMayWrite({ ownerId, user }: Access, { kind, key }: RecordAddress): void {
  if (kind === "profiles" && key !== ownerId) throw notFound();
  if (kind !== "profiles" && user.role !== "owner") throw new Refusal("forbidden", "Only a pet owner can do this.");
}

/** Applies changes, in order, to a household as the snapshot has it. It touches nothing. */
export async function decide(
  access: Access,
  changes: Change[],
  snapshot: Snapshot,
  counts: Counts,
  nowMs: number,
): Promise<Decision> {
  const { ownerId } = access;
  const changed = new Map<string, { record: StoredRecord; text: string | null }>();
  let { bytes } = snapshot;

  function takeRoom(kind: RecordKind, before: string | null | undefined, after: string | null): void {
    const isNew = before === undefined;
    const growth = sizeOf(after) - (isNew ? 0 : sizeOf(before));
    if (growth > 0 && sizeOf(after) > MAX_RECORD_BYTES) {
      throw new Refusal("limit-reached", "This has been changed too often to take more. Add it again as a new one.");
    }
    if (growth > 0 && bytes + growth > MAX_ACCOUNT_BYTES * (isNew ? 1 : ROOM_FOR_EDITS)) {
      throw new Refusal("limit-reached", "This account is full.");
    }
    const { maxPerAccount = Infinity } = entryOf(kind);
    const count = (counts[kind] ?? 0) + Number(after !== null) - Number(!isNew);
    if (isNew && count > maxPerAccount) {
      throw new Refusal("limit-reached", `An account holds at most ${maxPerAccount} ${kind}.`);
    }
    counts[kind] = count;
    bytes += growth;
  }

  function applyOne({ address, apply }: Change, { record, pet }: Snapshot["found"][number]): StoredRecord {
    const { kind, key, petId } = address;
    checkMayWrite(access, address);
    if (record && record.ownerId !== ownerId) throw notFound();
    if (kind !== "pets" && petId !== null) {
      const petHere = changed.get(`pets ${petId}`);
      if (!petHere && pet?.ownerId !== ownerId) throw notFound();
      if (petHere ? petHere.text === null : pet?.isDeleted) return { kind: "pets", key: petId, petId, edits: null };
    }

    const earlier = changed.get(`${kind} ${key}`);
    const known =
      earlier?.record ??
      (record && { kind, key, petId: record.petId, edits: JSON.parse(record.edits ?? "null") as Edit[] | null });
    if (known?.edits === null) return known;
    if (known && petId !== null && known.petId !== petId) throw movedToAnotherPet();
    const held = known ?? { ...address, edits: [] };
    const next = apply(held);
    const [before, after] = [earlier?.text ?? record?.edits, next.edits && JSON.stringify(next.edits)];
    if (after === before || next.edits?.length === 0) return next;
    checkCarerMay(access, held, next);
    checkRecord(next, latestDateOnEarth(nowMs));
    takeRoom(kind, before, after);
    changed.set(`${kind} ${key}`, { record: next, text: after });
    return next;
  }

  const outcomes = await mapInSlices(snapshot.found, (found, index) =>
    orRefusal(() => applyOne(changes[index]!, found)),
  );
  const from = snapshot.version;
  const records = [...changed.values()].map(({ record: { kind, key, petId }, text }, index) => ({
    kind,
    key,
    petId,
    edits: text,
    version: from + index + 1,
  }));
  return {
    outcomes,
    changed: [...changed.values()].map(({ record }) => record),
    write: { ownerId, from, to: from + records.length, bytes, records },
  };
}
