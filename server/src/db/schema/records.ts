import { SPECIES, type RecordKind } from "@senior-pet-care/core";
import { sql } from "drizzle-orm";
import { bigint, customType, date, doublePrecision, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant } from "./columns";
import { enumCheck, keyOf, reference } from "./constraints";

/** Sorts by bytes, whatever the database's language. */
const byteOrderedText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

const ownerAndVersion = {
  ownerId: uuid("owner_id").notNull(),
  version: bigint("version", { mode: "number" }).notNull(),
};

/** A household's last version, and the size of its records. */
export const ledgers = pgTable(
  "ledgers",
  {
    ownerId: uuid("owner_id").primaryKey(),
    version: bigint("version", { mode: "number" }).notNull().default(0),
    bytes: bigint("bytes", { mode: "number" }).notNull().default(0),
  },
  (table) => [reference(table.ownerId, users.id).onDelete("cascade")],
);

export const records = pgTable(
  "records",
  {
    kind: byteOrderedText("kind").$type<RecordKind>().notNull(),
    key: byteOrderedText("key").notNull(),
    petId: uuid("pet_id"),
    edits: text("edits"),
    ...ownerAndVersion,
  },
  (table) => [
    keyOf(table.kind, table.key),
    reference(table.ownerId, ledgers.ownerId).onDelete("cascade"),
    index("records_by_version").on(table.ownerId, table.version),
    // The key of a record that is read by day starts with its pet and date, and holds a slash. This finds the others.
    index("undated_records")
      .on(table.ownerId, table.kind)
      .where(sql`strpos(${table.key}, '/') = 0`),
  ],
);

export const syncReceipts = pgTable(
  "sync_receipts",
  {
    series: uuid("series").notNull(),
    count: bigint("count", { mode: "number" }).notNull(),
    ...ownerAndVersion,
  },
  (table) => [keyOf(table.ownerId, table.series), reference(table.ownerId, ledgers.ownerId).onDelete("cascade")],
);

/** A copy of each live pet's main fields, for queries to join. It is written with the pet's record. */
export const pets = pgTable(
  "pets",
  {
    id: uuid("id").primaryKey(),
    ownerId: uuid("owner_id").notNull(),
    name: text("name").notNull(),
    species: text("species", { enum: SPECIES }).notNull(),
    birthDate: date("birth_date"),
    estimatedAgeYears: doublePrecision("estimated_age_years"),
    ageEstimatedOn: date("age_estimated_on"),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [
    reference(table.ownerId, ledgers.ownerId).onDelete("cascade"),
    enumCheck(table.species, SPECIES),
    index("pets_by_owner").on(table.ownerId),
  ],
);
