import { type PeerStatus, SECOND_MS } from "@senior-pet-care/core";
import { shallow } from "zustand/vanilla/shallow";
import type { Clock } from "@/platform/clock";
import type { MediaReading } from "./media-watch";
import { createStamps } from "./stamps";

export type OwnStatus = Omit<PeerStatus, "kind" | "at">;

export interface StatusRoutes {
  dataChannel(status: PeerStatus): void;
  server(status: PeerStatus): void;
}

/** Tells the other side about our microphone, camera and reception, and keeps the latest that it has said of its own. */
export class StatusExchange {
  other: PeerStatus | null = null;
  private sent: { status: OwnStatus; atMs: number } | null = null;
  private readonly stamp: () => number;

  constructor(
    private readonly dependencies: { clock: Clock; serverNow(): number },
    private readonly routes: StatusRoutes,
  ) {
    this.stamp = createStamps(dependencies.serverNow);
  }

  /** It takes the data channel each second, and the server too when it has changed or media is down. */
  publish(status: OwnStatus, { receiving, quiet }: MediaReading): void {
    const nowMs = this.dependencies.clock.now();
    const isChanged = !shallow(status, this.sent?.status);
    const isDue = isChanged || nowMs - (this.sent?.atMs ?? -Infinity) >= SECOND_MS;
    const signal: PeerStatus = { kind: "status", at: this.stamp(), ...status };
    // While no sound arrives, the acknowledgements of these show that the connection lives.
    if (isDue || (quiet && receiving)) this.routes.dataChannel(signal);
    if (!isDue) return;
    this.sent = { status, atMs: nowMs };
    if (isChanged || !receiving) this.routes.server(signal);
  }

  /** The next status goes out by both routes, changed or not. */
  forgetSent(): void {
    this.sent = null;
  }

  receive(status: PeerStatus): void {
    if (status.at >= (this.other?.at ?? 0)) this.other = status;
  }
}
