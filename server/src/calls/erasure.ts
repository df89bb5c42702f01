import { sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { consultations } from "../db/schema/consultations";
import { messages } from "../db/schema/messages";
import { consultationView, involves, type Party } from "./consultations";
import { announce, announceMoves } from "./events";
import { move } from "./moves";

const ANONYMOUS: Partial<typeof consultations.$inferInsert> = {
  ownerId: null,
  petId: null,
  petName: null,
  reason: null,
  urgentSigns: [],
  needsText: false,
  vetNote: null,
  followUp: null,
  followUpOn: null,
  notedAt: null,
  noteVersions: [],
  handBackReason: null,
  messageCount: 0,
};

/**
 * Closes a leaving user's open consultation. An owner's consultations also lose all that could name them; a vet's keep
 * their notes. It runs inside the caller's transaction, and returns what to call once that has committed.
 */
export async function eraseConsultations(context: Context, db: Db, party: Party): Promise<() => void> {
  const inTransaction = { ...context, db };
  const closed = [
    ...(await move(inTransaction, "cancel", involves(party))),
    ...(await move(inTransaction, "end", involves(party))),
  ];
  if (party.role === "vet") return () => announceMoves(context, closed);

  const anonymous = await db.update(consultations).set(ANONYMOUS).where(involves(party)).returning(consultationView);
  const ids = sql.param(anonymous.map(({ id }) => id));
  await db.delete(messages).where(sql`${messages.consultationId} = any(${ids}::uuid[])`);
  return () => {
    for (const consultation of anonymous) {
      if (closed.some(({ id }) => id === consultation.id)) announce(context, { kind: "moved", consultation });
      // The vet's device may hold the pet's name, or a draft.
      else if (consultation.vetId) announce(context, { kind: "noted", consultation });
    }
  };
}
