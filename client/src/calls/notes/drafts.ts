import type { Consultation } from "@senior-pet-care/core";
import { z } from "zod";
import type { Store } from "@/store";
import { definePreference } from "@/store/preferences";

const draftSchema = z.object({ vetNote: z.string(), followUp: z.string(), followUpOn: z.string().default("") });
export type NoteDraft = z.output<typeof draftSchema>;

/** By consultation. A draft is the vet's own words, and goes as soon as the note is saved. */
export const noteDraftsPreference = definePreference("note-drafts", z.record(z.string(), draftSchema), {});

/** The saved note, as its form holds it. */
export function savedValues({ vetNote, followUp, followUpOn }: Consultation): NoteDraft {
  return { vetNote: vetNote ?? "", followUp: followUp ?? "", followUpOn: followUpOn ?? "" };
}

export function keepDraft(store: Store, id: string, draft: NoteDraft | null): Promise<void> {
  const { [id]: _replaced, ...others } = store.preference(noteDraftsPreference);
  return store.setPreference(noteDraftsPreference, draft ? { ...others, [id]: draft } : others);
}
