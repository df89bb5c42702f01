import type { Message } from "@senior-pet-care/core";
import { customType, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { enumCheck, keyOf, reference } from "./constraints";
import { consultations } from "./consultations";

const SENDERS = ["owner", "vet"] as const;

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => "bytea",
  fromDriver: (stored) => Buffer.from(stored),
});

export const messages = pgTable(
  "messages",
  {
    consultationId: uuid("consultation_id").notNull(),
    id: uuid("id").notNull(),
    position: integer("position").notNull(),
    sender: text("sender", { enum: SENDERS }).notNull(),
    sentAt: instant("sent_at").notNull(),
    text: text("text"),
    photo: jsonb("photo_size").$type<Message["photo"]>(),
    jpeg: bytes("jpeg"),
    /** The consultation in which a carried message was first sent. Its row there holds the JPEG. */
    carriedFrom: uuid("carried_from"),
  },
  (table) => [
    keyOf(table.consultationId, table.id),
    reference(table.consultationId, consultations.id).onDelete("cascade"),
    enumCheck(table.sender, SENDERS),
    unique("messages_consultation_id_position_key").on(table.consultationId, table.position),
  ],
);
