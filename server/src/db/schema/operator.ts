import { sql } from "drizzle-orm";
import { bigint, boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant } from "./columns";
import { reference } from "./constraints";
import { consultations } from "./consultations";

/** One row. */
export const service = pgTable(
  "service",
  {
    /** Made with the database and kept by its backups. It pairs them with a revocation log. */
    id: uuid("id").primaryKey().defaultRandom(),
    /** Set by the first production server to start. From then on no local server may use the database. */
    isProduction: boolean("is_production").notNull().default(false),
  },
  () => [uniqueIndex("one_service").on(sql`(true)`)],
);

export const revocations = pgTable("revocations", {
  id: uuid("id").primaryKey().defaultRandom(),
  kind: text("kind").notNull(),
  subject: text("subject").notNull(),
});

export const auditEvents = pgTable(
  "audit_events",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant("at").notNull(),
    action: text("action").notNull(),
    userId: uuid("user_id"),
    licence: text("licence"),
    consultationId: uuid("consultation_id").unique("audit_events_consultation_id_key"),
  },
  (table) => [
    reference(table.userId, users.id).onDelete("set null"),
    reference(table.consultationId, consultations.id).onDelete("set null"),
    index("audit_events_by_user").on(table.userId),
  ],
);
