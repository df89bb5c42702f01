import { dosesOfDay, type DoseRecord, type Reminder } from "@senior-pet-care/core";
import { expect, onTestFinished } from "vitest";
import { aReminder, BISCUIT, MISO, NEW_YORK } from "../../../../core/src/reminders/testing/household";
import { doseDraft } from "../dose-records";
import type { Delivery, Os } from "./simulated-os";
import { SimulatedPhone } from "./simulated-phone";

/** New York's winter time, as an instant: at("11 08:00") is that time on 11 January 2027. */
export const at = (dayAndTime: string) => Date.parse(`2027-01-${dayAndTime.replace(" ", "T")}-05:00`);
export const times = (deliveries: Delivery[]) => deliveries.map(({ atMs }) => atMs);

/** A phone in New York with the app open, and Miso and Biscuit on it. */
export async function scene(os: Os, nowMs: number, timeZone = NEW_YORK) {
  const phone = await SimulatedPhone.create(os, { nowMs }, timeZone);
  const { store, system } = phone;
  onTestFinished(() => expect(system.violations).toEqual([]));
  for (const pet of [MISO, BISCUIT]) await store.save("pets", { ...pet, species: "cat", birthDate: "2012-01-01" });
  await phone.open();

  async function save(fields: Partial<Reminder> = {}) {
    const reminder = await store.save("reminders", aReminder(fields));
    await phone.settle();
    return reminder;
  }

  async function doses(day: string) {
    const records = await store.doses({ from: "2027-01-01", to: "2027-12-31" });
    return dosesOfDay(await store.reminders(), records, day, phone.timeZone);
  }

  async function record({ id }: Reminder, day: string, status: DoseRecord["status"], atMs = phone.clock.nowMs) {
    await store.save(
      "doses",
      doseDraft(
        (await doses(day)).find(({ reminderId }) => reminderId === id)!,
        status,
        atMs,
      ),
    );
    await phone.settle();
  }

  return { phone, store, system, save, doses, record };
}
