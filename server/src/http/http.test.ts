import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { MAX_BODY_BYTES } from "../limits";
import { startTestServer } from "../testing";
import { clientOf } from "./protection";

const BUNDLE = "_expo/static/js/web/entry-0123456789abcdef0123456789abcdef.js";
const FONT = "assets/__node_modules/@expo/icons.0123456789abcdef0123456789abcdef.ttf";
const REQUESTS_PER_MINUTE = 100;
let server, folder;
const get = (path, headers?) => server.call("GET", path, undefined, headers);

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), "senior-pet-care-web-"));
  const files = {
    "secret.txt": "outside",
    "web/index.html": "<html>",
    "web/sw.js": "worker",
    [`web/${FONT}`]: "font",
    [`web/${BUNDLE}`]: "bundle",
    [`web/${BUNDLE}.br`]: brotliCompressSync("bundle"),
  };
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), content);
  }
  server = await startTestServer({
    env: { WEB_DIR: join(folder, "web"), REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE) },
  });
});
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

describe("the web app", () => {
  it("is where the root leads, and answers for each of its screens", async () => {
    expect((await get("/")).headers.get("location")).toBe("/app/");
    for (const path of ["/app/", "/app/pets/1/trends?days=7"]) {
      const page = await get(path);
      expect([page.body, page.headers.get("cache-control")]).toEqual(["<html>", "no-cache"]);
      expect(page.headers.get("content-security-policy")).toContain("script-src 'self' 'wasm-unsafe-eval';");
    }
  });

  it("has its hashed files cached for good, and its service worker checked each time", async () => {
    const bundle = await get(`/app/${BUNDLE}`, { "accept-encoding": "gzip, br" });
    expect(bundle.headers.get("content-encoding")).toBe("br");
    expect(bundle.headers.get("cache-control")).toContain("immutable");
    expect((await get(`/app/${FONT}`, { "accept-encoding": "gzip, br" })).body).toBe("font");
    expect((await get("/app/sw.js")).headers.get("cache-control")).toBe("no-cache");
  });

  it("gives an uncached 404 for a bundle of another release", async () => {
    const missing = await get(`/app/${BUNDLE.replace("entry", "gone")}`);
    expect([missing.status, missing.headers.get("cache-control")]).toEqual([404, "no-store"]);
  });

  it.each(["../secret.txt", "%2e%2e/secret.txt", "..%2fsecret.txt", "%00.js", "%zz"])("refuses %s", async (path) => {
    expect([400, 404]).toContain((await get(`/app/${path}`)).status);
  });
});

describe("a body", () => {
  it.each([
    { what: "broken JSON", body: "{", message: /not valid JSON/ },
    { what: "deep nesting", body: "[".repeat(100_000) + "]".repeat(100_000), message: /at most 16 deep/ },
    { what: "a form", body: "email=a", type: "application/x-www-form-urlencoded", message: /Send JSON/ },
    { what: "JSON sent as plain text", body: "{}", type: "text/plain", message: /Send JSON/ },
    { what: "another encoding", body: '{"email":"\xe9@example.com"}', message: /UTF-8/ },
  ])("with $what gets a 400 that says why", async ({ body, type = "application/json", message }) => {
    const reply = await server.call("POST", "/auth/request-code", Buffer.from(body, "latin1"), {
      "content-type": type,
    });
    expect(reply).toMatchObject({ status: 400, body: { error: "invalid", message: expect.stringMatching(message) } });
  });

  it("past the size limit gets a 413 before it is read", async () => {
    const reply = await server.call("POST", "/auth/verify", {}, { "content-length": String(MAX_BODY_BYTES + 1) });
    expect(reply).toMatchObject({ status: 413, body: { error: "too-large" } });
  });

  it("that is empty gets the name of the missing field", async () => {
    expect((await server.call("POST", "/auth/request-code")).body).toMatchObject({ error: "invalid", field: "email" });
  });
});

describe("a page on another site", () => {
  it.each([
    { host: "rebound.example.com" },
    { host: "localhost.example.com" },
    { origin: "https://example.com" },
    { origin: "null" },
    { "sec-fetch-site": "cross-site" },
    { "sec-fetch-site": "same-site" },
  ])("cannot use the stand-in code with %o", async (headers) => {
    const reply = await server.call("POST", "/auth/verify", { email: "vet@example.com", code: "000000" }, headers);
    expect(reply.status).toBe(403);
  });

  it("can link to the app, and an emulator can reach it", async () => {
    expect((await get("/app/", { "sec-fetch-site": "cross-site" })).status).toBe(200);
    expect((await get("/info", { host: "10.0.2.2:3000", origin: "http://10.0.2.2:3000" })).status).toBe(200);
  });
});

describe("the rate limit", () => {
  it("stops one user without stopping another at the same address", async () => {
    const [busy, colleague] = [await server.signIn(), await server.signIn()];
    for (let sent = 0; sent < REQUESTS_PER_MINUTE; sent++) expect((await busy.call("GET", "/info")).status).toBe(200);

    expect(await busy.call("GET", "/info")).toMatchObject({ status: 429, body: { error: "too-fast" } });
    expect((await colleague.call("GET", "/info")).status).toBe(200);
  });

  it("counts requests for unknown addresses with all the rest", async () => {
    const user = await server.signIn();
    for (let sent = 0; sent < REQUESTS_PER_MINUTE; sent++)
      expect((await user.call("GET", "/nowhere")).status).toBe(404);

    expect([(await user.call("GET", "/nowhere")).status, (await user.call("GET", "/info")).status]).toEqual([429, 429]);
  });

  it.each([
    ["2001:db8::1", "2001:0DB8:0:0:ffff::2", true],
    ["2001:db8::1", "2001:db8:0:1::1", false],
    ["::ffff:192.0.2.1", "192.0.2.1", true],
    ["::ffff:c000:201", "192.0.2.1", true],
    ["fe80::1%eth0", "fe80::2", true],
    ["::ffff:192.0.2.1", "::ffff:192.0.2.2", false],
  ])("counts %s and %s as one client: %s", (first, second, isSame) => {
    expect(clientOf({ ip: first }) === clientOf({ ip: second })).toBe(isSame);
  });
});

it("OpenAPI gives each route's summary, body and need for a token", async () => {
  const { paths } = (await get("/openapi.json")).body;
  const verify = paths["/auth/verify"].post;

  expect(verify.requestBody.content["application/json"].schema.required).toEqual(["email", "code"]);
  expect([verify.security, paths["/account"].delete.security]).toEqual([[], [{ accessToken: [] }]]);
  for (const [path, methods] of Object.entries(paths)) {
    for (const operation of Object.values(methods)) expect(operation.summary, path).toBeTruthy();
  }
});
