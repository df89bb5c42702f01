import {
  between,
  firstOfDays,
  healthDays,
  wallClockAt,
  type CalendarDate,
  type Consultation,
  type Days,
  type DoseHistory,
  type Now,
  type Pet,
  type WeightUnit,
} from "@senior-pet-care/core";
import { historyPreference } from "@/calls/notes/history";
import { readHistory } from "@/reminders/history";
import type { Store } from "@/store/create-store";
import { lastDayOfRecord, readHealthRecord, type PetRecord } from "@/screens/pets/shared/pet-record";

export interface ReportRequest {
  pet: Pet;
  dayCount: number;
  now: Now;
  weightUnit: WeightUnit;
  clinics: { label: string; phone: string }[];
}

export interface Report extends ReportRequest, PetRecord {
  today: CalendarDate;
  /** The days of `logs`, `entries` and `calls`. */
  days: Days;
  /** A whole year, which the warnings rest on whatever the report's days. */
  year: PetRecord;
  history: DoseHistory;
  calls: (Consultation & { date: CalendarDate })[];
  photo: string | null;
  /** False if this device is still fetching older days. */
  isWhole: boolean;
}

export async function readReport(store: Store, request: ReportRequest): Promise<Report> {
  const { pet, dayCount, now } = request;
  const today = wallClockAt(now.nowMs, now.deviceZone).date;
  const to = lastDayOfRecord(pet, today);
  const days = { from: firstOfDays(dayCount, to), to };
  const [year, history, photos, households] = await Promise.all([
    readHealthRecord(store, pet, healthDays(to)),
    readHistory(store, days, pet.id),
    store.all("petPhotos"),
    store.households(),
  ]);
  const calls = (store.preference(historyPreference) ?? [])
    .filter(({ petId }) => petId === pet.id)
    .map((call) => ({ ...call, date: wallClockAt(Date.parse(call.requestedAt), now.deviceZone).date }));
  return {
    ...{ ...request, today, days, year, history },
    logs: between(year.logs, days.from, to),
    entries: between(year.entries, days.from, to),
    calls: between(calls, days.from, to).reverse(),
    photo: photos.find(({ petId }) => petId === pet.id)?.jpeg ?? null,
    isWhole: households.every(({ checkedAtMs }) => checkedAtMs !== null),
  };
}
