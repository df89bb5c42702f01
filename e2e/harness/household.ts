import {
  addCalendarDays,
  DAY_MS,
  MINUTE_MS,
  plannedBetween,
  stepSchema,
  type Pet,
  type Reminder,
} from "@senior-pet-care/core";
import { doseRow, push, save } from "../../server/src/records/testing/rows";
import type { TestUser } from "../../server/src/testing";
import { seedCourse, seedLog, seedPet } from "./seed";

const TODAY = "2026-06-10";
/** In UTC, just as the evening doses fall due. */
export const HOUSEHOLD_NOW = `${TODAY}T19:55:00Z`;

const daysAgo = (days: number): string => addCalendarDays(TODAY, -days);

/** One digit a day, ending yesterday. A dot is a day with no log. */
const SCORES = {
  cat: {
    appetite: "44544.4445444454.444544443322322",
    mobility: "44443.4444344444.443444443443434",
    mood: "45444.5444454444.454444544434434",
  },
  dog: {
    appetite: "5554555.5555455555.5554555555455",
    mobility: "2232233.3323333343.3433443444344",
    mood: "4344444.4444544454.4455445545455",
  },
};

const DOG_NOTES: Record<number, string> = { 1: "Managed the back step alone" };
const CAT_NOTES: Record<number, string> = { 1: "Left half her dinner again", 3: "Drinking more than usual" };

async function seedMonth(owner: TestUser, pet: Pet, loses: number, notes: Record<number, string>): Promise<void> {
  const { appetite, mobility, mood } = SCORES[pet.species === "cat" ? "cat" : "dog"];
  for (const [day, digit] of [...appetite].entries()) {
    if (digit === ".") continue;
    const ago = appetite.length - day;
    const weightKg = ago % 7 === 1 ? Number((pet.weightKg! - loses * (day / appetite.length) ** 2).toFixed(2)) : null;
    const scores = { appetite: Number(digit), mobility: Number(mobility[day]), mood: Number(mood[day]) };
    await seedLog(owner, pet.id, daysAgo(ago), { ...scores, weightKg, note: notes[ago] ?? null });
  }
}

/** Each dose of the last two weeks, up to this morning's. */
async function seedDosesGiven(owner: TestUser, reminder: Reminder): Promise<void> {
  const nowMs = Date.parse(HOUSEHOLD_NOW);
  const changes = plannedBetween(reminder, nowMs - 15 * DAY_MS, nowMs, { nowMs, deviceZone: "UTC" }).map((dose) => {
    const at = new Date(dose.atMs + 4 * MINUTE_MS).toISOString();
    return save("doses", doseRow(reminder, { ...dose, at }), owner.id);
  });
  await push(owner, ...changes);
}

/** A month in the life of a diabetic cat who is going off her food, and of an arthritic dog who is on the mend. */
export async function seedHousehold(owner: TestUser): Promise<{ cat: Pet; dog: Pet }> {
  const cat = await seedPet(owner, {
    name: "Miso",
    species: "cat",
    breed: "Shorthair",
    birthDate: "2010-03-14",
    weightKg: 4.4,
    conditions: "Diabetes, early kidney disease",
    carePlan: "Renal food twice a day, insulin after each meal. Weigh weekly.",
  });
  const dog = await seedPet(owner, {
    breed: "Beagle",
    weightKg: 12.6,
    conditions: "Arthritis in both hips",
    carePlan: "Two short walks a day. Use the ramp for the car.",
  });
  await seedMonth(owner, cat, 0.18, CAT_NOTES);
  await seedMonth(owner, dog, 0.3, DOG_NOTES);

  const step = (amount: string, from: number, to: number) =>
    stepSchema.parse({
      repeat: "daily",
      startDate: daysAgo(from),
      endDate: daysAgo(to),
      doses: [{ slot: "1", amount }],
    });
  const taper = {
    title: "Prednisolone",
    time: "12:00",
    regimen: [step("5 mg", 11, 5), step("2.5 mg", 4, -2), step("1 mg", -3, -9)],
  };
  const fluids = { type: "treatment", title: "Fluids", repeat: "everyN", intervalDays: 3 } as const;
  const running = [
    await seedCourse(owner, cat.id, { dose: "2 units", evening: "20:00", instructions: "After she has eaten" }),
    await seedCourse(owner, cat.id, { ...fluids, dose: "100 ml", time: "21:00", startDate: daysAgo(30) }),
    await seedCourse(owner, cat.id, taper),
    await seedCourse(owner, dog.id, { title: "Meloxicam", dose: "0.8 ml", instructions: "With food", time: "20:00" }),
  ];
  for (const reminder of running) await seedDosesGiven(owner, reminder);
  return { cat, dog };
}
