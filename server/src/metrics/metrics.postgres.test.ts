import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { joinRoom } from "../calls/testing/scenes";
import { logRow, petRow, push, save } from "../records/testing/rows";
import { openSocket } from "../socket/testing/test-socket";
import { caller, freePort, spawnServer, startPostgres, startSmtp, startTestServer } from "../testing";
import { createHousehold } from "../testing/household";
import { createMetricsServer } from "./metrics-server";

let postgres;
beforeAll(async () => {
  postgres = await startPostgres();
});
afterAll(() => postgres.close());

function figuresIn(text) {
  return Object.fromEntries(
    Array.from(text.matchAll(/^senior_pet_care_(\S+) (\S+)$/gm), ([, name, value]) => [name, +value]),
  );
}

async function measuredServer(options) {
  const server = await startTestServer({ databaseUrl: postgres.url, ...options });
  onTestFinished(server.close);
  const metrics = createMetricsServer(server.context);
  return { server, read: async () => figuresIn((await metrics.inject("/metrics")).body) };
}

it("serves metrics on their own port, and not on the public one", async () => {
  const port = await freePort();
  const server = await spawnServer({ DATABASE_URL: postgres.url, METRICS_PORT: String(port) });
  onTestFinished(server.kill);

  const { body, headers } = await caller(`http://127.0.0.1:${port}`)("GET", "/metrics");
  expect(headers.get("content-type")).toMatch(/^text\/plain/);
  expect(figuresIn(body)).toMatchObject({ 'consultations_total{outcome="failed"}': 0, mail_failures_total: 0 });
  expect((await server.call("GET", "/metrics")).status).toBe(404);
  expect(await server.stop()).toBe(0);
});

it("counts a call's wait, time to connect and outcome once, however many processes hear of it", async () => {
  const quiet = await measuredServer();
  const { server, read } = await measuredServer();
  const { owner, pastVet: vet, consult } = await createHousehold(server);
  const id = await consult(vet, { waiting: true });
  server.clock.advance(25_000);
  for (let tries = 0; tries < 2; tries++) await vet.call("POST", `/consultations/${id}/accept`);
  server.clock.advance(15_000);
  for (const side of [owner, vet]) await joinRoom(await openSocket(server.socketUrl, await side.freshToken()));
  await expect.poll(read, { timeout: 20_000 }).toMatchObject({ time_to_connect_seconds_count: 1 });
  await owner.call("POST", `/consultations/${id}/fail`);
  await new Promise((resolve) => {
    quiet.server.context.bus.subscribe("last", resolve);
    void server.context.bus.publish("last", null);
  });

  expect(await read()).toMatchObject({
    'queue_wait_seconds_bucket{le="20"}': 1,
    queue_wait_seconds_count: 2,
    'time_to_connect_seconds_bucket{le="10"}': 0,
    'consultations_total{outcome="ended"}': 1,
    'consultations_total{outcome="failed"}': 1,
  });
  expect(Object.values(await quiet.read()).filter(Boolean)).toEqual([]);
});

it("counts mail that fails, but not a mistyped address", async () => {
  const smtp = await startSmtp();
  const { server, read } = await measuredServer({
    env: { ...smtp.env, TRUSTED_PROXIES: "127.0.0.1", LOG_LEVEL: "silent" },
  });
  await server.call("POST", "/auth/request-code", { email: "unknown@example.com" });
  await smtp.close();
  await server.call("POST", "/auth/request-code", { email: "known@example.com" });
  expect(await read()).toMatchObject({ mail_failures_total: 1 });
});

it("counts sync requests that fail and changes that are refused, but not a missing token", async () => {
  const { server, read } = await measuredServer();
  const owner = await server.signIn();
  await server.call("GET", "/sync");
  await owner.call("POST", "/sync", Buffer.from("{"));
  await push(owner, save("logs", logRow(petRow().id)), save("pets", petRow()));

  const errors = Object.entries(await read()).filter(([name]) => name.startsWith("sync_errors"));
  expect(errors).toEqual([
    ['sync_errors_total{scope="request",error="invalid"}', 1],
    ['sync_errors_total{scope="change",error="not-found"}', 1],
  ]);
});
