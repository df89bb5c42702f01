import { randomBytes, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { SignJWT } from "jose";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { CODES_PER_EMAIL } from "../limits";
import { openSocket } from "../socket/testing/test-socket";
import { caller, queryPostgres, startPostgres, startSmtp, startTestServer } from "../testing";
import { keyedHash } from "./secret";

let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.close());

describe("across two processes", () => {
  let smtp, servers;
  beforeAll(async () => {
    smtp = await startSmtp();
    const options = { databaseUrl: postgres.url, env: { ...smtp.env, TRUSTED_PROXIES: "127.0.0.1" } };
    servers = [await startTestServer(options), await startTestServer(options)];
  });
  afterAll(() => Promise.all([...servers, smtp].map((each) => each.close())));

  const post = (turn, path, body) => servers[turn % 2].call("POST", path, body);
  const atOnce = (count, send) => Promise.all(Array.from({ length: count }, (_, turn) => send(turn)));
  const rowsOf = (table, { id }) => queryPostgres(postgres.url, `select from ${table} where user_id = $1`, [id]);

  it("one refresh token sent 500 times makes one more", async () => {
    const owner = await servers[0].signIn();
    const successors = new Set();
    for (let round = 0; round < 25; round++) {
      const replies = await atOnce(20, (turn) => post(turn, "/auth/refresh", { refreshToken: owner.refreshToken }));
      for (const { body } of replies) successors.add(body.refreshToken);
    }
    expect([...successors]).toEqual([expect.any(String)]);
    expect(await rowsOf("refresh_tokens", owner)).toHaveLength(2);
  });

  it("a sign-out closes the socket, and leaves no token that was being made at that moment", async () => {
    for (let round = 0; round < 9; round++) {
      const owner = await servers[0].signIn();
      const { refreshToken } = owner;
      const socket = await openSocket(servers[0].socketUrl, owner.accessToken);
      const sends = [
        () => post(0, "/auth/refresh", { refreshToken }),
        () => owner.call("PUT", "/device-token", { pushToken: owner.id, platform: "ios" }),
      ].toSpliced(round % 3, 0, () => post(1, "/auth/sign-out", { refreshToken }));
      const replies = await Promise.all(sends.map((send) => send()));

      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
      expect([await rowsOf("refresh_tokens", owner), await rowsOf("device_tokens", owner)]).toEqual([[], []]);
      expect(await socket.closed).toBe(4401);
    }
  });

  it("a storm of requests and guesses sends no more than the limit, and leaves a code that works", async () => {
    const email = "stormed@example.com";
    const replies = await atOnce(80, (turn) =>
      post(turn, turn % 4 < 2 ? "/auth/request-code" : "/auth/verify", { email, code: "1".repeat(16) }),
    );
    const codes = smtp.mail.map(({ text }) => /code is (\d+)/.exec(text)[1]);

    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 401, 429]));
    expect(codes).toHaveLength(CODES_PER_EMAIL.max);
    const code = codes.findLast(({ length }) => length === 16);
    const tries = await atOnce(6, (turn) => post(turn, "/auth/verify", { email, code, retryKey: randomUUID() }));
    expect(tries.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

it("a device that signed in under 0.1.0 stays signed in, and one that signed out loses its push token", async () => {
  const databaseUrl = await postgres.createDatabase();
  const query = (text, values?) => queryPostgres(databaseUrl, text, values);
  const TOKEN_SECRET = randomBytes(32).toString("hex");
  const secret = new TextEncoder().encode(TOKEN_SECRET);
  const sign = (claims) => new SignJWT(claims).setProtectedHeader({ alg: "HS256" }).sign(secret);
  const [stayed, left, signInId] = [randomUUID(), randomUUID(), randomUUID()];
  const accessToken = await sign({ aud: "access", sub: stayed, exp: Math.floor(Date.now() / 1000) + 900 });
  const refreshToken = await sign({ aud: "refresh", sub: stayed, sid: signInId, jti: randomUUID() });
  await query(readFileSync(new URL("../testing/released/0.1.0.sql", import.meta.url), "utf8"));
  for (const id of [stayed, left]) {
    await query("insert into users values ($1, $2, 'owner', '', now())", [id, `${id}@example.com`]);
    await query("insert into device_tokens values ($1, $2, 'ios', now())", [id, id]);
  }
  const row = [keyedHash(secret, "refresh", refreshToken), signInId, stayed];
  await query("insert into refresh_tokens values ($1, $2, $3, now() + interval '1 day')", row);

  const server = await startTestServer({ databaseUrl, env: { TOKEN_SECRET } });
  onTestFinished(server.close);
  const refresh = () => server.call("POST", "/auth/refresh", { refreshToken });

  expect((await caller(server.url, accessToken)("GET", "/pets")).body.error).toBe("unauthenticated");
  await refresh();
  expect((await caller(server.url, (await refresh()).body.accessToken)("GET", "/pets")).status).toBe(200);
  expect(await query("select user_id from device_tokens where user_id = any($1)", [[stayed, left]])).toEqual([
    { user_id: stayed },
  ]);
});
