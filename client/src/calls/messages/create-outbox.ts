import { type ErrorCode, type Message, Refusal, SECOND_MS } from "@senior-pet-care/core";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Clock } from "@/platform/clock";
import type { MessagesApi } from "./messages-api";
import type { Unsent } from "./thread";

const RETRY_MS = 2 * SECOND_MS;
/** Refusals that say nothing about the message itself. */
const PASSING: ErrorCode[] = ["too-fast", "unauthenticated"];

/** Texts go in order, and so do photos, but a text never waits behind a photo. */
const LANES = ["text", "photo"] as const;
type Lane = (typeof LANES)[number];

export interface OutboxDependencies {
  api: Pick<MessagesApi, "send">;
  clock: Clock;
  /** What the last run of the app left unsent. */
  kept: Unsent[];
  keep(unsent: Unsent[]): void;
  onStored(message: Message, sent: Unsent): void;
}

/** Sends each message until the server has answered for it. */
export interface Outbox {
  readonly store: StoreApi<Unsent[]>;
  /** One that is already here, and was refused, is tried again. */
  add(unsent: Unsent): void;
  remove(matches: (unsent: Unsent) => boolean): void;
  /** The server has this message, however that became known. */
  confirm(message: Message): void;
  /** Gives up the tries under way, which may hang on a dead connection, and tries again now. */
  resend(): void;
  stop(): void;
}

export function createOutbox({ api, clock, kept, keep, onStored }: OutboxDependencies): Outbox {
  const store = createStore<Unsent[]>(() => kept);
  const tries: Partial<Record<Lane, { id: string; abort: AbortController }>> = {};
  let isStopped = false;

  function mark(id: string, state: Partial<Unsent>): void {
    store.setState((all) => all.map((one) => (one.id === id ? { ...one, ...state } : one)), true);
  }

  function replace(all: Unsent[]): void {
    store.setState(all, true);
    keep(all.filter(({ refusal }) => !refusal));
    LANES.forEach(advance);
  }

  function advance(lane: Lane): void {
    const waiting = store.getState().filter((one) => one[lane] !== undefined && !one.refusal);
    if (!isStopped && waiting[0] && !waiting.some(({ id }) => id === tries[lane]?.id)) void attempt(lane, waiting[0]);
  }

  async function attempt(lane: Lane, unsent: Unsent): Promise<void> {
    const { id } = unsent;
    const mine = (tries[lane] = { id, abort: new AbortController() });
    const isCurrent = (): boolean => !isStopped && tries[lane] === mine;
    try {
      const stored = await api.send(unsent, mine.abort.signal, (progress) => mark(id, { progress, isDelayed: false }));
      if (!isStopped) confirm(stored);
    } catch (error) {
      if (!isCurrent()) return;
      if (error instanceof Refusal && !PASSING.includes(error.code)) {
        tries[lane] = undefined;
        mark(id, { refusal: error.message });
        return replace(store.getState());
      }
      mark(id, { progress: 0, isDelayed: true });
      clock.after(RETRY_MS, () => isCurrent() && restart(lane));
    }
  }

  function restart(lane: Lane): void {
    tries[lane]?.abort.abort();
    tries[lane] = undefined;
    advance(lane);
  }

  function remove(matches: (unsent: Unsent) => boolean): void {
    const all = store.getState();
    if (all.some(matches)) replace(all.filter((one) => !matches(one)));
  }

  function confirm(message: Message): void {
    const sent = store.getState().find(({ id }) => id === message.id);
    if (!sent) return;
    onStored(message, sent);
    remove((one) => one === sent);
  }

  LANES.forEach(advance);
  return {
    store,
    add({ id, consultationId, text, photo }) {
      for (const lane of LANES) if (tries[lane]?.id === id) tries[lane] = undefined;
      replace([...store.getState().filter((one) => one.id !== id), { id, consultationId, text, photo }]);
    },
    remove,
    confirm,
    resend: () => LANES.forEach(restart),
    stop() {
      isStopped = true;
      LANES.forEach(restart);
    },
  };
}
