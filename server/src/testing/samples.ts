import { EXITS } from "@senior-pet-care/core";
import { randomUUID } from "node:crypto";
import diagnostics from "node:diagnostics_channel";
import type { FastifyInstance } from "fastify";
import { deletion, doseRow, logRow, petRow, reminderRow, save, syncFields } from "../records/testing/rows";
import { type Household, TINY_PNG } from "./household";

/** Collects "METHOD /pattern" for every route of the servers built from now on, the hidden ones too. */
export function watchRoutes(): Set<string> {
  const routes = new Set<string>();
  diagnostics.subscribe("fastify.initialization", (message) =>
    (message as { fastify: FastifyInstance }).fastify.addHook("onRoute", ({ method, url }) => {
      for (const each of [method].flat()) if (each !== "HEAD") routes.add(`${each} ${url}`);
    }),
  );
  return routes;
}

let lastStampMs = Date.parse("2026-03-10T09:00:00Z");

/** A well-formed request to a route, aimed at the household's rows and at one consultation or invitation. */
export function sampleRequest(
  route: string,
  { owner, pet, reminder, date, photoId }: Household,
  consultationId: string,
) {
  const [method, pattern] = route.split(" ") as [string, string];
  // Later than the last sample, so that each one wins and reaches the database.
  const updatedAt = new Date((lastStampMs += 1000)).toISOString();
  const bodies: Record<string, object> = {
    "POST /auth/request-code": { email: "sample@example.com" },
    "POST /auth/verify": { email: "other-sample@example.com", code: "000000", refreshCookie: false },
    "POST /auth/refresh": { refreshToken: "unknown" },
    "POST /auth/sign-out": { refreshToken: "unknown" },
    "POST /auth/account-status": { userId: pet.id },
    "PUT /account": { displayName: "Changed" },
    "POST /carers": { email: "sample-carer@example.com", until: "2100-01-01", timeZone: "Asia/Tokyo" },
    "PUT /households/:id/alerts": { alerts: "later" },
    "PUT /device-token": { pushToken: "changed", platform: "web" },
    "PUT /pets": petRow({ id: pet.id, breed: "Mixed", birthDate: null, estimatedAgeYears: 12, weightKg: 9, updatedAt }),
    "PUT /pets/:id/logs/:date": logRow(pet.id, { medsGiven: ["Oil"], weightKg: 9, note: "Changed", updatedAt }),
    "PUT /reminders": reminderRow(pet.id, {
      id: reminder.id,
      repeat: "everyN",
      intervalDays: 2,
      endDate: "2030-01-01",
      timeZone: "Europe/London",
      updatedAt,
    }),
    "POST /sync": {
      ...syncFields(),
      records: [
        save("pets", petRow({ id: pet.id, updatedAt })),
        save("logs", logRow(pet.id, { date, updatedAt })),
        save("doses", doseRow(reminder, { date, updatedAt })),
        deletion("reminders", reminder.id),
      ],
    },
    "POST /consultations": {
      id: consultationId,
      petId: pet.id,
      mode: "voice",
      reason: "Again",
      urgentSigns: ["collapse"],
      needsText: true,
      carryOverFrom: consultationId,
      timeZone: "Asia/Tokyo",
    },
    "POST /consultations/:id/accept": { standbyId: "first" },
    ...Object.fromEntries(EXITS.map((exit) => [`POST /consultations/:id/${exit}`, { at: updatedAt }])),
    "POST /consultations/:id/note": { vetNote: "Changed", followUp: "Changed", followUpOn: "2100-01-01" },
    "POST /consultations/:id/hand-back": { reason: "Changed" },
    "POST /consultations/:id/messages": { id: randomUUID(), text: "Changed" },
    "PUT /consultations/:id/photos/:photoId": TINY_PNG,
  };
  const queries: Record<string, object> = {
    "GET /pets/:id/logs": { from: "2020-01-01", to: date },
    "GET /sync": { ...syncFields(), cursor: "0", limit: "100" },
    "GET /consultations": {
      petId: pet.id,
      unwritten: "false",
      petName: "ミケ",
      from: "2020-01-01T00:00:00Z",
      before: "2100-01-01T00:00:00Z",
      limit: "20",
    },
    "GET /consultations/:id/messages": { after: "0" },
  };
  const id = { pets: pet.id, reminders: reminder.id, households: owner.id }[pattern.split("/")[1]!] ?? consultationId;
  return { method, pattern, params: { id, date, photoId }, query: queries[route] ?? {}, body: bodies[route] };
}

export function pathOf({
  pattern,
  params,
  query,
}: Pick<ReturnType<typeof sampleRequest>, "pattern" | "params" | "query">) {
  // A round trip through bytes replaces half a surrogate pair, which no URL can hold.
  const encode = (value: unknown) =>
    encodeURIComponent(Buffer.from(typeof value === "string" ? value : (JSON.stringify(value) ?? "")).toString());
  const path = pattern.replace(/:(\w+)/g, (_, name: keyof typeof params) => encode(params[name]));
  return `${path}?${Object.entries(query)
    .map(([name, value]) => `${name}=${encode(value)}`)
    .join("&")}`;
}

/** A well-formed frame of each type. */
export function sampleFrames(accessToken: string, roomToken: string): Record<string, object> {
  const [consultationId] = roomToken.split(".");
  const frames = [
    { type: "auth", token: accessToken },
    { type: "ping" },
    { type: "presence", available: true },
    { type: "vets:watch", on: true },
    { type: "room:join", token: roomToken, seat: "sample", takeOver: true },
    { type: "room:signal", signal: { kind: "offer", connection: 1, round: 1, sdp: "v=0" } },
    { type: "room:report", receiving: true },
    { type: "standby:signal", consultationId, standbyId: "sample", signal: { kind: "bye" } },
    { type: "call:choices", consultationId, choices: { muted: true, cameraOn: false, at: 1 } },
    { type: "room:leave" },
  ];
  return Object.fromEntries(frames.map((frame) => [frame.type, frame]));
}
