import { DAY_MS } from "@senior-pet-care/core";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { erasedAccounts, users } from "../db/schema/accounts";
import { MAX_DEVICE_TOKENS } from "../limits";
import { openSocket } from "../socket/testing/test-socket";
import { caller, readAllTables, startTestServer } from "../testing";
import { setBlocked } from "./blocking";
import { pruneExpired } from "./pruning";
import { keyedHash } from "./secret";
import { REFRESH_LIFETIME_MS, signOutEverywhere } from "./sign-ins";
import { ACCESS_LIFETIME_MS } from "./tokens";

let server;
const refresh = (refreshToken) => server.call("POST", "/auth/refresh", { refreshToken });
const use = (accessToken) => caller(server.url, accessToken)("GET", "/pets");
const rowsOf = async (table, user) =>
  (await readAllTables(server.context.db))[table].filter((row) => row.user_id === user.id);
const save = (user, pushToken) => user.call("PUT", "/device-token", { pushToken, platform: "android" });
const tokensOf = async (user) => (await rowsOf("device_tokens", user)).map((row) => row.push_token);

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe("an access token", () => {
  it("survives a restart, and then expires", async () => {
    const { accessToken } = await server.signIn();
    await server.restart();
    expect((await use(accessToken)).status).toBe(200);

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

  it("works again, however much later, when its reply was lost", async () => {
    const { refreshToken } = await server.signIn();
    await refresh(refreshToken);
    server.clock.advance(30 * DAY_MS);
    const retry = await refresh(refreshToken);

    expect((await refresh(retry.body.refreshToken)).status).toBe(200);
  });

  it("has one successor, however often it is sent", async () => {
    const owner = await server.signIn();
    const replies = await Promise.all(Array.from({ length: 50 }, () => refresh(owner.refreshToken)));

    expect(new Set(replies.map(({ body }) => body.refreshToken)).size).toBe(1);
    expect((await refresh(replies[0].body.refreshToken)).status).toBe(200);
    expect(await rowsOf("refresh_tokens", owner)).toHaveLength(2);
  });

  it("ends that device's sign-in, and no other, when it comes back after its successor was used", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    const successor = (await refresh(phone.refreshToken)).body.refreshToken;
    const latest = (await refresh(successor)).body;

    expect((await refresh(phone.refreshToken)).body.error).toBe("unauthenticated");
    expect((await refresh(latest.refreshToken)).status).toBe(401);
    expect((await use(latest.accessToken)).status).toBe(401);
    expect((await refresh(tablet.refreshToken)).status).toBe(200);
  });

  it("expires when left unused, and its sign-in is pruned", async () => {
    const [owner, forgotten] = [await server.signIn(), await server.signIn()];
    server.clock.advance(REFRESH_LIFETIME_MS);
    expect((await refresh(owner.refreshToken)).status).toBe(401);

    const recent = await server.signIn();
    await pruneExpired(server.context);
    expect(await rowsOf("sign_ins", forgotten)).toEqual([]);
    expect((await use(recent.accessToken)).status).toBe(200);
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

describe("ending a sign-in", () => {
  async function twoDevices() {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    await save(phone, `phone-${phone.id}`);
    await save(tablet, `tablet-${phone.id}`);
    const sockets = await Promise.all(
      [phone, tablet].map(({ accessToken }) => openSocket(server.socketUrl, accessToken)),
    );
    return { phone, tablet, sockets };
  }

  it("stops its access token, push token and socket at once, and leaves the other device's", async () => {
    const { phone, tablet, sockets } = await twoDevices();
    await server.call("POST", "/auth/sign-out", { refreshToken: phone.refreshToken });

    expect((await caller(server.url, phone.accessToken)("DELETE", "/account")).body.error).toBe("unauthenticated");
    expect(await sockets[0].closed).toBe(4401);
    expect(await tokensOf(phone)).toEqual([`tablet-${phone.id}`]);
    expect((await use(tablet.accessToken)).status).toBe(200);
    await sockets[1].settle();
  });

  it("everywhere stops all of one user's devices, and nobody else's", async () => {
    const [{ phone, tablet, sockets }, other] = [await twoDevices(), await server.signIn()];
    await signOutEverywhere(server.context, phone.id);

    expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([4401, 4401]);
    expect([(await use(phone.accessToken)).status, (await refresh(tablet.refreshToken)).status]).toEqual([401, 401]);
    expect((await use(other.accessToken)).status).toBe(200);
  });

  it("by blocking refuses a right code too, until the block is lifted", async () => {
    const owner = await server.signIn();
    const verify = () => server.call("POST", "/auth/verify", { email: owner.email, code: "000000" });
    await setBlocked(server.context, owner.id, true);

    expect((await use(owner.accessToken)).body.error).toBe("unauthenticated");
    expect(await verify()).toMatchObject({ status: 403, body: { message: expect.stringContaining("blocked") } });
    await setBlocked(server.context, owner.id, false);
    expect((await verify()).body.user.id).toBe(owner.id);
  });
});

it("an account's status says deleted only after an erasure, whichever release recorded it", async () => {
  const [living, lacking, deleted, early] = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
  const { db, secret } = server.context;
  await deleted.call("DELETE", "/account");
  for (const { id } of [lacking, early]) await db.delete(users).where(eq(users.id, id));
  await db.insert(erasedAccounts).values({ idHash: keyedHash(secret, "erased", early.id) });

  const isDeleted = async ({ id }) => (await server.call("POST", "/auth/account-status", { userId: id })).body.deleted;
  expect(await Promise.all([living, lacking, deleted, early].map(isDeleted))).toEqual([false, false, true, true]);
});

describe("device tokens", () => {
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
