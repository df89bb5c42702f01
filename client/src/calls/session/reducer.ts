import {
  type Consultation,
  endReasonFor,
  type Exit,
  hangUpExit,
  isEarlierStatus,
  isOpen,
  type Role,
  TRANSITIONS,
} from "@senior-pet-care/core";
import type { MediaChoices } from "@/platform/calls/media-types";
import { callId, IDLE, isEngaged } from "../call-state";
import type { Absence, CallState } from "../call-types";
import type { RoomGrant } from "../connection/room";
import { wasCutShort } from "../wording";
import type { Departure } from "./call-memory";

export interface SessionState {
  role: Role;
  call: CallState;
  /** The latest room token, which can come before the news of its call or after it. */
  grant: RoomGrant | null;
  /** The Call screen is in front of the user. */
  watching: boolean;
  /** Rejoin takes the call from any other device, but only once the microphone has opened here. */
  rejoin: "opening" | "ready" | null;
  /** Consultations that are over for this app: how the user left each, until the server confirms that it is finished. */
  closed: Record<string, Departure | "finished">;
  /** The one that the app was in when it last ran. It may have ended since. */
  unseenId: string | null;
}

export type SessionEvent =
  | { type: "start"; id: string; choices: MediaChoices }
  /** With `mayExist`, the request got no verdict, and nobody would be waiting on it. */
  | { type: "start-failed"; id: string; mayExist: boolean }
  | { type: "join"; choices: MediaChoices }
  | { type: "devices-opened" }
  | { type: "step-out"; id: string; why: Absence }
  /** Without `exit`, it is a hang-up. */
  | { type: "leave"; exit?: Exit | "expire"; at: string; neverConnected: boolean }
  | { type: "dismiss" }
  | { type: "watching"; watching: boolean }
  | { type: "news"; consultation: Consultation }
  | { type: "granted"; grant: RoomGrant }
  /** The server says that this user has no open consultation. */
  | { type: "nothing-open" };

export type Effect =
  | { type: "release"; sayBye: boolean }
  | { type: "acquire"; id: string; choices: MediaChoices }
  | { type: "wait"; consultation: Consultation }
  | { type: "connect"; consultation: Consultation; grant: RoomGrant; takeOver: boolean }
  | { type: "send-exit"; id: string; departure: Departure }
  | { type: "fetch"; id: string }
  | { type: "remember"; id: string | null };

export interface Step {
  state: SessionState;
  effects: Effect[];
}

export function initialState(role: Role, closed: SessionState["closed"], unseenId: string | null): SessionState {
  return { role, call: IDLE, grant: null, watching: false, rejoin: null, closed, unseenId };
}

const to = (state: SessionState, change: Partial<SessionState> = {}, ...effects: Effect[]): Step => ({
  state: { ...state, ...change },
  effects,
});

function engagedIn(consultation: Consultation): CallState {
  return { phase: consultation.status === "requested" ? "waiting" : "live", consultation };
}

function callAfterNews({ call, role, watching, unseenId }: SessionState, consultation: Consultation): CallState {
  const open = isOpen(consultation.status);
  if (call.phase === "idle" || callId(call) !== consultation.id) {
    // A user has one open consultation at most, so news of another means that ours is over.
    if (open) return { phase: "joinable", consultation, why: "away" };
    return consultation.id === unseenId && wasCutShort(consultation) ? { phase: "over", consultation } : call;
  }
  if (call.phase !== "starting" && isEarlierStatus(consultation.status, call.consultation.status)) return call;
  if (!open) return { phase: "over", consultation };
  if (call.phase === "joinable") {
    const justAccepted = call.consultation.status === "requested" && consultation.status === "accepted";
    return { phase: "joinable", consultation, why: justAccepted ? "vet-ready" : call.why };
  }
  const wouldSurprise = role === "owner" && !watching && call.phase !== "live" && consultation.status !== "requested";
  return wouldSurprise ? { phase: "joinable", consultation, why: "vet-ready" } : engagedIn(consultation);
}

function afterNews(state: SessionState, consultation: Consultation): Step {
  const { id } = consultation;
  const closed = state.closed[id];
  const call = callAfterNews(state, consultation);
  if (!isOpen(consultation.status)) {
    const unseenId = state.unseenId === id ? null : state.unseenId;
    return to(state, { call, unseenId, closed: { ...state.closed, [id]: "finished" } });
  }
  if (!closed) return to(state, { call });
  // Late news, or a request or an accept that reached the server after the user had left.
  return closed === "finished" ? to(state) : to(state, {}, { type: "send-exit", id, departure: closed });
}

function depart(state: SessionState, call: CallState, id: string, departure: Departure): Step {
  return to(state, { call, closed: { ...state.closed, [id]: departure } }, { type: "send-exit", id, departure });
}

function afterLeaving(state: SessionState, event: Extract<SessionEvent, { type: "leave" }>): Step {
  const { call, role } = state;
  if (call.phase === "idle" || call.phase === "over") return to(state);
  const statusWhileStarting = role === "owner" ? "requested" : "accepted";
  const exit = event.exit ?? hangUpExit(call.phase === "starting" ? statusWhileStarting : call.consultation.status);
  const departure = { exit: exit === "expire" ? "cancel" : exit, at: event.at };
  if (call.phase === "starting") return depart(state, IDLE, call.id, departure);

  const { to: status, reason } = TRANSITIONS[exit];
  const endReason = endReasonFor(reason, call.consultation.startedAt !== null && !event.neverConnected);
  const consultation = { ...call.consultation, status, endReason, endedAt: event.at, deadlineAt: null };
  return depart(state, { phase: "over", consultation }, consultation.id, departure);
}

function afterEvent(state: SessionState, event: SessionEvent): Step {
  const { call } = state;
  switch (event.type) {
    case "start": {
      if (call.phase !== "idle" && call.phase !== "over") return to(state);
      // A vet may accept a request that they gave up on before the server had answered.
      const { [event.id]: _left, ...closed } = state.closed;
      const { id, choices } = event;
      return to(state, { call: { phase: "starting", id }, closed, rejoin: null }, { type: "acquire", id, choices });
    }
    case "start-failed":
      if (call.phase !== "starting" || call.id !== event.id) return to(state);
      return event.mayExist ? depart(state, IDLE, call.id, { exit: "cancel" }) : to(state, { call: IDLE });
    case "join": {
      if (call.phase !== "joinable") return to(state);
      const acquire: Effect = { type: "acquire", id: call.consultation.id, choices: event.choices };
      return to(state, { call: engagedIn(call.consultation), rejoin: "opening" }, acquire);
    }
    case "devices-opened":
      return to(state, { rejoin: state.rejoin && "ready" });
    case "step-out":
      if ((call.phase !== "live" && call.phase !== "waiting") || call.consultation.id !== event.id) return to(state);
      return to(state, { call: { phase: "joinable", consultation: call.consultation, why: event.why } });
    case "leave":
      return afterLeaving(state, event);
    case "dismiss":
      return to(state, { call: call.phase === "over" ? IDLE : call });
    case "watching":
      return to(state, { watching: event.watching });
    case "news":
      return afterNews(state, event.consultation);
    case "granted":
      return to(state, { grant: event.grant });
    case "nothing-open": {
      const id = "consultation" in call && isOpen(call.consultation.status) ? call.consultation.id : state.unseenId;
      return id ? to(state, {}, { type: "fetch", id }) : to(state);
    }
  }
}

const engagedId = ({ call }: SessionState): string | null => (isEngaged(call) ? callId(call) : null);
const rememberedId = ({ call, unseenId }: SessionState): string | null => callId(call) ?? unseenId;

/** Every decision of the session. The effects are to be run in order. */
export function reduce(before: SessionState, event: SessionEvent): Step {
  const step = afterEvent(before, event);
  const state = step.state.call.phase === "idle" ? step.state : { ...step.state, unseenId: null };
  const { call, grant, rejoin } = state;
  const effects = [...step.effects];

  if (engagedId(before) !== null && engagedId(before) !== engagedId(state)) {
    const sayBye = effects.some((effect) => effect.type === "send-exit" && effect.departure.exit === "end");
    effects.unshift({ type: "release", sayBye });
  }
  if (call.phase === "waiting" && before.call.phase !== "waiting") {
    effects.push({ type: "wait", consultation: call.consultation });
  }
  if (call.phase === "live" && grant?.consultationId === call.consultation.id && rejoin !== "opening") {
    effects.push({ type: "connect", consultation: call.consultation, grant, takeOver: rejoin === "ready" });
  }
  if (rememberedId(state) !== rememberedId(before)) effects.push({ type: "remember", id: rememberedId(state) });
  return { state, effects };
}
