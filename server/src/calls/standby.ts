import type { ClientFrame } from "@senior-pet-care/core";
import { and, eq } from "drizzle-orm";
import type { Context } from "../context";
import { vetProfiles } from "../db/schema/accounts";
import { consultations } from "../db/schema/consultations";
import { hasStatus, involves, type Party } from "./consultations";
import { announce } from "./events";
import { isOnline } from "./lobby";
import { relayLabel } from "./rooms";

type StandbySignal = Extract<ClientFrame, { type: "standby:signal" }>;

/**
 * Passes a signal between the owner of a waiting request and an online vet, with credentials that allow only the relay,
 * so that neither learns the other's address. Any other is dropped without an error: signals often race an Accept.
 */
export async function forwardStandbySignal(context: Context, sender: Party, frame: StandbySignal): Promise<void> {
  const { consultationId, standbyId, signal } = frame;
  const isOwner = sender.role === "owner";
  const vetId = isOwner ? frame.vetId : sender.id;
  const ice = context.relay.iceConfig(relayLabel(consultationId, isOwner ? "vet" : "owner"), context.now());
  if (!vetId || ice.iceServers.length === 0) return;

  const [waiting] = await context.db
    .select({ callerId: consultations.callerId })
    .from(consultations)
    .innerJoin(vetProfiles, and(eq(vetProfiles.userId, vetId), isOnline(context.now())))
    .where(and(eq(consultations.id, consultationId), hasStatus(["requested"]), isOwner ? involves(sender) : undefined));
  if (!waiting?.callerId) return;
  announce(context, {
    kind: "frame",
    toUserId: isOwner ? vetId : waiting.callerId,
    frame: {
      type: "standby:signal",
      consultationId,
      standbyId,
      vetId,
      signal,
      ice: { ...ice, iceTransportPolicy: "relay" },
    },
  });
}
