import { once } from "node:events";
import { connect } from "node:net";
import { addCalendarDays } from "@senior-pet-care/core";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { MAX_ACCOUNT_BYTES, MAX_IN_HAND_PER_ROUTE, MAX_LIST_BYTES, MAX_PAGE_BYTES, MAX_RECORD_BYTES } from "./limits";
import { logRow, petRow, pull, push, reminderRow, save } from "./records/testing/rows";
import { CLI, fromSource, queryPostgres, spawnServer, startPostgres, startTestServer } from "./testing";

const MEGABYTE = 2 ** 20;
const dayNumber = (index) => addCalendarDays("2000-01-01", index);
let postgres;

beforeAll(async () => {
  postgres = await startPostgres();
});
afterAll(() => postgres.close());

/** As many devices as will fit have each saved the row, none having seen another's. */
function largestRecord(kind, row, changeFor) {
  const record = save(kind, { ...row, ...changeFor(0) });
  const count = Math.floor((0.98 * MAX_RECORD_BYTES) / Buffer.byteLength(JSON.stringify(record.edits)));
  const edits = Array.from({ length: count }, (_, index) => save(kind, { ...row, ...changeFor(index) }).edits[0]);
  return { ...record, edits };
}

it("an account full of the largest records is pulled and read within 512 MB", { timeout: 600_000 }, async () => {
  // Node gives its heap half of a container's memory.
  const reportPeak = "process.on('exit', () => console.log('peak', process.resourceUsage().maxRSS))";
  const capped = ["--max-old-space-size=256", `--import=data:text/javascript,${reportPeak}`, ...fromSource(CLI)];
  const server = await spawnServer({ DATABASE_URL: await postgres.createDatabase() }, capped);
  onTestFinished(server.kill);
  const [owner, bystander] = [await server.signIn("full@example.com"), await server.signIn("other@example.com")];
  const pet = petRow();
  await push(owner, save("pets", pet));

  const mostListed = Math.floor(MAX_LIST_BYTES / MAX_RECORD_BYTES);
  const text = (index, length) => `${index} `.padEnd(length, "猫");
  for (let index = 0; index < mostListed; index++) {
    const reminder = largestRecord("reminders", reminderRow(pet.id), (each) => ({ title: text(each, 100) }));
    expect(await push(owner, reminder)).toMatchObject([{ record: { kind: "reminders" } }]);
  }
  const log = largestRecord("logs", logRow(pet.id), (each) => ({ note: text(each, 1000) }));
  let [days, refusal] = [0, undefined];
  while (!refusal) [{ refusal }] = await push(owner, { ...log, key: `${pet.id}/${dayNumber(days++)}` });
  expect(refusal.message).toBe("This account is full.");

  let pulledBytes = 0;
  for (let page = { cursor: "0", more: true }; page.more;) {
    const { body, headers } = await pull(owner, { cursor: page.cursor });
    expect(Number(headers.get("content-length"))).toBeLessThan(MAX_PAGE_BYTES + MAX_RECORD_BYTES);
    pulledBytes += Number(headers.get("content-length"));
    page = body;
  }
  expect(pulledBytes).toBeGreaterThan(0.95 * MAX_ACCOUNT_BYTES);

  const largestList = `/pets/${pet.id}/logs?to=${dayNumber(mostListed - 1)}`;
  expect((await owner.call("GET", `/pets/${pet.id}/logs`)).body.error).toBe("too-large");
  expect((await owner.call("GET", largestList)).body).toHaveLength(mostListed);
  expect((await owner.call("GET", "/reminders")).body).toHaveLength(mostListed);

  // A client that asks for much and reads slowly leaves each reply waiting in the server.
  const slowReaders = Array.from({ length: 60 }, () => connect(server.port, "127.0.0.1"));
  const request = `GET ${largestList} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${owner.accessToken}\r\n\r\n`;
  for (const socket of slowReaders) socket.write(request);
  await Promise.any(slowReaders.map((socket) => once(socket, "readable")));
  // This waits its turn behind all of those that the server has begun.
  expect((await owner.call("GET", "/pets")).status).toBe(200);
  expect((await bystander.call("GET", "/pets")).status).toBe(200);
  for (const socket of slowReaders) socket.destroy();
  expect((await owner.call("GET", largestList)).status).toBe(200);

  expect(await server.stop(), server.program.output()).toBe(0);
  const peakBytes = Number(/peak (\d+)/.exec(server.program.output())[1]) * 1024;
  expect(peakBytes / MEGABYTE).toBeLessThan(512);
});

describe("one owner with 60 requests in flight, which a lock holds up", () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ databaseUrl: postgres.url });
  });
  afterAll(() => server.close());

  /** Gives how many connections the requests held while a bystander was served. */
  async function connectionsHeld(owner, lock, send) {
    const blocker = new pg.Client(postgres.url);
    await blocker.connect();
    await blocker.query(`begin; ${lock}`);
    const held = async () =>
      (await queryPostgres(postgres.url, "select from pg_stat_activity where wait_event_type = 'Lock'")).length;
    let arrived = 0;
    server.app.server.on("request", () => arrived++);

    const replies = Promise.all(Array.from({ length: 60 }, (_, index) => send(index)));
    await expect.poll(async () => arrived >= 60 && held(), { timeout: 30_000 }).toBeTruthy();
    const bystander = await server.signIn();
    expect((await bystander.call("PUT", "/pets", petRow())).status).toBe(200);
    const count = await held();

    await blocker.end();
    await replies;
    return count;
  }

  it("holds one connection for their pushes, and every push is then saved", async () => {
    const [owner, pet] = [await server.signIn(), petRow()];
    await push(owner, save("pets", pet));
    const lock = `select from ledgers where owner_id = '${owner.id}' for update`;
    const send = (index) => push(owner, save("logs", logRow(pet.id, { date: dayNumber(index) })));

    expect(await connectionsHeld(owner, lock, send)).toBe(1);
    expect((await owner.call("GET", `/pets/${pet.id}/logs`)).body).toHaveLength(60);
  });

  it("holds only a few on a route that has no turns of its own", async () => {
    const owner = await server.signIn();
    const lock = `select from users where id = '${owner.id}' for update`;
    const send = (index) => owner.call("PUT", "/device-token", { pushToken: `token-${index}`, platform: "ios" });

    expect(await connectionsHeld(owner, lock, send)).toBeLessThanOrEqual(MAX_IN_HAND_PER_ROUTE);
  });

  it("gets their turns back from requests that they abandon, whether begun, waiting or queued on one connection", async () => {
    const owner = await server.signIn();
    const head = `PUT /device-token HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${owner.accessToken}\r\n`;
    const body = JSON.stringify({ pushToken: "token", platform: "ios" });
    const whole = `${head}Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`;
    for (const text of [whole.slice(0, -5), whole.repeat(10)]) {
      const sockets = [];
      while (sockets.length < 10) {
        sockets.push(connect(server.port, "127.0.0.1"));
        sockets.at(-1).write(text);
        await once(server.app.server, "request");
      }
      await owner.call("GET", "/pets");
      for (const socket of sockets) socket.destroy();
    }

    const save = async () => (await owner.call("PUT", "/device-token", JSON.parse(body))).status;
    await expect.poll(save, { timeout: 20_000 }).toBe(204);
  });
});
