import { errorBodySchema, serverFrameSchema } from "@senior-pet-care/core";
import fc from "fast-check";
import { afterAll, beforeAll, expect, it } from "vitest";
import { pull } from "./records/testing/rows";
import { openSocket } from "./socket/testing/test-socket";
import { startTestServer } from "./testing";
import { createHousehold } from "./testing/household";
import { pathOf, sampleFrames, sampleRequest, watchRoutes } from "./testing/samples";

const SEED = 20_270_106;
const RUNS_PER_PLACE = 10;
/** Tried in every place, since a random value is almost never a well-formed id. */
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const routes = watchRoutes();
let server;

beforeAll(async () => {
  server = await startTestServer({ env: { REQUESTS_PER_MINUTE: "100000" } });
});
afterAll(() => server.close());

// prettier-ignore
const AWKWARD = [
  undefined, null, true, "", " ", "\0", "a\0b", "\ud83d", "' or 1=1; --", "\\", "{}", "%", "NULL", "__proto__", "x".repeat(5000),
  -1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308, "9007199254740991", "1e400", [], [null], [[]], {}, { toString: 1, length: 1e9 },
  "0000-01-01", "1900-01-01", "2026-02-30", "2999-12-31", "24:00", "Etc/GMT+12", "+01:00", "00000000-0000-0000-0000-000000000000",
  "1900-01-01T00:00:00+23:59", "2999-12-31T23:59:59.999999999-23:59", "2016-12-31T23:59:60Z",
];
const anyValue = fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue({ maxDepth: 3 }), fc.string({ unit: "binary" }));

function placesIn(value, path = []) {
  const inner = typeof value === "object" && value !== null ? Object.entries(value) : [];
  return [path, ...inner.flatMap(([key, each]) => placesIn(each, [...path, key]))];
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaced(copy[key], rest, replacement) });
}

/** A good message with one part spoilt gets past the first checks, where pure noise would not. */
function spoilt(message) {
  return fc
    .tuple(fc.constantFrom(...placesIn(message)), anyValue)
    .map(([place, value]) => replaced(message, place, value));
}

it("no request gets a 500, and every refusal is explained", { timeout: 180_000 }, async () => {
  const statuses = new Set();
  for (const route of routes) {
    const [method] = route.split(" ");
    if (!route.includes(":") && method === "DELETE") continue;
    const household = await createHousehold(server);
    const vet = await server.signInVet();
    const id = await household.consult(vet, { waiting: /accept|cancel|pass/.test(route) });
    const sample = () => sampleRequest(route, household, id);
    const places = placesIn(sample()).filter(
      ([part, name]) =>
        (part === "body" && method !== "GET" && !(name && route.includes("photos"))) ||
        (part === "query" && name) ||
        (part === "params" && route.includes(`:${name}`)),
    );
    if (places.length === 0) continue;

    const sender = /accept|note|brief|pass|refer|hand-back/.test(route) ? vet : household.owner;
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...places), anyValue, async (place, value) => {
        const request = replaced(sample(), place, value);
        const { status, body } = await sender.call(method, pathOf(request), request.body);
        statuses.add(status);
        expect(status, route).toBeLessThan(500);
        if (status >= 400) errorBodySchema.parse(body);
      }),
      {
        seed: SEED,
        numRuns: (RUNS_PER_PLACE + 1) * places.length,
        examples: places.map((place) => [place, UNKNOWN_ID]),
      },
    );
    expect((await pull(household.owner)).status, `/sync after ${route}`).toBe(200);
    for (const path of ["/pets", "/reminders", "/consultations", `/consultations/${id}`]) {
      expect((await household.owner.call("GET", path)).status, `${path} after ${route}`).toBe(200);
    }
  }
  expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 404]));
});

it("no path or header gets a 500", async () => {
  const owner = await server.signIn();
  const printable = fc.stringMatching(/^[!-~]{0,40}$/);
  const names = ["authorization", "cookie", "content-type", "origin", "host", "range", "accept-encoding", "if-match"];
  const headers = fc.dictionary(fc.constantFrom(...names), printable.filter(Boolean), { maxKeys: 2 });
  const start = fc.constantFrom("/", "/app/", "/pets/", "/sync?", "/auth/refresh?", "/consultations/");
  const method = fc.constantFrom("GET", "POST", "PUT", "PATCH", "OPTIONS");
  await fc.assert(
    fc.asyncProperty(method, start, printable, headers, async (verb, prefix, rest, extra) => {
      expect((await owner.call(verb, prefix + rest, {}, extra)).status).toBeLessThan(500);
    }),
    { seed: SEED, numRuns: 400 },
  );
});

it("no run of frames gets an internal error, or stops the server", { timeout: 120_000 }, async () => {
  const { owner, consult } = await createHousehold(server);
  const vet = await server.signInVet();
  await consult(vet);

  for (const person of [owner, vet]) {
    const first = await openSocket(server.socketUrl, person.accessToken);
    const samples = sampleFrames(person.accessToken, (await first.next("room:token")).token);
    first.close();
    const frame = fc.oneof(
      ...Object.values(samples).map((sample) => spoilt(sample).map((each) => JSON.stringify(each) ?? "")),
      fc.constantFrom(...Object.values(samples)).map((each) => JSON.stringify(each)),
      fc.oneof(fc.string(), fc.uint8Array(), fc.constant("[".repeat(20_000) + "]".repeat(20_000))),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(frame, { maxLength: 20, size: "max" }), async (frames) => {
        const socket = await openSocket(server.socketUrl, person.accessToken);
        socket.send(samples["room:join"]);
        for (const each of frames) socket.ws.send(each);
        // A bad token closes the socket, which is the one way to be sure that all before it were handled.
        socket.send({ type: "auth", token: "" });

        expect(await socket.closed).toBe(4401);
        for (const each of socket.frames)
          expect(serverFrameSchema.parse(each)).not.toMatchObject({ error: "internal" });
      }),
      { seed: SEED, numRuns: 60 },
    );
  }
  expect((await server.call("GET", "/health")).status).toBe(200);
});
