import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { doseRecords, healthLogs, ledgers, pets, reminders, tombstones } from "../db/schema/records";
import { MAX_PETS, MAX_ROWS_PER_ACCOUNT } from "../limits";
import { startTestServer, type TestServer, type TestUser } from "../testing";
import { readLastGivenDoses } from "./reads";
import { doseRow, logRow, petRow, reminderRow, save } from "./testing/rows";

const NOON = "2026-03-10T12:00:00.000Z";
let server: TestServer;
let owner: TestUser;
let pet: ReturnType<typeof petRow>;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(NOON);
  owner = await server.signIn();
  pet = petRow();
  await owner.call("PUT", "/pets", pet);
});

const putLog = (fields: object, date = "2026-03-10", user = owner) =>
  user.call("PUT", `/pets/${pet.id}/logs/${date}`, logRow(pet.id, fields));
const getLogs = async (query = "") => (await owner.call("GET", `/pets/${pet.id}/logs${query}`)).body;
const push = async (...changes: object[]) => (await owner.call("POST", "/sync", { changes })).body.outcomes;

describe("the one-row routes", () => {
  it("fill in what the caller left out, and keep what was sent exactly", async () => {
    const sent = { id: randomUUID(), name: "ミケ 🐈", species: "cat", weightKg: 4.5359237, updatedAt: NOON };
    const { body } = await owner.call("PUT", "/pets", sent);
    expect(body).toMatchObject({ ...sent, ownerId: owner.id, breed: null, createdAt: expect.stringMatching(/^2026/) });
    expect((await owner.call("GET", "/pets")).body[1]).toEqual(body);

    const medsGiven = ['a "quoted", {braced} \\ dose', "NULL"];
    const log = await putLog({
      id: undefined,
      petId: randomUUID(),
      date: "2020-01-01",
      medsGiven,
      weightKg: 0.1 + 0.2,
    });
    expect(log.body).toMatchObject({ id: expect.any(String), petId: pet.id, date: "2026-03-10", medsGiven });
    expect(await getLogs()).toEqual([log.body]);

    const reminder = await owner.call("PUT", "/reminders", reminderRow(pet.id, { repeat: "weekly", weekdays: [0, 6] }));
    expect((await owner.call("GET", "/reminders")).body).toEqual([reminder.body]);
  });

  it.each([
    ["/pets", () => petRow({ name: "🐕".repeat(41) }), "name"],
    ["/pets", () => petRow({ carePlan: "a\0b" }), "carePlan"],
    ["/pets", () => petRow({ birthDate: "2026-03-12" }), "birthDate"],
    ["/reminders", () => reminderRow(pet.id, { repeat: "weekly", weekdays: [] }), "weekdays"],
    ["/reminders", () => reminderRow(pet.id, { endDate: "2025-12-31" }), "endDate"],
  ])("refuse bad input to %s, naming the field (%#)", async (path, row, field) => {
    expect(await owner.call("PUT", path, row())).toMatchObject({ status: 400, body: { field } });
  });

  it("take a log up to today at UTC+14", async () => {
    expect((await putLog({}, "2026-03-11")).status).toBe(200);
    expect(await putLog({}, "2026-03-12")).toMatchObject({ status: 400, body: { field: "date" } });
  });

  it("list a range of logs with the doses given on each day", async () => {
    const reminder = reminderRow(pet.id);
    for (const date of ["2026-03-08", "2026-03-09", "2026-03-10"]) await putLog({ medsGiven: ["Fish oil"] }, date);
    await push(
      save("reminders", reminder),
      save("doses", doseRow(reminder, { date: "2026-03-01" })),
      save("doses", doseRow(reminder, { date: "2026-03-09" })),
      save("doses", doseRow(reminder, { status: "skipped" })),
    );
    expect(await getLogs("?from=2026-03-09&to=2026-03-10")).toMatchObject([
      { medsGiven: ["Insulin · 2 units · 08:00", "Fish oil"] },
      { medsGiven: ["Fish oil"] },
    ]);
    expect(await readLastGivenDoses(server.context.db, pet.id)).toEqual([doseRow(reminder, { date: "2026-03-09" })]);
  });
});

describe.each([
  ["PUT", async (fields: object) => (await putLog(fields)).body],
  ["POST /sync", async (fields: object) => (await push(save("logs", logRow(pet.id, fields))))[0].row],
])("the last write of a log through %s", (_route, write) => {
  it("wins, as one row with its first id; an earlier or equal stamp gets the winner back", async () => {
    const first = await write({ mood: 1, updatedAt: "2026-03-10T09:00:00Z" });
    const later = await write({ mood: 2, updatedAt: "2026-03-10T11:00:00+01:00" });
    expect(later).toMatchObject({ id: first.id, mood: 2, updatedAt: "2026-03-10T10:00:00.000Z" });
    expect(await write({ mood: 3, updatedAt: "2026-03-10T09:30:00Z" })).toEqual(later);
    expect(await write({ mood: 4, updatedAt: later.updatedAt })).toEqual(later);
    expect(await getLogs()).toEqual([later]);
  });

  it("is clamped if it comes from the future, and sending it again undoes nothing", async () => {
    const fromFastClock = { mood: 1, updatedAt: "2026-03-10T20:00:00.000Z" };
    expect((await write(fromFastClock)).updatedAt).toMatch(/^2026-03-10T12:0/);
    server.clock.set("2026-03-10T14:00:00Z");
    expect(await write({ mood: 5, updatedAt: "2026-03-10T13:00:00Z" })).toMatchObject({ mood: 5 });
    expect(await write(fromFastClock)).toMatchObject({ mood: 5 });
    server.clock.set("2026-03-10T21:00:00Z");
    expect(await write(fromFastClock)).toMatchObject({ mood: 5 });
  });
});

describe("deleting", () => {
  it("leaves only a pet's id, beats any later edit, and can be repeated", async () => {
    const reminder = reminderRow(pet.id);
    await push(save("reminders", reminder), save("doses", doseRow(reminder)), save("logs", logRow(pet.id)));
    expect((await owner.call("DELETE", `/pets/${pet.id}`)).status).toBe(204);
    expect((await owner.call("DELETE", `/pets/${pet.id}`)).status).toBe(204);

    expect((await owner.call("PUT", "/pets", { ...pet, updatedAt: "2030-01-01T00:00:00Z" })).status).toBe(410);
    expect((await putLog({})).status).toBe(410);
    const tombstone = { kind: "pets", id: pet.id };
    expect(await push(save("reminders", reminder))).toEqual([{ result: "deleted", tombstone }]);

    const { db } = server.context;
    for (const table of [pets, reminders, healthLogs, doseRecords]) {
      expect(await db.$count(table, eq(table.ownerId, owner.id))).toBe(0);
    }
    expect(await db.select().from(tombstones).where(eq(tombstones.ownerId, owner.id))).toMatchObject([tombstone]);
    expect(await db.select().from(ledgers).where(eq(ledgers.ownerId, owner.id))).toMatchObject([{ rowCount: 1 }]);
  });

  it("beats the request that creates the reminder, if that arrives late", async () => {
    const reminder = reminderRow(pet.id);
    await push({ action: "delete", kind: "reminders", id: reminder.id });
    expect((await owner.call("PUT", "/reminders", reminder)).status).toBe(410);
  });
});

describe("another owner", () => {
  it("can read, change and delete nothing, by any route", async () => {
    const reminder = reminderRow(pet.id);
    await push(save("reminders", reminder), save("doses", doseRow(reminder)), save("logs", logRow(pet.id)));
    const before = (await owner.call("GET", "/sync?cursor=0")).body;
    const other = await server.signIn();
    const otherPet = petRow();
    await other.call("PUT", "/pets", otherPet);
    const later = { updatedAt: NOON };

    const replies = [
      await other.call("GET", `/pets/${pet.id}/logs`),
      await other.call("PUT", "/pets", { ...pet, ...later }),
      await other.call("PUT", "/reminders", reminderRow(pet.id)),
      await other.call("PUT", "/reminders", { ...reminder, ...later, petId: otherPet.id }),
      await putLog(later, "2026-03-10", other),
      await other.call("DELETE", `/pets/${pet.id}`),
      await other.call("DELETE", `/reminders/${reminder.id}`),
    ];
    expect(replies.map((reply) => reply.status)).toEqual(Array(7).fill(404));

    const saves = [save("logs", logRow(pet.id, later)), save("doses", doseRow(reminder, later)), save("pets", pet)];
    const { outcomes } = (await other.call("POST", "/sync", { changes: saves })).body;
    expect(outcomes).toMatchObject(Array(3).fill({ result: "refused", refusal: { error: "not-found" } }));
    await other.call("POST", "/sync", {
      changes: [
        save("doses", doseRow({ id: reminder.id, petId: otherPet.id }, { ...later, status: "skipped" })),
        { action: "delete", kind: "pets", id: pet.id },
        { action: "delete", kind: "reminders", id: reminder.id },
      ],
    });

    expect((await owner.call("GET", "/sync?cursor=0")).body).toEqual(before);
    for (const path of ["/sync", "/sync?cursor=0"]) {
      expect((await other.call("GET", path)).body).toMatchObject({ pets: [otherPet], reminders: [], logs: [] });
    }
  });
});

describe("a batch", () => {
  it("saves the good changes, in whatever order they come, and refuses the bad ones alone", async () => {
    const second = petRow();
    const reminder = reminderRow(pet.id);
    const outcomes = await push(
      save("logs", logRow(second.id)),
      save("logs", logRow(pet.id, { mood: 9 })),
      save("doses", null),
      save("pets", second),
      save("reminders", reminder),
      save("reminders", { ...reminder, title: "Fluids", updatedAt: NOON }),
      save("reminders", { ...reminder, petId: second.id, updatedAt: NOON }),
    );
    expect(outcomes).toMatchObject([
      { result: "saved" },
      { refusal: { field: "mood" } },
      { refusal: { error: "invalid" } },
      { result: "saved" },
      { result: "saved" },
      { row: { title: "Fluids" } },
      { refusal: { field: "petId" } },
    ]);
  });
});

describe("an account at its limit", () => {
  it("takes no more pets, but still takes edits", async () => {
    const outcomes = await push(...Array.from({ length: MAX_PETS }, () => save("pets", petRow())));
    expect(outcomes.slice(-2)).toMatchObject([{ result: "saved" }, { refusal: { error: "limit-reached" } }]);
    expect((await owner.call("PUT", "/pets", { ...pet, name: "Miso", updatedAt: NOON })).body.name).toBe("Miso");
  });

  it("takes no more logs, but still takes edits and deletes", async () => {
    await server.context.db
      .update(ledgers)
      .set({ rowCount: MAX_ROWS_PER_ACCOUNT - 1 })
      .where(eq(ledgers.ownerId, owner.id));
    expect((await putLog({})).status).toBe(200);
    expect(await putLog({}, "2026-03-09")).toMatchObject({ status: 409, body: { error: "limit-reached" } });
    expect((await putLog({ mood: 1, updatedAt: NOON })).body.mood).toBe(1);
    expect((await owner.call("DELETE", `/pets/${pet.id}`)).status).toBe(204);
  });
});

describe("pulling", () => {
  it("starts with pets, reminders and recent days, then pages through everything once", async () => {
    const dates = ["2016-01-01", "2020-01-01", "2025-01-01", "2026-03-01"];
    await push(save("reminders", reminderRow(pet.id)), ...dates.map((date) => save("logs", logRow(pet.id, { date }))));
    let page = (await owner.call("GET", "/sync")).body;
    expect(page).toMatchObject({ pets: [pet], reminders: [{}], logs: [{ date: "2026-03-01" }], more: true });

    const sizes = [];
    while (page.more) {
      page = (await owner.call("GET", `/sync?cursor=${page.cursor}&limit=4`)).body;
      sizes.push(page.pets.length + page.reminders.length + page.logs.length);
    }
    expect(sizes).toEqual([4, 2]);
    expect((await owner.call("GET", `/sync?cursor=${page.cursor}`)).body).toMatchObject({ logs: [], more: false });
  });

  it("still brings new changes after the server is restored to before the device's cursor", async () => {
    const { db } = server.context;
    const [backup] = await db.select().from(ledgers).where(eq(ledgers.ownerId, owner.id));
    await push(...["2026-03-01", "2026-03-02"].map((date) => save("logs", logRow(pet.id, { date }))));
    const { cursor } = (await owner.call("GET", "/sync?cursor=0")).body;
    await db.update(ledgers).set(backup!).where(eq(ledgers.ownerId, owner.id));
    server.clock.advance(60_000);
    await putLog({});
    expect((await owner.call("GET", `/sync?cursor=${cursor}`)).body.logs).toMatchObject([{ date: "2026-03-10" }]);
  });
});
