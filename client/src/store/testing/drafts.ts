import type { Draft } from "@senior-pet-care/core";

export const petDraft = (fields: Draft<"pets"> = {}): Draft<"pets"> => ({ name: "Biscuit", species: "dog", ...fields });

export const logDraft = (petId: string, fields: Draft<"logs"> = {}): Draft<"logs"> => ({
  petId,
  date: "2026-03-10",
  appetite: 2,
  mobility: 3,
  mood: 4,
  ...fields,
});

export const reminderDraft = (petId: string, fields: Draft<"reminders"> = {}): Draft<"reminders"> => ({
  petId,
  type: "medication",
  title: "Insulin",
  regimen: [{ repeat: "daily", startDate: "2026-01-01", doses: [{ slot: "1", amount: "2 units" }] }],
  times: { 1: "08:00" },
  ...fields,
});

export const doseDraft = (reminder: { id: string; petId: string }, fields: Draft<"doses"> = {}): Draft<"doses"> => ({
  reminderId: reminder.id,
  petId: reminder.petId,
  date: "2026-03-10",
  status: "given",
  at: "2026-03-10T08:02:00.000Z",
  slot: "1",
  title: "Insulin",
  amount: "2 units",
  time: "08:00",
  ...fields,
});

export { ALL_DAYS } from "../stored-records";
