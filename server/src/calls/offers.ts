import { type Answer, type CallSetup, type ParkedOffer, Refusal, type Signal } from "@senior-pet-care/core";
import { and, eq, isNull, lte, or, sql } from "drizzle-orm";
import type { Context } from "../context";
import { consultations } from "../db/schema/consultations";
import { getConsultation, hasStatus, involves, notFound, type Party } from "./consultations";
import { announce } from "./events";

/** Removes every line of a session description that can hold a network address. */
function withoutAddresses(sdp: string): string {
  return sdp
    .replace(/^a=(candidate|remote-candidates|end-of-candidates|rtcp:).*\r?\n?/gm, "")
    .replace(/^([co]=.*)IN IP[46] \S+/gm, "$1IN IP4 0.0.0.0")
    .replace(/^(m=\w+) \d+/gm, (line, media: string) => (line.endsWith(" 0") ? line : `${media} 9`));
}

/** Any verified vet may prepare for a waiting request; an owner, only for their own. */
export async function callSetup(context: Context, party: Party, id: string): Promise<CallSetup> {
  const [waiting] = await context.db
    .select({ parked: consultations.parkedOffer })
    .from(consultations)
    .where(
      and(eq(consultations.id, id), hasStatus(["requested"]), party.role === "owner" ? involves(party) : undefined),
    );
  if (!waiting) throw notFound();
  const offer = party.role === "vet" ? (waiting.parked?.offer ?? null) : null;
  return { ice: context.relay.iceConfig(id, context.now()), offer };
}

export async function parkOffer(
  context: Context,
  owner: Party,
  id: string,
  { offer, candidates }: ParkedOffer,
): Promise<void> {
  const { offerRound } = consultations;
  const [parked] = await context.db
    .update(consultations)
    .set({
      parkedOffer: { offer: { ...offer, sdp: withoutAddresses(offer.sdp) }, candidates },
      offerRound: offer.round,
    })
    .where(
      and(
        eq(consultations.id, id),
        involves(owner),
        hasStatus(["requested"]),
        or(isNull(offerRound), lte(offerRound, offer.round)),
      ),
    )
    .returning({ one: sql`1` });
  if (parked) return announce(context, { kind: "offer-parked" });
  await getConsultation(context.db, owner, id);
  throw new Refusal("too-late", "This offer is no longer needed.");
}

/** What each side gets the moment a vet wins. An answer to an offer that has since been replaced is of no use. */
export function openingSignals(parked: ParkedOffer | null, answer?: Answer): { owner: Signal[]; vet: Signal[] } {
  if (!parked) return { owner: [], vet: [] };
  const addresses: Signal = { kind: "candidates", round: parked.offer.round, candidates: parked.candidates };
  return answer?.round === parked.offer.round
    ? { owner: [answer], vet: [addresses] }
    : { owner: [], vet: [parked.offer, addresses] };
}
