import type { Role } from "@senior-pet-care/core";
import { Answerer } from "./answerer";
import type { Negotiation, NegotiationDependencies, NegotiationListener } from "./negotiation";
import { Offerer } from "./offerer";

export function createNegotiation(
  role: Role,
  dependencies: NegotiationDependencies,
  listener: NegotiationListener,
): Negotiation {
  return role === "owner" ? new Offerer(dependencies, listener) : new Answerer(dependencies, listener);
}
