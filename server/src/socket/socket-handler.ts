import {
  type ClientFrame,
  clientFrameSchema,
  CLOSE_CODES,
  Refusal,
  SECOND_MS,
  VET_SILENCE_MS,
} from "@senior-pet-care/core";
import { choicesFrame, keepChoices } from "../calls/choices";
import { openConsultationOf } from "../calls/consultations";
import { announce } from "../calls/events";
import { setAvailable, vetReturned } from "../calls/lobby";
import { markMediaConnected, markSideSeen, takeSeat } from "../calls/rooms";
import { forwardStandbySignal } from "../calls/standby";
import { toRefusal } from "../http/errors";
import { onlyVets, unverified } from "../http/guard";
import { parseJson } from "../http/json";
import { FRAME_WINDOW_MS, MAX_FRAMES_PER_WINDOW, MAX_WAITING_FRAMES } from "../limits";
import { Connection, type Transport } from "./connection";
import type { Hub } from "./hub";

/** `heartbeat` is due this often. The first comes at the deadline for `auth`. */
export const HEARTBEAT_MS = 5 * SECOND_MS;
/** An owner who is in no consultation is pinged only on some heartbeats. */
const IDLE_PING_AFTER_MS = 20 * SECOND_MS;

type Frame<Type> = Extract<ClientFrame, { type: Type }>;

/** Handles the frames of one socket, strictly in order, from its `auth` until it closes. */
export class SocketHandler {
  private connection: Connection | null = null;
  private queue = Promise.resolve();
  private waiting = 0;
  private window = { startMs: -Infinity, frames: 0 };
  private isClosed = false;

  constructor(
    private readonly hub: Hub,
    private readonly transport: Transport,
  ) {}

  /** Resolves once the frame has been handled. */
  receive(text: string): Promise<void> {
    this.markAlive();
    const nowMs = this.hub.monotonicNow();
    if (nowMs - this.window.startMs > FRAME_WINDOW_MS) this.window = { startMs: nowMs, frames: 0 };
    if (++this.window.frames > MAX_FRAMES_PER_WINDOW || this.waiting >= MAX_WAITING_FRAMES) {
      this.refuse(new Refusal("too-fast", "Too many frames. Slow down."));
    }
    if (this.isClosed) return this.queue;
    this.waiting++;
    return (this.queue = this.queue
      .then(() => (this.isClosed ? undefined : this.handle(parseJson(text))))
      .catch((error: unknown) => this.refuse(error))
      .finally(() => this.waiting--));
  }

  markAlive(): void {
    if (this.connection) this.connection.heardAtMs = this.hub.monotonicNow();
  }

  /** Says what to do with the socket. The server keeps the heartbeat because a phone's timers may be frozen. */
  heartbeat(): "ping" | "wait" | "drop" {
    const { connection, hub } = this;
    if (this.isClosed) return "drop";
    if (!connection) {
      if (this.waiting === 0) this.refuse(new Refusal("unauthenticated", "Send auth within 5 seconds."));
      return "wait";
    }
    const silentMs = hub.monotonicNow() - connection.heardAtMs;
    if (silentMs > VET_SILENCE_MS) return "drop";
    if (hub.context.now() >= connection.expiresAtMs)
      this.refuse(new Refusal("unauthenticated", "The access token has expired."));
    const isInConsultation = hub.directory.inConsultation.has(connection);
    if (isInConsultation && !this.isClosed) connection.send({ type: "pong", now: hub.context.now() });
    return isInConsultation || connection.user.role === "vet" || silentMs >= IDLE_PING_AFTER_MS ? "ping" : "wait";
  }

  closed(): void {
    this.isClosed = true;
    if (this.connection) this.hub.directory.remove(this.connection);
  }

  private refuse(error: unknown): void {
    if (this.isClosed) return;
    const refusal = toRefusal(error);
    const isServerFault = refusal.code === "internal" || refusal.code === "unavailable";
    if (isServerFault) this.hub.context.log.error({ err: error }, "frame failed");
    this.transport.send(JSON.stringify({ type: "error", ...refusal.body }));
    // After a frame that could not be handled, a new socket is the app's one sure way back to a known state.
    const signedOut = !this.connection || refusal.code === "unauthenticated" || refusal.code === "account-deleted";
    const code = isServerFault
      ? CLOSE_CODES.unavailable
      : refusal.code === "too-fast"
        ? CLOSE_CODES.tooMany
        : signedOut && CLOSE_CODES.unauthenticated;
    if (!code) return;
    this.closed();
    this.transport.close(code, refusal.code);
  }

  private async handle(json: unknown): Promise<void> {
    const frame = clientFrameSchema.parse(json);
    if (frame.type === "auth") return this.authenticate(frame);
    const { connection, hub } = this;
    if (!connection) throw new Refusal("unauthenticated", "Send auth first.");
    switch (frame.type) {
      case "ping":
        return connection.send({ type: "pong", now: hub.context.now() });
      case "presence":
        return this.setPresence(connection, frame);
      case "vets:watch":
        connection.forget("vets:update");
        hub.directory.watchers[frame.on ? "add" : "delete"](connection);
        return frame.on ? hub.refreshLobby() : undefined;
      case "room:join":
        return this.join(connection, frame);
      case "standby:signal":
        return forwardStandbySignal(hub.context, connection.user, frame);
      case "call:choices":
        return keepChoices(hub.context, connection.user, frame.consultationId, frame.choices);
      default:
        return this.handleRoomFrame(connection, frame);
    }
  }

  private async authenticate({ token }: Frame<"auth">): Promise<void> {
    const { context, directory, calls } = this.hub;
    const { user, expiresAtMs } = await context.authenticate(token);
    if (this.isClosed) return;
    if (this.connection && this.connection.user.id !== user.id)
      throw new Refusal("unauthenticated", "Open a new socket for another user.");
    if (!this.connection)
      directory.add((this.connection = new Connection(this.transport, user, expiresAtMs, this.hub.monotonicNow())));
    const { connection } = this;
    connection.expiresAtMs = expiresAtMs;
    // A vet's return is read before the tick can record it.
    connection.recordedAtMs = context.now();
    const [open, presence] = await Promise.all([
      openConsultationOf(context.db, user),
      user.role === "vet" && vetReturned(context, user.id),
    ]);
    const choices = open && (await choicesFrame(context, user, open.id));
    if (!directory.has(connection)) return;
    if (choices) connection.send(choices);
    connection.send({ type: "ready", now: context.now(), open });
    if (presence) connection.send({ type: "presence", ...presence });
    if (open) calls.notify(connection, open);
    if (presence || open) this.hub.refreshLobby();
  }

  private async setPresence(connection: Connection, { available }: Frame<"presence">): Promise<void> {
    if (connection.user.role !== "vet") throw onlyVets();
    if (await setAvailable(this.hub.context, connection.user.id, available)) return;
    connection.send({ type: "presence", available: false, verified: false, lapsed: false });
    throw unverified();
  }

  private async join(connection: Connection, frame: Frame<"room:join">): Promise<void> {
    const { consultationId, otherId } = await takeSeat(this.hub.context, connection.user, frame);
    // It may have ended while the seat was being taken.
    const isOver = connection.lastNotified?.id === consultationId && !this.hub.directory.inConsultation.has(connection);
    if (isOver) return;
    connection.seat = otherId ? { consultationId, otherId, name: frame.seat, receiving: false } : null;
    connection.send({ type: otherId ? "room:joined" : "room:replaced", consultationId });
  }

  private async handleRoomFrame(
    connection: Connection,
    frame: Frame<"room:signal" | "room:report" | "room:leave">,
  ): Promise<void> {
    const { seat, user } = connection;
    const { context } = this.hub;
    if (!seat) throw new Refusal("forbidden", "Join the room first.");
    const { consultationId } = seat;
    if (frame.type === "room:signal")
      return announce(context, { kind: "frame", toUserId: seat.otherId, frame: { ...frame, consultationId } });
    if (frame.type === "room:leave") return void (connection.seat = null);
    const justLost = seat.receiving && !frame.receiving;
    seat.receiving = frame.receiving;
    if (frame.receiving) await markMediaConnected(context, consultationId);
    // The other side's 60 s count from this moment.
    if (justLost)
      await markSideSeen(context, user.role === "vet" ? "owner" : "vet", [{ id: consultationId, atMs: context.now() }]);
  }
}
