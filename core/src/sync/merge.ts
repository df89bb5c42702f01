import type { Edit } from "../schemas/edits";
import { fieldsOf } from "./fields";
import type { RecordKind } from "./kinds";
import type { StoredRecord } from "./record";

export function editName({ device, count }: Pick<Edit, "device" | "count">): string {
  return `${device}-${count}`;
}

/** Every field that an edit set, replaced since or not. */
export function fieldsSetBy({ values, replaced = [] }: Edit): string[] {
  return [...Object.keys(values), ...new Set(replaced.filter((field) => !(field in values)))];
}

/** One copy of each edit, with all that either copy knows of it. */
function joinCopies(edits: Edit[]): Edit[] {
  const byName = new Map<string, Edit>();
  for (const edit of edits) {
    const name = editName(edit);
    const known = byName.get(name);
    const replaced = [...(known?.replaced ?? []), ...(edit.replaced ?? [])];
    byName.set(name, known ? { ...known, at: Math.min(known.at, edit.at), replaced } : edit);
  }
  return [...byName.values()];
}

/**
 * A device's later edit of a field stands for all its earlier ones, so those are dropped: a record grows with the
 * devices that edit it, not with their edits. Only a field that keeps a history keeps them.
 */
function dropReplaced(kind: RecordKind, edits: Edit[]): Edit[] {
  const fields = fieldsOf(kind);
  const setLaterBy = new Map<string, Set<string>>();
  return edits
    .sort((a, b) => b.count - a.count)
    .flatMap((edit): Edit[] => {
      const values: Edit["values"] = {};
      const replaced: string[] = [];
      const setLater = setLaterBy.get(edit.device) ?? new Set();
      setLaterBy.set(edit.device, setLater);
      for (const field of fieldsSetBy(edit)) {
        const isSetLater = setLater.has(field);
        const isReplaced = isSetLater || edit.replaced?.includes(field);
        const keepsValue = field in edit.values && (!isReplaced || fields.get(field)?.rule.keepsHistory);
        if (keepsValue) values[field] = edit.values[field];
        if (isReplaced && (keepsValue || !isSetLater)) replaced.push(field);
        setLater.add(field);
      }
      const { device, count, at, by, futureStamps } = edit;
      if (replaced.length === 0 && Object.keys(values).length === 0) return [];
      const kept: Edit = { device, count, at, by, values };
      if (replaced.length > 0) kept.replaced = replaced.sort();
      if (futureStamps) kept.futureStamps = futureStamps;
      return [kept];
    });
}

function oldestFirst(a: Edit, b: Edit): number {
  return a.at - b.at || a.count - b.count || (a.device < b.device ? -1 : 1);
}

/**
 * Joins two copies of a record. The device and the server both use it, and neither the order of copies nor a repeat
 * changes the outcome. So a lost reply, a late request and a restored server all have the same cure: send it again.
 */
export function mergeRecords<Kind extends RecordKind>(
  held: StoredRecord<Kind> | null | undefined,
  arrived: StoredRecord<Kind>,
): StoredRecord<Kind> {
  const { kind, key, petId } = held ?? arrived;
  if (held?.edits === null || arrived.edits === null) return { kind, key, petId, edits: null };
  const edits = dropReplaced(kind, joinCopies([...(held?.edits ?? []), ...arrived.edits])).sort(oldestFirst);
  return { kind, key, petId, edits };
}

/** Whether `other` holds anything that `held` lacks. */
export function hasNews(other: StoredRecord, held: StoredRecord): boolean {
  return JSON.stringify(mergeRecords(held, other).edits) !== JSON.stringify(mergeRecords(null, held).edits);
}
