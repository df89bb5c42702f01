import type { IceConfig, Signal } from "@senior-pet-care/core";
import type { Clock } from "@/platform/clock";
import type { Log } from "./connection-log";
import { Handshake, type HandshakeEvents } from "./handshake";
import type { CreatePeer } from "./peer";

export interface NegotiationDependencies {
  createPeer: CreatePeer;
  clock: Clock;
  serverNow(): number;
  log: Log;
}

/** A standby connection only sends signals. A call also listens. */
export interface NegotiationListener extends Pick<HandshakeEvents, "send">, Partial<Omit<HandshakeEvents, "send">> {
  /** From now on, this one carries the call. */
  onNewConnection?(handshake: Handshake): void;
}

/** What the latest check of the call found. */
export interface Check {
  receiving: boolean;
  /** Media has been arriving for a while. */
  steady: boolean;
  /** A signal would reach the other side. */
  canSignal: boolean;
}

/** One side's connection, and its replacements. The owner is always the `Offerer`, so offers never cross. */
export abstract class Negotiation {
  /** The newest connection, which offers and answers are about. */
  current: Handshake | null = null;
  /** The latest relay credentials. */
  ice: IceConfig | null = null;
  /** Stays in use until `current` connects. It may come back first, and iOS suspends a background app without one. */
  private previous: Handshake | null = null;

  constructor(
    protected readonly dependencies: NegotiationDependencies,
    protected listener: NegotiationListener,
  ) {}

  get inUse(): Handshake | null {
    return this.previous ?? this.current;
  }

  /** Asks for a connection, unless one is under way. */
  abstract start(): void;
  abstract receive(signal: Signal): void;
  /** Takes the next step towards a working connection, if one is due. */
  abstract repair(check: Check): void;
  /** Something changed that may let a repair succeed, so the next need not wait. */
  abstract resetBackoff(cause: "new-socket" | "other-returned"): void;

  /** Turns a standby connection into the call's. */
  handOver(listener: NegotiationListener): void {
    this.listener = listener;
    if (this.inUse) listener.onNewConnection?.(this.inUse);
  }

  close(): void {
    this.closePrevious();
    this.current?.close();
    this.current = this.ice = null;
  }

  /** `describe` starts its first round. */
  protected replaceConnection(id: number, ice: IceConfig, describe: (handshake: Handshake) => void): void {
    if (this.previous) this.current?.close();
    else this.previous = this.current;

    const listener = (): NegotiationListener | null => (this.current === handshake ? this.listener : null);
    const handshake: Handshake = new Handshake(id, ice, this.dependencies, {
      send: (signal) => listener()?.send(signal),
      onDescribed: () => listener()?.onDescribed?.(),
      onMessage: (text) => (this.inUse === handshake ? this.listener.onMessage?.(text) : undefined),
      onConnected: () => {
        if (this.current === handshake && this.previous) {
          this.closePrevious();
          this.listener.onNewConnection?.(handshake);
        }
        listener()?.onConnected?.();
      },
    });
    this.current = handshake;
    describe(handshake);
    if (!this.previous) this.listener.onNewConnection?.(handshake);
  }

  private closePrevious(): void {
    this.previous?.close();
    this.previous = null;
  }
}
