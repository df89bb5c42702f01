import {
  CALL_MODES,
  CONSULTATION_STATUSES,
  END_REASONS,
  LIVE_STATUSES,
  OPEN_STATUSES,
  type NoteVersion,
  type CallChoices,
  URGENT_SIGNS,
} from "@senior-pet-care/core";
import { boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant } from "./columns";
import { enumCheck, isAmong, reference } from "./constraints";

export const consultations = pgTable(
  "consultations",
  {
    id: uuid("id").primaryKey(),
    petId: uuid("pet_id"),
    ownerId: uuid("owner_id"),
    /** Who asked: the owner, or a carer. */
    callerId: uuid("caller_id"),
    vetId: uuid("vet_id"),
    mode: text("mode", { enum: CALL_MODES }).notNull(),
    reason: text("reason"),
    urgentSigns: text("urgent_signs", { enum: URGENT_SIGNS }).array().notNull().default([]),
    needsText: boolean("needs_text").notNull().default(false),
    /** The name and the licence are as they were at the time of the call. */
    petName: text("pet_name"),
    vetLicenceNumber: text("licence_number"),
    vetLicenceRegion: text("licence_region"),
    /** These four place a waiting request in the queue. The source is a keyed hash of its address, dropped after. */
    afterHandBack: boolean("after_hand_back").notNull().default(false),
    sourceHash: text("source_hash"),
    turn: integer("turn").notNull().default(0),
    passedBy: uuid("passed_by").array().notNull().default([]),
    status: text("status", { enum: CONSULTATION_STATUSES }).notNull(),
    roomName: text("room_name").notNull(),
    /** The owner's, kept only while the consultation is open. */
    timeZone: text("time_zone"),
    requestedAt: instant("requested_at").notNull(),
    acceptedAt: instant("accepted_at"),
    startedAt: instant("started_at"),
    endedAt: instant("ended_at"),
    endReason: text("end_reason", { enum: END_REASONS }),
    /** A side has reported that the other's media arrives. */
    mediaConnected: boolean("media_connected").notNull().default(false),
    deadlineAt: instant("deadline_at"),
    vetNote: text("vet_note"),
    followUp: text("follow_up"),
    followUpOn: date("follow_up_on"),
    notedAt: instant("noted_at"),
    noteVersions: jsonb("note_versions").$type<NoteVersion[]>().notNull().default([]),
    referredAt: instant("referred_at"),
    handBackReason: text("hand_back_reason"),
    messageCount: integer("message_count").notNull().default(0),
    /** How each side left its microphone and camera, if it changed them. Kept while the consultation is open. */
    ownerChoices: jsonb("owner_choices").$type<CallChoices>(),
    vetChoices: jsonb("vet_choices").$type<CallChoices>(),
    /** Which run of the app holds each side's place in the room. */
    ownerSeat: text("owner_seat"),
    vetSeat: text("vet_seat"),
    ownerSeenAt: instant("owner_seen_at"),
    vetSeenAt: instant("vet_seen_at"),
  },
  (table) => [
    // The pet has no reference, since the history outlives it.
    reference(table.ownerId, users.id).onDelete("set null"),
    reference(table.callerId, users.id).onDelete("set null"),
    reference(table.vetId, users.id).onDelete("set null"),
    enumCheck(table.mode, CALL_MODES),
    enumCheck(table.status, CONSULTATION_STATUSES),
    uniqueIndex("one_open_request_per_caller").on(table.callerId).where(isAmong(table.status, OPEN_STATUSES)),
    uniqueIndex("one_open_request_per_pet").on(table.petId, table.ownerId).where(isAmong(table.status, OPEN_STATUSES)),
    uniqueIndex("one_call_per_vet").on(table.vetId).where(isAmong(table.status, LIVE_STATUSES)),
    index("open_consultations").on(table.status, table.requestedAt).where(isAmong(table.status, OPEN_STATUSES)),
    index("consultations_by_owner").on(table.ownerId, table.requestedAt),
    index("consultations_by_caller").on(table.callerId, table.requestedAt),
    index("consultations_by_vet").on(table.vetId, table.requestedAt),
  ],
);
