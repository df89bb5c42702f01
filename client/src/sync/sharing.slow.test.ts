import { addCalendarDays, DAY_MS, Refusal } from "@senior-pet-care/core";
import { afterAll, beforeAll, expect, it, vi } from "vitest";
import { contentsOf } from "@/store/testing/contents";
import { doseDraft, logDraft, petDraft, reminderDraft } from "@/store/testing/drafts";
import { addCarer } from "../../../server/src/carers/testing/add-carer";
import { startTestServer, type TestServer } from "../../../server/src/testing";
import { backUp, openDevice } from "./testing/test-device";

const TODAY = "2026-03-10";
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: `${TODAY}T12:00:00Z` });
  vi.spyOn(server.context.mailer, "send").mockResolvedValue();
});
afterAll(() => server.close());

async function household(name = "Biscuit") {
  const device = await openDevice(server);
  await device.store.save("profiles", { displayName: "Maria" });
  const pet = await device.store.save("pets", petDraft({ name }));
  const reminder = await device.store.save("reminders", reminderDraft(pet.id));
  await device.sync();
  return { ...device, pet, reminder };
}

async function sharedWithCarer(invitation = {}, options = {}) {
  const home = await household();
  const carer = await addCarer(server, home.owner, invitation);
  const sitter = await openDevice(server, carer, options);
  await sitter.sync();
  return { home, carer, sitter };
}

const petNames = async ({ store }) => (await store.pets()).map(({ name }) => name).sort();

it("removal clears that household alone, and keeps what was unsent to show", async () => {
  const { home, carer, sitter } = await sharedWithCarer();
  await sitter.store.save("pets", petDraft({ name: "Miso" }));
  await sitter.store.save("doses", doseDraft(home.reminder));
  await carer.remove();
  await sitter.sync();
  expect(await contentsOf(sitter.store)).toMatchObject({
    pets: [{ name: "Miso" }],
    reminders: [],
    doses: [],
    profiles: [],
  });
  expect(await sitter.store.unsentCount()).toBe(0);
  expect(await sitter.store.endedCare()).toMatchObject([
    { ownerName: "Maria", wasLastDay: false, petNames: { [home.pet.id]: "Biscuit" }, unsent: [{ kind: "doses" }] },
  ]);
});

it("the last day ends with no server, and a list that still has the household does not bring it back", async () => {
  let aheadMs = 0;
  const { sitter } = await sharedWithCarer({ until: TODAY }, { now: () => server.clock.now() + aheadMs });
  await sitter.store.endLapsedCare();
  expect(await petNames(sitter)).toEqual(["Biscuit"]);
  aheadMs = DAY_MS / 2;
  await sitter.store.endLapsedCare();
  expect(await petNames(sitter)).toEqual([]);
  sitter.exchange.askForHouseholds();
  await sitter.sync();
  expect(await petNames(sitter)).toEqual([]);
  expect(await sitter.store.endedCare()).toMatchObject([{ wasLastDay: true }]);
});

it("a household that fails erases nothing, and holds up no other", async () => {
  const { home, carer, sitter } = await sharedWithCarer();
  const other = await household("Tom");
  await addCarer(server, other.owner, { carer });
  sitter.exchange.askForHouseholds();
  await sitter.sync();
  // Whichever comes first in the device's order is the one that fails.
  const [failing, working] = [home, other].sort((a, b) => a.owner.id.localeCompare(b.owner.id));
  sitter.http.interceptors.request.use((config) => {
    if ((config.data ?? config.params)?.household === failing.owner.id) throw new Refusal("not-found", "No");
    return config;
  });
  for (const { reminder } of [failing, working]) await sitter.store.save("doses", doseDraft(reminder));
  await working.store.save("pets", { id: working.pet.id, name: "Renamed" });
  await working.sync();

  await expect(sitter.sync()).rejects.toThrow("No");
  await working.sync();
  expect(await petNames(sitter)).toEqual([failing.pet.name, "Renamed"].sort());
  expect((await contentsOf(working.store)).doses).toMatchObject([{ createdBy: carer.id }]);
  expect(await sitter.store.unsentCount()).toBe(1);
});

it("the owner hears how a carer's phone alerts, and that it cannot", async () => {
  const { home, carer, sitter } = await sharedWithCarer();
  async function carersPhones() {
    await sitter.sync();
    home.exchange.askForHouseholds();
    await home.sync();
    const [own] = await home.store.sharing();
    return own.details.phones.filter(({ userId }) => userId === carer.id).map(({ alerts }) => alerts);
  }
  expect(await carersPhones()).toEqual([]);
  await sitter.store.chooseAlerts(home.owner.id, "later");
  expect(await carersPhones()).toEqual(["later"]);
  await sitter.store.setCanAlert(false);
  expect(await carersPhones()).toEqual(["off"]);
});

it("a carer's dose for a pet that the server has lost is sent once the owner's device brings the pet back", async () => {
  const { home, sitter } = await sharedWithCarer();
  const restore = await backUp(server, home.owner.id);
  const pet = await home.store.save("pets", petDraft({ name: "Tom" }));
  await home.sync();
  await sitter.sync();
  await restore();
  await sitter.store.save("doses", doseDraft({ ...home.reminder, petId: pet.id }));
  await sitter.sync();
  expect(await sitter.store.refusedChanges()).toHaveLength(2);
  for (const device of [home, sitter, home]) await device.sync();
  expect(await sitter.store.unsentCount()).toBe(0);
  expect((await contentsOf(home.store)).doses).toHaveLength(1);
});

it("a carer who joins ten years of history has today's doses after one page, as a new device of the owner has", async () => {
  const home = await household();
  await home.store.saveAll(async ({ save }) => {
    for (let daysAgo = 3650; daysAgo >= 0; daysAgo--) {
      const date = addCalendarDays(TODAY, -daysAgo);
      await save("doses", doseDraft(home.reminder, { date }));
      if (daysAgo % 2 === 0) await save("logs", logDraft(home.pet.id, { date }));
    }
  });
  await home.sync();
  const firstPages = [];
  for (const user of [home.owner, await addCarer(server, home.owner)]) {
    const { store, exchange } = await openDevice(server, user);
    expect(await exchange.pullPage()).toBe(true);
    expect(await store.doses({ from: TODAY, to: TODAY })).toHaveLength(1);
    firstPages.push(await contentsOf(store));
  }
  expect(firstPages[1]).toEqual(firstPages[0]);
  expect(firstPages[0].doses.length).toBeLessThan(100);
}, 120_000);

it("a carer who comes back, and writes before their history has, keeps their old note and their new one", async () => {
  const { home, carer, sitter } = await sharedWithCarer();
  const longAgo = { date: "2025-01-01" };
  await sitter.store.save("logs", logDraft(home.pet.id, { ...longAgo, note: "Limping" }));
  await sitter.sync();
  await carer.remove();
  await sitter.sync();

  await addCarer(server, home.owner, { carer });
  sitter.exchange.askForHouseholds();
  await sitter.exchange.pullPage();
  expect(await sitter.store.log(home.pet.id, longAgo.date)).toBeNull();
  await sitter.store.save("logs", logDraft(home.pet.id, { ...longAgo, note: "Sick" }));
  await sitter.sync();
  expect((await sitter.store.log(home.pet.id, longAgo.date))?.note?.split("\n\n").sort()).toEqual(["Limping", "Sick"]);
});
