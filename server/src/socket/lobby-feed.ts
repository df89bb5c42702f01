import type { ServerFrame } from "@senior-pet-care/core";
import { onlineVets, waitingRequests } from "../calls/lobby";
import type { Context } from "../context";
import type { Connection } from "./connection";
import type { Directory } from "./directory";

const SHOWN_REQUESTS = 100;

/** Keeps vets' queues, owners' places and the count of vets equal to the database. */
export class LobbyFeed {
  private running: Promise<void> | null = null;
  private outdated = false;

  constructor(
    private readonly context: Context,
    private readonly directory: Directory,
  ) {}

  /** However many changes come during one reading, one more reading covers them all. */
  refresh(): Promise<void> {
    this.outdated = true;
    return (this.running ??= this.run());
  }

  private async run(): Promise<void> {
    try {
      do {
        this.outdated = false;
        await this.send();
      } while (this.outdated);
    } finally {
      this.running = null;
    }
  }

  private async send(): Promise<void> {
    const { directory } = this;
    const [vets, waiting] = await Promise.all([onlineVets(this.context), waitingRequests(this.context)]);
    const requests = waiting.slice(0, SHOWN_REQUESTS).map(({ entry }) => entry);
    // Who may see the queue is read with it, so a vet who is no longer verified gets nothing more.
    sendToAll(
      vets.flatMap(({ id }) => directory.of(id)),
      { type: "queue:update", requests },
    );
    sendToAll(directory.watchers, {
      type: "vets:update",
      online: vets.length,
      busy: vets.filter(({ busy }) => busy).length,
    });
    waiting.forEach(({ ownerId, entry }, index) =>
      sendToAll(directory.of(ownerId), { type: "queue:place", consultationId: entry.id, place: index + 1 }),
    );
  }
}

function sendToAll(connections: Iterable<Connection>, frame: ServerFrame): void {
  const text = JSON.stringify(frame);
  for (const connection of connections) connection.sendIfChanged(frame, text);
}
