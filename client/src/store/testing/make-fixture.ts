// Run once for each released schema version, with `npx tsx client/src/store/testing/make-fixture.ts VERSION`.
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { weightUnitPreference } from "../preferences";
import { doseDraft, logDraft, petDraft, pullPage, reminderDraft } from "./drafts";
import { everythingIn, FIXTURES } from "./contents";
import { openTestStore } from "./test-store";

async function makeFixture(version: string) {
  const path = `${FIXTURES}/device-${version}`;
  if (existsSync(`${path}.db`)) throw new Error(`${path}.db exists, and a released fixture never changes`);
  mkdirSync(FIXTURES, { recursive: true });
  const store = await openTestStore({ path: `${path}.db`, now: () => Date.parse("2026-03-10T12:00:00Z") });

  const pet = await store.savePet(
    petDraft({ name: "ミケ", species: "cat", weightKg: 4.5359237, birthDate: "2011-04-02" }),
  );
  const reminder = await store.saveReminder(reminderDraft(pet.id, { timeZone: "Asia/Tokyo" }));
  const ended = await store.saveReminder(reminderDraft(pet.id, { title: "Steroid" }));
  await store.saveLog(logDraft(pet.id, { medsGiven: ["Fish oil"], note: "Slept well" }), [doseDraft(reminder)]);
  const batch = await store.nextBatch();
  await store.settle(
    batch,
    batch.map(({ change }) => ({ result: "saved", row: (change as { row: never }).row })),
  );
  await store.applyPage(pullPage({ cursor: 1773144000000005 }));

  await store.saveLog(logDraft(pet.id, { mood: 1 }));
  await store.settle(await store.nextBatch(), [
    { result: "refused", refusal: { error: "invalid", message: "Refused" } },
  ]);
  await store.saveLog(logDraft(pet.id, { date: "2026-03-09" }));
  await store.deleteReminder(ended.id);
  await store.setPreference(weightUnitPreference, "lb");

  writeFileSync(`${path}.json`, `${JSON.stringify(await everythingIn(store), null, 2)}\n`);
  await store.close();
}

void makeFixture(process.argv[2] ?? "1");
