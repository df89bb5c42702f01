import { careAlert, HOUR_MS, MINUTE_MS, SECOND_MS, type Alert, type Household } from "@senior-pet-care/core";
import type { HeldPet } from "@/store/reads";
import { householdOf, isShared, ownerNameOf, petLabel, type EndedCare, type Sharing } from "@/store/sharing";

const LATER_MS = 30 * MINUTE_MS;
/** A last day ends at midnight, when nobody wants to be woken. */
const LAST_DAY_ALERT_HOURS = 4;
/** Time for someone who has the app open to put the banner away, which cancels the alert. */
const REMOVAL_ALERT_DELAY_MS = 10 * SECOND_MS;

function endsAtMsOf({ details }: Sharing): number {
  const endsAt = details?.invitation?.endsAt;
  return endsAt ? Date.parse(endsAt) : Infinity;
}

const isAlerting = ({ alerts }: Sharing): boolean => alerts !== null && alerts !== "off";

/** The pets that this device alerts for, and how. */
export function alertingPets(pets: readonly HeldPet[], sharing: Sharing[]): Household["pets"] {
  return pets.flatMap((pet) => {
    const household = householdOf(pet, sharing);
    if (!household || !isAlerting(household)) return [];
    const name = petLabel(pet.name, pet.sharedBy && ownerNameOf(household));
    const care = { delayMs: household.alerts === "later" ? LATER_MS : 0, endsAtMs: endsAtMsOf(household) };
    return { id: pet.id, name, care: isShared(household) || care.delayMs > 0 ? care : undefined };
  });
}

/** Tells a carer that their alerts are about to stop, or have, so that silence is never taken for "nothing due". */
export function planCareAlerts(sharing: Sharing[], ended: EndedCare[], nowMs: number): Alert[] {
  const alerts = [
    ...ended
      .filter(({ hadAlerts, wasLastDay }) => hadAlerts && !wasLastDay)
      .map(({ id, endedAtMs, ownerName }) => ({
        id: `ended/${id}`,
        atMs: endedAtMs + REMOVAL_ALERT_DELAY_MS,
        title: `Alerts for ${ownerName}'s pets have stopped`,
        body: "You no longer care for them.",
      })),
    ...sharing.filter(isAlerting).map((household) => ({
      id: household.id,
      atMs: endsAtMsOf(household) - LAST_DAY_ALERT_HOURS * HOUR_MS,
      title: `Alerts for ${ownerNameOf(household)}'s pets stop in ${LAST_DAY_ALERT_HOURS} hours`,
      body: "This is your last day. Open the app while online, so that all you recorded is sent.",
    })),
  ];
  return alerts.filter(({ atMs }) => atMs > nowMs && atMs < Infinity).map(careAlert);
}
