import {
  flatReminderSchema,
  reminderSchema,
  type DoseRecord,
  type FlatReminder,
  type Reminder,
  type ReminderFields,
} from "../../schemas/reminders";
import { fromFlatReminder } from "../flat";
import { EMPTY_ALERT_MEMORY } from "../memory";
import { IOS_LIMITS, type PlanInput } from "../plan";
import { plannedOn } from "../planned-doses";
import { withEdit } from "../versions";

export const NEW_YORK = "America/New_York";

export const testId = (serial: number) => `00000000-0000-4000-8000-${String(serial).padStart(12, "0")}`;
export const MISO = { id: testId(9001), name: "Miso" };
export const BISCUIT = { id: testId(9002), name: "Biscuit" };

/** New York's winter time, as an instant: at("11 08:00") is that time on 11 January 2027. */
export const at = (dayAndTime: string) => Date.parse(`2027-01-${dayAndTime.replace(" ", "T")}-05:00`);
export const nowAt = (dayAndTime: string, deviceZone = NEW_YORK) => ({ nowMs: at(dayAndTime), deviceZone });

let serial = 0;

/** A reminder of one step, in flat fields. `evening` adds a second time with the same dose. */
export type Sample = Partial<FlatReminder & ReminderFields & { evening: string }>;

export function aFlatReminder(sample: Sample = {}): FlatReminder {
  return flatReminderSchema.parse({
    id: testId(++serial + 10_000),
    petId: MISO.id,
    type: "medication",
    title: "Insulin",
    dose: "2 units",
    time: "08:00",
    repeat: "daily",
    startDate: "2027-01-01",
    timeZone: NEW_YORK,
    updatedAt: "2027-01-01T00:00:00.000Z",
    ...sample,
  });
}

export function aReminder(sample: Sample = {}): Reminder {
  const flat = aFlatReminder(sample);
  const fields = fromFlatReminder(flat, null, { nowMs: 0, deviceZone: NEW_YORK });
  if (sample.evening) {
    fields.times["2"] = sample.evening;
    fields.regimen[0]!.doses.push({ slot: "2", amount: flat.dose });
  }
  return withEdit(null, reminderSchema.parse({ ...fields, ...sample }), Date.parse(flat.updatedAt));
}

/** The regimen with every amount replaced. */
export function withAmount({ regimen }: Reminder, amount: string): Pick<Reminder, "regimen"> {
  return { regimen: regimen.map((step) => ({ ...step, doses: step.doses.map(({ slot }) => ({ slot, amount })) })) };
}

/** A record of a planned dose, given on time unless `fields` say otherwise. */
export function aRecord(reminder: Reminder, date: string, fields: Partial<DoseRecord> = {}): DoseRecord {
  const doses = plannedOn(reminder, date, { nowMs: Date.parse("2100-01-01"), deviceZone: NEW_YORK });
  const { atMs, isPaused: _isPaused, ...dose } = doses.find(({ slot }) => slot === (fields.slot ?? "1"))!;
  const instant = new Date(atMs).toISOString();
  const author = { createdBy: null, updatedBy: null, updatedAt: instant };
  return {
    ...dose,
    ...author,
    id: testId(++serial + 10_000),
    status: "given",
    at: instant,
    reason: null,
    entryId: null,
    ...fields,
  };
}

/** Two pets: five daily doses, three at 08:00 and two at 20:00, and fluids every three days at 20:00. */
export function household(daily: Sample = {}, fluids: Sample = daily): Reminder[] {
  return [
    aReminder({ ...daily, evening: "20:00" }),
    aReminder({ ...daily, title: "Prednisolone", dose: "5 mg" }),
    aReminder({ ...daily, petId: BISCUIT.id, title: "Carprofen", dose: "50 mg", evening: "20:00" }),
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
