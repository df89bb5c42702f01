import { z } from "zod";
import { entrySchema, petPictureField } from "./entries";
import { dateField, idField, instantField, optional, requiredText, textField, timeZoneField } from "./fields";
import { healthLogSchema, petSchema, SPECIES } from "./records";
import { medicineSummarySchema } from "./reminders";
import { localIdField } from "./signals";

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
  "handed-back",
  "vet-withdrawn",
  "server-fault",
] as const;

/** Signs that need a clinic at once. docs/consultations.md names the source. */
export const URGENT_SIGNS = [
  "breathing",
  "collapse",
  "seizure",
  "bleeding",
  "urine",
  "belly",
  "poison",
  "injury",
] as const;

/** Why no vet can answer a waiting request just now. */
export const STALLS = ["no-vets", "all-passed"] as const;

const urgentSignsField = z.array(z.enum(URGENT_SIGNS, "Choose from the listed signs"));

const noteVersionSchema = z.object({
  vetNote: z.string(),
  followUp: z.string().nullable(),
  followUpOn: dateField.nullable(),
  notedAt: instantField,
});

/** The owner, the pet and all that was written are gone once the owner's account is deleted. */
export const consultationSchema = z.object({
  id: idField,
  petId: idField.nullable(),
  ownerId: idField.nullable(),
  /** Who asked: the owner, or a carer. Null once they have deleted their account. */
  callerId: optional(idField),
  vetId: idField.nullable(),
  mode: z.enum(CALL_MODES),
  reason: z.string().nullable(),
  urgentSigns: urgentSignsField.default([]),
  /** The owner needs the vet to type. */
  needsText: z.boolean().default(false),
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
  followUpOn: optional(dateField),
  notedAt: instantField.nullable(),
  /** What the note said before each correction, oldest first. */
  noteVersions: z.array(noteVersionSchema).default([]),
  /** When the vet said to go to a clinic now. */
  referredAt: optional(instantField),
  handBackReason: optional(z.string()),
  messageCount: z.number().default(0),
  /** As it was at the request. Once the pet is deleted it is null, except in the vet's own reads. */
  petName: z.string().nullable(),
  ownerName: z.string(),
  callerName: z.string().default("Pet owner"),
  /** Null until a vet accepts. */
  vetName: z.string().nullable(),
  vetLicenceNumber: optional(z.string()),
  vetLicenceRegion: optional(z.string()),
});

export const consultRequestBody = z.object({
  id: idField.nullish(),
  petId: idField,
  mode: z.enum(CALL_MODES, "Choose voice or video"),
  reason: textField(500).default(""),
  urgentSigns: urgentSignsField.overwrite((signs) => URGENT_SIGNS.filter((sign) => signs.includes(sign))).optional(),
  needsText: z.boolean().optional(),
  /** An earlier consultation about this pet, whose messages and photos the next vet is to see. */
  carryOverFrom: idField.nullish(),
  /** Tells which 14 days are the owner's last 14. */
  timeZone: timeZoneField.default("UTC"),
});

/** `standbyId` names the connection that the vet already has with the owner. */
export const acceptBody = z.object({ standbyId: localIdField.optional() }).nullish();

/** `at` is when the user hung up or the connection was lost, since the server may hear of it much later. */
export const exitBody = z.object({ at: instantField.optional() }).nullish();

export const consultNoteBody = z.object({
  vetNote: requiredText(2000, "Write a summary"),
  followUp: optional(textField(2000)),
  followUpOn: optional(dateField),
});

export const handBackBody = z.object({ reason: requiredText(300, "Tell the owner why") });

export const consultationsQuery = z.object({
  petId: idField.optional(),
  /** Any part of the pet's name at the time, in either case. */
  petName: textField(40).optional(),
  /** These bound the time of the request. */
  from: instantField.optional(),
  before: instantField.optional(),
  limit: z.coerce.number().int().min(1).optional(),
  /** Only the finished calls that still need their note. */
  unwritten: z.stringbool().default(false),
});

export const queueEntrySchema = z.object({
  id: idField,
  petName: z.string(),
  species: z.enum(SPECIES),
  ageYears: z.number().nullable(),
  age: z.object({ years: z.number(), months: z.number(), estimated: z.boolean() }).nullable(),
  reason: z.string(),
  urgentSigns: urgentSignsField,
  needsText: z.boolean(),
  afterHandBack: z.boolean(),
  mode: z.enum(CALL_MODES),
  requestedAt: instantField,
});

const earlierNoteSchema = consultationSchema.pick({
  id: true,
  requestedAt: true,
  vetName: true,
  vetNote: true,
  followUp: true,
  followUpOn: true,
  referredAt: true,
});

/** Several people's texts are all kept, so together they may be longer than one can be typed. */
const textOfAnyLength = z.string().nullable();

/** What the assigned vet sees of the pet during the call. */
export const petBriefSchema = z.object({
  pet: petSchema.extend({ conditions: textOfAnyLength, carePlan: textOfAnyLength }),
  /** The owner's calendar day. */
  today: dateField,
  logs: z.array(healthLogSchema.extend({ note: textOfAnyLength, medsGiven: z.array(z.string()) })),
  entries: z.array(entrySchema.extend({ note: textOfAnyLength })),
  /** A JPEG in base64. */
  photo: petPictureField.nullable(),
  medications: z.array(medicineSummarySchema),
  earlierNotes: z.array(earlierNoteSchema),
});

export type Consultation = z.output<typeof consultationSchema>;
export type ConsultationStatus = Consultation["status"];
export type EndReason = (typeof END_REASONS)[number];
export type CallMode = Consultation["mode"];
export type ConsultRequest = z.output<typeof consultRequestBody>;
export type ConsultNote = z.output<typeof consultNoteBody>;
export type ConsultationsFilter = Partial<z.output<typeof consultationsQuery>>;
export type UrgentSign = (typeof URGENT_SIGNS)[number];
export type Stall = (typeof STALLS)[number];
export type NoteVersion = z.output<typeof noteVersionSchema>;
export type EarlierNote = z.output<typeof earlierNoteSchema>;
export type QueueEntry = z.output<typeof queueEntrySchema>;
export type PetBrief = z.output<typeof petBriefSchema>;
