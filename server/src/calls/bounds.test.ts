import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { MAX_LIST_BYTES } from "../limits";
import { startTestServer, type TestServer } from "../testing";
import { TINY_PNG } from "../testing/household";
import { cleanPhoto } from "./clean-photo";
import { MAX_CORRECTIONS } from "./limits";
import { acceptedCall, clearScene, onlineVet, ownerWithPet } from "./testing/scenes";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => clearScene(server));
afterAll(() => server.close());

test("a list of the largest consultations is bounded in bytes, and `before` gives the rest", async () => {
  const { owner, vet, path } = await acceptedCall(server);
  await owner.call("POST", `${path}/end`);
  for (let version = 0; version <= MAX_CORRECTIONS; version++) {
    await vet.call("POST", `${path}/note`, { vetNote: "🐕".repeat(2000 - version), followUp: "🐈".repeat(2000) });
  }
  await server.context.db.execute(sql`
    insert into consultations select copy.* from consultations, generate_series(1, 29) age,
      jsonb_populate_record(consultations, jsonb_build_object(
        'id', gen_random_uuid(), 'requested_at', requested_at - age * interval '1 day')) copy`);

  for (const reader of [owner, vet]) {
    const first = await reader.call("GET", "/consultations");
    expect(Number(first.headers.get("content-length"))).toBeLessThanOrEqual(MAX_LIST_BYTES);
    const rest = await reader.call("GET", `/consultations?before=${first.body.at(-1).requestedAt}`);
    expect(first.body.length + rest.body.length).toBe(30);
  }
});

test("an account that is full of messages can neither send nor carry more, and can still call", async () => {
  const { owner, vet, id, path } = await acceptedCall(server);
  const say = (who) => who.call("POST", `${path}/messages`, { id: randomUUID(), text: "Hello" });
  await say(owner);
  await server.context.db.execute(sql`
    insert into messages (consultation_id, id, position, sender, sent_at, text, carried_from)
    select ${id}, gen_random_uuid(), -place, 'owner', now(), repeat('🐕', 1000), ${id} from generate_series(1, 5000) place`);

  expect((await say(owner)).body.error).toBe("limit-reached");
  expect((await say(vet)).status).toBe(200);
  await owner.call("POST", `${path}/end`);
  expect((await owner.ask({ carryOverFrom: id })).body).toMatchObject({ status: "requested", messageCount: 0 });
});

test("a flood of requests with urgent signs hides no other request from the vets", async () => {
  const [vet, flooder, owner] = [await onlineVet(server), await server.signIn(), await ownerWithPet(server)];
  await server.context.db.execute(sql`
    with ledger as (insert into ledgers (owner_id) values (${flooder.id}) on conflict do nothing), pet as (
      insert into pets (id, owner_id, name, species, created_at)
      select gen_random_uuid(), ${flooder.id}, 'Flood', 'dog', now() from generate_series(1, 600) returning id)
    insert into consultations (id, pet_id, mode, status, room_name, requested_at, urgent_signs)
    select id, id, 'voice', 'requested', '', now(), '{collapse}' from pet`);
  await owner.ask();

  const { requests } = await vet.socket.next("queue:update", (frame) => frame.requests.at(-1)?.petName === "Biscuit");
  expect(requests).toHaveLength(100);
  expect((await owner.socket.next("queue:place")).place).toBeGreaterThan(100);
});

test("one sender's photos do not all go before another's", async () => {
  const done: string[] = [];
  const senders = [...Array(10).fill("greedy"), "other"];
  await Promise.all(senders.map((sender) => cleanPhoto(TINY_PNG, sender).then(() => done.push(sender))));
  expect(done.indexOf("other")).toBeLessThan(5);
});
