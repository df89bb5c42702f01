import {
  type ClientFrame,
  clientFrameSchema,
  CLOSE_CODES,
  Refusal,
  SECOND_MS,
  VET_SILENCE_MS,
} from "@senior-pet-care/core";
import { openConsultationOf } from "../calls/consultations";
import { announce } from "../calls/events";
import { setAvailable, vetReturned } from "../calls/lobby";
import { markSideSeen, takeSeat } from "../calls/rooms";
import { toRefusal } from "../http/errors";
import { onlyVets, unverified } from "../http/guard";
import { parseJson } from "../http/json";
import { FRAME_WINDOW_MS, MAX_FRAMES_PER_WINDOW, MAX_WAITING_FRAMES } from "../limits";
import { Connection, type Line } from "./connection";
import type { Switchboard } from "./switchboard";

/** `beat` is due this often. The first comes at the deadline for `auth`. */
export const BEAT_MS = 5 * SECOND_MS;
/** An owner who is in no consultation is pinged only on some beats. */
const IDLE_PING_AFTER_MS = 20 * SECOND_MS;

type Frame<Type> = Extract<ClientFrame, { type: Type }>;

/** What one socket says, from its `auth` to its end. Frames are handled strictly in order. */
export class Conversation {
  private connection: Connection | null = null;
  private turn = Promise.resolve();
  private waiting = 0;
  private window = { startMs: -Infinity, frames: 0 };
  private over = false;

  constructor(
    private readonly board: Switchboard,
    private readonly line: Line,
  ) {}

  /** Resolves once the frame has been handled. */
  receive(text: string): Promise<void> {
    this.heard();
    const nowMs = this.board.monotonicNow();
    if (nowMs - this.window.startMs > FRAME_WINDOW_MS) this.window = { startMs: nowMs, frames: 0 };
    if (++this.window.frames > MAX_FRAMES_PER_WINDOW || this.waiting >= MAX_WAITING_FRAMES) {
      this.refuse(new Refusal("too-fast", "Too many frames. Slow down."));
    }
    if (this.over) return this.turn;
    this.waiting++;
    return (this.turn = this.turn
      .then(() => (this.over ? undefined : this.handle(parseJson(text))))
      .catch((error: unknown) => this.refuse(error))
      .finally(() => this.waiting--));
  }

  heard(): void {
    if (this.connection) this.connection.heardAtMs = this.board.monotonicNow();
  }

  /** Says what to do with the socket. The server keeps the beat because a phone's timers may be frozen. */
  beat(): "ping" | "rest" | "drop" {
    const { connection, board } = this;
    if (this.over) return "drop";
    if (!connection) {
      if (this.waiting === 0) this.refuse(new Refusal("unauthenticated", "Send auth within 5 seconds."));
      return "rest";
    }
    const silentMs = board.monotonicNow() - connection.heardAtMs;
    if (silentMs > VET_SILENCE_MS) return "drop";
    if (board.context.now() >= connection.expiresAtMs)
      this.refuse(new Refusal("unauthenticated", "The access token has expired."));
    const isEngaged = board.directory.engaged.has(connection);
    if (isEngaged && !this.over) connection.send({ type: "pong", now: board.context.now() });
    return isEngaged || connection.user.role === "vet" || silentMs >= IDLE_PING_AFTER_MS ? "ping" : "rest";
  }

  closed(): void {
    this.over = true;
    if (this.connection) this.board.directory.remove(this.connection);
  }

  private refuse(error: unknown): void {
    if (this.over) return;
    const refusal = toRefusal(error);
    const broke = refusal.code === "internal" || refusal.code === "unavailable";
    if (broke) this.board.context.log.error({ err: error }, "frame failed");
    this.line.send(JSON.stringify({ type: "error", ...refusal.body }));
    // After a frame that could not be handled, a new socket is the app's one sure way back to a known state.
    const signedOut = !this.connection || refusal.code === "unauthenticated" || refusal.code === "account-deleted";
    const code = broke
      ? CLOSE_CODES.unavailable
      : refusal.code === "too-fast"
        ? CLOSE_CODES.tooMany
        : signedOut && CLOSE_CODES.unauthenticated;
    if (!code) return;
    this.closed();
    this.line.close(code, refusal.code);
  }

  private async handle(json: unknown): Promise<void> {
    const frame = clientFrameSchema.parse(json);
    if (frame.type === "auth") return this.authenticate(frame);
    const { connection, board } = this;
    if (!connection) throw new Refusal("unauthenticated", "Send auth first.");
    switch (frame.type) {
      case "ping":
        return connection.send({ type: "pong", now: board.context.now() });
      case "presence":
        return this.setPresence(connection, frame);
      case "vets:watch":
        connection.forget("vets:update");
        board.directory.watchers[frame.on ? "add" : "delete"](connection);
        return frame.on ? board.refreshLobby() : undefined;
      case "room:join":
        return this.join(connection, frame);
      default:
        return this.speakInRoom(connection, frame);
    }
  }

  private async authenticate({ token }: Frame<"auth">): Promise<void> {
    const { context, directory, calls } = this.board;
    const { user, expiresAtMs } = await context.authenticate(token);
    if (this.over) return;
    if (this.connection && this.connection.user.id !== user.id)
      throw new Refusal("unauthenticated", "Open a new socket for another user.");
    if (!this.connection)
      directory.add((this.connection = new Connection(this.line, user, expiresAtMs, this.board.monotonicNow())));
    const { connection } = this;
    connection.expiresAtMs = expiresAtMs;
    // A vet's return is read before the tick can record it.
    connection.recordedAtMs = context.now();
    const [open, presence] = await Promise.all([
      openConsultationOf(context.db, user),
      user.role === "vet" && vetReturned(context, user.id),
    ]);
    if (!directory.has(connection)) return;
    connection.send({ type: "ready", now: context.now(), open });
    if (presence) connection.send({ type: "presence", ...presence });
    if (open) calls.tell(connection, open);
    if (presence || open) this.board.refreshLobby();
  }

  private async setPresence(connection: Connection, { available }: Frame<"presence">): Promise<void> {
    if (connection.user.role !== "vet") throw onlyVets();
    if (await setAvailable(this.board.context, connection.user.id, available)) return;
    connection.send({ type: "presence", available: false, verified: false, lapsed: false });
    throw unverified();
  }

  private async join(connection: Connection, frame: Frame<"room:join">): Promise<void> {
    const { consultationId, otherId } = await takeSeat(this.board.context, connection.user, frame);
    // It may have ended while the seat was being taken.
    const isOver = connection.told?.id === consultationId && !this.board.directory.engaged.has(connection);
    if (isOver) return;
    connection.seat = otherId ? { consultationId, otherId, name: frame.seat, hearing: false } : null;
    connection.send({ type: otherId ? "room:joined" : "room:replaced", consultationId });
  }

  private async speakInRoom(
    connection: Connection,
    frame: Frame<"room:signal" | "room:report" | "room:leave">,
  ): Promise<void> {
    const { seat, user } = connection;
    const { context } = this.board;
    if (!seat) throw new Refusal("forbidden", "Join the room first.");
    const { consultationId } = seat;
    if (frame.type === "room:signal")
      return announce(context, { kind: "signal", consultationId, toUserId: seat.otherId, signal: frame.signal });
    if (frame.type === "room:leave") return void (connection.seat = null);
    const justLost = seat.hearing && !frame.hearing;
    seat.hearing = frame.hearing;
    // The other side's 60 s count from this moment.
    if (justLost)
      await markSideSeen(context, user.role === "vet" ? "owner" : "vet", [{ id: consultationId, atMs: context.now() }]);
  }
}
