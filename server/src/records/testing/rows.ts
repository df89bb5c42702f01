import { randomUUID } from "node:crypto";
import type { RecordKind } from "@senior-pet-care/core";

const updatedAt = "2026-03-10T08:00:00.000Z";

export const petRow = (fields: object = {}) => ({
  id: randomUUID(),
  name: "Biscuit",
  species: "dog",
  createdAt: updatedAt,
  updatedAt,
  ...fields,
});

export const logRow = (petId: string, fields: object = {}) => ({
  id: randomUUID(),
  petId,
  date: "2026-03-10",
  appetite: 2,
  mobility: 3,
  mood: 4,
  updatedAt,
  ...fields,
});

export const reminderRow = (petId: string, fields: object = {}) => ({
  id: randomUUID(),
  petId,
  type: "medication",
  title: "Insulin",
  dose: "2 units",
  time: "08:00",
  repeat: "daily",
  startDate: "2026-01-01",
  updatedAt,
  ...fields,
});

export const doseRow = (reminder: { id: string; petId: string }, fields: object = {}) => ({
  reminderId: reminder.id,
  petId: reminder.petId,
  date: "2026-03-10",
  status: "given",
  at: updatedAt,
  label: "Insulin · 2 units · 08:00",
  updatedAt,
  ...fields,
});

export const save = (kind: RecordKind, row: unknown) => ({ action: "save" as const, kind, row });
