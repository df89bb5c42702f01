import type { Pet } from "../schemas/records";
import type { SharedCare } from "./alert-text";
import { findPlanned, recordsByDose, type DoseHistory } from "./doses";
import { doseKey, type DoseRef, type PlannedDose } from "./planned-doses";
import type { Now } from "./wording";

/** Its records are at least those planned from three days ago onwards, and those that have drawn on a stock. */
export interface Household extends DoseHistory {
  /** The pets that this device alerts for. */
  pets: readonly (Pick<Pet, "id" | "name"> & { care?: SharedCare })[];
}

/** Finds a dose if it still calls for attention: it is planned, its reminder is on, and nobody has recorded it. */
export function openDoses(household: Household, now: Now): (ref: DoseRef) => PlannedDose | undefined {
  const { pets, reminders } = household;
  const petIds = new Set(pets.map(({ id }) => id));
  const live = new Set(reminders.filter((it) => it.enabled && !it.deleted && petIds.has(it.petId)).map(({ id }) => id));
  const recorded = recordsByDose(household);
  return (ref) =>
    live.has(ref.reminderId) && !recorded.has(doseKey(ref)) ? findPlanned(reminders, ref, now) : undefined;
}
