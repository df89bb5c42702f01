import { bigint, boolean, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

/** One row. */
export const service = pgTable("service", {
  /** Made with the database and kept by its backups. It pairs them with a revocation log. */
  id: uuid("id").primaryKey(),
  /** Set by the first production server to start. From then on no local server may use the database. */
  isProduction: boolean("is_production").notNull(),
});

export const revocations = pgTable("revocations", {
  id: uuid("id").primaryKey(),
  kind: text("kind").notNull(),
  subject: text("subject").notNull(),
});

export const auditEvents = pgTable("audit_events", {
  id: bigint("id", { mode: "number" }).generatedAlwaysAsIdentity(),
  at: instant("at").notNull(),
  action: text("action").notNull(),
  userId: uuid("user_id"),
  licence: text("licence"),
  consultationId: uuid("consultation_id"),
});
