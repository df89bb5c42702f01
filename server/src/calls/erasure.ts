import type { Context } from "../context";
import type { Db } from "../db/driver";
import { consultations } from "../db/schema/consultations";
import { consultationView, involves, type Party } from "./consultations";
import { announceMoves } from "./events";
import { move } from "./moves";

/**
 * Closes a leaving user's open consultation. An owner's consultations also lose all that could name them; a vet's keep
 * their notes. It runs inside the caller's transaction, and returns what to call once that has committed.
 */
export async function eraseConsultations(context: Context, db: Db, party: Party): Promise<() => void> {
  const inTransaction = { ...context, db };
  let closed = [
    ...(await move(inTransaction, "cancel", involves(party))),
    ...(await move(inTransaction, "end", involves(party))),
  ];
  if (party.role === "owner") {
    const anonymous = await db
      .update(consultations)
      .set({ ownerId: null, petId: null, reason: null, vetNote: null, followUp: null, notedAt: null })
      .where(involves(party))
      .returning(consultationView);
    closed = anonymous.filter(({ id }) => closed.some((one) => one.id === id));
  }
  return () => announceMoves(context, closed);
}
