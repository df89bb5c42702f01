import type { AlertChoice, CalendarDate } from "@senior-pet-care/core";
import type { Sharing } from "@/store/sharing";

interface AlertingPerson {
  id: string;
  name: string;
  alerts: Exclude<AlertChoice, "off">;
  /** A carer's last day. */
  until: CalendarDate | null;
}

/** Whose other phones alert for a household, as far as this device has heard. */
export function othersWhoAlert({ details }: Sharing): AlertingPerson[] {
  return (details?.people ?? []).flatMap(({ id, name, until }) => {
    const choices = details!.phones.filter((phone) => phone.userId === id && !phone.isThis).map(({ alerts }) => alerts);
    const alerts = (["on-time", "later"] as const).find((choice) => choices.includes(choice));
    return alerts ? { id, name, alerts, until } : [];
  });
}

/** "none" if no phone alerts now, the last day on which one does if all of them end, and otherwise null. */
export function alertGap(household: Sharing): CalendarDate | null {
  const others = othersWhoAlert(household);
  if (household.alerts !== "off" || others.some(({ until }) => until === null)) return null;
  const lastDays = others.flatMap(({ until }) => until ?? []).sort();
  return lastDays.at(-1) ?? "none";
}
