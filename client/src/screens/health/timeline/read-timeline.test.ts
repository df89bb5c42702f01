import { addCalendarDays } from "@senior-pet-care/core";
import { beforeAll, expect, test, vi } from "vitest";
import { doseDraft, logDraft, petDraft, reminderDraft } from "@/store/testing/drafts";
import { openTestStore } from "@/store/testing/test-store";
import { readTimeline } from "./read-timeline";

vi.mock("@/platform/clock-format", () => ({ uses12HourClock: () => false }));

const TODAY = "2026-06-10";
const ago = (days) => addCalendarDays(TODAY, -days);
const NOTES = { 3: "Хромает на ЛЕВУЮ лапу", 20: 'Won’t touch the "new" food [50%]', 39: "Überall Haare, 毛玉" };
let store, pet, calls;

beforeAll(async () => {
  store = await openTestStore();
  pet = await store.save("pets", petDraft());
  const other = await store.save("pets", petDraft({ name: "Miso" }));
  const reminder = await store.save("reminders", reminderDraft(pet.id));
  await store.save("logs", logDraft(other.id, { date: TODAY, note: "Überall" }));
  for (let days = 0; days < 40; days++) {
    const date = ago(days);
    await store.save("logs", logDraft(pet.id, { date, note: NOTES[days] }));
    await store.save("doses", doseDraft(reminder, { date, at: `${date}T08:02:00Z` }));
  }
  for (let hour = 10; hour < 22; hour++) {
    await store.save("entries", { petId: pet.id, date: ago(2), time: `${hour}:00`, type: "breaths", value: hour + 10 });
  }
  await store.remove("logs", { petId: pet.id, date: ago(1) });
  calls = [
    {
      id: "1",
      petId: pet.id,
      requestedAt: `${ago(30)}T09:00:00Z`,
      vetName: "Dr Vet",
      reason: "Limping",
      vetNote: "Rest",
    },
  ];
});

const read = (query) =>
  readTimeline(store, calls, {
    pet,
    weightUnit: "kg",
    deviceZone: "UTC",
    filter: "all",
    search: "",
    to: TODAY,
    size: 5,
    ...query,
  });

test("pages hold whole days, newest first, and together hold everything once", async () => {
  const items = [];
  for (let to = TODAY; to;) {
    const page = await read({ to });
    items.push(...page.items);
    to = page.from && addCalendarDays(page.from, -1);
  }

  expect(items).toEqual((await read({ size: 1000 })).items);
  expect(items).toHaveLength(39 + 40 + 12 + 1);
  expect(items.slice(0, 5).map(({ title }) => title)).toEqual([
    "Appetite 2, Mobility 3, Mood 4",
    "Insulin given",
    "Insulin given",
    "Appetite 2, Mobility 3, Mood 4",
    "Sleeping breaths",
  ]);
});

test.each([
  ["левую ХРОМАЕТ", [3]],
  ["überall", [39]],
  ["毛玉", [39]],
  [`won't "new" [50%]`, [20]],
  ["sleeping 31", [2]],
  ["limping", [30]],
  ["values", []],
  ["*", []],
])("a search for %s finds the days %j ago", async (search, days) => {
  expect((await read({ search })).items.map(({ date }) => date)).toEqual(days.map(ago));
});

test("the notes filter keeps whatever has a note", async () => {
  expect((await read({ filter: "notes" })).items.map(({ date }) => date)).toEqual([3, 20, 30, 39].map(ago));
});
