import {
  addCalendarDays,
  ALERT_MEMORY_DAYS,
  isLiving,
  LAST_DATE,
  recordDatesFor,
  stockRecordsFrom,
  type CalendarDate,
  type Days,
  type DoseHistory,
} from "@senior-pet-care/core";
import type { Store } from "@/store/create-store";
import type { HeldPet } from "@/store/reads";

/** All that decides the doses of these days. Without `petId`, all pets'. */
export async function readHistory(store: Store, days: Days, petId?: string): Promise<DoseHistory> {
  const [pets, all, records] = await Promise.all([
    store.pets(),
    store.all("reminders"),
    store.doses({ petId, ...recordDatesFor(days) }),
  ]);
  const reminders = all
    .filter((reminder) => petId === undefined || reminder.petId === petId)
    .map((reminder) => ({ ...reminder, petDiedOn: pets.find(({ id }) => id === reminder.petId)?.diedOn }));
  return { reminders, records };
}

/** From some days ago onwards, since a dose can be recorded ahead of its day. */
export function sinceDaysAgo(today: CalendarDate, count: number): Days {
  return { from: addCalendarDays(today, -count), to: addCalendarDays(LAST_DATE, -2) };
}

/** All that decides the alerts and the stocks. A pet that has died has neither. */
export async function readHousehold(store: Store, today: CalendarDate): Promise<DoseHistory & { pets: HeldPet[] }> {
  const days = sinceDaysAgo(today, ALERT_MEMORY_DAYS);
  const [everyPet, { reminders: all, records }] = await Promise.all([store.pets(), readHistory(store, days)]);
  const [pets, reminders] = [everyPet.filter(isLiving), all.filter(({ petDiedOn }) => !petDiedOn)];
  const to = addCalendarDays(recordDatesFor(days).from, -1);
  const earlier = await Promise.all(
    pets.map(async ({ id: petId }) => {
      const [from] = reminders
        .flatMap((it) => (it.petId === petId && it.stock && !it.deleted ? stockRecordsFrom(it.stock) : []))
        .sort();
      return from ? store.doses({ petId, from, to }) : [];
    }),
  );
  return { pets, reminders, records: [...earlier.flat(), ...records] };
}
