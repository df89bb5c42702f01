import type { Consultation } from "@senior-pet-care/core";
import { eq, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { vetProfiles } from "../db/schema/accounts";
import { consultations } from "../db/schema/consultations";
import { messages } from "../db/schema/messages";
import { consultationView, isReadableBy, type Party } from "./consultations";
import { announce, announceMoves } from "./events";
import { closeOpen } from "./moves";

type Changes = Partial<typeof consultations.$inferInsert>;

const WITHOUT_CALLER: Changes = { callerId: null, reason: null, needsText: false, messageCount: 0 };

const WITHOUT_OWNER: Changes = {
  ...WITHOUT_CALLER,
  ownerId: null,
  petId: null,
  petName: null,
  urgentSigns: [],
  vetNote: null,
  followUp: null,
  followUpOn: null,
  notedAt: null,
  noteVersions: [],
  handBackReason: null,
};

/**
 * Closes a leaving user's open consultation. Those about their pets lose all that could name them, and those that they
 * asked for as a carer lose what they wrote. A vet's keep their notes. It runs inside the caller's transaction, and
 * returns what to call once that has committed.
 */
export async function eraseConsultations(context: Context, db: Db, party: Party): Promise<() => void> {
  const closed = await closeOpen({ ...context, db }, isReadableBy(party));
  if (party.role === "vet") return () => announceMoves(context, closed);

  const clear = (changes: Changes, column: PgColumn): Promise<Consultation[]> =>
    db.update(consultations).set(changes).where(eq(column, party.id)).returning(consultationView);
  const cleared = [
    ...(await clear(WITHOUT_OWNER, consultations.ownerId)),
    ...(await clear(WITHOUT_CALLER, consultations.callerId)),
  ];
  const ids = sql.param(cleared.map(({ id }) => id));
  await db.delete(messages).where(sql`${messages.consultationId} = any(${ids}::uuid[])`);
  const withdrawn = await db
    .select({ id: vetProfiles.userId })
    .from(vetProfiles)
    .where(eq(vetProfiles.verified, false));
  return () => {
    for (const consultation of cleared) {
      const { id, ownerId, vetId } = consultation;
      // After a carer's deletion it still names the owner and the pet, which a withdrawn vet may not read.
      const readers = ownerId && withdrawn.some((vet) => vet.id === vetId) ? [ownerId] : [ownerId, vetId];
      if (closed.some((each) => each.id === id)) announce(context, { kind: "moved", consultation });
      // Their devices may hold the reason, the pet's name, or a draft.
      else announce(context, { kind: "noted", consultation, toUserIds: readers });
    }
  };
}
