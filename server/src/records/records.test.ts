import { randomUUID } from "node:crypto";
import { addCalendarDays, deleteRecord, KINDS, recordsOfHistory, rowOf } from "@senior-pet-care/core";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { ledgers, pets, records } from "../db/schema/records";
import { MAX_ACCOUNT_BYTES, MAX_HISTORY_PAGE_BYTES, MAX_PAGE_BYTES } from "../limits";
import { openSocket } from "../socket/testing/test-socket";
import { startTestServer, type TestServer, type TestUser } from "../testing";
import {
  deletion,
  doseRow,
  logRow,
  petRow,
  pull,
  pullRows,
  push as pushAs,
  reminderRow,
  save,
  syncFields,
} from "./testing/rows";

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
const push = (...sent: unknown[]) => pushAs(owner, ...sent);

describe("the one-row routes", () => {
  it("take back a log as they gave it, without listing a dose twice or keeping one that is undone", async () => {
    const reminder = reminderRow(pet.id);
    const dose = save("doses", doseRow(reminder, { slot: null, time: null }));
    await push(save("reminders", reminder), dose);
    await putLog({ medsGiven: ["Oil"] });
    const [log] = await getLogs();
    expect(log.medsGiven).toEqual(["Insulin · 2 units", "Oil"]);
    expect((await putLog({ ...log, mood: 1, updatedAt: NOON })).body.medsGiven).toEqual(log.medsGiven);
    expect(await getLogs()).toMatchObject([{ mood: 1, medsGiven: log.medsGiven }]);
    await push(deleteRecord(dose));
    expect(await getLogs()).toMatchObject([{ medsGiven: ["Oil"] }]);
  });

  it("date a pet's new weight by its save, and leave an unchanged weight its day", async () => {
    const weighedOn = async (fields: object) =>
      (await owner.call("PUT", "/pets", { ...pet, ...fields })).body.weighedOn;
    await weighedOn({ weightKg: 9, weighedOn: "2026-02-01", updatedAt: "2026-03-10T09:00:00Z" });
    expect(await weighedOn({ weightKg: 9, name: "Bisc", updatedAt: "2026-03-10T10:00:00Z" })).toBe("2026-02-01");
    expect(await weighedOn({ weightKg: 8, weighedOn: "2026-02-01", updatedAt: NOON })).toBe("2026-03-10");
  });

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
  });
});

describe("the last PUT of a log", () => {
  const write = async (fields: object) => (await putLog(fields)).body;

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
    const tombstone = { ...deletion("pets", pet.id), petId: pet.id };
    expect(await push(save("reminders", reminder))).toEqual([{ record: tombstone }]);

    const { db } = server.context;
    expect(await db.$count(pets, eq(pets.ownerId, owner.id))).toBe(0);
    expect(await db.select().from(records).where(eq(records.ownerId, owner.id))).toMatchObject([tombstone]);
    expect(await db.select().from(ledgers).where(eq(ledgers.ownerId, owner.id))).toMatchObject([{ bytes: 200 }]);
  });

  it("beats the request that creates the pet, if that arrives late", async () => {
    const late = petRow();
    await push(deletion("pets", late.id));
    expect((await owner.call("PUT", "/pets", late)).status).toBe(410);
  });
});

describe("another owner", () => {
  it("can read, change and delete nothing, by any route", async () => {
    const reminder = reminderRow(pet.id);
    await push(save("reminders", reminder), save("doses", doseRow(reminder)), save("logs", logRow(pet.id)));
    const before = await pullRows(owner);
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

    const outcomes = await pushAs(
      other,
      save("logs", logRow(pet.id, later)),
      save("doses", doseRow(reminder, later)),
      save("pets", pet),
      save("profiles", { id: owner.id, displayName: "Changed", ...later }),
      deletion("pets", pet.id),
      deletion("reminders", reminder.id),
    );
    expect(outcomes).toMatchObject(Array(6).fill({ refusal: { error: "not-found" } }));
    expect((await pull(other, { household: owner.id })).status).toBe(404);
    expect((await other.call("POST", "/sync", { ...syncFields(), household: owner.id, records: [] })).status).toBe(404);

    expect(await pullRows(owner)).toEqual(before);
    for (const query of [{}, { cursor: "0" }]) {
      expect((await pull(other, query)).body.records).toMatchObject([{ key: otherPet.id }]);
    }
  });
});

it("a vet syncs their units, but has no pets and cannot rename themselves", async () => {
  const vet = await server.signInVet({ displayName: "Dr Set" });
  const profile = save("profiles", { id: vet.id, weightUnit: "lb", displayName: "Dr Other", updatedAt: NOON });
  expect(await pushAs(vet, profile, save("pets", petRow()))).toMatchObject([
    { record: profile },
    { refusal: { error: "forbidden" } },
  ]);
  expect((await server.signIn(vet.email)).user.displayName).toBe("Dr Set");
});

describe("a push", () => {
  const withValues = (record, values) => ({ ...record, edits: [{ ...record.edits[0], values }] });

  it("saves the good records, and refuses the bad ones alone", async () => {
    const second = petRow();
    const reminder = reminderRow(pet.id);
    const log = save("logs", logRow(pet.id));
    const outcomes = await push(
      save("pets", second),
      save("logs", logRow(second.id)),
      withValues(log, { mood: 9 }),
      withValues(log, { colour: "red" }),
      withValues(save("pets", petRow()), { name: "No species" }),
      { ...log, key: `${pet.id}/2026-3-10` },
      null,
      save("reminders", reminder),
      save("reminders", { ...reminder, petId: second.id }),
    );
    expect(outcomes.map(({ refusal }) => (refusal ? (refusal.field ?? refusal.error) : "saved"))).toEqual([
      ...["saved", "saved", "mood", "edits", "invalid", "date", "records", "saved", "petId"],
    ]);
  });

  it("counts an edit from the future as made now, and changes nothing when it is sent again", async () => {
    const fromFastClock = save("logs", logRow(pet.id, { mood: 1, updatedAt: "2027-03-10T12:00:00Z" }));
    const [{ record }] = await push(fromFastClock);
    expect(rowOf(record)!.updatedAt).toMatch(/^2026-03-10T12:0/);
    server.clock.set("2026-03-10T14:00:00Z");
    await push(save("logs", logRow(pet.id, { mood: 5, updatedAt: "2026-03-10T13:00:00Z" })));
    const { from, to } = (await owner.call("POST", "/sync", { ...syncFields(), records: [fromFastClock] })).body;
    expect([to, await getLogs()]).toMatchObject([from, [{ mood: 5 }]]);
  });

  it("tells the owner's open devices, and nobody else's", async () => {
    const [own, stranger] = [
      await openSocket(server.socketUrl, await owner.freshToken()),
      await openSocket(server.socketUrl, (await server.signIn()).accessToken),
    ];
    await putLog({});
    await own.next("records:changed");
    stranger.send({ type: "ping" });
    await stranger.next("pong");
    expect(stranger.frames.map(({ type }) => type)).not.toContain("records:changed");
    for (const socket of [own, stranger]) socket.close();
  });

  it("from release 0.1.0 is told to update, as is its pull", async () => {
    const refusal = { status: 426, body: { message: expect.stringContaining("Update the app") } };
    expect(await owner.call("POST", "/sync", { changes: [] })).toMatchObject(refusal);
    expect(await owner.call("GET", "/sync?cursor=0")).toMatchObject(refusal);
  });
});

describe("an account at its limit", () => {
  it("takes no more pets, but still takes edits", async () => {
    const outcomes = await push(...Array.from({ length: KINDS.pets.maxPerAccount }, () => save("pets", petRow())));
    expect(outcomes.slice(-2)).toMatchObject([{ record: {} }, { refusal: { error: "limit-reached" } }]);
    expect((await owner.call("PUT", "/pets", { ...pet, name: "Miso", updatedAt: NOON })).body.name).toBe("Miso");
  });

  it("takes no more logs, but still takes edits and deletes", async () => {
    await putLog({});
    await server.context.db.update(ledgers).set({ bytes: MAX_ACCOUNT_BYTES }).where(eq(ledgers.ownerId, owner.id));
    expect(await putLog({}, "2026-03-09")).toMatchObject({ status: 409, body: { error: "limit-reached" } });
    expect((await putLog({ note: "Longer", updatedAt: NOON })).body.note).toBe("Longer");
    expect((await owner.call("DELETE", `/pets/${pet.id}`)).status).toBe(204);
  });
});

it("replies are bounded in bytes, however large the records", async () => {
  const dates = Array.from({ length: 90 }, (_, day) => addCalendarDays("2025-12-01", day));
  for (const date of dates) await putLog({ medsGiven: Array(100).fill("💊".repeat(250)) }, date);
  const smallCopies = dates.map((date) => save("logs", logRow(pet.id, { date })));
  for (const body of [(await pull(owner)).body, (await pull(owner, {})).body, await push(...smallCopies)]) {
    expect(Buffer.byteLength(JSON.stringify(body))).toBeLessThan(MAX_PAGE_BYTES * 1.1);
  }
  const history = (await pull(owner, { cursor: "0/" })).body;
  expect(Buffer.byteLength(JSON.stringify(history)) / MAX_HISTORY_PAGE_BYTES).toBeCloseTo(1, 1);
  expect((await pullRows(owner)).logs).toHaveLength(90);
  expect((await owner.call("GET", `/pets/${pet.id}/logs`)).status).toBe(413);
  expect(await getLogs("?from=2026-02-01")).toHaveLength(28);
});

const recordsIn = ({ records, history = {} }) => [...records, ...recordsOfHistory(JSON.stringify(history))];

it("a pull starts with pets, reminders and recent days, then pages through the history once", async () => {
  const dates = ["2016-01-01", "2020-01-01", "2025-01-01", "2026-03-01"];
  await push(save("reminders", reminderRow(pet.id)), ...dates.map((date) => save("logs", logRow(pet.id, { date }))));
  let page = (await pull(owner, {})).body;
  expect(page).toMatchObject({
    records: [{ kind: "pets" }, { kind: "reminders" }, { key: `${pet.id}/2026-03-01` }],
    more: true,
  });

  const sizes = [];
  while (page.more) {
    page = (await pull(owner, { cursor: page.cursor, limit: 4 })).body;
    sizes.push(recordsIn(page).length);
  }
  expect(sizes).toEqual([4, 0]);
  expect((await pull(owner, { cursor: page.cursor })).body).toMatchObject({ records: [], more: false });
});

it.each([1, 2, 3, 100])("a first pull, %i at a time, misses nothing that changes behind it", async (limit) => {
  const other = petRow();
  const logs = [pet, other].flatMap(({ id }) => ["2020-01-01", "2021-01-01"].map((date) => logRow(id, { date })));
  const reminder = reminderRow(pet.id);
  const dose = doseRow(reminder);
  await push(save("pets", other), save("reminders", reminder), save("doses", dose));
  await push(...logs.map((log) => save("logs", log)));

  let page = (await pull(owner, {})).body;
  const seen = new Map(page.records.map((record) => [`${record.kind} ${record.key}`, record]));
  for (let count = 0; page.more || count < 4; count++) {
    page = (await pull(owner, { cursor: page.cursor, limit })).body;
    for (const record of recordsIn(page)) seen.set(`${record.kind} ${record.key}`, record);
    // Doses come first, so the pull has passed this one's place.
    if (count === 2) await push(save("doses", doseRow(reminder, { date: "2019-01-01" })));
  }

  const { records: all } = (await pull(owner)).body;
  expect(all).toHaveLength(9);
  expect(seen).toEqual(new Map(all.map((record) => [`${record.kind} ${record.key}`, record])));
});

it("a first page that cannot hold every pet and reminder is followed by everything", async () => {
  await push(save("reminders", reminderRow(pet.id)));
  const first = (await pull(owner, { limit: 1 })).body;
  expect((await pull(owner, { cursor: first.cursor })).body.records).toMatchObject([{}, { kind: "reminders" }]);
});

it("refuses a cursor that it never gave", async () => {
  for (const cursor of ["", "-1", '1/logs/"', "x"]) expect((await pull(owner, { cursor })).status).toBe(400);
});
