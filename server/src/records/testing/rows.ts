import { randomUUID } from "node:crypto";
import {
  addressOf,
  editRecord,
  flatReminderSchema,
  fromFlatReminder,
  RECORD_KINDS,
  rowsOf,
  SYNC_FORMAT,
  type RecordKind,
  type StoredRecord,
} from "@senior-pet-care/core";
import type { Call, Json } from "../../testing/http";

const updatedAt = "2026-03-10T08:00:00.000Z";

export const petRow = (fields: object = {}) => ({
  id: randomUUID(),
  name: "Biscuit",
  species: "dog",
  createdAt: updatedAt,
  updatedAt,
  ...fields,
});

export const logRow = (petId: string, fields: object = {}) => ({
  id: randomUUID(),
  petId,
  date: "2026-03-10",
  appetite: 2,
  mobility: 3,
  mood: 4,
  updatedAt,
  ...fields,
});

export const reminderRow = (petId: string, fields: object = {}) => ({
  id: randomUUID(),
  petId,
  type: "medication",
  title: "Insulin",
  dose: "2 units",
  time: "08:00",
  repeat: "daily",
  startDate: "2026-01-01",
  updatedAt,
  ...fields,
});

export const doseRow = (reminder: { id: string; petId: string }, fields: object = {}) => ({
  id: randomUUID(),
  reminderId: reminder.id,
  slot: "1",
  petId: reminder.petId,
  date: "2026-03-10",
  status: "given",
  at: updatedAt,
  title: "Insulin",
  amount: "2 units",
  time: "08:00",
  updatedAt,
  ...fields,
});

/** A record as a device sends it that has just made `row`. A reminder may be given in its flat fields. */
export function save(kind: RecordKind, row: { updatedAt: string }, userId: string = randomUUID()): StoredRecord {
  const author = { device: randomUUID().slice(-12), userId, nowMs: Date.parse(row.updatedAt) };
  const now = { nowMs: author.nowMs, deviceZone: "UTC" };
  const after = "repeat" in row ? { ...fromFlatReminder(flatReminderSchema.parse(row), null, now), ...row } : row;
  return editRecord({ ...addressOf(kind, row), edits: [] }, { after: after as never }, author);
}

export const deletion = (kind: RecordKind, id: string) => ({ kind, key: id, petId: null, edits: null });

/** What a device that has never synced sends with each request. */
export const syncFields = () => ({ format: SYNC_FORMAT, series: randomUUID(), receipt: 0 });

export async function push(user: { call: Call }, ...records: unknown[]): Promise<Json[]> {
  const { status, body } = await user.call("POST", "/sync", { ...syncFields(), records });
  if (status !== 200) throw new Error(`POST /sync answered ${status}: ${JSON.stringify(body)}`);
  return body.outcomes;
}

export function pull(user: { call: Call }, query: object = { cursor: "0" }) {
  const fields = Object.entries({ ...syncFields(), ...query }).map(([name, value]) => `${name}=${value}`);
  return user.call("GET", `/sync?${fields.join("&")}`);
}

/** Every live row that the server has for this user, by kind, in key order. */
export async function pullRows(user: { call: Call }, query: object = {}): Promise<Record<RecordKind, Json[]>> {
  const records: StoredRecord[] = [];
  for (let page = { cursor: "0", more: true, records }; page.more; records.push(...page.records)) {
    page = (await pull(user, { ...query, cursor: page.cursor })).body;
  }
  const inKeyOrder = records.sort((a, b) => (a.key < b.key ? -1 : 1));
  const byKind = RECORD_KINDS.map((kind) => [kind, rowsOf(inKeyOrder.filter((record) => record.kind === kind))]);
  return Object.fromEntries(byKind);
}
