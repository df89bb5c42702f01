import { consultationSchema, DAY_MS, isOpen, type Consultation } from "@senior-pet-care/core";
import { z } from "zod";
import { definePreference } from "@/store/preferences";

/** The owner's past calls, newest first, kept on the device. Null until the server has listed them once. */
export const historyPreference = definePreference("consult-history", z.array(consultationSchema).nullable(), null);

const unreadNoteSchema = consultationSchema.pick({ id: true, petId: true, petName: true, vetName: true });
export type UnreadNote = z.output<typeof unreadNoteSchema>;

export const unreadNotesPreference = definePreference("unread-notes", z.array(unreadNoteSchema), []);

/** A device that has no history yet cannot know what was read elsewhere, so only recent notes count as news. */
const RECENT_MS = 3 * DAY_MS;

/** A request that nobody took is no consultation. A note written during a call shows at once. */
export function belongsInHistory({ acceptedAt, status, notedAt }: Consultation): boolean {
  return acceptedAt !== null && (!isOpen(status) || notedAt !== null);
}

/** Folds the server's word into the kept history, and says which notes are new to this device. */
export function mergeHistory(
  kept: Consultation[] | null,
  incoming: Consultation[],
  nowMs: number,
): { history: Consultation[]; newNotes: Consultation[] } {
  const byId = new Map(kept?.map((consultation) => [consultation.id, consultation]));
  const newNotes: Consultation[] = [];
  for (const consultation of incoming.filter(belongsInHistory)) {
    const [notedAt, knownNotedAt] = [consultation.notedAt ?? "", byId.get(consultation.id)?.notedAt ?? ""];
    // A list that was slow on its way must not take back a note that arrived meanwhile.
    if (notedAt < knownNotedAt) continue;
    if (notedAt > knownNotedAt && (kept || nowMs - Date.parse(notedAt) < RECENT_MS)) newNotes.push(consultation);
    byId.set(consultation.id, consultation);
  }
  return { history: [...byId.values()].sort((a, b) => b.requestedAt.localeCompare(a.requestedAt)), newNotes };
}

/** A deleted pet has no page of its own, so its calls are in the list of all. */
export function historyHref({ petId, petName }: UnreadNote): "/history" | `/pets/${string}/history` {
  return petId && petName ? `/pets/${petId}/history` : "/history";
}
