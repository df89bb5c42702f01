import { type Message, SECOND_MS, type ServerFrame } from "@senior-pet-care/core";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createOutbox, type Outbox, type OutboxDependencies } from "./create-outbox";
import type { MessagesApi } from "./messages-api";
import { completeUpTo, EMPTY_THREAD, type MessageContent, type Thread, withMessages } from "./thread";

/** The socket brings each message at once. Asking as well covers a socket that is down, or an event that was lost. */
const POLL_MS = 5 * SECOND_MS;

export interface MessengerDependencies extends Omit<OutboxDependencies, "api"> {
  api: Pick<MessagesApi, "list" | "send">;
  onFrame(listener: (frame: ServerFrame) => void): () => void;
  newUuid(): string;
}

/** A consultation's messages and photos. They go through the server, so they need nothing of the call's own link. */
export interface Messenger {
  /** By consultation, for those that are being watched. */
  readonly threads: StoreApi<Record<string, Thread>>;
  readonly outbox: Pick<Outbox, "store" | "add" | "remove">;
  /** Keeps a thread current until the returned function is called. After its last watcher, nothing of it stays. */
  watch(consultationId: string): () => void;
  send(consultationId: string, content: MessageContent): void;
  setDraft(consultationId: string, draft: string): void;
  markSeen(consultationId: string): void;
  /** Takes in a message that has changed. */
  update(message: Message): void;
  stop(): void;
}

export function createMessenger(dependencies: MessengerDependencies): Messenger {
  const { api, clock } = dependencies;
  const threads = createStore<Record<string, Thread>>(() => ({}));
  const watchers = new Map<string, { count: number; cancelPoll(): void }>();
  const outbox = createOutbox({
    ...dependencies,
    onStored(message, sent) {
      dependencies.onStored(message, sent);
      update(message);
    },
  });

  function change(id: string, changes: (thread: Thread) => Partial<Thread>): void {
    const thread = threads.getState()[id];
    if (thread) threads.setState({ [id]: { ...thread, ...changes(thread) } });
  }

  function update(message: Message): void {
    const id = message.consultationId;
    change(id, ({ messages }) => ({ messages: withMessages(messages, [message]) }));
    readIfBehind(id, message.position);
  }

  function readIfBehind(id: string, count: number): void {
    const thread = threads.getState()[id];
    if (thread && completeUpTo(thread.messages) < count) void read(id);
  }

  async function read(id: string): Promise<void> {
    const watcher = watchers.get(id);
    if (!watcher) return;
    watcher.cancelPoll();
    watcher.cancelPoll = clock.after(POLL_MS, () => void read(id));
    const arrived = await api.list(id, completeUpTo(threads.getState()[id]?.messages ?? [])).catch(() => null);
    if (!arrived) return change(id, ({ reading }) => ({ reading: reading === "done" ? reading : "failed" }));
    change(id, ({ messages }) => ({ messages: withMessages(messages, arrived), reading: "done" }));
    arrived.forEach(outbox.confirm);
  }

  const stopListening = dependencies.onFrame((frame) => {
    if (frame.type === "ready") {
      outbox.resend();
      for (const id of watchers.keys()) void read(id);
    } else if (frame.type === "call:message") {
      outbox.confirm(frame.message);
      update(frame.message);
    } else if ("consultation" in frame) {
      const { id, callerId, messageCount } = frame.consultation;
      if (callerId !== null) return readIfBehind(id, messageCount);
      // Whoever asked has deleted their account.
      change(id, () => ({ ...EMPTY_THREAD, reading: "done" }));
      outbox.remove(({ consultationId }) => consultationId === id);
    }
  });

  return {
    threads,
    outbox,
    update,
    watch(id) {
      const watcher = watchers.get(id) ?? { count: 0, cancelPoll() {} };
      watchers.set(id, watcher);
      if (watcher.count++ === 0) {
        threads.setState({ [id]: EMPTY_THREAD });
        void read(id);
      }
      return () => {
        if (--watcher.count > 0) return;
        watcher.cancelPoll();
        watchers.delete(id);
        threads.setState(({ [id]: _gone, ...others }) => others, true);
        outbox.remove(({ consultationId, refusal }) => consultationId === id && refusal !== undefined);
      };
    },
    send: (consultationId, content) =>
      outbox.add({ ...content, id: content.id ?? dependencies.newUuid(), consultationId }),
    setDraft: (id, draft) => change(id, () => ({ draft })),
    markSeen: (id) => change(id, ({ messages }) => ({ seenUpTo: completeUpTo(messages) })),
    stop() {
      stopListening();
      outbox.stop();
      for (const { cancelPoll } of watchers.values()) cancelPoll();
      watchers.clear();
    },
  };
}
