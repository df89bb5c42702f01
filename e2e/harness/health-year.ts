import { randomUUID } from "node:crypto";
import {
  addCalendarDays,
  MAX_RECORDS_PER_PUSH,
  type Pet,
  type Reminder,
  type StoredRecord,
} from "@senior-pet-care/core";
import { seededNoise } from "../../core/src/trends/testing/weighed-cats";
import { doseRow, logRow, push, save } from "../../server/src/records/testing/rows";
import type { TestUser } from "../../server/src/testing";
import { seedCourse, seedPet } from "./seed";

const NOTES = [
  "Drinking more than usual",
  "Slept on the windowsill all afternoon",
  "Left half her dinner",
  "Jumped onto the bed by herself",
  "Wet patch outside the tray.\nChanged the litter.",
];

/** A year in the life of a diabetic cat who is slowly losing weight, and whose breathing has just quickened. */
export async function seedHealthYear(owner: TestUser, today: string): Promise<Pet> {
  const ago = (days: number): string => addCalendarDays(today, -days);
  const noise = seededNoise(7);
  const pet = await seedPet(owner, {
    name: "Miso",
    species: "cat",
    breed: "Shorthair",
    birthDate: "2010-03-14",
    conditions: "Diabetes, early kidney disease, a heart murmur",
    carePlan:
      "Renal food twice a day, and insulin after each meal.\nWeigh on Sundays. She hides under the bed when ill.",
    glucoseLimits: { unit: "mmol/L", low: 4.5, high: 20 },
  });
  const step = (from: number, to: number | null, amount: string, slots = ["1"]) => ({
    ...{ repeat: "daily", startDate: ago(from), endDate: to === null ? null : ago(to) },
    doses: slots.map((slot) => ({ slot, amount })),
  });
  const course = (fields: object): Promise<Reminder> => seedCourse(owner, pet.id, { timeZone: "UTC", ...fields });
  const twice = ["1", "2"];
  const courses = [
    await course({
      times: { 1: "08:00", 2: "20:00" },
      instructions: "After she has eaten. Ring the clinic first if she has not.",
      regimen: [
        step(400, 241, "1.5 units", twice),
        step(240, 71, "2 units", twice),
        step(70, null, "2.5 units", twice),
      ],
    }),
    await course({ title: "Mirtazapine", times: { 1: "09:00" }, regimen: [step(150, 137, "2 mg")] }),
  ];

  const records: StoredRecord[] = [];
  for (let days = 370; days > 0; days--) {
    const date = ago(days);
    const day = { id: randomUUID(), petId: pet.id, date, updatedAt: `${date}T21:00:00.000Z` };
    const entry = (type: string, time: string, fields = {}): number =>
      records.push(save("entries", { ...day, id: randomUUID(), type, time, ...fields } as typeof day));
    const isIll = days > 138 && days < 156;
    const score = (usual: number): number => Math.min(5, Math.max(1, Math.round(usual + 0.5 * noise())));
    const isAway = days > 200 && days < 213;
    if (!isAway && noise() < 1.3) {
      const scores = {
        appetite: score(isIll ? 2 : 4.3),
        mobility: score(3.2 + days / 370),
        mood: score(isIll ? 3 : 4.2),
      };
      const weightKg = days % 7 === 3 ? Number((4.2 * (1 + days / 3700) * (1 + 0.008 * noise())).toFixed(2)) : null;
      const note = noise() > 1.4 ? NOTES[days % NOTES.length] : null;
      records.push(
        save(
          "logs",
          logRow(pet.id, { ...day, ...scores, weightKg, note, medsGiven: days % 45 === 0 ? ["Hairball paste"] : [] }),
        ),
      );
    }
    const glucose = (time: string, usual: number): number =>
      entry("glucose", time, { unit: "mmol/L", value: Number(Math.max(3, usual + 2 * noise()).toFixed(1)) });
    if (days % 2 === 1 && !isAway) glucose("07:50", days > 240 ? 18 : days > 110 ? 13 : days > 70 ? 17 : 12);
    if (days % 6 === 1 && !isAway) glucose("14:00", 8);
    if (days < 120 && (days % 3 === 1 || days < 6))
      entry("breaths", "22:30", { value: 2 * Math.round(11 + Math.max(0, 12 - 2 * days) + 0.7 * noise()) });
    if (noise() > (isIll ? 0.2 : 2.1))
      entry("vomiting", "06:40", { note: days % 2 ? "Clear froth, before breakfast" : null });
    if (days < 40 && noise() > 1) entry("cough", "23:10");

    for (const reminder of courses) {
      const doses = reminder.regimen.find(
        ({ startDate, endDate }) => startDate <= date && date <= (endDate ?? today),
      )?.doses;
      for (const { slot, amount } of doses ?? []) {
        const [time, luck] = [reminder.times[slot], noise()];
        const skip = isIll && luck > 0.9 && { status: "skipped", reason: "Not eating" };
        const dose = {
          ...day,
          id: randomUUID(),
          slot,
          time,
          amount,
          title: reminder.title,
          timeZone: "UTC",
          at: `${date}T${time}:00Z`,
          ...skip,
        };
        if (luck > -2.3) records.push(save("doses", doseRow(reminder, dose), owner.id));
      }
    }
  }
  for (let sent = 0; sent < records.length; sent += MAX_RECORDS_PER_PUSH) {
    const refused = (await push(owner, ...records.slice(sent, sent + MAX_RECORDS_PER_PUSH))).find(
      ({ refusal }) => refusal,
    );
    if (refused) throw new Error(`A record was refused: ${JSON.stringify(refused)}`);
  }
  return pet;
}
