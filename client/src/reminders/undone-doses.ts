import type { Dose, DoseRecord } from "@senior-pet-care/core";
import { createStore } from "zustand";
import { currentStore } from "@/store";

/**
 * The planned doses whose records were taken back since the app started. One whose reminder has been deleted or paused
 * would otherwise leave the screen with its record, and a slip could not be put right.
 */
export const undoneDoses = createStore<Record<string, Dose>>(() => ({}));

export async function undoRecord(dose: Dose, record: DoseRecord): Promise<void> {
  const { planned, key } = dose;
  if (planned) undoneDoses.setState({ [key]: { ...dose, planned: { ...planned, isPaused: true }, records: [] } });
  await currentStore().remove("doses", record);
}
