import { dosesOfDays, flatReminderOf, type DoseRecord, type FlatReminder } from "@senior-pet-care/core";
import { expect, onTestFinished } from "vitest";
import { aReminder, BISCUIT, MISO, NEW_YORK, type Sample } from "../../../../core/src/reminders/testing/household";
import { doseDraft } from "../dose-records";
import { readHistory } from "../history";
import type { Delivery, Os } from "./simulated-os";
import { SimulatedPhone } from "./simulated-phone";

export { at } from "../../../../core/src/reminders/testing/household";
export const times = (deliveries: Delivery[]) => deliveries.map(({ atMs }) => atMs);

/** A phone in New York with the app open, and Miso and Biscuit on it. */
export async function scene(os: Os, nowMs: number, timeZone = NEW_YORK) {
  const phone = await SimulatedPhone.create(os, { nowMs }, timeZone);
  const { store, system } = phone;
  const now = () => ({ nowMs: phone.clock.nowMs, deviceZone: phone.timeZone });
  onTestFinished(() => expect(system.violations).toEqual([]));
  for (const pet of [MISO, BISCUIT]) await store.save("pets", { ...pet, species: "cat", birthDate: "2012-01-01" });
  await phone.open();

  /** Gives the reminder's flat fields, to be changed and saved again. It has no follow-up unless `sample` asks. */
  async function save(sample: Sample = {}) {
    const reminder = await store.save("reminders", aReminder({ followUps: 0, ...sample }));
    await phone.settle();
    return flatReminderOf(reminder, now());
  }

  async function doses(day: string) {
    const days = { from: day, to: day };
    return dosesOfDays(await readHistory(store, days), days, now());
  }

  async function record({ id }: FlatReminder, day: string, act: DoseRecord["status"] | "undo", atMs = now().nowMs) {
    const dose = (await doses(day)).find(({ reminderId }) => reminderId === id)!;
    await (act === "undo" ? store.remove("doses", dose.records[0]!) : store.save("doses", doseDraft(dose, act, atMs)));
    await phone.settle();
  }

  return { phone, store, system, save, doses, record };
}
