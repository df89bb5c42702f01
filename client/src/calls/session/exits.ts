import {
  type Consultation,
  type Exit,
  hangUpExit,
  isOpen,
  nextStatus,
  isRefusal,
  SECOND_MS,
} from "@senior-pet-care/core";
import type { Clock } from "@/platform/clock";
import type { CallMemory } from "./call-memory";
import type { ConsultationsApi } from "../consultations-api";

const RETRY_MS = 3 * SECOND_MS;

/** Tells the server that this user is out of a consultation, however long that takes. */
export interface Exits {
  add(id: string, exit: Exit): void;
  /** The user wants this consultation after all. */
  withdraw(id: string): void;
  /** True when the user has left this one. If it is still open, such as by a create that arrived late, it is left again. */
  covers(consultation: Consultation): boolean;
  /** Rejects if the server could not be told. */
  deliver(): Promise<void>;
  retry(): void;
  stop(): void;
}

interface ExitDependencies {
  api: ConsultationsApi;
  memory: CallMemory;
  clock: Clock;
  onFinished(consultation: Consultation): void;
}

export function createExits({ api, memory, clock, onFinished }: ExitDependencies): Exits {
  const left = new Map(Object.entries(memory.exits()));
  /** The server is known to hold these, so "not found" can only be a reply from before it did. */
  const known = new Set<string>();
  let cancelRetry = (): void => undefined;
  let stopped = false;

  const fitting = (exit: Exit, { status }: Consultation): Exit =>
    nextStatus(status, exit) ? exit : hangUpExit(status);

  async function tell(id: string, exit: Exit): Promise<Consultation> {
    try {
      return await api.exit(id, exit);
    } catch (error) {
      if (!isRefusal(error, "too-late")) throw error;
      const current = await api.get(id);
      return isOpen(current.status) ? api.exit(id, fitting(exit, current)) : current;
    }
  }

  async function deliverOne([id, exit]: [string, Exit]): Promise<void> {
    const finished = await tell(id, exit).catch((error: unknown) => {
      if (isRefusal(error, "not-found", "forbidden")) return null;
      throw error;
    });
    if (finished) left.delete(id);
    if (finished || !known.has(id)) memory.keepExit(id, null);
    if (finished) onFinished(finished);
  }

  async function deliver(): Promise<void> {
    await Promise.all(Object.entries(memory.exits()).map(deliverOne));
  }

  function retry(): void {
    cancelRetry();
    if (stopped || Object.keys(memory.exits()).length === 0) return;
    // The timer runs meanwhile, since a request on a dead connection hangs for much longer.
    cancelRetry = clock.after(RETRY_MS, retry);
    void Promise.allSettled([deliver()]);
  }

  function add(id: string, exit: Exit): void {
    left.set(id, exit);
    memory.keepExit(id, exit);
    retry();
  }

  return {
    add,
    withdraw(id) {
      if (left.delete(id)) memory.keepExit(id, null);
    },
    covers(consultation) {
      const exit = left.get(consultation.id);
      if (!exit || !isOpen(consultation.status)) return false;
      known.add(consultation.id);
      add(consultation.id, fitting(exit, consultation));
      return true;
    },
    deliver,
    retry,
    stop() {
      stopped = true;
      cancelRetry();
    },
  };
}
