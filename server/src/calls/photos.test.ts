import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import sharp from "sharp";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../testing";
import { TINY_PNG } from "../testing/household";
import { MAX_PHOTO_BYTES, MAX_PHOTO_BYTES_PER_ACCOUNT } from "./limits";
import { activeCall, clearScene, onlineVet, ownerWithPet } from "./testing/scenes";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => clearScene(server));
afterAll(() => server.close());

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: "tan" } });
const send = (owner, path, bytes, id = randomUUID()) =>
  owner.call("PUT", `${path}/photos/${id}`, bytes, { "content-type": "image/jpeg" });

async function download(user, path) {
  const reply = await fetch(server.url + path, { headers: { authorization: `Bearer ${await user.freshToken()}` } });
  return Buffer.from(await reply.arrayBuffer());
}

test("a 12-megapixel photo is stored once, upright and without its location, and closes to the vet with the call", async () => {
  const { owner, vet, path } = await activeCall(server);
  const original = await blank(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Model: "Secret phone" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();
  expect(original.includes("Secret phone")).toBe(true);
  const { body: message } = await send(owner, path, Buffer.concat([original, Buffer.from("Secret trailer")]));
  expect(message).toMatchObject({ position: 1, text: null, photo: { width: 1536, height: 2048 } });
  expect((await send(owner, path, original, message.id)).body).toEqual(message);

  const stored = await download(vet, `${path}/photos/${message.id}`);
  const { format, width, exif, xmp, orientation } = await sharp(stored).metadata();
  expect({ format, width, exif, xmp, orientation }).toEqual({ format: "jpeg", width: 1536 });
  expect(stored.includes("Secret")).toBe(false);

  await owner.call("POST", `${path}/end`);
  expect((await vet.call("GET", `${path}/photos/${message.id}`)).status).toBe(404);
  expect(await download(owner, `${path}/photos/${message.id}`)).toEqual(stored);
});

test("what is not a whole photo, or is too large, is refused", async () => {
  const { owner, path } = await activeCall(server);
  const jpeg = await blank(800, 600).jpeg().toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from("hello"),
    svg,
    await blank(9, 9).gif().toBuffer(),
    jpeg.subarray(0, 1500),
  ]) {
    expect(await send(owner, path, bytes)).toMatchObject({ status: 400, body: { field: "photo" } });
  }
  expect((await send(owner, path, await blank(6000, 5000).jpeg().toBuffer())).body.message).toContain("25 megapixels");
  const announced = { "content-length": String(MAX_PHOTO_BYTES + 1) };
  expect((await owner.call("PUT", `${path}/photos/${randomUUID()}`, jpeg, announced)).status).toBe(413);
  expect((await owner.call("GET", `${path}/messages`)).body).toEqual([]);
});

test("a request takes three photos, and its call more", async () => {
  const [vet, owner] = [await onlineVet(server), await ownerWithPet(server)];
  const path = `/consultations/${(await owner.ask()).body.id}`;
  for (const status of [200, 200, 200, 409]) expect((await send(owner, path, TINY_PNG)).status).toBe(status);
  await vet.call("POST", `${path}/accept`);
  expect((await send(owner, path, TINY_PNG)).status).toBe(200);
});

test("an account that is full takes no photo until one is deleted", async () => {
  const { owner, path } = await activeCall(server);
  const { id } = (await send(owner, path, TINY_PNG)).body;
  const filler = sql`convert_to(repeat('x', ${MAX_PHOTO_BYTES_PER_ACCOUNT}), 'UTF8')`;
  await server.context.db.execute(sql`update messages set jpeg = ${filler}`);
  expect((await send(owner, path, TINY_PNG)).body.message).toContain("no room");
  await owner.call("DELETE", `${path}/photos/${id}`);
  expect((await send(owner, path, TINY_PNG)).status).toBe(200);
});
