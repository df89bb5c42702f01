import { addCalendarDays } from "@senior-pet-care/core";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { CODES_PER_EMAIL } from "../limits";
import { logRow, petRow } from "../records/testing/rows";
import { spawnServer, startPostgres } from "../testing";

const PATIENT = { timeout: 30_000 };
let postgres;

beforeAll(async () => {
  postgres = await startPostgres();
});
afterAll(() => postgres.close());

/** Saves logs and pets from several loops until stopped, noting which the server acknowledged. */
async function startWriting(owner) {
  const pet = petRow();
  await owner.call("PUT", "/pets", pet);
  const saved = { dates: [], petIds: [] };
  const statuses = new Set();
  let [turn, isStopped] = [0, false];

  async function writeOne(index) {
    const [date, { id }] = [addCalendarDays("1950-01-01", index % 25_000), petRow()];
    const isPet = index % 10 === 0;
    const reply = isPet
      ? await owner.call("PUT", "/pets", petRow({ id }))
      : await owner.call("PUT", `/pets/${pet.id}/logs/${date}`, logRow(pet.id));
    if (reply.status === 200) (isPet ? saved.petIds : saved.dates).push(isPet ? id : date);
    return reply.status;
  }
  const loops = Array.from({ length: 8 }, async () => {
    while (!isStopped) statuses.add(await writeOne(turn++).catch(() => "no reply"));
  });

  return {
    statuses,
    async untilMoreAreSaved() {
      const target = saved.dates.length + 60;
      await expect.poll(() => saved.dates.length, PATIENT).toBeGreaterThan(target);
    },
    async stop() {
      isStopped = true;
      await Promise.all(loops);
    },
    async expectNothingLost() {
      const logs = (await owner.call("GET", `/pets/${pet.id}/logs`)).body;
      expect(logs.map(({ date }) => date)).toEqual(expect.arrayContaining(saved.dates));
      expect((await owner.call("GET", "/pets")).body.map(({ id }) => id)).toEqual(expect.arrayContaining(saved.petIds));
    },
  };
}

describe("nothing acknowledged is lost", () => {
  let server;
  beforeAll(async () => {
    server = await spawnServer({ DATABASE_URL: await postgres.createDatabase(), REQUESTS_PER_MINUTE: "1000000" });
  });
  afterAll(() => server.kill());

  it("when the server is killed during writes", async () => {
    const writer = await startWriting(await server.signIn("killed@example.com"));
    await writer.untilMoreAreSaved();
    await server.kill();
    await writer.stop();
    await server.start();

    expect(writer.statuses).toEqual(new Set([200, "no reply"]));
    await writer.expectNothingLost();
  });

  it("when PostgreSQL crashes during writes: the server answers 503, then carries on", async () => {
    const writer = await startWriting(await server.signIn("crashed@example.com"));
    await writer.untilMoreAreSaved();
    await postgres.stop({ crash: true });
    expect(await server.call("GET", "/health")).toMatchObject({ status: 503, body: { error: "unavailable" } });
    await postgres.start();
    await writer.untilMoreAreSaved();
    await writer.stop();

    // An owner can reach the limit on pets while this runs.
    expect([...writer.statuses].filter((status) => status !== 409)).toEqual([200, 503]);
    expect((await server.call("GET", "/health")).status).toBe(200);
    await writer.expectNothingLost();
  });
});

describe("two processes that start at once on an empty database", () => {
  let servers;
  beforeAll(async () => {
    const env = { DATABASE_URL: await postgres.createDatabase() };
    servers = await Promise.all([spawnServer(env), spawnServer(env)]);
  });
  afterAll(() => Promise.all(servers.map((server) => server.kill())));
  const post = (turn, path, body) => servers[turn % 2].call("POST", path, body);

  it("accept each other's tokens", async () => {
    const { accessToken } = await servers[0].signIn("both@example.com");
    expect((await servers[1].callWith(accessToken)("GET", "/pets")).status).toBe(200);
  });

  it("share one limit on codes", async () => {
    const asks = Array.from({ length: 30 }, (_, turn) =>
      post(turn, "/auth/request-code", { email: "many@example.com" }),
    );
    expect((await Promise.all(asks)).filter(({ status }) => status === 200)).toHaveLength(CODES_PER_EMAIL.max);
  });

  it("let a code work once, however many race for it", async () => {
    const body = { email: "race@example.com", code: "000000" };
    await post(0, "/auth/request-code", body);
    const tries = await Promise.all(Array.from({ length: 12 }, (_, turn) => post(turn, "/auth/verify", body)));
    expect(tries.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it("both renew one refresh token, as two tabs do", async () => {
    const { refreshToken } = await servers[0].signIn("tabs@example.com");
    const renewals = await Promise.all([0, 1].map((turn) => post(turn, "/auth/refresh", { refreshToken })));
    expect(renewals.map(({ status }) => status)).toEqual([200, 200]);
  });
});
