import { type Role, SECOND_MS, type ServerFrame, type Signal } from "@senior-pet-care/core";
import type { ServerSocket } from "@/api/socket";
import { createNegotiation } from "./create-negotiation";
import type { Negotiation, NegotiationDependencies } from "./negotiation";

/** Each holds a connection, and a port on the relay. */
const MOST_STANDBYS = 3;
/** One that is not connected at this age is closed, and the vet tries again. */
const CONNECT_WITHIN_MS = 10 * SECOND_MS;
const REVIEW_EVERY_MS = 2 * SECOND_MS;

type StandbyFrame = Extract<ServerFrame, { type: "standby:signal" }>;

/** The vet's app chooses `standbyId`. Only the owner needs `vetId`, to address its signals. */
interface Address {
  consultationId: string;
  standbyId: string;
  vetId?: string;
}

interface Standby {
  address: Address;
  negotiation: Negotiation;
  openedAtMs: number;
}

export interface StandbyDependencies extends NegotiationDependencies {
  role: Role;
  socket: ServerSocket;
  newLocalId(): string;
}

/**
 * Connections between a waiting owner and a few free vets, made through the relay before Accept. They have no tracks,
 * and play nothing. A vet asks for one, and an owner agrees while it has room. A call connects without one too.
 */
export class Standbys {
  private readonly held = new Set<Standby>();
  private wanted: string[] = [];
  private cancelReview = (): void => undefined;

  constructor(private readonly dependencies: StandbyDependencies) {}

  /** The requests to stand by for: an owner's own, or a vet's queue in its order. */
  follow(consultationIds: string[]): void {
    this.wanted = consultationIds.slice(0, MOST_STANDBYS);
    this.review();
  }

  /** After a change of network, none of them can be trusted. */
  reopen(): void {
    for (const standby of this.held) this.close(standby);
    this.review();
  }

  receive({ consultationId, standbyId, vetId, signal, ice }: StandbyFrame): void {
    const standby = this.find((held) => held.standbyId === standbyId && (held.vetId ?? vetId) === vetId);
    if (standby && signal.kind === "bye") {
      this.held.delete(standby);
      standby.negotiation.close();
      this.review();
    } else if (standby) {
      standby.negotiation.ice = ice;
      standby.negotiation.receive(signal);
    } else if (signal.kind === "need-offer" && this.hasRoomForVet(consultationId)) {
      const negotiation = this.open({ consultationId, standbyId, vetId });
      negotiation.ice = ice;
      negotiation.start();
    }
  }

  /** What a vet names in Accept, so that the owner picks the same connection. */
  idFor(consultationId: string): string | undefined {
    return this.find((held) => held.consultationId === consultationId)?.address.standbyId;
  }

  /** Gives up the winner's connection, which may still be connecting. Call it only once the server has named the winner. */
  take({ consultationId, standbyId, vetId }: Partial<Address>): Negotiation | null {
    const isVet = this.dependencies.role === "vet";
    const standby = this.find(
      (held) =>
        held.consultationId === consultationId && (isVet || (held.standbyId === standbyId && held.vetId === vetId)),
    );
    if (!standby || this.isDead(standby)) return null;
    this.held.delete(standby);
    return standby.negotiation;
  }

  private find(matches: (address: Address) => boolean): Standby | undefined {
    return [...this.held].find(({ address }) => matches(address));
  }

  private hasRoomForVet(consultationId: string): boolean {
    return this.dependencies.role === "owner" && this.wanted.includes(consultationId) && this.held.size < MOST_STANDBYS;
  }

  private isDead({ negotiation, openedAtMs }: Standby): boolean {
    return !negotiation.current?.isConnected && this.dependencies.clock.now() - openedAtMs >= CONNECT_WITHIN_MS;
  }

  private review(): void {
    const { role, clock, newLocalId } = this.dependencies;
    for (const standby of this.held) {
      if (!this.wanted.includes(standby.address.consultationId) || this.isDead(standby)) this.close(standby);
    }
    const missing = role === "vet" ? this.wanted.filter((id) => !this.idFor(id)) : [];
    for (const consultationId of missing) this.open({ consultationId, standbyId: newLocalId() }).start();
    this.cancelReview();
    if (this.wanted.length > 0) this.cancelReview = clock.after(REVIEW_EVERY_MS, () => this.review());
  }

  private open(address: Address): Negotiation {
    const { dependencies } = this;
    const negotiation = createNegotiation(dependencies.role, dependencies, {
      send: (signal) => this.send(address, signal),
    });
    this.held.add({ address, negotiation, openedAtMs: dependencies.clock.now() });
    return negotiation;
  }

  private close(standby: Standby): void {
    this.held.delete(standby);
    if (standby.negotiation.current) this.send(standby.address, { kind: "bye" });
    standby.negotiation.close();
  }

  private send(address: Address, signal: Signal): void {
    this.dependencies.socket.send({ type: "standby:signal", ...address, signal });
  }
}
