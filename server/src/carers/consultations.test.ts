import { randomUUID } from "node:crypto";
import { DAY_MS } from "@senior-pet-care/core";
import { afterAll, afterEach, beforeAll, expect, it, vi } from "vitest";
import { clearScene, joinRoom, onlineVet, ownerWithPet } from "../calls/testing/scenes";
import { petRow } from "../records/testing/rows";
import { openSocket } from "../socket/testing/test-socket";
import { readAllTables, startTestServer, type TestServer } from "../testing";
import { TINY_PNG } from "../testing/household";
import { addCarer } from "./testing/add-carer";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: "2026-03-10T12:00:00Z" });
  vi.spyOn(server.context.mailer, "send").mockResolvedValue();
});
afterEach(() => clearScene(server));
afterAll(() => server.close());

async function carersCall(invitation: object = { name: "Anna" }) {
  const [vet, owner] = [await onlineVet(server), await ownerWithPet(server)];
  const carer = await addCarer(server, owner, invitation);
  const socket = await openSocket(server.socketUrl, carer.accessToken);
  const ask = (petId: string) => carer.call("POST", "/consultations", { petId, mode: "voice", reason: "Anna's worry" });
  const path = `/consultations/${(await ask(owner.pet.id)).body.id}`;
  await socket.next("queue:place");
  const accepted = (await vet.call("POST", `${path}/accept`)).body;
  await Promise.all([joinRoom(socket), joinRoom(vet.socket)]);
  await socket.next("call:started");
  return { vet, owner, carer, socket, ask, path, accepted };
}

it("connects the vet with the carer, and gives the owner the note but no part in the call", async () => {
  const { vet, owner, carer, socket, path, accepted } = await carersCall();
  expect(accepted).toMatchObject({ ownerId: owner.id, callerId: carer.id, callerName: "Anna (carer)" });
  expect((await vet.call("GET", `${path}/brief`)).body.pet.name).toBe("Biscuit");
  await vet.call("POST", `${path}/messages`, { id: randomUUID(), text: "Since when?" });
  await socket.next("call:message");
  expect((await owner.call("POST", `${path}/end`)).status).toBe(403);

  await vet.call("POST", `${path}/note`, { vetNote: "Rest" });
  await Promise.all([socket.next("call:note"), owner.socket.next("call:note")]);
  expect((await owner.call("GET", "/consultations")).body).toMatchObject([{ vetNote: "Rest" }]);
  expect(owner.socket.frames.filter(({ type }) => /^(room|request):|call:started/.test(type))).toEqual([]);
});

it("never shows the vet any part of a nameless carer's address", async () => {
  const { carer, accepted } = await carersCall({});
  expect(accepted.callerName).toBe("Biscuit's carer");
  expect(JSON.stringify(accepted)).not.toContain(carer.email.split("@")[0]);
});

it("allows one open request for each pet, and one for each caller", async () => {
  const { owner, ask } = await carersCall();
  const other = petRow({ name: "Miso" });
  await owner.call("PUT", "/pets", other);
  expect((await owner.ask()).body.message).toBe("Anna (carer) is already calling a vet about Biscuit.");
  expect((await ask(other.id)).body.error).toBe("already-open");
  expect((await owner.ask({ petId: other.id })).status).toBe(200);
});

it.each([
  ["removal", ({ carer }) => carer.remove()],
  ["the last day", () => server.clock.advance(DAY_MS)],
  ["the owner's deletion", ({ owner }) => owner.call("DELETE", "/account")],
])("%s closes a live call, and its record, to the carer and the vet", async (_name, end) => {
  const call = await carersCall({ until: new Date(server.clock.now()).toISOString().slice(0, 10) });
  const { vet, carer, socket, path } = call;
  await end(call);
  expect((await carer.call("GET", path)).status).toBe(404);
  expect((await vet.call("GET", `${path}/brief`)).status).toBe(404);
  await socket.next("call:ended");
  await vet.call("POST", `${path}/note`, { vetNote: "For the owner alone" });
  expect((await carer.call("GET", "/consultations")).body).toEqual([]);
  expect(JSON.stringify(socket.frames)).not.toContain("For the owner alone");
});

it("a carer's deletion clears what they said, and leaves the owner the note", async () => {
  const { vet, owner, carer, path } = await carersCall();
  await carer.call("POST", `${path}/messages`, { id: randomUUID(), text: "Anna's message" });
  await carer.call("PUT", `${path}/photos/${randomUUID()}`, TINY_PNG);
  await vet.call("POST", `${path}/note`, { vetNote: "Rest" });
  await carer.call("DELETE", "/account");
  expect((await owner.call("GET", path)).body).toMatchObject({
    status: "ended",
    callerId: null,
    callerName: "Former carer",
    reason: null,
    messageCount: 0,
    vetNote: "Rest",
  });
  const tables = await readAllTables(server.context.db);
  expect(tables.messages).toEqual([]);
  expect(JSON.stringify(tables)).not.toContain("Anna");
});

it("a carer's deletion tells a withdrawn vet nothing of the call", async () => {
  const { vet, owner, carer, path } = await carersCall();
  await carer.call("POST", `${path}/end`);
  await server.withdrawVet(vet.email);
  await carer.call("DELETE", "/account");
  await owner.socket.next("call:note");
  await vet.socket.settle();
  expect(vet.socket.frames.filter(({ type }) => type === "call:note")).toEqual([]);
});
