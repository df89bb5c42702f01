import { eq } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { users } from "../db/schema/accounts";
import { MAX_DEVICE_TOKENS } from "../limits";
import { caller, readAllTables, startTestServer } from "../testing";
import { REFRESH_GRACE_MS, REFRESH_LIFETIME_MS } from "./sign-ins";
import { ACCESS_LIFETIME_MS } from "./tokens";

let server;
const refresh = (refreshToken) => server.call("POST", "/auth/refresh", { refreshToken });
const use = (accessToken) => caller(server.url, accessToken)("PUT", "/account", { displayName: "Ann" });

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe("an access token", () => {
  it("survives a restart, and then expires", async () => {
    const { accessToken } = await server.signIn();
    await server.restart();
    expect((await use(accessToken)).body.displayName).toBe("Ann");

    server.clock.advance(ACCESS_LIFETIME_MS);
    expect(await use(accessToken)).toMatchObject({ status: 401, body: { error: "unauthenticated" } });
  });

  it("cannot be forged, left unsigned, or swapped with a refresh token", async () => {
    const [mine, theirs] = [await server.signIn(), await server.signIn()];
    const [header, , signature] = mine.accessToken.split(".");
    const claims = theirs.accessToken.split(".")[1];
    const unsigned = Buffer.from('{"alg":"none"}').toString("base64url");

    for (const token of [`${header}.${claims}.${signature}`, `${unsigned}.${claims}.`, mine.refreshToken]) {
      expect((await use(token)).status).toBe(401);
    }
    expect((await refresh(mine.accessToken)).status).toBe(401);
  });

  it("gives each of many parallel requests its own user", async () => {
    const owners = await Promise.all(Array.from({ length: 10 }, () => server.signIn()));
    const found = await Promise.all(owners.map(({ accessToken }) => server.context.authenticate(accessToken)));
    expect(found.map(({ user }) => user.id)).toEqual(owners.map(({ id }) => id));
  });
});

describe("a refresh token", () => {
  it("rotates, and is stored only as a hash", async () => {
    const owner = await server.signIn();
    const { body } = await refresh(owner.refreshToken);

    expect(body.user).toEqual(owner.user);
    expect(body.refreshToken).not.toBe(owner.refreshToken);
    expect((await use(body.accessToken)).status).toBe(200);
    expect(JSON.stringify(await readAllTables(server.context.db))).not.toContain(body.refreshToken.split(".")[2]);
  });

  it("works again for a short while when its reply was lost", async () => {
    const { refreshToken } = await server.signIn();
    await refresh(refreshToken);
    server.clock.advance(REFRESH_GRACE_MS / 2);
    const retry = await refresh(refreshToken);
    server.clock.advance(REFRESH_GRACE_MS);

    expect((await refresh(retry.body.refreshToken)).status).toBe(200);
  });

  it("ends that device's sign-in, and no other, when it comes back later", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    const successor = (await refresh(phone.refreshToken)).body.refreshToken;
    server.clock.advance(REFRESH_GRACE_MS);

    expect((await refresh(phone.refreshToken)).body.error).toBe("unauthenticated");
    expect((await refresh(successor)).status).toBe(401);
    expect((await refresh(tablet.refreshToken)).status).toBe(200);
  });

  it("expires when left unused", async () => {
    const { refreshToken } = await server.signIn();
    server.clock.advance(REFRESH_LIFETIME_MS);
    expect((await refresh(refreshToken)).status).toBe(401);
  });

  it("stops at sign-out, with the one before it", async () => {
    const first = (await server.signIn()).refreshToken;
    const second = (await refresh(first)).body.refreshToken;

    expect((await server.call("POST", "/auth/sign-out", { refreshToken: second })).status).toBe(204);
    expect([(await refresh(second)).status, (await refresh(first)).status]).toEqual([401, 401]);
  });

  it("stays in a browser's HttpOnly cookie, out of every reply", async () => {
    const body = { email: "browser@example.com", code: "000000", refreshCookie: true };
    const cookieOf = (reply) => ({ cookie: reply.headers.get("set-cookie").split(";")[0] });
    const verified = await server.call("POST", "/auth/verify", body);
    const refreshed = await server.call("POST", "/auth/refresh", undefined, cookieOf(verified));

    for (const reply of [verified, refreshed]) {
      expect(Object.keys(reply.body)).toEqual(["accessToken", "user"]);
      expect(reply.headers.get("set-cookie")).toMatch(/Path=\/auth; HttpOnly; SameSite=Strict/);
    }
    const signedOut = await server.call("POST", "/auth/sign-out", undefined, cookieOf(refreshed));
    expect(signedOut.headers.get("set-cookie")).toMatch(/^refresh_token=; Max-Age=0/);
    expect((await server.call("POST", "/auth/refresh", undefined, cookieOf(refreshed))).status).toBe(401);
  });

  it("does not tell a device to clear itself when a restored backup merely lacks the account", async () => {
    const owner = await server.signIn();
    await server.context.db.delete(users).where(eq(users.id, owner.id));

    expect((await refresh(owner.refreshToken)).body.error).toBe("unauthenticated");
    expect((await use(owner.accessToken)).body.error).toBe("unauthenticated");
  });
});

describe("device tokens", () => {
  const save = (user, pushToken) => user.call("PUT", "/device-token", { pushToken, platform: "android" });
  const tokensOf = async (user) =>
    (await readAllTables(server.context.db)).device_tokens
      .filter((row) => row.user_id === user.id)
      .map((row) => row.push_token);

  it("move to whoever signed in on the device last", async () => {
    const [before, after] = [await server.signIn(), await server.signIn()];
    for (const user of [before, after, after]) expect((await save(user, "shared")).status).toBe(204);
    expect([await tokensOf(before), await tokensOf(after)]).toEqual([[], ["shared"]]);
  });

  it("make room by dropping the oldest", async () => {
    const owner = await server.signIn();
    for (let device = 0; device <= MAX_DEVICE_TOKENS; device++) {
      await save(owner, `device-${device}`);
      server.clock.advance(1000);
    }
    expect(await tokensOf(owner)).toHaveLength(MAX_DEVICE_TOKENS);
    expect(await tokensOf(owner)).not.toContain("device-0");
  });
});
