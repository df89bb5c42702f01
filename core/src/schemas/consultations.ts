import { z } from "zod";
import { dateField, idField, instantField, optional, requiredText, textField, timeZoneField } from "./fields";
import { healthLogSchema, petSchema, reminderSchema, SPECIES } from "./records";
import { answerSchema } from "./signals";

export const CALL_MODES = ["voice", "video"] as const;
export const CONSULTATION_STATUSES = [
  "requested",
  "accepted",
  "active",
  "ended",
  "cancelled",
  "expired",
  "failed",
] as const;

export const END_REASONS = [
  "hung-up",
  "cancelled",
  "unanswered",
  "connection-lost",
  /** No sound or picture ever arrived. */
  "not-connected",
  "vet-withdrawn",
  "server-fault",
] as const;

/** The owner, pet, reason and note are null once the owner's account is deleted. */
export const consultationSchema = z.object({
  id: idField,
  petId: idField.nullable(),
  ownerId: idField.nullable(),
  vetId: idField.nullable(),
  mode: z.enum(CALL_MODES),
  reason: z.string().nullable(),
  status: z.enum(CONSULTATION_STATUSES),
  roomName: z.string(),
  requestedAt: instantField,
  acceptedAt: instantField.nullable(),
  startedAt: instantField.nullable(),
  /** For a lost connection, the moment it was lost. */
  endedAt: instantField.nullable(),
  /** Null while it is open. */
  endReason: z.enum(END_REASONS).nullable().default(null),
  /** When a `requested` consultation expires, or an `accepted` one fails. */
  deadlineAt: instantField.nullable(),
  vetNote: z.string().nullable(),
  followUp: z.string().nullable(),
  notedAt: instantField.nullable(),
  /** Null once the pet is deleted. */
  petName: z.string().nullable(),
  ownerName: z.string(),
  /** Null until a vet accepts. */
  vetName: z.string().nullable(),
});

export const consultRequestBody = z.object({
  id: idField.nullish(),
  petId: idField,
  mode: z.enum(CALL_MODES, "Choose voice or video"),
  reason: textField(500).default(""),
  /** Tells which 14 days are the owner's last 14. */
  timeZone: timeZoneField.default("UTC"),
});

export const acceptBody = z.object({ answer: answerSchema.optional() }).nullish();

/** `at` is when the user hung up or the connection was lost, since the server may hear of it much later. */
export const exitBody = z.object({ at: instantField.optional() }).nullish();

export const consultNoteBody = z.object({
  vetNote: requiredText(2000, "Write a summary"),
  followUp: optional(textField(2000)),
});

export const consultationsQuery = z.object({
  petId: idField.optional(),
  /** Only the finished calls that still need their note. */
  unwritten: z.stringbool().default(false),
});

export const queueEntrySchema = z.object({
  id: idField,
  petName: z.string(),
  species: z.enum(SPECIES),
  ageYears: z.number().nullable(),
  reason: z.string(),
  mode: z.enum(CALL_MODES),
  requestedAt: instantField,
  /** The round of the offer that waits for an answer, if there is one. */
  offerRound: z.number().nullable(),
});

/** What the assigned vet sees of the pet during the call. */
export const petBriefSchema = z.object({
  pet: petSchema,
  /** The owner's calendar day. */
  today: dateField,
  logs: z.array(healthLogSchema),
  medications: z.array(z.object({ reminder: reminderSchema, lastGivenAt: instantField.nullable() })),
});

export type Consultation = z.output<typeof consultationSchema>;
export type ConsultationStatus = Consultation["status"];
export type EndReason = (typeof END_REASONS)[number];
export type CallMode = Consultation["mode"];
export type ConsultRequest = z.output<typeof consultRequestBody>;
export type ConsultNote = z.output<typeof consultNoteBody>;
export type QueueEntry = z.output<typeof queueEntrySchema>;
export type PetBrief = z.output<typeof petBriefSchema>;
