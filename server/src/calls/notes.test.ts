import { readFile, rm } from "node:fs/promises";
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from "vitest";
import { openPglite } from "../db/pglite";
import { createDataDir, startTestServer, type TestServer } from "../testing";
import { activeCall, clearScene, onlineVet, ownerWithPet } from "./testing/scenes";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ now: "2026-03-10T20:00:00Z" })));
afterEach(() => clearScene(server));
afterAll(() => server.close());

test("a correction keeps the earlier text with its date, and a repeat is no correction", async () => {
  const { owner, vet, path } = await activeCall(server);
  const note = (body) => vet.call("POST", `${path}/note`, body);
  const first = (await note({ vetNote: "Give 5 mg", followUp: "Recheck", followUpOn: "2026-03-17" })).body;
  const correction = { vetNote: "Give 0.5 mg", followUp: "Recheck", followUpOn: "2026-03-17" };
  const second = (await note(correction)).body;
  expect((await note(correction)).body).toEqual(second);

  expect((await owner.call("GET", path)).body).toMatchObject({
    ...correction,
    noteVersions: [{ vetNote: "Give 5 mg", followUp: "Recheck", followUpOn: "2026-03-17", notedAt: first.notedAt }],
  });
  expect(second.notedAt > first.notedAt).toBe(true);
  await owner.socket.next("call:note", ({ consultation }) => consultation.noteVersions.length === 1);
  expect((await note({ ...correction, followUpOn: "2025-03-17" })).body.field).toBe("followUpOn");
});

test("Go to a clinic now reaches the owner, and keeps its first time", async () => {
  const { owner, vet, path } = await activeCall(server);
  await vet.call("POST", `${path}/refer`);
  const { referredAt, status } = (await owner.socket.next("call:note")).consultation;
  expect([typeof referredAt, status]).toEqual(["string", "active"]);
  await owner.call("POST", `${path}/end`);
  expect((await vet.call("POST", `${path}/refer`)).body.referredAt).toBe(referredAt);
});

test("a vet finds past calls by the name that the pet had then, and by date", async () => {
  const vet = await onlineVet(server);
  async function pastCall(name: string) {
    const owner = await ownerWithPet(server, { name });
    const { id, requestedAt } = (await owner.ask()).body;
    await vet.call("POST", `/consultations/${id}/accept`);
    await vet.call("POST", `/consultations/${id}/end`);
    return { owner, id, requestedAt };
  }
  const [renamed, deleted] = [await pastCall("Éclair (Jr.)"), await pastCall("Мурка")];
  await renamed.owner.call("PUT", "/pets", { ...renamed.owner.pet, name: "Later", updatedAt: "2026-03-10T20:00:00Z" });
  await deleted.owner.call("DELETE", `/pets/${deleted.owner.pet.id}`);
  const find = async (query) =>
    (await vet.call("GET", `/consultations?${new URLSearchParams(query)}`)).body.map(({ petName }) => petName);

  expect(await find({})).toEqual(["Мурка", "Éclair (Jr.)"]);
  expect(await find({ petName: " éCLAIR (j" })).toEqual(["Éclair (Jr.)"]);
  expect(await find({ petName: "мУР" })).toEqual(["Мурка"]);
  for (const petName of ["Later", ".*", "\\"]) expect(await find({ petName })).toEqual([]);
  expect(await find({ from: deleted.requestedAt })).toEqual(["Мурка"]);
  expect(await find({ before: deleted.requestedAt })).toEqual(["Éclair (Jr.)"]);
  expect(await find({ limit: "1" })).toEqual(["Мурка"]);
  const noted = await vet.call("POST", `/consultations/${renamed.id}/note`, { vetNote: "Rest" });
  expect(JSON.stringify([noted.body, vet.socket.frames])).not.toContain("Later");
});

test("a withdrawn vet reads nothing of their past calls", async () => {
  const { owner, vet, path } = await activeCall(server);
  await owner.call("POST", `${path}/end`);
  await server.withdrawVet(vet.email);
  const replies = await Promise.all(["/consultations", path, `${path}/messages`].map((one) => vet.call("GET", one)));
  expect(replies.map(({ status }) => status)).toEqual([403, 404, 403]);
});

test("a call from release 0.1.0 gains its pet's name and its vet's licence", async () => {
  const DATA_DIR = await createDataDir();
  const driver = await openPglite(DATA_DIR);
  const script = await readFile(new URL("../testing/released/0.1.0.sql", import.meta.url), "utf8");
  await driver.inScriptTransaction((run) => run(script));
  await driver.close();
  const upgraded = await startTestServer({ env: { DATA_DIR } });
  onTestFinished(() => upgraded.close().then(() => rm(DATA_DIR, { recursive: true })));
  expect((await (await upgraded.signIn("owner-kept@example.com")).call("GET", "/consultations")).body).toMatchObject([
    { petName: "ミケ 🐈 kept", vetLicenceNumber: "T-1", vetLicenceRegion: "Test", noteVersions: [] },
  ]);
});
