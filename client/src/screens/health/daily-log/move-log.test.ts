import { expect, test } from "vitest";
import { ALL_DAYS, logDraft, petDraft } from "@/store/testing/drafts";
import { openTestStore } from "@/store/testing/test-store";
import { moveLog } from "./move-log";

test("a log moves with both of its notes, though together they are longer than can be typed", async () => {
  const store = await openTestStore();
  const pet = await store.save("pets", petDraft());
  const note = `${"a".repeat(1000)}\n\n${"b".repeat(1000)}`;
  await moveLog(store, await store.save("logs", logDraft(pet.id, { note })), { petId: pet.id, date: "2026-03-09" });
  expect(await store.logs(ALL_DAYS)).toMatchObject([{ date: "2026-03-09", note }]);
});
