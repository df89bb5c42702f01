import type { DoseRecord, Reminder } from "../../schemas/records";
import { EMPTY_ALERT_MEMORY } from "../memory";
import { IOS_LIMITS, type PlanInput } from "../plan";

export const NEW_YORK = "America/New_York";

export const testId = (serial: number) => `00000000-0000-4000-8000-${String(serial).padStart(12, "0")}`;
export const MISO = { id: testId(9001), name: "Miso" };
export const BISCUIT = { id: testId(9002), name: "Biscuit" };

let serial = 0;

export function aReminder(fields: Partial<Reminder> = {}): Reminder {
  return {
    id: testId(++serial + 10_000),
    petId: MISO.id,
    type: "medication",
    title: "Insulin",
    dose: "2 units",
    time: "08:00",
    repeat: "daily",
    weekdays: null,
    intervalDays: null,
    startDate: "2027-01-01",
    endDate: null,
    timeZone: NEW_YORK,
    leadMinutes: null,
    enabled: true,
    updatedAt: "2027-01-01T00:00:00.000Z",
    ...fields,
  };
}

export function aRecord(
  { id, petId, updatedAt }: Reminder,
  date: string,
  fields: Partial<DoseRecord> = {},
): DoseRecord {
  return {
    reminderId: id,
    petId,
    date,
    status: "given",
    at: `${date}T13:00:00.000Z`,
    label: "Insulin",
    updatedAt,
    ...fields,
  };
}

/** Two pets: five daily doses, three at 08:00 and two at 20:00, and fluids every three days at 20:00. */
export function household(daily: Partial<Reminder> = {}, fluids: Partial<Reminder> = daily): Reminder[] {
  return [
    aReminder({ ...daily }),
    aReminder({ ...daily, time: "20:00" }),
    aReminder({ ...daily, title: "Prednisolone", dose: "5 mg" }),
    aReminder({ ...daily, petId: BISCUIT.id, title: "Carprofen", dose: "50 mg" }),
    aReminder({ ...daily, petId: BISCUIT.id, title: "Carprofen", dose: "50 mg", time: "20:00" }),
    aReminder({
      ...fluids,
      type: "treatment",
      title: "Fluids",
      dose: "100 ml",
      time: "20:00",
      repeat: "everyN",
      intervalDays: 3,
    }),
  ];
}

export function planInput(reminders: Reminder[], now: string, fields: Partial<PlanInput> = {}): PlanInput {
  const defaults = { records: [], memory: EMPTY_ALERT_MEMORY, deviceZone: NEW_YORK, limits: IOS_LIMITS };
  return { pets: [MISO, BISCUIT], reminders, nowMs: Date.parse(now), ...defaults, ...fields };
}
