import type { Consultation, ServerFrame } from "@senior-pet-care/core";
import type { SignedInUser } from "../account/authenticate";
import type { Party } from "../calls/consultations";

/** A WebSocket, or its model in the call simulation. */
export interface Transport {
  send(text: string): void;
  close(code: number, reason: string): void;
}

export interface Seat {
  consultationId: string;
  name: string;
  otherId: string;
  /** This side says that the other's media arrives. */
  receiving: boolean;
}

/** A signed-in socket, and what it has been told. */
export class Connection {
  seat: Seat | null = null;
  /** The last consultation that it heard of. */
  lastNotified: Pick<Consultation, "id" | "status" | "petId"> | null = null;
  /** When the database last learnt that it was alive, on the server's clock. */
  recordedAtMs = -Infinity;
  private lastSent: Partial<Record<ServerFrame["type"], string>> = {};

  constructor(
    readonly transport: Transport,
    readonly user: Party & Pick<SignedInUser, "signInId">,
    public expiresAtMs: number,
    /** On the process's monotonic clock. */
    public heardAtMs: number,
  ) {}

  send(frame: ServerFrame): void {
    this.transport.send(JSON.stringify(frame));
  }

  /** For frames that state how things stand. `text` lets many connections share one encoding. */
  sendIfChanged(frame: ServerFrame, text: string = JSON.stringify(frame)): void {
    if (this.lastSent[frame.type] !== text) this.transport.send(text);
    this.lastSent[frame.type] = text;
  }

  /** The next such frame goes out even if nothing has changed. */
  forget(type: ServerFrame["type"]): void {
    this.lastSent[type] = undefined;
  }
}
