import { REMINDER_TYPES, REPEAT_KINDS, SPECIES } from "@senior-pet-care/core";
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "./columns";

const ownerAndVersion = {
  ownerId: uuid("owner_id").notNull(),
  version: bigint("version", { mode: "number" }).notNull(),
};

const syncColumns = {
  updatedAt: instant("updated_at").notNull(),
  ...ownerAndVersion,
  /** Stamps from the future that this row has already taken, so that sending one again changes nothing. */
  clampedStamps: text("clamped_stamps").array(),
};

export const ledgers = pgTable("ledgers", { ...ownerAndVersion, rowCount: integer("row_count").notNull() });

export const pets = pgTable("pets", {
  id: uuid("id").primaryKey(),
  name: text("name").notNull(),
  species: text("species", { enum: SPECIES }).notNull(),
  breed: text("breed"),
  birthDate: date("birth_date"),
  estimatedAgeYears: doublePrecision("estimated_age_years"),
  ageEstimatedOn: date("age_estimated_on"),
  weightKg: doublePrecision("weight_kg"),
  conditions: text("conditions"),
  carePlan: text("care_plan"),
  createdAt: instant("created_at").notNull(),
  ...syncColumns,
});

export const reminders = pgTable("reminders", {
  id: uuid("id").primaryKey(),
  petId: uuid("pet_id").notNull(),
  type: text("type", { enum: REMINDER_TYPES }).notNull(),
  title: text("title").notNull(),
  dose: text("dose"),
  time: text("time").notNull(),
  repeat: text("repeat", { enum: REPEAT_KINDS }).notNull(),
  weekdays: integer("weekdays").array(),
  intervalDays: integer("interval_days"),
  startDate: date("start_date").notNull(),
  endDate: date("end_date"),
  timeZone: text("time_zone"),
  leadMinutes: integer("lead_minutes").$type<60 | 1440>(),
  enabled: boolean("enabled").notNull(),
  ...syncColumns,
});

export const healthLogs = pgTable("health_logs", {
  id: uuid("id").notNull(),
  petId: uuid("pet_id").notNull(),
  date: date("date").notNull(),
  appetite: smallint("appetite").notNull(),
  mobility: smallint("mobility").notNull(),
  mood: smallint("mood").notNull(),
  medsGiven: jsonb("meds_given").$type<string[]>().notNull(),
  weightKg: doublePrecision("weight_kg"),
  note: text("note"),
  ...syncColumns,
});

export const doseRecords = pgTable("dose_records", {
  reminderId: uuid("reminder_id").notNull(),
  petId: uuid("pet_id").notNull(),
  date: date("date").notNull(),
  status: text("status", { enum: ["given", "skipped", "unrecorded"] }).notNull(),
  at: instant("at"),
  label: text("label").notNull(),
  ...syncColumns,
});

export const tombstones = pgTable("tombstones", {
  kind: text("kind", { enum: ["pets", "reminders"] }).notNull(),
  id: uuid("id").notNull(),
  ...ownerAndVersion,
});
