import { z } from "zod";
import { textField } from "./fields";

const sdpField = z
  .string()
  .max(40_000)
  .regex(/^[^\0\p{Surrogate}]*$/u);

/** Offers are numbered by the server's clock, so the newest wins even when it comes from another device. */
const roundField = z.int().nonnegative();

const candidateSchema = z.object({
  candidate: textField(512),
  sdpMid: textField(32).nullable(),
  sdpMLineIndex: z.int().min(0).max(16).nullable(),
});

export const MAX_CANDIDATES = 40;

/** The owner always offers. `connection` is the round that opened it; a later round restarts its ICE. */
const offerSchema = z.object({ kind: z.literal("offer"), connection: roundField, round: roundField, sdp: sdpField });
const answerSchema = z.object({ kind: z.literal("answer"), round: roundField, sdp: sdpField });

/** All of a round's candidates so far, so that the latest message makes up for any lost one. */
const candidatesSchema = z.object({
  kind: z.literal("candidates"),
  round: roundField,
  candidates: z.array(candidateSchema).max(MAX_CANDIDATES),
});

export const peerStatusSchema = z.object({
  kind: z.literal("status"),
  at: roundField,
  muted: z.boolean(),
  /** False too while the OS holds the camera back, or the picture is paused for a weak link. */
  sendingVideo: z.boolean(),
  /** The camera is wanted, and gives no picture. */
  cameraUnavailable: z.boolean(),
  /** A phone call has taken the microphone. */
  onHold: z.boolean(),
  /** What this side receives is breaking up. */
  poorReception: z.boolean(),
  /** What this side plays has gaps, which longer packets of sound would bridge. */
  choppySound: z.boolean().optional(),
});

/** What the two apps tell each other. Any of it may be lost, late or repeated. */
export const signalSchema = z.discriminatedUnion("kind", [
  offerSchema,
  answerSchema,
  candidatesSchema,
  peerStatusSchema,
  /** The vet receives nothing, and holds this connection, or none. */
  z.object({ kind: z.literal("need-offer"), at: roundField, connection: roundField.nullable() }),
  /** A hang-up on the data channel, which arrives even when the server is down. It also closes a standby connection. */
  z.object({ kind: z.literal("bye") }),
]);

export const iceConfigSchema = z.object({
  iceServers: z.array(z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })),
  iceTransportPolicy: z.enum(["all", "relay"]),
});

/** An id that an app makes up for itself. */
export const localIdField = z.string().regex(/^[\w-]{1,64}$/);

/** How a user left their microphone and camera, and when, on the server's clock. */
export const callChoicesSchema = z.object({ muted: z.boolean(), cameraOn: z.boolean(), at: roundField });

export type Candidate = z.output<typeof candidateSchema>;
export type Offer = z.output<typeof offerSchema>;
export type Answer = z.output<typeof answerSchema>;
export type PeerStatus = z.output<typeof peerStatusSchema>;
export type Signal = z.output<typeof signalSchema>;
export type IceConfig = z.output<typeof iceConfigSchema>;
export type CallChoices = z.output<typeof callChoicesSchema>;
