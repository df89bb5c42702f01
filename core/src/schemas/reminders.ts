import { z } from "zod";
import type { Authorship, Revision } from "./edits";
import { READING_TYPES } from "./entries";
import {
  dateField,
  idField,
  instantField,
  optional,
  requiredText,
  textField,
  timeZoneField,
  wallTimeField,
} from "./fields";

export const REMINDER_TYPES = ["medication", "treatment", "appointment", "reading"] as const;
export const REPEAT_KINDS = ["once", "daily", "weekly", "everyN", "everyNMonths", "asNeeded"] as const;

export const MAX_TIMES = 24;
export const MAX_STEPS = 30;
export const MAX_FOLLOW_UPS = 4;
const MAX_MIN_GAP_HOURS = 168;

export const DAYS_MESSAGE = "Enter a number of days from 1 to 365";
export const MONTHS_MESSAGE = "Enter a number of months from 1 to 36";
const GAP_MESSAGE = `Enter a number of hours, up to ${MAX_MIN_GAP_HOURS}`;
const QUANTITY_MESSAGE = "Enter how much is left";

/** Names one of a reminder's times of day, and stays the same when that time is moved. */
const slotField = z.string().regex(/^[1-9]\d?$/, "Name a time of day by a number from 1 to 99");
export const FIRST_SLOT = "1";

export const amountField = optional(textField(100));

const dateRuleShape = {
  repeat: z.enum(REPEAT_KINDS, "Choose how it repeats"),
  /** 0 is Sunday. */
  weekdays: optional(z.array(z.int().min(0).max(6)).max(7)),
  intervalDays: optional(z.int(DAYS_MESSAGE).min(1, DAYS_MESSAGE).max(365, DAYS_MESSAGE)),
  intervalMonths: optional(z.int(MONTHS_MESSAGE).min(1, MONTHS_MESSAGE).max(36, MONTHS_MESSAGE)),
  /** The least time between two doses that are given as needed. */
  minGapHours: optional(z.number(GAP_MESSAGE).positive(GAP_MESSAGE).max(MAX_MIN_GAP_HOURS, GAP_MESSAGE)),
  startDate: dateField,
  /** Inclusive. */
  endDate: optional(dateField),
};

/** A run of days with one repeat rule, and the amount at each time of day. */
export const stepSchema = z.object({
  ...dateRuleShape,
  doses: z
    .array(z.object({ slot: slotField, amount: amountField }))
    .min(1, "Choose at least one time")
    .max(MAX_TIMES),
});

const regimenSchema = z.array(stepSchema).min(1).max(MAX_STEPS, `Use at most ${MAX_STEPS} steps`);
const timesSchema = z.record(slotField, wallTimeField);

/** A whole course of one medicine or treatment, or an appointment. */
export const reminderSchema = z.object({
  id: idField,
  petId: idField,
  type: z.enum(REMINDER_TYPES, "Choose medication, treatment, appointment or reading"),
  /** What a reminder of the type "reading" asks for. */
  asksFor: optional(z.enum(READING_TYPES, "Choose a reading")),
  title: requiredText(100, "Enter a title"),
  instructions: optional(textField(500)),
  /** Its steps, in order. They are one value, so that two people's edits never mix. */
  regimen: regimenSchema,
  /** The time of day of each slot. A slot that no step uses any more may remain. */
  times: timesSchema.default({}),
  /** The zone whose clocks the times are read on. If null, the device's. */
  timeZone: optional(timeZoneField),
  /** False while it is paused. */
  enabled: z.boolean().default(true),
  /** A deleted reminder is kept, because the days before still had its doses. */
  deleted: z.boolean().default(false),
  /** Set when it is deleted by being joined to another reminder, whose doses its own then count as. */
  joinedTo: optional(z.object({ reminderId: idField, slot: slotField })),
  /** The day on which it was set up, if known. No dose before that counts as missed. */
  addedOn: optional(dateField),
  /** An appointment's extra alert, an hour or a day ahead. */
  leadMinutes: optional(z.literal([60, 1440])),
  /** How many times an unanswered alert comes again. */
  followUps: z.int().min(0).max(MAX_FOLLOW_UPS).default(1),
  ringsWhenSilent: z.boolean().default(false),
  /** The last count. What is left follows from the doses given since. */
  stock: optional(
    z.object({
      quantity: z.number(QUANTITY_MESSAGE).min(0, QUANTITY_MESSAGE).max(1e6, "Check the number: it is too high"),
      /** The unit of the amounts, such as "ml". If null, the stock is counted in doses. */
      unit: optional(textField(100)),
      countedAt: instantField,
    }),
  ),
  updatedAt: instantField,
});

/** One act of giving or skipping. It keeps the dose as it stood then, so no later edit of the reminder changes it. */
export const doseRecordSchema = z.object({
  id: idField,
  petId: idField,
  /** The planned date, or the day on which an unplanned dose was given. */
  date: dateField,
  reminderId: idField,
  /** Null for a dose that was not planned, such as one given as needed. */
  slot: optional(slotField),
  status: z.enum(["given", "skipped"]),
  /** When it was given or skipped. Null if nobody has said. */
  at: optional(instantField),
  title: requiredText(250, "Enter the medication"),
  amount: optional(textField(250)),
  /** The planned time, on the clocks of `timeZone`. */
  time: optional(wallTimeField),
  timeZone: optional(timeZoneField),
  reason: optional(textField(500)),
  /** For a reminder that asks for a reading, the entry that answered it. Nothing was given. */
  entryId: optional(idField),
  updatedAt: instantField,
});

/** One time of one step of a reminder, as `GET` and `PUT /reminders` take it. */
export const flatReminderSchema = reminderSchema
  .pick({
    id: true,
    petId: true,
    type: true,
    title: true,
    timeZone: true,
    leadMinutes: true,
    enabled: true,
    updatedAt: true,
  })
  .extend({ ...dateRuleShape, dose: amountField, time: wallTimeField });

const DOSE_STATES = ["later", "due", "missed", "given", "twice", "skipped", "paused", "untracked"] as const;

/** A medicine over a range of days, for a vet. It names nobody. */
export const medicineSummarySchema = reminderSchema
  .pick({
    id: true,
    title: true,
    instructions: true,
    regimen: true,
    times: true,
    timeZone: true,
    enabled: true,
    deleted: true,
  })
  .extend({
    lastGiven: z.object({ at: instantField, isTimeKnown: z.boolean() }).nullable(),
    doses: z.array(
      z.object({
        day: dateField,
        time: wallTimeField.nullable(),
        amount: z.string().nullable(),
        /** False if another amount was given than was planned, or none was planned. */
        isAsPlanned: z.boolean(),
        state: z.enum(DOSE_STATES),
        reason: z.string().nullable(),
      }),
    ),
    changes: z.array(z.object({ day: dateField, text: z.string() })),
  });

export type Step = z.output<typeof stepSchema>;
export type Regimen = Step[];
export type ReminderFields = Omit<z.output<typeof reminderSchema>, "updatedAt">;

/** The fields that decide what was due on a day, and so keep every value that they have had. */
export const COURSE_FIELDS = ["title", "regimen", "times", "timeZone", "enabled", "deleted"] as const;
export type Course = Pick<ReminderFields, (typeof COURSE_FIELDS)[number]>;

export type Reminder = ReminderFields &
  Authorship & {
    /** Not stored with it. Nothing is due from this day on. */
    petDiedOn?: string | null;
    history: { [Field in keyof Course]: Revision<Course[Field]>[] };
  };
export type DoseRecord = z.output<typeof doseRecordSchema> & Authorship;
export type FlatReminder = z.output<typeof flatReminderSchema>;
export type MedicineSummary = z.output<typeof medicineSummarySchema>;
export type DoseState = (typeof DOSE_STATES)[number];

/** Whether the pet is given something. An appointment and a reading are only done. */
export function isMedicine({ type }: Pick<Reminder, "type">): boolean {
  return type === "medication" || type === "treatment";
}
