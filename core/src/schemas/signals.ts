import { z } from "zod";
import { textField } from "./fields";

const sdpField = z
  .string()
  .max(40_000)
  .regex(/^[^\0\p{Surrogate}]*$/u);

/** Offers are numbered by the server's clock, so the newest wins even when it comes from another device. */
const roundField = z.int().nonnegative();

export const candidateSchema = z.object({
  candidate: textField(512),
  sdpMid: textField(32).nullable(),
  sdpMLineIndex: z.int().min(0).max(16).nullable(),
});

export const MAX_CANDIDATES = 40;
const candidateList = z.array(candidateSchema).max(MAX_CANDIDATES);

/** The owner always offers. `link` is the round that opened the connection; a later round restarts its ICE. */
export const offerSchema = z.object({ kind: z.literal("offer"), link: roundField, round: roundField, sdp: sdpField });
export const answerSchema = z.object({ kind: z.literal("answer"), round: roundField, sdp: sdpField });

/** All of a round's candidates so far, so that the latest message makes up for any lost one. */
const candidatesSchema = z.object({
  kind: z.literal("candidates"),
  round: roundField,
  candidates: candidateList,
});

export const peerStatusSchema = z.object({
  kind: z.literal("status"),
  at: roundField,
  muted: z.boolean(),
  /** False too while the OS holds the camera back, or the picture is paused for a weak link. */
  sendingVideo: z.boolean(),
  /** A phone call has taken the microphone. */
  onHold: z.boolean(),
  /** What this side receives is breaking up. */
  poorReception: z.boolean(),
});

/** What the two apps tell each other. Any of it may be lost, late or repeated. */
export const signalSchema = z.discriminatedUnion("kind", [
  offerSchema,
  answerSchema,
  candidatesSchema,
  peerStatusSchema,
  /** The vet receives nothing, and holds the connection `link`, or none. */
  z.object({ kind: z.literal("need-offer"), at: roundField, link: roundField.nullable() }),
  /** Sent directly, so that a hang-up arrives even when the server is down. */
  z.object({ kind: z.literal("bye") }),
]);

export const iceConfigSchema = z.object({
  iceServers: z.array(z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })),
  iceTransportPolicy: z.enum(["all", "relay"]),
});

/** An offer that waits on the server for a vet. Its candidates go only to the one who wins the request. */
export const parkedOfferBody = z.object({ offer: offerSchema, candidates: candidateList });

/** What a side needs to prepare its half of the connection before Accept. The offer holds no address. */
export const callSetupSchema = z.object({ ice: iceConfigSchema, offer: offerSchema.nullable() });

export type Candidate = z.output<typeof candidateSchema>;
export type Offer = z.output<typeof offerSchema>;
export type Answer = z.output<typeof answerSchema>;
export type PeerStatus = z.output<typeof peerStatusSchema>;
export type Signal = z.output<typeof signalSchema>;
export type IceConfig = z.output<typeof iceConfigSchema>;
export type ParkedOffer = z.output<typeof parkedOfferBody>;
export type CallSetup = z.output<typeof callSetupSchema>;
