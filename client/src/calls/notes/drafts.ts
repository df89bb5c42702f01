import type { Consultation } from "@senior-pet-care/core";
import { z } from "zod";
import type { Store } from "@/store";
import { definePreference } from "@/store/preferences";

const draftSchema = z.object({ vetNote: z.string(), followUp: z.string() });
export type NoteDraft = z.output<typeof draftSchema>;

/** By consultation. A draft is the vet's own words, and goes as soon as the note is saved. */
export const noteDraftsPreference = definePreference("note-drafts", z.record(z.string(), draftSchema), {});

export function keepDraft(store: Store, id: string, draft: NoteDraft | null): Promise<void> {
  const { [id]: _replaced, ...others } = store.preference(noteDraftsPreference);
  const hasWords = draft && (draft.vetNote || draft.followUp);
  return store.setPreference(noteDraftsPreference, hasWords ? { ...others, [id]: draft } : others);
}

/** A draft can name the owner, so it goes with their account. `awaited` are known to still have theirs. */
export async function dropOrphanedDrafts(
  store: Store,
  awaited: Consultation[],
  read: (id: string) => Promise<Consultation>,
): Promise<void> {
  for (const id of Object.keys(store.preference(noteDraftsPreference))) {
    if (!awaited.some((one) => one.id === id) && (await read(id)).ownerId === null) await keepDraft(store, id, null);
  }
}
