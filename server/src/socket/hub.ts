import { CLOSE_CODES, type Role, SECOND_MS } from "@senior-pet-care/core";
import { ACCOUNT_CHANGED, type AccountChange } from "../account/authenticate";
import { sweepDeadlines } from "../calls/deadlines";
import { type CallEvent, onCallEvent } from "../calls/events";
import { markVetsSeen, type Sighting } from "../calls/lobby";
import { markSideSeen } from "../calls/rooms";
import { endLapsedCare } from "../carers/ending";
import type { Context } from "../context";
import { HOUSEHOLDS_CHANGED, onRecordsChanged } from "../records/events";
import { CallFeed } from "./call-feed";
import { Directory } from "./directory";
import { LobbyFeed } from "./lobby-feed";
import { VetSignOuts } from "./sign-outs";

/** A longer gap between ticks means that this process was not listening. */
const LONGEST_GAP_MS = 10 * SECOND_MS;
const RECORD_EVERY_MS = 2 * SECOND_MS;

/** Holds this process's sockets, delivers events to them, and runs the deadlines each tick. */
export class Hub {
  readonly directory = new Directory();
  readonly calls: CallFeed;
  private readonly lobby: LobbyFeed;
  private readonly signOuts: VetSignOuts;
  private readonly subscriptions: (() => void)[];
  private lobbySent = Promise.resolve();
  private stopped = false;
  private listeningSinceMs: number;
  private tickedAtMs: number;

  constructor(
    readonly context: Context,
    /** Unlike `context.now`, it never jumps. */
    readonly monotonicNow: () => number,
    sleep: (ms: number) => Promise<void>,
  ) {
    this.calls = new CallFeed(context, this.directory);
    this.lobby = new LobbyFeed(context, this.directory, sleep);
    this.signOuts = new VetSignOuts(context);
    this.listeningSinceMs = context.now();
    this.tickedAtMs = monotonicNow();
    this.subscriptions = [
      onCallEvent(context, (event) => this.handleEvent(event)),
      context.bus.subscribe<AccountChange>(ACCOUNT_CHANGED, (change) => this.handleAccountChange(change)),
      onRecordsChanged(context, ({ petIds }) => this.calls.recordsChanged(petIds)),
      onRecordsChanged(context, ({ ownerId, carerIds }) => this.tell([ownerId, ...carerIds], "records:changed")),
      context.bus.subscribe<string[]>(HOUSEHOLDS_CHANGED, (userIds) => this.tell(userIds, "households:changed")),
    ];
  }

  refreshLobby(): void {
    if (this.stopped) return;
    this.lobbySent = this.lobby
      .refresh()
      .catch((error: unknown) => this.context.log.warn({ err: error }, "queue not refreshed"));
  }

  /** Records who is there, fires the deadlines, and sends whatever a socket has missed. */
  async tick(): Promise<void> {
    try {
      await this.recordPresence();
      await this.signOuts.sweep();
      if (this.monotonicNow() - this.tickedAtMs > LONGEST_GAP_MS) this.listeningSinceMs = this.context.now();
      await endLapsedCare(this.context);
      await sweepDeadlines(this.context, this.context.now() - this.listeningSinceMs);
      await this.calls.catchUp();
      this.refreshLobby();
      this.tickedAtMs = this.monotonicNow();
    } catch (error) {
      this.context.log.warn({ err: error }, "deadlines not swept");
    }
  }

  /** Resolves once it has stopped using the database. */
  stop(): Promise<void> {
    this.stopped = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    return this.lobbySent;
  }

  private async recordPresence(): Promise<void> {
    const { context, directory } = this;
    const offsetMs = context.now() - this.monotonicNow();
    const vets: Sighting[] = [];
    const sides: Record<Role, Sighting[]> = { owner: [], vet: [] };
    const due = [...new Set([...directory.vets, ...directory.inConsultation])]
      .map((connection) => ({ connection, atMs: connection.heardAtMs + offsetMs }))
      .filter(({ connection, atMs }) => atMs - connection.recordedAtMs >= RECORD_EVERY_MS);
    for (const {
      connection: { user, seat },
      atMs,
    } of due) {
      if (user.role === "vet") vets.push({ id: user.id, atMs });
      if (!seat) continue;
      const present = seat.receiving ? (["owner", "vet"] as const) : [user.role];
      for (const role of present) sides[role].push({ id: seat.consultationId, atMs });
    }
    await markVetsSeen(context, vets);
    await markSideSeen(context, "owner", sides.owner);
    await markSideSeen(context, "vet", sides.vet);
    for (const { connection, atMs } of due) connection.recordedAtMs = atMs;
  }

  private handleEvent(event: CallEvent): void {
    this.calls.handle(event);
    if (event.kind === "presence") this.sendPresence(event.vetId, event.available, true);
    const startsCall = event.kind === "moved" && event.consultation.status === "active";
    if (["moved", "presence", "passed"].includes(event.kind) && !startsCall) this.refreshLobby();
  }

  private tell(userIds: string[], type: "records:changed" | "households:changed"): void {
    for (const connection of userIds.flatMap((id) => this.directory.of(id))) connection.send({ type });
  }

  private handleAccountChange({ userId, signInId, change }: AccountChange): void {
    if (change === "signed-out") this.signOuts.add(userId);
    // The app's next refresh tells it why.
    if (change !== "withdrawn") {
      for (const connection of this.directory.of(userId))
        if (!signInId || connection.user.signInId === signInId)
          this.directory.disconnect(connection, CLOSE_CODES.unauthenticated, "The account has changed");
    } else this.sendPresence(userId, false, false);
    this.refreshLobby();
  }

  private sendPresence(vetId: string, available: boolean, verified: boolean): void {
    for (const connection of this.directory.of(vetId)) {
      connection.forget("queue:update");
      connection.send({ type: "presence", available, verified, lapsed: false });
    }
  }
}
