import { z } from "zod";
import { consultationSchema, queueEntrySchema, STALLS } from "./consultations";
import { errorBodySchema } from "./errors";
import { idField } from "./fields";
import { messageSchema } from "./messages";
import { callChoicesSchema, iceConfigSchema, localIdField, signalSchema } from "./signals";

/** Why the server closed a socket. */
export const CLOSE_CODES = { unauthenticated: 4401, tooMany: 4429, unavailable: 1013 } as const;

const tokenField = z.string().max(2048);

/** Connects a waiting owner and a free vet before Accept. The vet's app chooses `standbyId`. */
const standbyFrame = z.object({
  type: z.literal("standby:signal"),
  consultationId: idField,
  standbyId: localIdField,
  signal: signalSchema,
});
/** An app sends it when the user changes them, and the user's other devices get it. */
const choicesFrame = z.object({ type: z.literal("call:choices"), consultationId: idField, choices: callChoicesSchema });

export const clientFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("auth"), token: tokenField }),
  z.object({ type: z.literal("presence"), available: z.boolean() }),
  z.object({ type: z.literal("ping") }),
  /** Starts or stops `vets:update`. */
  z.object({ type: z.literal("vets:watch"), on: z.boolean() }),
  /** `seat` names this run of the app. Only `takeOver` displaces another. */
  z.object({
    type: z.literal("room:join"),
    token: tokenField,
    seat: localIdField,
    takeOver: z.boolean(),
  }),
  z.object({ type: z.literal("room:signal"), signal: signalSchema }),
  /** Whether the other side's media arrives, which the server cannot see. */
  z.object({ type: z.literal("room:report"), receiving: z.boolean() }),
  /** This app is out of the call, without ending it. */
  z.object({ type: z.literal("room:leave") }),
  /** An owner says which vet it is for. */
  standbyFrame.extend({ vetId: idField.optional() }),
  choicesFrame,
]);

const CONSULTATION_EVENTS = [
  "request:waiting",
  "request:accepted",
  "request:expired",
  "call:started",
  "call:ended",
  "call:note",
] as const;

export const serverFrameSchema = z.discriminatedUnion("type", [
  /** The reply to `auth`, with the user's open consultation and the server's clock in epoch milliseconds. */
  z.object({ type: z.literal("ready"), now: z.number(), open: consultationSchema.nullable() }),
  /** The reply to `ping`. Sides of a call also get it unasked, so that they keep going with frozen timers. */
  z.object({ type: z.literal("pong"), now: z.number() }),
  /** `lapsed`: the vet was silent for so long that owners stopped counting them. */
  z.object({ type: z.literal("presence"), available: z.boolean(), verified: z.boolean(), lapsed: z.boolean() }),
  /** Records that this user can read have changed: pull. */
  z.object({ type: z.literal("records:changed") }),
  /** An invitation, or who is in one of this user's households, has changed: list them again. */
  z.object({ type: z.literal("households:changed") }),
  z.object({ type: z.literal("vets:update"), online: z.number(), busy: z.number() }),
  z.object({ type: z.literal("queue:update"), requests: z.array(queueEntrySchema) }),
  z.object({
    type: z.literal("queue:place"),
    consultationId: idField,
    place: z.number(),
    stall: z.enum(STALLS).nullable(),
  }),
  z.object({ type: z.enum(CONSULTATION_EVENTS), consultation: consultationSchema }),
  /** Both sides get each message, their own too. */
  z.object({ type: z.literal("call:message"), message: messageSchema }),
  /** The pet's record has changed during the call, so its vet should read it again. */
  z.object({ type: z.literal("call:record"), consultationId: idField }),
  z.object({
    type: z.literal("room:token"),
    consultationId: idField,
    roomName: z.string(),
    token: z.string(),
    ice: iceConfigSchema,
    /** The connection that the vet named in Accept. */
    standbyId: localIdField.optional(),
  }),
  z.object({ type: z.literal("room:joined"), consultationId: idField }),
  /** Another device has this user's seat. */
  z.object({ type: z.literal("room:replaced"), consultationId: idField }),
  z.object({ type: z.literal("room:signal"), consultationId: idField, signal: signalSchema }),
  standbyFrame.extend({ vetId: idField, ice: iceConfigSchema }),
  choicesFrame,
  errorBodySchema.extend({ type: z.literal("error") }),
]);

export type ClientFrame = z.output<typeof clientFrameSchema>;
export type ServerFrame = z.output<typeof serverFrameSchema>;
export type ConsultationEvent = (typeof CONSULTATION_EVENTS)[number];
