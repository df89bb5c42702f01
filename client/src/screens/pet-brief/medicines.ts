import { medicineKey, type PetBrief, type Reminder } from "@senior-pet-care/core";

export interface Medicine {
  title: string;
  /** Its times of day and the steps of its taper, earliest first. */
  schedules: Reminder[];
  lastGivenAt: string | null;
}

/** One entry for each medicine. Apart, the evening's insulin would read "last given yesterday" after this morning's. */
export function medicinesOf(medications: PetBrief["medications"]): Medicine[] {
  const order = ({ startDate, time }: Reminder): string => `${time} ${startDate}`;
  const sorted = [...medications].sort((a, b) => order(a.reminder).localeCompare(order(b.reminder)));
  const medicines = new Map<string, Medicine>();
  for (const { reminder, lastGivenAt } of sorted) {
    const key = medicineKey(reminder);
    const medicine = medicines.get(key) ?? { title: reminder.title, schedules: [], lastGivenAt };
    medicine.schedules.push(reminder);
    if ((lastGivenAt ?? "") > (medicine.lastGivenAt ?? "")) medicine.lastGivenAt = lastGivenAt;
    medicines.set(key, medicine);
  }
  return [...medicines.values()];
}
