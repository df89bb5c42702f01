import type { ServerFrame, Signal } from "@senior-pet-care/core";
import type { ServerSocket } from "@/api/socket";

export type RoomGrant = Extract<ServerFrame, { type: "room:token" }>;

/** This app's seat in a consultation's room. It is taken again on each new socket. */
export class Room {
  private token: string | null = null;
  private hearing = false;

  constructor(
    private readonly socket: ServerSocket,
    private readonly seat: string,
    private takeOver: boolean,
  ) {}

  get isEntered(): boolean {
    return this.token !== null;
  }

  enter(token: string): void {
    this.token = token;
    this.rejoin();
  }

  rejoin(): void {
    const { token, seat, takeOver, hearing } = this;
    if (token === null) return;
    this.socket.send({ type: "room:join", token, seat, takeOver });
    if (hearing) this.socket.send({ type: "room:report", hearing });
  }

  /** From here a new socket must not take the seat back from a device that has since been given the call. */
  confirm(): void {
    this.takeOver = false;
  }

  signal(signal: Signal): void {
    if (this.isEntered) this.socket.send({ type: "room:signal", signal });
  }

  report(hearing: boolean): void {
    if (hearing !== this.hearing && this.isEntered) this.socket.send({ type: "room:report", hearing });
    this.hearing = hearing;
  }

  leave(): void {
    if (this.isEntered) this.socket.send({ type: "room:leave" });
    this.token = null;
  }
}
