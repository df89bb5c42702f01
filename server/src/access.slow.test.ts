import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { clientFrameSchema, DAY_MS } from "@senior-pet-care/core";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { endLapsedCare } from "./carers/ending";
import { openSocket } from "./socket/testing/test-socket";
import { caller, readAllTables, startTestServer } from "./testing";
import { createHousehold } from "./testing/household";
import { pathOf, sampleFrames, sampleRequest, watchRoutes } from "./testing/samples";

// Everyone aims at one owner's rows and open consultation, except the past vet, who aims at the one they finished.
// The last two columns show that each request is well formed, so that a refusal is about who sent it.
const WHO = ["nobody", "deleted", "otherOwner", "unverifiedVet", "unassignedVet", "pastVet", "vet", "owner"];
const everyone = (answer) => WHO.map(() => answer);

// prettier-ignore
const ROUTES = {
  "GET /":                          everyone(302),
  "GET /app":                       everyone(302),
  "GET /app/*":                     everyone(200),
  "GET /health":                    everyone(200),
  "GET /info":                      everyone(200),
  "GET /openapi.json":              everyone(200),
  "GET /ws":                        everyone(404),
  "POST /auth/request-code":        everyone(200),
  "POST /auth/verify":              everyone(200),
  "POST /auth/refresh":             everyone(401),
  "POST /auth/sign-out":            everyone(204),
  "POST /auth/account-status":      everyone(200),
  //                                nobody deleted other unverif. unass. past vet  owner
  "PUT /account":                   [401,  401,    200,  403,     403,   403, 403, 200],
  "DELETE /account":                [401,  401,    204,  204,     204,   204, 204, 204],
  "PUT /device-token":              [401,  401,    204,  204,     204,   204, 204, 204],
  "POST /relay-check":              [401,  401,    200,  200,     200,   200, 200, 200],
  "GET /pets":                      [401,  401,    200,  403,     403,   403, 403, 200],
  "PUT /pets":                      [401,  401,    404,  403,     403,   403, 403, 200],
  "DELETE /pets/:id":               [401,  401,    404,  403,     403,   403, 403, 204],
  "GET /pets/:id/logs":             [401,  401,    404,  404,     404,   404, 200, 200],
  "PUT /pets/:id/logs/:date":       [401,  401,    404,  403,     403,   403, 403, 200],
  "GET /reminders":                 [401,  401,    200,  403,     403,   403, 403, 200],
  "PUT /reminders":                 [401,  401,    404,  403,     403,   403, 403, 200],
  "DELETE /reminders/:id":          [401,  401,    404,  403,     403,   403, 403, 204],
  "GET /sync":                      [401,  401,    200,  200,     200,   200, 200, 200],
  "POST /sync":                     [401,  401,    200,  200,     200,   200, 200, 200],
  "POST /carers":                   [401,  401,    200,  403,     403,   403, 403, 200],
  "GET /carers":                    [401,  401,    200,  403,     403,   403, 403, 200],
  "DELETE /carers/:id":             [401,  401,    404,  403,     403,   403, 403, 204],
  "GET /invitations":               [401,  401,    200,  403,     403,   403, 403, 200],
  "POST /invitations/:id/accept":   [401,  401,    404,  403,     403,   403, 403, 404],
  "GET /households":                [401,  401,    200,  200,     200,   200, 200, 200],
  "PUT /households/:id/alerts":     [401,  401,    404,  404,     404,   404, 404, 204],
  "POST /consultations":            [401,  401,    404,  403,     403,   403, 403, 200],
  "GET /consultations":             [401,  401,    404,  403,     404,   200, 200, 200],
  "GET /consultations/:id":         [401,  401,    404,  404,     404,   200, 200, 200],
  "GET /consultations/:id/brief":   [401,  401,    403,  403,     404,   404, 200, 403],
  "POST /consultations/:id/accept": [401,  401,    403,  403,     409,   409, 200, 403],
  "POST /consultations/:id/end":    [401,  401,    404,  404,     404,   409, 200, 200],
  "POST /consultations/:id/drop":   [401,  401,    404,  404,     404,   409, 200, 200],
  "POST /consultations/:id/fail":   [401,  401,    404,  404,     404,   409, 200, 200],
  "POST /consultations/:id/note":   [401,  401,    403,  403,     404,   200, 200, 403],
  "POST /consultations/:id/refer":  [401,  401,    403,  403,     404,   200, 200, 403],
  "POST /consultations/:id/hand-back":         [401, 401, 403, 403, 404, 409, 200, 403],
  "GET /consultations/:id/messages":           [401, 401, 404, 403, 404, 200, 200, 200],
  "POST /consultations/:id/messages":          [401, 401, 404, 403, 404, 409, 200, 200],
  "GET /consultations/:id/photos/:photoId":    [401, 401, 404, 403, 404, 404, 200, 200],
  "PUT /consultations/:id/photos/:photoId":    [401, 401, 404, 403, 403, 403, 403, 200],
  "DELETE /consultations/:id/photos/:photoId": [401, 401, 404, 403, 403, 403, 403, 204],
};

// prettier-ignore
const ROUTES_WHILE_WAITING = {
  "GET /consultations/:id":         [401,  401,    404,  404,     404,   200, 404, 200],
  "GET /consultations/:id/brief":   [401,  401,    403,  403,     404,   404, 404, 403],
  "GET /pets/:id/logs":             [401,  401,    404,  404,     404,   404, 404, 200],
  "GET /consultations/:id/messages":           [401, 401, 404, 403, 404, 200, 404, 200],
  "POST /consultations/:id/messages":          [401, 401, 404, 403, 404, 409, 404, 200],
  "GET /consultations/:id/photos/:photoId":    [401, 401, 404, 403, 404, 404, 404, 200],
  "POST /consultations/:id/pass":   [401,  401,    403,  403,     204,   404, 204, 403],
  "POST /consultations/:id/cancel": [401,  401,    404,  403,     403,   403, 403, 200],
};

// A carer aims at the owner's rows, and at a call of their own about the owner's pet; one who is only invited, at the
// owner's call. On every route that is not listed, each gets what another owner does.
const CARERS = ["invited", "accepted", "expired", "removed"];

// prettier-ignore
const CARER_ROUTES = {
  "PUT /pets":                                 [404, 200, 404, 404],
  "DELETE /pets/:id":                          [404, 403, 404, 404],
  "GET /pets/:id/logs":                        [404, 200, 404, 404],
  "PUT /pets/:id/logs/:date":                  [404, 200, 404, 404],
  "PUT /reminders":                            [404, 200, 404, 404],
  "DELETE /reminders/:id":                     [404, 204, 404, 404],
  "GET /sync":                                 [404, 200, 404, 404],
  "POST /sync":                                [404, 200, 404, 404],
  "DELETE /carers/:id":                        [204, 204, 204, 204],
  "POST /invitations/:id/accept":              [200, 200, 404, 404],
  "PUT /households/:id/alerts":                [404, 204, 404, 404],
  "POST /consultations":                       [404, 200, 404, 404],
  "GET /consultations":                        [404, 200, 404, 404],
  "GET /consultations/:id":                    [404, 200, 404, 404],
  "POST /consultations/:id/cancel":            [404, 409, 404, 404],
  "POST /consultations/:id/end":               [404, 200, 404, 404],
  "POST /consultations/:id/drop":              [404, 200, 404, 404],
  "POST /consultations/:id/fail":              [404, 200, 404, 404],
  "GET /consultations/:id/messages":           [404, 200, 404, 404],
  "POST /consultations/:id/messages":          [404, 200, 404, 404],
  "GET /consultations/:id/photos/:photoId":    [404, 200, 404, 404],
  "PUT /consultations/:id/photos/:photoId":    [404, 200, 404, 404],
  "DELETE /consultations/:id/photos/:photoId": [404, 204, 404, 404],
};

const [OK, NO, OUT, GONE] = ["ok", "forbidden", "unauthenticated", "account-deleted"];

// Each frame follows `auth`. A room frame also follows `room:join`, with the last room token that the sender could have seen.
// prettier-ignore
const FRAMES = {
  auth:          [OUT, GONE, OK, OK,           OK, OK,         OK, OK],
  ping:          [OUT, GONE, OK, OK,           OK, OK,         OK, OK],
  "vets:watch":  [OUT, GONE, OK, OK,           OK, OK,         OK, OK],
  presence:      [OUT, GONE, NO, "unverified", OK, OK,         OK, NO],
  "room:join":   [OUT, GONE, NO, NO,           NO, "too-late", OK, OK],
  "room:signal": [OUT, GONE, NO, NO,           NO, NO,         OK, OK],
  "room:report": [OUT, GONE, NO, NO,           NO, NO,         OK, OK],
  "room:leave":  [OUT, GONE, NO, NO,           NO, NO,         OK, OK],
  "standby:signal": [OUT, GONE, OK, OK,        OK, OK,         OK, OK],
  "call:choices":   [OUT, GONE, OK, OK,        OK, OK,         OK, OK],
};

// prettier-ignore
const CARER_FRAMES = {
  "room:join":   [NO, OK, "not-found", "not-found"],
  "room:signal": [NO, OK, NO, NO],
  "room:report": [NO, OK, NO, NO],
  "room:leave":  [NO, OK, NO, NO],
};

const asAnotherOwner = (answers) => CARERS.map(() => answers[WHO.indexOf("otherOwner")]);
const isAboutInvitation = (route) => /carers|invitations/.test(route);
const STRANGERS = WHO.slice(0, WHO.indexOf("pastVet"));
const registeredRoutes = watchRoutes();
let server;

beforeAll(async () => {
  server = await startTestServer({ env: { WEB_DIR: fileURLToPath(new URL("../../client/public", import.meta.url)) } });
  vi.spyOn(server.context.mailer, "send").mockResolvedValue();
});
afterAll(() => server.close());

async function createScene({ waiting = false } = {}) {
  const household = await createHousehold(server);
  const people = {
    deleted: await server.signIn(),
    otherOwner: await server.signIn(),
    unverifiedVet: await server.signInVet({ verified: false }),
    unassignedVet: await server.signInVet(),
    pastVet: household.pastVet,
    vet: await server.signInVet(),
    owner: household.owner,
  };
  await people.deleted.call("DELETE", "/account");
  const openId = await household.consult(people.vet, { waiting });
  const invitation = await household.owner.call("POST", "/carers", { email: `sitter-${household.mark}@example.com` });
  const idFor = (who, route = "") =>
    isAboutInvitation(route) ? invitation.body.id : who === "pastVet" ? household.pastId : openId;
  return { household, people, idFor };
}

async function roomTokenOf(person) {
  const socket = await openSocket(server.socketUrl, await person.freshToken());
  return (await socket.next("room:token").finally(socket.close)).token;
}

async function createCarerScene(who) {
  const household = await createHousehold(server);
  const { owner } = household;
  const [carer, vet] = [await server.signIn(), await server.signInVet()];
  const until = who === "expired" ? household.date : null;
  const { id: invitationId } = (await owner.call("POST", "/carers", { email: carer.email, until })).body;
  if (who !== "invited") await carer.call("POST", `/invitations/${invitationId}/accept`);
  const inCall = who === "invited" ? owner : carer;
  const callId = await household.consult(vet, { caller: inCall });
  const roomToken = await roomTokenOf(inCall);
  if (who === "removed") await owner.call("DELETE", `/carers/${invitationId}`);
  if (who === "expired") server.clock.advance(DAY_MS);
  return { household, carer, invitationId, callId, roomToken };
}

/** Sends one frame as described above FRAMES, and gives the answer with all that the socket was sent. */
async function tryFrame(type, accessToken, roomToken) {
  const frames = sampleFrames(accessToken ?? "", roomToken);
  const socket = await openSocket(server.socketUrl);
  if (accessToken && type !== "auth") socket.send(frames.auth);
  if (type.startsWith("room:") && type !== "room:join") socket.send(frames["room:join"]);
  socket.send(frames[type]);
  socket.send({ type: "end of test" });
  const isLast = (frame) => frame.error === "invalid" || [OUT, GONE].includes(frame.error);
  while (!socket.frames.some(isLast)) await once(socket.ws, "message");
  socket.close();
  const answer = socket.frames.findLast(({ error }) => error && error !== "invalid")?.error ?? OK;
  return { answer, received: JSON.stringify(socket.frames) };
}

// A vet's pass is no change to anything of the owner's.
async function rowsOf({ owner, mark }) {
  return Object.values(await readAllTables(server.context.db))
    .flat()
    .filter((row) => JSON.stringify(row).includes(owner.id) || JSON.stringify(row).includes(mark))
    .map((row) => ({ ...row, passed_by: null }));
}

it("the tables cover every route and every frame", () => {
  expect(new Set([...Object.keys(ROUTES), ...Object.keys(ROUTES_WHILE_WAITING)])).toEqual(registeredRoutes);
  expect(Object.keys(FRAMES).sort()).toEqual(clientFrameSchema.options.map(({ shape }) => shape.type.value).sort());
});

describe.each([
  { stage: "during a call", table: ROUTES, waiting: false },
  { stage: "while a request waits", table: ROUTES_WHILE_WAITING, waiting: true },
])("$stage", ({ table, waiting }) => {
  it.each(Object.entries(table))(
    "%s shows a stranger nothing, and lets them change nothing",
    async (route, expected) => {
      let scene = await createScene({ waiting });
      const before = await rowsOf(scene.household);
      const statuses = {};
      for (const who of WHO) {
        if (who === "pastVet") expect(await rowsOf(scene.household)).toEqual(before);
        const request = sampleRequest(route, scene.household, scene.idFor(who, route));
        const call = caller(server.url, scene.people[who]?.accessToken);
        const { status, body } = await call(request.method, pathOf(request), request.body);
        statuses[who] = status;

        if (STRANGERS.includes(who)) expect(JSON.stringify(body), who).not.toContain(scene.household.mark);
        if (who !== "owner") expect(JSON.stringify(body), who).not.toContain(scene.household.owner.email);
        if (who === "vet" && request.method === "POST" && status === 200) scene = await createScene({ waiting });
      }
      expect(statuses).toEqual(Object.fromEntries(WHO.map((who, column) => [who, expected[column]])));
    },
  );
});

describe("on a socket", () => {
  let scene;
  const roomTokens = {};

  beforeAll(async () => {
    scene = await createScene();
    const { pastVet, vet, owner } = scene.people;
    await owner.call("POST", `/consultations/${scene.idFor("owner")}/end`);
    const earlierId = await scene.household.consult(pastVet);
    roomTokens.pastVet = await roomTokenOf(pastVet);
    await owner.call("POST", `/consultations/${earlierId}/end`);
    await scene.household.consult(vet);
    [roomTokens.vet, roomTokens.owner] = [await roomTokenOf(vet), await roomTokenOf(owner)];
  });

  it.each(Object.entries(FRAMES))("%s is taken only from those it is for", async (type, expected) => {
    const answers = {};
    for (const who of WHO) {
      const roomToken = roomTokens[who] ?? roomTokens.vet;
      const { answer, received } = await tryFrame(type, scene.people[who]?.accessToken, roomToken);
      answers[who] = answer;
      if (STRANGERS.includes(who)) expect(received, who).not.toContain(scene.household.mark);
    }
    expect(answers).toEqual(Object.fromEntries(WHO.map((who, column) => [who, expected[column]])));
  });
});

describe.each(CARERS.map((who, column) => ({ who, column })))("a carer who is $who", ({ who, column }) => {
  const answersByRoute = { ...ROUTES_WHILE_WAITING, ...ROUTES };
  // An invitation names its sender, whose name and address hold the mark.
  const withoutSender = (text, { mark }) => text.replaceAll(`Name ${mark}`, "").replaceAll(`owner-${mark}`, "");

  it("gets no more from any route than is theirs", { timeout: 180_000 }, async () => {
    const [statuses, expected] = [{}, {}];
    let scene;
    for (const [route, answers] of Object.entries(answersByRoute)) {
      scene ??= await createCarerScene(who);
      const { household, carer, invitationId, callId } = scene;
      const request = sampleRequest(route, household, isAboutInvitation(route) ? invitationId : callId);
      if (route.endsWith("/sync")) (request.body ?? request.query).household = household.owner.id;
      const { status, body } = await carer.call(request.method, pathOf(request), request.body);
      statuses[route] = status;
      expected[route] = (CARER_ROUTES[route] ?? asAnotherOwner(answers))[column];

      const shown = JSON.stringify(body) ?? "";
      if (who === "invited") expect(withoutSender(shown, household), route).not.toContain(household.mark);
      else if (who !== "accepted") expect(shown, route).not.toContain(household.mark);
      if (request.method !== "GET" && status < 300 && !route.includes("/auth/")) scene = null;
    }
    expect(statuses).toEqual(expected);
  });

  it("gets no more from any frame than is theirs", async () => {
    const { household, carer, roomToken } = await createCarerScene(who);
    // Sockets follow the sweep, which runs each second.
    if (who === "expired") await endLapsedCare(server.context);
    for (const [type, answers] of Object.entries(FRAMES)) {
      const { answer, received } = await tryFrame(type, await carer.freshToken(), roomToken);
      expect(answer, type).toBe((CARER_FRAMES[type] ?? asAnotherOwner(answers))[column]);
      if (who !== "accepted") expect(received, type).not.toContain(household.mark);
    }
  });
});
