// Run once for each released schema version, in client/: `npx tsx src/store/testing/make-fixture.ts VERSION`.
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { everythingIn, FIXTURES } from "./contents";
import { doseDraft, logDraft, petDraft, reminderDraft } from "./drafts";
import { openTestStore } from "./test-store";

async function makeFixture(version: string) {
  const path = `${FIXTURES}/device-${version}`;
  if (existsSync(`${path}.db`)) throw new Error(`${path}.db exists, and a released fixture never changes`);
  mkdirSync(FIXTURES, { recursive: true });
  const store = await openTestStore({ path: `${path}.db`, now: () => Date.parse("2026-03-10T12:00:00Z") });
  const details = { name: "ミケ", species: "cat", weightKg: 4.5359237, birthDate: "2011-04-02" } as const;

  const pet = await store.save("pets", petDraft(details));
  const gone = await store.save("pets", petDraft());
  const reminder = await store.save("reminders", reminderDraft(pet.id));
  await store.save("logs", logDraft(pet.id, { medsGiven: ["Fish oil"], note: "Slept well" }));
  await store.save("doses", doseDraft(reminder));
  await store.applyPage("", {
    records: await store.nextBatch(""),
    receipt: 1,
    cursor: "1773144000000005",
    more: false,
  });

  await store.save("logs", logDraft(pet.id, { mood: 1 }));
  const outcomes = [{ refusal: { error: "invalid", message: "Refused" } } as const];
  await store.applyOutcomes("", await store.nextBatch(""), { outcomes, receipt: 2, from: "0", to: "0" });
  await store.save("logs", logDraft(pet.id, { date: "2026-03-09" }));
  await store.remove("pets", gone);
  await store.save("profiles", { weightUnit: "lb" });

  writeFileSync(`${path}.json`, `${JSON.stringify(await everythingIn(store), null, 2)}\n`);
  await store.close();
}

void makeFixture(process.argv[2] ?? "");
