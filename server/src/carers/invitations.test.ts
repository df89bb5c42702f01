import { randomUUID } from "node:crypto";
import { DAY_MS } from "@senior-pet-care/core";
import { afterAll, beforeAll, expect, it, vi } from "vitest";
import { users } from "../db/schema/accounts";
import { carers } from "../db/schema/carers";
import { UnknownMailbox } from "../gateways/mail";
import { openSocket } from "../socket/testing/test-socket";
import { readAllTables, startTestServer, type TestServer } from "../testing";
import { INVITATIONS_PER_OWNER, MAILS_PER_ADDRESS, MAX_CARERS, MAX_PAST_CARERS_NAMED } from "./limits";
import { addCarer } from "./testing/add-carer";

let server: TestServer;
let send;
beforeAll(async () => {
  server = await startTestServer({ now: "2026-03-10T12:00:00Z" });
  send = vi.spyOn(server.context.mailer, "send").mockResolvedValue();
});
afterAll(() => server.close());

const mailsTo = (email: string) => send.mock.calls.map(([mail]) => mail).filter(({ to }) => to === email);

it("answers alike whether the address is an owner's, a vet's or nobody's, and mails each the same words", async () => {
  const owner = await server.signIn();
  await owner.call("PUT", "/account", { displayName: "Buy pills at spam.example" });
  const known = await server.signIn();
  await known.call("PUT", "/account", { displayName: "Anna" });
  const seen = [];
  for (const address of [known.email, (await server.signInVet()).email, "nobody@example.com"]) {
    const { status, body } = await owner.call("POST", "/carers", { email: ` ${address.toUpperCase()} ` });
    const { id, email, invitedAt, ...rest } = body;
    const [{ subject, paragraphs }] = mailsTo(address);
    seen.push({ status, rest, subject, paragraphs });
  }
  expect(seen).toEqual([seen[0], seen[0], seen[0]]);
  expect(seen[0].rest).toMatchObject({ status: "invited", carerId: null, carerName: null });
  expect(JSON.stringify(mailsTo(known.email))).not.toMatch(new RegExp(`spam|${owner.email}`));
});

it("shows an invitation to whoever then signs in with the address, and only they can accept", async () => {
  const [owner, stranger] = [await server.signIn("maria@example.com"), await server.signIn()];
  const socket = await openSocket(server.socketUrl, owner.accessToken);
  const { id } = (await owner.call("POST", "/carers", { email: "new@example.com" })).body;
  await socket.next("households:changed");
  const invited = await server.signIn("new@example.com");
  expect((await invited.call("GET", "/invitations")).body).toMatchObject([{ id, ownerName: "maria" }]);
  for (const other of [owner, stranger]) {
    expect((await other.call("POST", `/invitations/${id}/accept`)).status).toBe(404);
  }
  const first = await invited.call("POST", `/invitations/${id}/accept`);
  expect((await invited.call("POST", `/invitations/${id}/accept`)).body).toEqual(first.body);
  await socket.next("households:changed");
  expect((await invited.call("GET", "/invitations")).body).toEqual([]);
  expect((await owner.call("GET", "/carers")).body).toMatchObject([{ id, status: "accepted", carerName: "new" }]);
  socket.close();
});

it("takes a second invitation as a change of the last day, which ends at the owner's midnight", async () => {
  const owner = await server.signIn();
  const carer = await addCarer(server, owner);
  const request = { email: carer.email, until: "2026-03-12", timeZone: "Asia/Tokyo" };
  expect((await owner.call("POST", "/carers", request)).body).toMatchObject({
    id: carer.invitationId,
    status: "accepted",
    endsAt: "2026-03-12T15:00:00.000Z",
  });
  expect(mailsTo(carer.email)).toHaveLength(1);
  expect((await owner.call("POST", "/carers", { ...request, until: "2026-03-09" })).body.field).toBe("until");
  expect((await owner.call("POST", "/carers", { email: owner.email })).body.field).toBe("email");
});

it("limits an owner's carers and invitations, and the mail that one address gets", async () => {
  const owner = await server.signIn();
  const invite = (index: number) => owner.call("POST", "/carers", { email: `sitter-${index}@example.com` });
  const replies = await Promise.all([...Array(MAX_CARERS + 1).keys()].map(invite));
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject([{ status: 409 }]);
  for (const { id } of (await owner.call("GET", "/carers")).body) await owner.call("DELETE", `/carers/${id}`);
  for (let count = MAX_CARERS; count < INVITATIONS_PER_OWNER.max; count++) {
    await owner.call("DELETE", `/carers/${(await invite(99)).body.id}`);
  }
  expect((await invite(99)).status).toBe(429);
  expect(mailsTo("sitter-99@example.com")).toHaveLength(MAILS_PER_ADDRESS.max);
  server.clock.advance(DAY_MS);
  expect((await invite(99)).status).toBe(200);
});

it("keeps no invitation whose mail failed", async () => {
  const owner = await server.signIn();
  send.mockRejectedValueOnce(new UnknownMailbox());
  expect((await owner.call("POST", "/carers", { email: "typo@example.com" })).body.field).toBe("email");
  expect((await owner.call("GET", "/carers")).body).toEqual([]);
});

it("names past carers until they delete their account, which leaves nothing of them", async () => {
  const [owner, neighbour] = [await server.signIn(), await server.signIn()];
  const anna = await addCarer(server, owner, { name: "Anna" });
  await neighbour.call("POST", "/carers", { email: anna.email });
  await anna.call("PUT", `/households/${owner.id}/alerts`, { alerts: "later" });
  const household = async () => (await owner.call("GET", "/households")).body[0];
  expect((await household()).phones).toEqual([{ userId: anna.id, alerts: "later", isThis: false }]);

  expect((await anna.call("DELETE", `/carers/${anna.invitationId}`)).status).toBe(204);
  expect(await household()).toMatchObject({ phones: [], people: [{}, { name: "Anna", role: "past-carer" }] });
  await addCarer(server, owner, { carer: anna });
  expect(await household()).toMatchObject({ phones: [], people: [{}, { name: "Anna", role: "carer" }] });

  await anna.call("DELETE", "/account");
  expect((await household()).people).toHaveLength(1);
  expect(JSON.stringify(await readAllTables(server.context.db))).not.toMatch(new RegExp(`${anna.email}|${anna.id}`));
});

it("keeps the list of households short, however many sign-ins and past carers there have been", async () => {
  const owner = await server.signIn();
  for (const phone of [owner, await server.signIn(owner.email), await server.signIn(owner.email)]) {
    await phone.call("PUT", `/households/${owner.id}/alerts`, { alerts: "on-time" });
  }
  const past = Array.from({ length: MAX_PAST_CARERS_NAMED + 1 }, (_, days) => ({
    id: randomUUID(),
    at: new Date(server.clock.now() - days * DAY_MS).toISOString(),
  }));
  const { db } = server.context;
  await db
    .insert(users)
    .values(past.map(({ id, at }) => ({ id, email: `${id}@x.test`, role: "owner", createdAt: at })));
  await db
    .insert(carers)
    .values(
      past.map(({ id, at }) => ({ id, ownerId: owner.id, carerId: id, invitedAt: at, acceptedAt: at, endedAt: at })),
    );

  const [{ people, phones }] = (await owner.call("GET", "/households")).body;
  expect(people.slice(1).map(({ id }) => id)).toEqual(past.slice(0, -1).map(({ id }) => id));
  expect(phones.map(({ isThis }) => isThis).sort()).toEqual([false, true]);
});
