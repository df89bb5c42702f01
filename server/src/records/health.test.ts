import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../testing";
import { petRow, pullRows, push, save } from "./testing/rows";

const updatedAt = "2026-03-10T08:00:00.000Z";
let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ now: "2026-03-10T12:00:00Z" })));
afterAll(() => server.close());

async function ownerWith(pet) {
  const owner = await server.signIn();
  await push(owner, save("pets", pet));
  return owner;
}

test("an entry or a photo that is not whole is refused, and the rest go with their pet", async () => {
  const pet = petRow();
  const owner = await ownerWith(pet);
  const entry = (fields) =>
    save("entries", { id: randomUUID(), petId: pet.id, date: "2026-03-10", time: "07:00", updatedAt, ...fields });
  const photo = save("petPhotos", { petId: pet.id, jpeg: "/9j/AAAA", updatedAt });
  const notJpeg = { ...photo, edits: [{ ...photo.edits[0], values: { jpeg: "iVBORw0KGgo=" } }] };

  const outcomes = await push(
    owner,
    entry({ type: "breaths" }),
    entry({ type: "glucose", value: 9 }),
    entry({ type: "cough", date: "2026-03-12" }),
    notJpeg,
    entry({ type: "cough" }),
    photo,
  );
  expect(outcomes.map(({ refusal }) => refusal?.field)).toEqual([
    "value",
    "unit",
    "date",
    "jpeg",
    undefined,
    undefined,
  ]);
  expect(await pullRows(owner)).toMatchObject({ entries: [{ type: "cough" }], petPhotos: [{ jpeg: "/9j/AAAA" }] });

  await owner.call("DELETE", `/pets/${pet.id}`);
  expect(await pullRows(owner)).toMatchObject({ entries: [], petPhotos: [] });
});

test("a whole-row PUT that leaves out a death or the glucose limits keeps them", async () => {
  const kept = { diedOn: "2026-03-09", glucoseLimits: { unit: "mmol/L", low: 4, high: null } };
  const pet = petRow(kept);
  const owner = await ownerWith(pet);
  const put = (fields, minute) =>
    owner.call("PUT", "/pets", { ...petRow({ id: pet.id }), updatedAt: `2026-03-10T09:0${minute}:00Z`, ...fields });

  expect((await put({ name: "Bis" }, 1)).body).toMatchObject({ name: "Bis", ...kept });
  expect((await put({ diedOn: null }, 2)).body.diedOn).toBeNull();
  expect(await put({ diedOn: "2026-03-12" }, 3)).toMatchObject({ status: 400, body: { field: "diedOn" } });
});
