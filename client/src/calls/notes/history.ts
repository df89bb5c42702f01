import { consultationSchema, DAY_MS, instantField, isOpen, type Consultation } from "@senior-pet-care/core";
import { z } from "zod";
import { definePreference } from "@/store/preferences";

/** The owner's past calls, newest first, kept on the device. Null until the server has listed them once. */
export const historyPreference = definePreference("consult-history", z.array(consultationSchema).nullable(), null);

const aboutCall = consultationSchema.pick({ id: true, petId: true, petName: true, vetName: true });
const unreadNoteSchema = aboutCall.extend({ isCorrection: z.boolean().default(false) });

export const unreadNotesPreference = definePreference("unread-notes", z.array(unreadNoteSchema), []);

/** A vet's "Go to a clinic now", until the owner has put it away. */
export const unreadReferralPreference = definePreference(
  "unread-referral",
  aboutCall.extend({ referredAt: instantField }).nullable(),
  null,
);

/** A device that has no history yet cannot know what was read elsewhere, so only recent advice counts as news. */
const RECENT_MS = 3 * DAY_MS;

/** A request that nobody took is listed only for its messages and photos. Advice given during a call shows at once. */
export function belongsInHistory({ acceptedAt, status, notedAt, referredAt, messageCount }: Consultation): boolean {
  return isOpen(status) ? Boolean(notedAt ?? referredAt) : acceptedAt !== null || messageCount > 0;
}

/** Folds the server's word into the kept history, and says which advice is new to this device. */
export function mergeHistory(
  kept: Consultation[] | null,
  incoming: Consultation[],
  nowMs: number,
): { history: Consultation[]; newNotes: Consultation[]; newReferrals: Consultation[] } {
  const byId = new Map(kept?.map((consultation) => [consultation.id, consultation]));
  const news = { notedAt: [] as Consultation[], referredAt: [] as Consultation[] };
  const stamps = ["notedAt", "referredAt"] as const;
  for (const consultation of incoming) {
    if (!belongsInHistory(consultation)) {
      // It may have been kept for its messages, which go with a carer's account.
      if (!isOpen(consultation.status)) byId.delete(consultation.id);
      continue;
    }
    const known = byId.get(consultation.id);
    // A list that was slow on its way must not take back advice that arrived meanwhile.
    if (stamps.some((stamp) => (consultation[stamp] ?? "") < (known?.[stamp] ?? ""))) continue;
    for (const stamp of stamps) {
      const at = consultation[stamp];
      if (at && at !== known?.[stamp] && (kept || nowMs - Date.parse(at) < RECENT_MS)) news[stamp].push(consultation);
    }
    byId.set(consultation.id, consultation);
  }
  const history = [...byId.values()].sort((a, b) => b.requestedAt.localeCompare(a.requestedAt));
  return { history, newNotes: news.notedAt, newReferrals: news.referredAt };
}

/** A deleted pet has no page of its own, so its calls are in the list of all. */
export function historyHref({ petId, petName }: z.output<typeof aboutCall>): "/history" | `/pets/${string}/history` {
  return petId && petName ? `/pets/${petId}/history` : "/history";
}
