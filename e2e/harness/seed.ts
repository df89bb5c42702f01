import { randomUUID } from "node:crypto";
import type { FlatReminder, HealthLog, Pet, Reminder } from "@senior-pet-care/core";
import { aReminder, type Sample } from "../../core/src/reminders/testing/household";
import { push, save } from "../../server/src/records/testing/rows";
import type { TestUser } from "../../server/src/testing";

// Older than anything that a test then edits, wherever its clocks stand.
const updatedAt = "2020-01-01T00:00:00.000Z";

async function put<Row>(user: TestUser, path: string, row: object): Promise<Row> {
  const { status, body } = await user.call("PUT", path, { updatedAt, ...row });
  if (status !== 200) throw new Error(`PUT ${path} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function seedPet(owner: TestUser, pet: Partial<Pet> = {}): Promise<Pet> {
  return put(owner, "/pets", { id: randomUUID(), name: "Biscuit", species: "dog", birthDate: "2012-06-01", ...pet });
}

export function seedLog(
  owner: TestUser,
  petId: string,
  date: string,
  log: Partial<HealthLog> = {},
): Promise<HealthLog> {
  return put(owner, `/pets/${petId}/logs/${date}`, { appetite: 4, mobility: 4, mood: 4, ...log });
}

export function seedReminder(
  owner: TestUser,
  petId: string,
  reminder: Partial<FlatReminder> = {},
): Promise<FlatReminder> {
  const rule = { time: "08:00", repeat: "daily", startDate: "2026-01-01" };
  return put(owner, "/reminders", {
    id: randomUUID(),
    petId,
    type: "medication",
    title: "Insulin",
    ...rule,
    ...reminder,
  });
}

/** A course that the flat route cannot make, such as one with an evening dose or several steps. */
export async function seedCourse(owner: TestUser, petId: string, sample: Sample): Promise<Reminder> {
  const reminder = aReminder({
    id: randomUUID(),
    petId,
    startDate: "2026-01-01",
    timeZone: null,
    updatedAt,
    ...sample,
  });
  const [{ refusal }] = await push(owner, save("reminders", reminder, owner.id));
  if (refusal) throw new Error(`The course was refused: ${JSON.stringify(refusal)}`);
  return reminder;
}
