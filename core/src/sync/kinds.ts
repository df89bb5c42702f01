import type { z } from "zod";
import { FUTURE_BIRTH_DATE } from "../records/age";
import { entryProblem } from "../records/entries";
import { regimenProblem } from "../reminders/regimen";
import type { Authorship, Revision } from "../schemas/edits";
import { entrySchema, petPhotoSchema, type Entry } from "../schemas/entries";
import { profileSchema } from "../schemas/profile";
import { healthLogSchema, petSchema, type Pet } from "../schemas/records";
import { doseRecordSchema, reminderSchema } from "../schemas/reminders";
import type { CalendarDate } from "../time/calendar";
import { everyItem, everyText, first, history, historyByKey, type MergeRule } from "./merge-rules";

/** Raise it at each release that changes this table or a schema in it: an app and a server sync only if theirs agree. */
export const SYNC_FORMAT = 2;

export interface RowProblem {
  field: string;
  message: string;
}

export interface KindEntry<Schema extends z.ZodObject = z.ZodObject, Field = keyof z.output<Schema>> {
  schema: Schema;
  /** The fields that identify a record. A kind that is read by day starts with `petId` and `date`. */
  key: readonly Field[];
  /** What it belongs to, and is deleted with. */
  parent: "pets" | "account";
  /** A final deletion beats every edit. After a reversible one, the same key can be saved anew. */
  deletion: "never" | "final" | "reversible";
  /** The fields whose rule is not `latest`. */
  merge?: Partial<Record<Field & string, MergeRule>>;
  /** Fields that only make sense together. Changing one saves them all, so they never mix two people's edits. */
  together?: readonly (readonly Field[])[];
  /** What the schema cannot see. Nobody's calendar is past `latestDate`. */
  problem?(row: z.output<Schema>, latestDate: CalendarDate): RowProblem | null;
  /** For a kind that is read by day: how many days a new device fetches ahead of the rest. */
  recentDays?: number;
  maxPerAccount?: number;
}

function kind<Schema extends z.ZodObject, const Entry extends KindEntry<Schema>>(
  entry: Entry & { schema: Schema },
): Entry {
  return entry;
}

function futureDayProblem({ date }: { date: CalendarDate }, latestDate: CalendarDate): RowProblem | null {
  return date > latestDate ? { field: "date", message: "That day is in the future" } : null;
}

function petProblem({ birthDate, diedOn }: Pet, latestDate: CalendarDate): RowProblem | null {
  if ((birthDate ?? "") > latestDate) return { field: "birthDate", message: FUTURE_BIRTH_DATE };
  return (diedOn ?? "") > latestDate ? { field: "diedOn", message: "That day is in the future" } : null;
}

/** Every kind of record, with a parent before what belongs to it. */
export const KINDS = {
  profiles: kind({ schema: profileSchema, key: ["id"], parent: "account", deletion: "never" }),
  pets: kind({
    schema: petSchema,
    key: ["id"],
    parent: "account",
    deletion: "final",
    merge: { createdAt: first, conditions: everyText, carePlan: everyText },
    together: [
      ["birthDate", "estimatedAgeYears", "ageEstimatedOn"],
      ["weightKg", "weighedOn"],
    ],
    problem: petProblem,
    maxPerAccount: 200,
  }),
  reminders: kind({
    schema: reminderSchema,
    key: ["id"],
    parent: "pets",
    // As release 0.1.0 deleted them. Deleting one now sets `deleted`, which keeps its past.
    deletion: "final",
    merge: {
      title: history,
      regimen: history,
      times: historyByKey,
      timeZone: history,
      enabled: history,
      deleted: history,
    },
    problem: regimenProblem,
    maxPerAccount: 5000,
  }),
  logs: kind({
    schema: healthLogSchema,
    key: ["petId", "date"],
    parent: "pets",
    deletion: "reversible",
    merge: { id: first, medsGiven: everyItem, note: everyText },
    problem: futureDayProblem,
    recentDays: 92,
  }),
  doses: kind({
    schema: doseRecordSchema,
    key: ["petId", "date", "id"],
    parent: "pets",
    deletion: "reversible",
    together: [["reminderId", "slot", "status", "title", "time"]],
    recentDays: 16,
  }),
  entries: kind({
    schema: entrySchema,
    key: ["petId", "date", "id"],
    parent: "pets",
    deletion: "reversible",
    merge: { type: first, note: everyText },
    together: [["value", "unit"]],
    problem: (entry: Entry, latestDate: CalendarDate) => futureDayProblem(entry, latestDate) ?? entryProblem(entry),
    recentDays: 92,
  }),
  petPhotos: kind({ schema: petPhotoSchema, key: ["petId"], parent: "pets", deletion: "reversible" }),
};

type Kinds = typeof KINDS;
export type RecordKind = keyof Kinds;
export const RECORD_KINDS = Object.keys(KINDS) as RecordKind[];

export function entryOf(kind: RecordKind): KindEntry<z.ZodObject, string> {
  return KINDS[kind];
}

type Fields<Kind extends RecordKind> = z.output<Kinds[Kind]["schema"]>;
type Rules<Kind extends RecordKind> = Kinds[Kind] extends { merge: infer Merge } ? Merge : object;
type History<Kind extends RecordKind> = {
  [
    Field in keyof Rules<Kind> & keyof Fields<Kind> as Rules<Kind>[Field] extends { keepsHistory: true } ? Field : never
  ]: Revision<Fields<Kind>[Field]>[];
};

/** A record as the app reads it. Only a kind that has fields with a history has `history`. */
export type RowOf<Kind extends RecordKind> = {
  [Each in Kind]: Fields<Each> &
    Authorship &
    (keyof History<Each> extends never ? unknown : { history: History<Each> });
}[Kind];

/** What a person saves: the key, but for a new record's id, and any of the other fields. */
export type Draft<Kind extends RecordKind> = Partial<z.input<Kinds[Kind]["schema"]>>;

export type DatedKind = { [Kind in RecordKind]: Kinds[Kind] extends { recentDays: number } ? Kind : never }[RecordKind];

/** Whether a kind is read by day. */
export function isDated(kind: RecordKind): kind is DatedKind {
  return "recentDays" in KINDS[kind];
}

export const DATED_KINDS = RECORD_KINDS.filter(isDated);
