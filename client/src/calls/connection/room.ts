import type { ServerFrame, Signal } from "@senior-pet-care/core";
import type { ServerSocket } from "@/api/socket";

export type RoomGrant = Extract<ServerFrame, { type: "room:token" }>;

/** This app's seat in a consultation's room. It is taken again on each new socket. */
export class Room {
  private receiving = false;

  constructor(
    private readonly socket: ServerSocket,
    private readonly ticket: { token: string; seat: string; takeOver: boolean },
  ) {}

  join(): void {
    const { socket, receiving } = this;
    socket.send({ type: "room:join", ...this.ticket });
    if (receiving) socket.send({ type: "room:report", receiving });
  }

  /** From here a new socket must not take the seat back from a device that has since been given the call. */
  confirm(): void {
    this.ticket.takeOver = false;
  }

  signal(signal: Signal): void {
    this.socket.send({ type: "room:signal", signal });
  }

  /** The server cannot see media, and counts the other side as present while it arrives. */
  report(receiving: boolean): void {
    if (receiving !== this.receiving) this.socket.send({ type: "room:report", receiving });
    this.receiving = receiving;
  }

  leave(): void {
    this.socket.send({ type: "room:leave" });
  }
}
