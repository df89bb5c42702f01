import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@senior-pet-care/core";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { signInCounters } from "../db/schema/accounts";
import { CODES_PER_CLIENT, CODES_PER_EMAIL, SHORT_TRIES_PER_CLIENT } from "../limits";
import { readAllTables, startSmtp, startTestServer } from "../testing";
import { pruneExpired } from "./pruning";
import { spend } from "./quotas";

let smtp, server;
const newAddress = () => `${randomUUID()}@example.com`;
const request = (email, headers?) => server.call("POST", "/auth/request-code", { email }, headers);
const verify = (email, code, retryKey?) => server.call("POST", "/auth/verify", { email, code, retryKey });
const otherThan = (code) => (code === "111111" ? "222222" : "111111");

async function mailedCode(email) {
  expect((await request(email)).status).toBe(200);
  return smtp.codeFor(email);
}

async function useUp(quota, subject) {
  const { keyHash } = await spend(server.context, quota, subject);
  await server.context.db.update(signInCounters).set({ count: quota.max }).where(eq(signInCounters.keyHash, keyHash));
}

describe("a mailed code", () => {
  beforeAll(async () => {
    smtp = await startSmtp();
    server = await startTestServer({ env: { ...smtp.env, TRUSTED_PROXIES: "127.0.0.1" } });
  });
  afterAll(() => Promise.all([server.close(), smtp.close()]));

  it("works once, typed with spaces and capitals", async () => {
    const code = await mailedCode("typed@example.com");
    const first = await verify("  Typed@EXAMPLE.com", ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(first.body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: { id: expect.any(String), role: "owner", displayName: "" },
    });
    expect(await verify("typed@example.com", code)).toMatchObject({
      status: 401,
      body: { message: "Code invalid or expired" },
    });
  });

  it.each([
    { minutes: 9, status: 200 },
    { minutes: 10, status: 401 },
  ])("gives $status after $minutes minutes", async ({ minutes, status }) => {
    const email = newAddress();
    const code = await mailedCode(email);
    server.clock.advance(minutes * MINUTE_MS);
    expect((await verify(email, code)).status).toBe(status);
  });

  it.each([
    { wrong: 4, status: 200 },
    { wrong: 5, status: 401 },
  ])("gives $status after $wrong wrong tries", async ({ wrong, status }) => {
    const email = newAddress();
    const code = await mailedCode(email);
    for (let tries = 0; tries < wrong; tries++) expect((await verify(email, otherThan(code))).status).toBe(401);
    expect((await verify(email, code)).status).toBe(status);
  });

  it("is announced by /info, though the server is local", async () => {
    expect((await server.call("GET", "/info")).body).toMatchObject({ local: true, sendsMail: true });
  });

  it("is for one address, and the stand-in is for none", async () => {
    const code = await mailedCode(newAddress());
    expect((await verify(newAddress(), code)).status).toBe(401);
    expect((await verify(newAddress(), "000000")).status).toBe(401);
  });

  it("is stored with neither itself nor its address readable", async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    const stored = JSON.stringify(await readAllTables(server.context.db));
    expect(stored).not.toContain(email);
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it("is requested with the same reply whether or not the account exists", async () => {
    const [known, unknown] = [await request((await server.signIn()).email), await request(newAddress())];
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it("never reaches an address smuggled into the field", async () => {
    const sent = smtp.mail.length;
    for (const email of ["a@example.com\r\nBcc: b@example.com", "a@example.com,b@example.com", "A <b@example.com>"]) {
      expect(await request(email)).toMatchObject({ status: 400, body: { field: "email" } });
    }
    expect(smtp.mail).toHaveLength(sent);
  });

  it("is limited per client, as the declared proxy names it", async () => {
    for (let sent = 1; sent < CODES_PER_CLIENT.max; sent++) await spend(server.context, CODES_PER_CLIENT, "192.0.2.1");
    const from = async (client) => (await request(newAddress(), { "x-forwarded-for": client })).status;
    expect([await from("192.0.2.1"), await from("192.0.2.1"), await from("192.0.2.2")]).toEqual([200, 429, 200]);
  });

  it("works again for the request whose reply was lost, and for no other", async () => {
    const [email, retryKey] = [newAddress(), randomUUID()];
    const code = await mailedCode(email);
    const lost = await verify(email, code, retryKey);

    for (const otherKey of [undefined, randomUUID()]) expect((await verify(email, code, otherKey)).status).toBe(401);
    expect((await verify(email, otherThan(code), retryKey)).status).toBe(401);
    expect((await verify(email, code, retryKey)).body.user).toEqual(lost.body.user);
    server.clock.advance(10 * MINUTE_MS);
    expect((await verify(email, code, retryKey)).status).toBe(401);
  });

  it("outlives a resend that fails, and tries during the outage use up no limit", async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    smtp.refuseWith("554 Relay access denied");
    onTestFinished(() => smtp.refuseWith(null));
    for (let tries = 0; tries <= CODES_PER_EMAIL.max; tries++) expect((await request(email)).status).toBe(503);
    smtp.refuseWith(null);

    expect(await mailedCode(email)).toHaveLength(6);
    expect((await verify(email, code)).status).toBe(200);
  });

  describe("of an address under attack", () => {
    it("is long after 100 wrong tries, survives 100 more, and is short again after the sign-in", async () => {
      const { email } = await server.signInVet();
      const guess = (code) => Promise.all(Array.from({ length: 100 }, () => verify(email, code)));
      await guess("111111");
      const code = await mailedCode(email);
      await guess("1".repeat(16));

      expect(code).toHaveLength(16);
      expect((await verify(email, code.replace(/\d{4}/g, "$& "))).body.user.role).toBe("vet");
      expect((await verify(email, code)).status).toBe(401);
      expect(await mailedCode(email)).toHaveLength(6);
    });

    it("is not replaced when someone else asks for one", async () => {
      const email = newAddress();
      const code = await mailedCode(email);
      for (let asked = 0; asked < 20; asked++) await request(email);
      expect((await verify(email, code)).status).toBe(200);
    });

    it("is already in the mailbox when the limit on mail refuses another", async () => {
      const email = newAddress();
      // The day's allowance starts again part way through these requests.
      await verify(email, "111111");
      server.clock.advance(DAY_MS - MINUTE_MS);
      let newest;
      for (let asked = 0; asked < CODES_PER_EMAIL.max; asked++) {
        if (asked === 8) server.clock.advance(2 * MINUTE_MS);
        newest = await mailedCode(email);
      }
      for (let tries = 0; tries < 10; tries++) await verify(email, "111111");

      expect(await request(email)).toMatchObject({ status: 429, body: { field: "email" } });
      expect((await verify(email, newest)).status).toBe(200);
    });

    it("has 6 digits only 12 times in a day, which bounds patient guessing", async () => {
      const email = newAddress();
      const codes = [];
      for (let hour = 0; hour < 20; hour++) {
        codes.push(await mailedCode(email));
        server.clock.advance(60 * MINUTE_MS);
      }
      expect(codes.filter((code) => code.length === 6)).toHaveLength(12);
    });

    it("loses one of its five tries to every wrong guess, however many are live", async () => {
      const email = newAddress();
      const codes = [await mailedCode(email), await mailedCode(email)];
      await Promise.all(Array.from({ length: 5 }, () => verify(email, "1".repeat(16))));
      for (const code of codes) expect((await verify(email, code)).status).toBe(401);
    });

    it("can be asked for after a client that is past its own limit has tried to use up the address's", async () => {
      const [email, client] = [newAddress(), "192.0.2.3"];
      await useUp(CODES_PER_CLIENT, client);
      for (let asked = 0; asked < 20; asked++) {
        expect((await request(email, { "x-forwarded-for": client })).status).toBe(429);
      }
      expect(await mailedCode(email)).toHaveLength(6);
    });

    it("still signs in from a network address that a neighbour has guessed from", async () => {
      const [email, headers] = [newAddress(), { "x-forwarded-for": "192.0.2.4" }];
      const verifyThere = (code) => server.call("POST", "/auth/verify", { email, code }, headers);
      await useUp(SHORT_TRIES_PER_CLIENT, "192.0.2.4");

      expect((await verifyThere("111111")).status).toBe(429);
      await request(email, headers);
      expect((await verifyThere(await smtp.codeFor(email))).status).toBe(200);
    });
  });

  it("leaves nothing behind once it has expired", async () => {
    await mailedCode(newAddress());
    server.clock.advance(DAY_MS);
    await pruneExpired(server.context);
    const tables = await readAllTables(server.context.db);
    expect(tables).toMatchObject({ sign_in_codes: [], sign_in_counters: [] });
    expect(tables.refresh_tokens).not.toEqual([]);
  });
});

describe("the stand-in code", () => {
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  it("gives each address its own owner, and the sample vets their role", async () => {
    const userOf = async (email) => (await verify(email, "000000")).body.user;
    const first = await userOf("first@example.com");

    expect(await userOf("first@example.com")).toEqual(first);
    expect((await userOf("second@example.com")).id).not.toBe(first.id);
    expect([(await userOf("vet@example.com")).role, (await userOf("vet2@example.com")).role]).toEqual(["vet", "vet"]);
    expect((await verify("first@example.com", "123456")).status).toBe(401);
  });

  it("is limited per address, with no wait between requests, until ten minutes have passed", async () => {
    const email = newAddress();
    for (let sent = 0; sent < CODES_PER_EMAIL.max; sent++) expect((await request(email)).status).toBe(200);
    const refused = await request(email);

    expect(refused).toMatchObject({ status: 429, body: { error: "too-fast" } });
    expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(0);
    server.clock.advance(10 * MINUTE_MS);
    expect((await request(email)).status).toBe(200);
  });
});
