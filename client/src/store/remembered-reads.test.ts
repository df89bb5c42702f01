import { expect, test, vi } from "vitest";
import { withRememberedReads } from "./remembered-reads";
import { logDraft, petDraft, reminderDraft } from "./testing/drafts";
import { openTestStore } from "./testing/test-store";

const MARCH = { from: "2026-03-01", to: "2026-03-31" };

async function twoPets() {
  const store = await openTestStore();
  const [biscuit, miso] = [await store.save("pets", petDraft()), await store.save("pets", petDraft({ name: "Miso" }))];
  for (const date of ["2026-02-28", "2026-03-01", "2026-03-10", "2026-03-31", "2026-04-01"]) {
    for (const { id } of [biscuit, miso]) await store.save("logs", logDraft(id, { date }));
  }
  return { store, shown: withRememberedReads(store), biscuit, miso };
}

test("gives what the store gives, for ranges inside, across and beside one that it holds", async () => {
  const { store, shown, biscuit, miso } = await twoPets();
  const ranges = [
    MARCH,
    { from: "2026-03-10", to: "2026-03-31" },
    { from: "2026-02-28", to: "2026-03-10" },
    { from: "2026-03-10", to: "2026-04-01" },
  ];
  for (const petId of [biscuit.id, miso.id, undefined]) {
    for (const range of ranges) {
      expect(await shown.logs({ petId, ...range })).toEqual(await store.logs({ petId, ...range }));
    }
  }
});

test("reads a month once for all who ask for its days, until a log changes", async () => {
  const { store, shown, biscuit } = await twoPets();
  const days = vi.spyOn(store, "days");
  const tenth = { petId: biscuit.id, from: "2026-03-10", to: "2026-03-10" };
  await Promise.all([shown.logs({ petId: biscuit.id, ...MARCH }), shown.logs(tenth)]);
  await store.save("reminders", reminderDraft(biscuit.id));
  await shown.logs(tenth);
  expect(days).toHaveBeenCalledTimes(1);

  await store.save("logs", logDraft(biscuit.id, { mood: 1 }));
  expect(await shown.logs(tenth)).toMatchObject([{ mood: 1 }]);
});

test("forgets what belonged to a pet that has died or is deleted", async () => {
  const { store, shown, biscuit, miso } = await twoPets();
  for (const { id } of [biscuit, miso]) await store.save("reminders", reminderDraft(id));
  const lists = (from: typeof store) =>
    Promise.all([from.pets(), from.reminders(), from.all("reminders"), from.logs(MARCH)]);
  await lists(shown);

  await store.save("pets", { ...biscuit, diedOn: "2026-04-02" });
  expect(await lists(shown)).toEqual(await lists(store));
  await store.remove("pets", miso);
  expect(await lists(shown)).toEqual(await lists(store));
});

test("tries again after a read that failed", async () => {
  const { store, shown } = await twoPets();
  vi.spyOn(store, "pets").mockRejectedValueOnce(new Error("disk I/O error"));
  await expect(shown.pets()).rejects.toThrow("disk I/O error");
  expect(await shown.pets()).toHaveLength(2);
});
