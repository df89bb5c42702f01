import { type Consultation, hangUpExit, isOpen, isRefusal, SECOND_MS } from "@senior-pet-care/core";
import type { Clock } from "@/platform/clock";
import type { Log } from "../connection/connection-log";
import type { ConsultationsApi } from "../consultations-api";
import type { CallMemory, Departure } from "./call-memory";

const RETRY_MS = 3 * SECOND_MS;

/** Tells the server that this user is out of a consultation, however long that takes. */
export interface ExitOutbox {
  add(id: string, departure: Departure): void;
  /** Rejects if the server could not be told. */
  deliver(): Promise<void>;
  retry(): void;
  stop(): void;
}

interface ExitDependencies {
  api: ConsultationsApi;
  memory: CallMemory;
  clock: Clock;
  log: Log;
}

export function createExitOutbox(
  { api, memory, clock, log }: ExitDependencies,
  onFinished: (consultation: Consultation) => void,
): ExitOutbox {
  let cancelRetry = (): void => undefined;
  let isStopped = false;

  /** Null if the server knows of no such consultation of this user's. */
  async function send(id: string, { exit, at }: Departure): Promise<Consultation | null> {
    try {
      return await api.exit(id, exit, at);
    } catch (error) {
      if (isRefusal(error, "not-found", "forbidden")) return null;
      if (!isRefusal(error, "too-late")) throw error;
      // A vet may have accepted the request that the owner was cancelling.
      const current = await api.get(id);
      return isOpen(current.status) ? api.exit(id, hangUpExit(current.status), at) : current;
    }
  }

  async function deliverOne([id, departure]: [string, Departure]): Promise<void> {
    const finished = await send(id, departure);
    // If it was added again meanwhile, "not found" is a reply from before the consultation existed.
    if (finished || memory.departures()[id] === departure) memory.keepDeparture(id, null);
    if (finished) onFinished(finished);
  }

  async function deliver(): Promise<void> {
    await Promise.all(Object.entries(memory.departures()).map(deliverOne));
  }

  function retry(): void {
    cancelRetry();
    if (isStopped || Object.keys(memory.departures()).length === 0) return;
    // The timer runs meanwhile, since a request on a dead connection hangs for much longer.
    cancelRetry = clock.after(RETRY_MS, retry);
    deliver().catch((error: unknown) => log("the server has not heard of the hang-up", error));
  }

  return {
    add(id, departure) {
      memory.keepDeparture(id, { ...departure });
      retry();
    },
    deliver,
    retry,
    stop() {
      isStopped = true;
      cancelRetry();
    },
  };
}
