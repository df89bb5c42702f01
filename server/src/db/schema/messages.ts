import type { Message } from "@senior-pet-care/core";
import { customType, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => "bytea",
  fromDriver: (stored) => Buffer.from(stored),
});

export const messages = pgTable("messages", {
  consultationId: uuid("consultation_id").notNull(),
  id: uuid("id").notNull(),
  position: integer("position").notNull(),
  sender: text("sender", { enum: ["owner", "vet"] }).notNull(),
  sentAt: instant("sent_at").notNull(),
  text: text("text"),
  photo: jsonb("photo_size").$type<Message["photo"]>(),
  jpeg: bytes("jpeg"),
  /** The consultation in which a carried message was first sent. Its row there holds the JPEG. */
  carriedFrom: uuid("carried_from"),
});
