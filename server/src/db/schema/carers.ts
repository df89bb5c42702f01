import { ALERT_CHOICES } from "@senior-pet-care/core";
import { isNull } from "drizzle-orm";
import { date, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { signIns, users } from "./accounts";
import { instant } from "./columns";
import { enumCheck, keyOf, reference } from "./constraints";

export const carers = pgTable(
  "carers",
  {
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
  },
  (table) => [
    reference(table.ownerId, users.id).onDelete("cascade"),
    reference(table.carerId, users.id).onDelete("cascade"),
    uniqueIndex("one_invitation_per_address").on(table.email, table.ownerId),
    index("carers_by_owner").on(table.ownerId),
    index("carers_by_carer").on(table.carerId),
    index("carers_by_end").on(table.endsAt).where(isNull(table.endedAt)),
  ],
);

export const alertChoices = pgTable(
  "alert_choices",
  {
    signInId: uuid("sign_in_id").notNull(),
    household: uuid("household").notNull(),
    alerts: text("alerts", { enum: ALERT_CHOICES }).notNull(),
  },
  (table) => [
    keyOf(table.household, table.signInId),
    reference(table.signInId, signIns.id).onDelete("cascade"),
    enumCheck(table.alerts, ALERT_CHOICES),
    index("alert_choices_by_sign_in").on(table.signInId),
  ],
);
