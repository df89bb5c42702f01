import type { Edit } from "../schemas/edits";
import { Refusal } from "../schemas/errors";
import { fieldsOf, parseField, type Field } from "./fields";
import { entryOf, type Draft, type RecordKind } from "./kinds";
import { editName, fieldsSetBy, mergeRecords } from "./merge";
import { first, isSameValue } from "./merge-rules";
import { rowOf, storedValues, type StoredRecord } from "./record";

export interface Author {
  device: string;
  userId: string;
  nowMs: number;
}

type Values = Record<string, unknown>;

interface FieldChange {
  field: Field;
  /** What the person saw. Undefined if they mean to replace whatever is there. */
  before: unknown;
  after: unknown;
}

export function alreadyDeleted(kind: RecordKind): Refusal {
  return new Refusal("deleted", kind === "pets" ? "This pet has been deleted" : "This has been deleted");
}

function editsOf({ kind, edits }: StoredRecord): Edit[] {
  if (edits === null) throw alreadyDeleted(kind);
  return edits;
}

function markReplaced(edits: Edit[], isReplaced: (field: string) => boolean): Edit[] {
  return edits.map((edit) => ({
    ...edit,
    replaced: [...(edit.replaced ?? []), ...Object.keys(edit.values).filter(isReplaced)],
  }));
}

function emptied<Kind extends RecordKind>(record: StoredRecord<Kind>): StoredRecord<Kind> {
  return mergeRecords(null, { ...record, edits: markReplaced(editsOf(record), () => true) });
}

function addEdit<Kind extends RecordKind>(
  record: StoredRecord<Kind>,
  changes: FieldChange[],
  { device, userId, nowMs }: Author,
  details: Pick<Edit, "at" | "futureStamps">,
): StoredRecord<Kind> {
  if (changes.length === 0) return record;
  const edits = editsOf(record);
  // Counts keep up with the clock, so a device that has lost some of its own edits never gives a count out twice.
  const count = Math.max(nowMs, ...edits.map((edit) => edit.count + 1));
  const values: Values = {};
  const seen = new Set<string>();
  for (const { field, before, after } of changes) {
    const { name, rule } = field;
    const stored = storedValues(edits, name);
    values[name] = rule.write ? rule.write({ before, after, stored, editName: editName({ device, count }) }) : after;
    // A value that arrived while the form was open was never seen, so it is not replaced: its rule decides.
    if (before === undefined || (stored.length > 0 && isSameValue(before, rule.read(stored)))) seen.add(name);
  }
  const edit = { device, count, by: userId, values, ...details };
  return mergeRecords(null, { ...record, edits: [...markReplaced(edits, (name) => seen.has(name)), edit] });
}

function fallbacksOf(kind: RecordKind): Values {
  return Object.fromEntries([...fieldsOf(kind).values()].map(({ name, fallback }) => [name, fallback]));
}

/**
 * Saves the fields in which `after` differs from `before`, the row as the person saw it, and touches no other. A field
 * that `after` leaves out is unchanged; one that `before` leaves out is saved even if it is the same. `before` is null
 * if they saw no row, and left out if they saw the present one. A record that is new has no edits.
 */
export function editRecord<Kind extends RecordKind>(
  held: StoredRecord<Kind>,
  { before, after }: { before?: Draft<Kind> | null; after: Draft<Kind> },
  author: Author,
): StoredRecord<Kind> {
  const current: Values | null = rowOf(held);
  // A correction that crossed a deletion leaves values behind, which must not turn up in the row that is made next.
  const record = current ? held : emptied(held);
  const edits = editsOf(record);
  const seen: Values = (current && (before === undefined ? current : before)) ?? fallbacksOf(record.kind);
  const typed: Values = after;
  const fields = [...fieldsOf(record.kind).values()].filter(({ rule }) => !(current && rule === first));

  const changed = new Map<string, unknown>();
  for (const { name, schema, fallback } of fields) {
    const isMissing = current === null && fallback === undefined;
    // Two people's notes together may be longer than a note can be typed, so what is untouched is not checked.
    if (!isMissing && (typed[name] === undefined || isSameValue(typed[name], seen[name]))) continue;
    const value = parseField(name, schema, typed[name]);
    if (!isSameValue(value, seen[name])) changed.set(name, value);
  }
  const changes = fields
    .filter(({ group }) => group.some((name) => changed.has(name)))
    .map((field): FieldChange => {
      const { name } = field;
      const unchanged = name in seen ? seen[name] : current?.[name];
      return { field, before: seen[name], after: changed.has(name) ? changed.get(name) : unchanged };
    });
  // Later than the edits before it, even if this device's clock is behind.
  return addEdit(record, changes, author, { at: Math.max(author.nowMs, ...edits.map(({ at }) => at + 1)) });
}

export function deleteRecord<Kind extends RecordKind>(record: StoredRecord<Kind>): StoredRecord<Kind> {
  const { deletion } = entryOf(record.kind);
  if (deletion === "never") throw new Refusal("invalid", "This cannot be deleted");
  return deletion === "final" ? mergeRecords(null, { ...record, edits: null }) : emptied(record);
}

/** Stands for the device of every whole-row `PUT`. */
const PUT = "put";
const FUTURE_STAMPS_KEPT = 16;

/**
 * Applies a whole row from a `PUT`: each field that it holds, unless a later edit has set it. A stamp in the future
 * counts as the present, so it cannot freeze the row. As the stamp is all that names a `PUT`, such a one is remembered.
 */
export function overwriteRecord<Kind extends RecordKind>(
  record: StoredRecord<Kind>,
  row: Draft<Kind> & { updatedAt: string },
  { userId, nowMs }: Omit<Author, "device">,
): StoredRecord<Kind> {
  const edits = editsOf(record);
  const stamp = Date.parse(row.updatedAt);
  const known = [...new Set(edits.flatMap((edit) => edit.futureStamps ?? []))];
  if (known.includes(stamp)) return record;

  if (edits.some(({ device, at }) => device === PUT && at >= stamp)) return record;

  const current: Values | null = rowOf(record);
  const setLater = new Set(edits.filter(({ at }) => at >= stamp).flatMap(fieldsSetBy));
  const changes = [...fieldsOf(record.kind).values()]
    .filter(({ name, rule }) => name in row && !setLater.has(name) && !(current && rule === first))
    .map((field) => ({
      field,
      before: undefined,
      after: parseField(field.name, field.schema, (row as Values)[field.name]),
    }))
    // A client that keeps sending one row must not fill its history.
    .filter(({ field, after }) => !(field.rule.keepsHistory && isSameValue(after, current?.[field.name])));
  const futureStamps = (stamp > nowMs ? [...known, stamp] : known).slice(-FUTURE_STAMPS_KEPT);
  return addEdit(
    record,
    changes,
    { device: PUT, userId, nowMs },
    {
      at: stamp > nowMs ? Math.max(nowMs, ...edits.map(({ at }) => at)) : stamp,
      ...(futureStamps.length > 0 && { futureStamps }),
    },
  );
}
