import { REQUEST_EXPIRY_MS } from "@senior-pet-care/core";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { readAllTables, startTestServer, type TestServer } from "../testing";
import { CANCELLED_WINDOW_MS, MAX_CANCELLED_REQUESTS } from "./limits";
import { setAvailable } from "./lobby";
import { waitingRequests } from "./queue";
import { activeCall, clearScene, onlineVet, ownerWithPet } from "./testing/scenes";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { TRUSTED_PROXIES: "127.0.0.1" } })));
afterEach(() => clearScene(server));
afterAll(() => server.close());

const queue = async () => (await waitingRequests(server.context)).map(({ entry }) => entry.petName);

async function askFrom(address: string, name: string, fields = {}) {
  const owner = await ownerWithPet(server, { name });
  const request = { petId: owner.pet.id, mode: "voice", ...fields };
  const { body } = await owner.call("POST", "/consultations", request, { "x-forwarded-for": address });
  return () => owner.call("POST", `/consultations/${body.id}/cancel`);
}

test("urgent requests go first, then those that were handed back", async () => {
  const { owner, vet, path } = await activeCall(server);
  await askFrom("192.0.2.1", "Refill");
  const handedBack = await vet.call("POST", `${path}/hand-back`, { reason: "Needs a cardiologist" });
  expect((await vet.call("POST", `${path}/hand-back`, { reason: "Again" })).body).toEqual(handedBack.body);
  expect((await owner.socket.next("call:ended")).consultation).toMatchObject({
    status: "ended",
    endReason: "handed-back",
    handBackReason: "Needs a cardiologist",
  });
  await owner.ask();
  await askFrom("192.0.2.2", "Collapsed", { urgentSigns: ["collapse", "breathing", "collapse"], needsText: true });

  const { requests } = await vet.socket.next("queue:update", (frame) => frame.requests.length === 3);
  expect(requests).toMatchObject([
    { petName: "Collapsed", urgentSigns: ["breathing", "collapse"], needsText: true },
    { petName: "Biscuit", afterHandBack: true },
    { petName: "Refill", afterHandBack: false },
  ]);
});

test("sources take turns within each urgency, none waits for ever, and no address is stored", async () => {
  await onlineVet(server);
  const leave = await askFrom("2001:db8::1", "A1");
  for (const n of [2, 3, 4]) await askFrom(`2001:db8::${n}`, `A${n}`);
  const leaveB = await askFrom("192.0.2.7", "B1");
  await askFrom("::ffff:192.0.2.7", "B2");
  const leaveC = await askFrom("192.0.2.8", "C1");
  expect(await queue()).toEqual(["A1", "B1", "C1", "A2", "B2", "A3", "A4"]);

  await leave();
  await askFrom("192.0.2.9", "D1");
  await Promise.all([leaveB(), leaveC()]);
  expect(await queue()).toEqual(["A2", "D1", "B2", "A3", "A4"]);

  const urgent = { urgentSigns: ["seizure"] };
  for (const name of ["A5", "A6"]) await askFrom("2001:db8::1", name, urgent);
  await askFrom("192.0.2.7", "B3", urgent);
  expect((await queue()).slice(0, 4)).toEqual(["A5", "B3", "A6", "A2"]);

  const { consultations } = await readAllTables(server.context.db);
  expect(JSON.stringify(consultations)).not.toMatch(/192\.0|2001:db8/);
  expect(consultations.filter((row) => row.status === "cancelled" && row.source_hash)).toEqual([]);
});

test("asking and cancelling is limited for a while, but expired and failed requests do not count", async () => {
  const [vet, owner] = [await onlineVet(server), await ownerWithPet(server)];
  const ask = async () => (await setAvailable(server.context, vet.id, true), owner.ask());
  await ask();
  server.clock.advance(REQUEST_EXPIRY_MS);
  await owner.socket.next("request:expired");
  for (let round = 0; round < MAX_CANCELLED_REQUESTS; round++) {
    const path = `/consultations/${(await ask()).body.id}`;
    await vet.call("POST", `${path}/accept`);
    await owner.call("POST", `${path}/fail`);
    expect((await owner.call("POST", `/consultations/${(await ask()).body.id}/cancel`)).status).toBe(200);
  }
  const refused = await ask();
  expect([refused.status, Number(refused.headers.get("retry-after")) > 0]).toEqual([429, true]);
  server.clock.advance(CANCELLED_WINDOW_MS);
  expect((await ask()).status).toBe(200);
});

test("a pass hides a request from that vet alone, and the owner is told once no vet can answer", async () => {
  const [first, second, owner] = [await onlineVet(server), await onlineVet(server), await ownerWithPet(server)];
  const path = `/consultations/${(await owner.ask()).body.id}`;
  const stall = async () => (await owner.socket.next("queue:place")).stall;
  const shown = async (vet) => (await vet.socket.next("queue:update")).requests.length;
  expect([await stall(), await shown(first), await shown(second)]).toEqual([null, 1, 1]);

  await first.call("POST", `${path}/pass`);
  expect(await shown(first)).toBe(0);
  await second.socket.settle();
  expect(second.socket.frames.findLast(({ type }) => type === "queue:update").requests).toHaveLength(1);

  await second.call("POST", `${path}/pass`);
  expect(await stall()).toBe("all-passed");
  for (const vet of [first, second]) vet.socket.send({ type: "presence", available: false });
  expect(await stall()).toBe("no-vets");
  const third = await onlineVet(server);
  expect(await stall()).toBeNull();
  expect((await third.call("POST", `${path}/accept`)).status).toBe(200);
});
