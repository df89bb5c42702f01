import { ALERT_CHOICES } from "@senior-pet-care/core";
import { date, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

export const carers = pgTable("carers", {
  id: uuid("id").primaryKey(),
  ownerId: uuid("owner_id").notNull(),
  email: text("email"),
  carerId: uuid("carer_id"),
  until: date("last_day"),
  endsAt: instant("ends_at"),
  invitedAt: instant("invited_at").notNull(),
  acceptedAt: instant("accepted_at"),
  endedAt: instant("ended_at"),
  relaysUntil: instant("relays_until"),
});

export const alertChoices = pgTable("alert_choices", {
  signInId: uuid("sign_in_id").notNull(),
  household: uuid("household").notNull(),
  alerts: text("alerts", { enum: ALERT_CHOICES }).notNull(),
});
