import { SPECIES, type RecordKind } from "@senior-pet-care/core";
import { bigint, date, doublePrecision, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

const ownerAndVersion = {
  ownerId: uuid("owner_id").notNull(),
  version: bigint("version", { mode: "number" }).notNull(),
};

/** A household's last version, and the size of its records. */
export const ledgers = pgTable("ledgers", { ...ownerAndVersion, bytes: bigint("bytes", { mode: "number" }).notNull() });

export const records = pgTable("records", {
  kind: text("kind").$type<RecordKind>().notNull(),
  key: text("key").notNull(),
  petId: uuid("pet_id"),
  edits: text("edits"),
  ...ownerAndVersion,
});

export const syncReceipts = pgTable("sync_receipts", {
  series: uuid("series").notNull(),
  count: bigint("count", { mode: "number" }).notNull(),
  ...ownerAndVersion,
});

/** A copy of each live pet's main fields, for queries to join. It is written with the pet's record. */
export const pets = pgTable("pets", {
  id: uuid("id").primaryKey(),
  ownerId: uuid("owner_id").notNull(),
  name: text("name").notNull(),
  species: text("species", { enum: SPECIES }).notNull(),
  birthDate: date("birth_date"),
  estimatedAgeYears: doublePrecision("estimated_age_years"),
  ageEstimatedOn: date("age_estimated_on"),
  createdAt: instant("created_at").notNull(),
});
