import { CLOSE_CODES } from "@senior-pet-care/core";
import { MAX_SOCKETS_PER_USER } from "../limits";
import type { Connection } from "./connection";

/** This process's signed-in sockets. */
export class Directory {
  /** The few that the lobby and the presence records concern, so that idle owners cost nothing there. */
  readonly vets = new Set<Connection>();
  readonly watchers = new Set<Connection>();
  /** Those told of a consultation that is open. */
  readonly inConsultation = new Set<Connection>();
  private readonly byUser = new Map<string, Connection[]>();

  of(userId: string | null): readonly Connection[] {
    return this.byUser.get(userId ?? "") ?? [];
  }

  /** Past the limit the quietest goes, not the newest: a phone that lost its network leaves dead sockets behind. */
  add(connection: Connection): void {
    const others = this.of(connection.user.id);
    this.byUser.set(connection.user.id, [...others, connection]);
    if (connection.user.role === "vet") this.vets.add(connection);
    if (others.length < MAX_SOCKETS_PER_USER) return;
    const quietest = others.reduce((a, b) => (b.heardAtMs < a.heardAtMs ? b : a));
    this.disconnect(quietest, CLOSE_CODES.tooMany, `At most ${MAX_SOCKETS_PER_USER} sockets for one user`);
  }

  has(connection: Connection): boolean {
    return this.of(connection.user.id).includes(connection);
  }

  remove(connection: Connection): void {
    const others = this.of(connection.user.id).filter((other) => other !== connection);
    if (others.length > 0) this.byUser.set(connection.user.id, others);
    else this.byUser.delete(connection.user.id);
    for (const group of [this.vets, this.watchers, this.inConsultation]) group.delete(connection);
  }

  disconnect(connection: Connection, code: number, reason: string): void {
    this.remove(connection);
    connection.transport.close(code, reason);
  }
}
