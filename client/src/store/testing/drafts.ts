import type { PullPage } from "@senior-pet-care/core";
import type { DoseDraft, LogDraft, PetDraft, ReminderDraft } from "../edits";

export const petDraft = (fields: Partial<PetDraft> = {}): PetDraft => ({ name: "Biscuit", species: "dog", ...fields });

export const logDraft = (petId: string, fields: Partial<LogDraft> = {}): LogDraft => ({
  petId,
  date: "2026-03-10",
  appetite: 2,
  mobility: 3,
  mood: 4,
  ...fields,
});

export const reminderDraft = (petId: string, fields: Partial<ReminderDraft> = {}): ReminderDraft => ({
  petId,
  type: "medication",
  title: "Insulin",
  dose: "2 units",
  time: "08:00",
  repeat: "daily",
  startDate: "2026-01-01",
  ...fields,
});

export const doseDraft = (reminder: { id: string; petId: string }, fields: Partial<DoseDraft> = {}): DoseDraft => ({
  reminderId: reminder.id,
  petId: reminder.petId,
  date: "2026-03-10",
  status: "given",
  at: "2026-03-10T08:02:00.000Z",
  label: "Insulin · 2 units · 08:00",
  ...fields,
});

export const pullPage = (fields: Partial<PullPage>): PullPage => ({
  pets: [],
  reminders: [],
  logs: [],
  doses: [],
  tombstones: [],
  cursor: 1,
  more: false,
  ...fields,
});

export const ALL_DAYS = { from: "1900-01-01", to: "2999-12-31" };
