// Release 0.1.0 stored whole rows. The server's migration and the device's each turn them into records with this file,
// and must agree to the letter, so nothing here may depend on the clock, on chance or on which side runs it.
import type { Edit } from "../schemas/edits";
import { FIRST_SLOT } from "../schemas/reminders";
import { fieldsOf } from "./fields";
import { fieldsSetBy, mergeRecords } from "./merge";
import { isSameValue, type ListItem } from "./merge-rules";
import type { StoredRecord } from "./record";

export type Version1Kind = "pets" | "reminders" | "logs" | "doses";
export type Version1Row = Record<string, unknown> & { updatedAt: string };

/** Each kind has only some of these. */
type Fields = Record<string, unknown> & Record<"id" | "petId" | "date" | "reminderId" | "label", string>;

type Converted = Pick<StoredRecord, "key" | "petId"> & Pick<Edit, "values" | "replaced">;

/** Items are named by their text, so that two versions of one log agree on which items they share. */
function listItems(texts: string[]): ListItem[] {
  const hash = (text: string): number => [...text].reduce((sum, char) => (sum * 31 + char.codePointAt(0)!) % 1e9, 7);
  return texts.map((text, index) => {
    const repeats = texts.slice(0, index).filter((earlier) => earlier === text).length;
    return [`v1-${hash(text)}-${repeats}`, text];
  });
}

/** A label was "title · amount · time", and could lack the amount. Joined again, these parts give the same label. */
function labelParts(label: string): { title: string; amount: string | null; time: string | null } {
  const [, name = label, time = null] = /^(.*\S) · ((?:[01]\d|2[0-3]):[0-5]\d)$/s.exec(label) ?? [];
  const [, title = name, amount = null] = /^(.*?\S) · (\S.*)$/s.exec(name) ?? [];
  return { title, amount, time };
}

const CONVERSIONS: Record<Version1Kind, (row: Fields) => Converted> = {
  pets: ({ id, ...values }) => ({ key: id, petId: id, values }),
  // Each becomes a course of one step and one time. None is joined to another: only its owner can know.
  reminders({ id, petId, dose, time, repeat, weekdays, intervalDays, startDate, endDate, ...values }) {
    const rule = { repeat, weekdays, intervalDays, intervalMonths: null, minGapHours: null, startDate, endDate };
    const regimen = [{ ...rule, doses: [{ slot: FIRST_SLOT, amount: dose }] }];
    return { key: id, petId, values: { ...values, regimen, times: { [FIRST_SLOT]: time } } };
  },
  logs: ({ petId, date, medsGiven, ...values }) => ({
    key: `${petId}/${date}`,
    petId,
    values: { ...values, medsGiven: listItems(medsGiven as string[]) },
  }),
  // A dose had one record, which takes its reminder's id. One that was undone reads as removed.
  doses({ petId, date, reminderId, status, at, label }) {
    const address = { key: `${petId}/${date}/${reminderId}`, petId };
    const values = { reminderId, slot: FIRST_SLOT, status, at, ...labelParts(label) };
    return status === "unrecorded" ? { ...address, values: {}, replaced: Object.keys(values) } : { ...address, values };
  },
};

/** A row that the server has. All such edits count as one device's, so a newer version of a row replaces an older. */
export function fromVersion1(kind: Version1Kind, { updatedAt, ...row }: Version1Row): StoredRecord {
  const { key, petId, ...fields } = CONVERSIONS[kind](row as Fields);
  const at = Date.parse(updatedAt);
  return mergeRecords(null, { kind, key, petId, edits: [{ device: "v1", count: at, at, by: null, ...fields }] });
}

/** A row that a device changed and had not sent. Only what differs from `onServer` counts as that device's edit. */
export function fromUnsentVersion1(
  kind: Version1Kind,
  row: Version1Row,
  onServer: Version1Row | null,
  device: string,
): StoredRecord {
  const unsent = fromVersion1(kind, row);
  const edit = unsent.edits![0]!;
  const base = onServer && fromVersion1(kind, onServer).edits![0]!;
  const fields = fieldsOf(kind);
  const isChanged = (name: string): boolean =>
    !isSameValue(edit.values[name], base ? base.values[name] : fields.get(name)!.fallback);
  const changed = fieldsSetBy(edit).filter((name) => fields.get(name)!.group.some(isChanged));
  const values = Object.fromEntries(Object.entries(edit.values).filter(([name]) => changed.includes(name)));
  if (base && values.medsGiven) {
    const kept = values.medsGiven as ListItem[];
    const removed = (base.values.medsGiven as ListItem[]).filter(([name]) => !kept.some((item) => item[0] === name));
    values.medsGiven = [...kept, ...removed.map(([name]) => [name, null])];
  }
  const at = Math.max(edit.at, (base?.at ?? 0) + 1);
  const earlier = base ? [{ ...base, replaced: [...(base.replaced ?? []), ...changed] }] : [];
  return mergeRecords(null, { ...unsent, edits: [...earlier, { ...edit, device, count: at, at, values }] });
}

/** The name from the server, or the units and clinic from a device. Their time is unknown, so any edit beats them. */
export function profileFromVersion1(userId: string, values: Edit["values"], device: string): StoredRecord {
  return { kind: "profiles", key: userId, petId: null, edits: [{ device, count: 0, at: 0, by: null, values }] };
}
