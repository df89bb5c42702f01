import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../testing";
import { logRow, petRow, push, save } from "./testing/rows";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ now: "2026-03-10T12:00:00Z" })));
afterAll(() => server.close());

test("a PUT takes back the texts that GET gave, however long two people made them, and no longer ones", async () => {
  const owner = await server.signIn();
  const pet = petRow();
  for (const letter of ["a", "b"]) {
    const log = logRow(pet.id, { date: "2026-03-09", note: letter.repeat(1000) });
    await push(owner, save("pets", { ...pet, conditions: letter.repeat(500) }), save("logs", log));
  }
  const [logs, updatedAt] = [`/pets/${pet.id}/logs`, "2026-03-10T11:59:00.000Z"];
  for (const [list, one, field, length] of [
    ["/pets", "/pets", "conditions", 1002],
    [logs, `${logs}/2026-03-09`, "note", 2002],
  ]) {
    const [row] = (await owner.call("GET", list)).body;
    expect((await owner.call("PUT", one, { ...row, updatedAt })).body[field]).toHaveLength(length);
    const longer = await owner.call("PUT", one, { ...row, [field]: `${row[field]}c` });
    expect(longer).toMatchObject({ status: 400, body: { field } });
  }
  const tooLong = await owner.call("PUT", `${logs}/2026-03-08`, logRow(pet.id, { note: "a".repeat(1001) }));
  expect(tooLong.body).toMatchObject({ field: "note", message: "Use at most 1000 characters" });
});
