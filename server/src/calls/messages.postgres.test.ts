import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { readAllTables, startPostgres, startTestServer } from "../testing";
import { TINY_PNG } from "../testing/household";
import { waitingRequests } from "./queue";
import { activeCall, onlineVet, ownerWithPet } from "./testing/scenes";

let postgres, server, other;
beforeAll(async () => {
  postgres = await startPostgres();
  const options = { databaseUrl: postgres.url, env: { TRUSTED_PROXIES: "127.0.0.1" } };
  [server, other] = [await startTestServer(options), await startTestServer(options)];
});
afterAll(async () => {
  await Promise.all([server.close(), other.close()]);
  await postgres.close();
});

test("messages that race, each sent twice, are numbered without a gap and reach the other process", async () => {
  const { owner, vet, path } = await activeCall(server, other);
  const sends = Array.from({ length: 20 }, (_, n) => [n % 2 ? owner : vet, { id: randomUUID(), text: `${n}` }]);
  await Promise.all([...sends, ...sends].map(([who, body]) => who.call("POST", `${path}/messages`, body)));
  const { body } = await vet.call("GET", `${path}/messages`);
  expect(body.map(({ position }) => position)).toEqual(sends.map((_, n) => n + 1));
  for (const { id } of body) await vet.socket.next("call:message", ({ message }) => message.id === id);
  await owner.call("DELETE", "/account");
});

test("a message or photo that races its owner's deletion is not left behind", async () => {
  for (let round = 0; round < 6; round++) {
    const { owner, vet, path } = await activeCall(server, other);
    const writes = [
      () => owner.call("PUT", `${path}/photos/${randomUUID()}`, TINY_PNG),
      () => vet.call("POST", `${path}/messages`, { id: randomUUID(), text: "Hello" }),
    ].toSpliced(round % 3, 0, () => owner.call("DELETE", "/account"));
    expect((await Promise.all(writes.map((send) => send()))).filter(({ status }) => status >= 500)).toEqual([]);
    expect((await readAllTables(server.context.db)).messages).toEqual([]);
  }
});

test("a real request is second behind 100 that one client sends at once", async () => {
  await onlineVet(server);
  const owners = await Promise.all(Array.from({ length: 101 }, () => ownerWithPet(server)));
  const askFrom = (address, { call, pet }) =>
    call("POST", "/consultations", { petId: pet.id, mode: "voice" }, { "x-forwarded-for": address });
  const flood = await Promise.all(owners.slice(1).map((owner) => askFrom("192.0.2.1", owner)));
  const { id } = (await askFrom("192.0.2.2", owners[0])).body;
  expect(new Set(flood.map(({ status }) => status))).toEqual(new Set([200]));
  expect((await waitingRequests(server.context)).findIndex(({ entry }) => entry.id === id)).toBe(1);
});
