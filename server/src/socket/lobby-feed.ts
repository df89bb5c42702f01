import type { ServerFrame, Stall } from "@senior-pet-care/core";
import { onlineVets } from "../calls/lobby";
import { hasUrgentSigns, type WaitingRequest, waitingRequests } from "../calls/queue";
import type { Context } from "../context";
import { batched } from "../db/batched";
import type { Connection } from "./connection";
import type { Directory } from "./directory";

const SHOWN_REQUESTS = 100;
/** Nobody checks an urgent sign, so a flood of them must not hide every other request. */
const PLACES_KEPT_FOR_OTHERS = 20;
// Each change of the queue is a write to every vet. Pausing between rounds keeps a crowd of them from taking all the time.
const PAUSE_PER_VET_MS = 0.1;
const LONGEST_PAUSE_MS = 100;

/** Keeps vets' queues, owners' places and the count of vets equal to the database. */
export class LobbyFeed {
  /** Resolves after a reading that began later than the call. However many changes come during one, the next covers all. */
  readonly refresh = batched<void, void>(async () => {
    await this.send();
    const pauseMs = Math.min(this.directory.vets.size * PAUSE_PER_VET_MS, LONGEST_PAUSE_MS);
    await this.sleep(pauseMs);
    return [];
  });

  constructor(
    private readonly context: Context,
    private readonly directory: Directory,
    private readonly sleep: (ms: number) => Promise<void>,
  ) {}

  private async send(): Promise<void> {
    const { directory } = this;
    const [vets, waiting] = await Promise.all([onlineVets(this.context), waitingRequests(this.context)]);
    // Who may see the queue is read with it, so a vet who is no longer verified gets nothing more.
    const vetIds = vets.map(({ id }) => id);
    const passers = new Set(waiting.flatMap(({ passedBy }) => passedBy));
    sendToAll(
      vetIds.flatMap((id) => (passers.has(id) ? [] : directory.of(id))),
      queueFrame(waiting),
    );
    for (const id of vetIds.filter((id) => passers.has(id))) {
      sendToAll(directory.of(id), queueFrame(waiting.filter(({ passedBy }) => !passedBy.includes(id))));
    }
    sendToAll(directory.watchers, {
      type: "vets:update",
      online: vets.length,
      busy: vets.filter(({ busy }) => busy).length,
    });
    waiting.forEach(({ callerId, passedBy, entry }, index) =>
      sendToAll(directory.of(callerId), {
        type: "queue:place",
        consultationId: entry.id,
        place: index + 1,
        stall: stallOf(vetIds, passedBy),
      }),
    );
  }
}

function queueFrame(waiting: WaitingRequest[]): ServerFrame {
  const others = waiting.filter((request) => !hasUrgentSigns(request));
  const placesForUrgent = SHOWN_REQUESTS - Math.min(others.length, PLACES_KEPT_FOR_OTHERS);
  const shown = [...waiting.filter(hasUrgentSigns).slice(0, placesForUrgent), ...others].slice(0, SHOWN_REQUESTS);
  return { type: "queue:update", requests: shown.map(({ entry }) => entry) };
}

function stallOf(onlineVetIds: string[], passedBy: string[]): Stall | null {
  if (onlineVetIds.length === 0) return "no-vets";
  return onlineVetIds.every((id) => passedBy.includes(id)) ? "all-passed" : null;
}

function sendToAll(connections: Iterable<Connection>, frame: ServerFrame): void {
  const text = JSON.stringify(frame);
  for (const connection of connections) connection.sendIfChanged(frame, text);
}
