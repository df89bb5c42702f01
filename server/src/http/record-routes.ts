import { randomUUID } from "node:crypto";
import {
  dateField,
  deleteRecord,
  healthLogSchema,
  idField,
  logBody,
  medsGivenOn,
  ownedPetSchema,
  parseField,
  petBody,
  typedText,
  withoutRecordedDoses,
  type Pet,
} from "@senior-pet-care/core";
import { z } from "zod";
import { readLogsAsVet } from "../calls/vet-access";
import type { Context } from "../context";
import { toInstant } from "../db/schema/columns";
import { accessTo, accessToPet } from "../records/access";
import { readDays, readLogs, readOwnerId, readOwnerPets, readPet } from "../records/reads";
import { notFound } from "../records/refusals";
import type { Records } from "../records/service";
import type { App } from "./app-type";
import { NO_CONTENT } from "./openapi";
import { registerReminderRoutes } from "./reminder-routes";
import { OWNER_RECORDS } from "./route-options";

const idParams = z.object({ id: idField });
const TYPED_NOTE = typedText("note");
const dayRange = z.object({ from: dateField.default("1900-01-01"), to: dateField.default("2999-12-31") });

/** A client that does not know of `weighedOn` leaves it out, or sends it back as it was beside a new weight. */
function weighingDay(sent: z.output<typeof petBody>, held: Pet | null, now: string): string | null {
  if (!held || (sent.weighedOn !== null && sent.weighedOn !== held.weighedOn)) return sent.weighedOn;
  if (sent.weightKg === held.weightKg) return held.weighedOn;
  return (sent.updatedAt < now ? sent.updatedAt : now).slice(0, 10);
}

export function registerRecordRoutes(app: App, context: Context, records: Records): void {
  const { db } = context;

  app.get(
    "/pets",
    {
      ...OWNER_RECORDS,
      schema: { summary: "List your pets, then those you care for", response: { 200: z.array(ownedPetSchema) } },
    },
    ({ user }) => records.list(user, (ownerId) => readOwnerPets(db, ownerId)),
  );

  app.put(
    "/pets",
    {
      ...OWNER_RECORDS,
      schema: { summary: "Save a pet; the later write wins", body: petBody, response: { 200: ownedPetSchema } },
    },
    async ({ user, body }) => {
      const access = await accessToPet(context, user, body.id);
      const now = toInstant(context.now());
      const held = await readPet(db, body.id);
      for (const name of ["conditions", "carePlan"] as const)
        parseField(name, typedText(name, held?.[name]), body[name]);
      const pet = { ...body, weighedOn: weighingDay(body, held, now), createdAt: body.createdAt ?? now };
      // A carer who sends back what `GET` gave says nothing of whether the pet lives.
      if (access.carer && pet.diedOn === held?.diedOn) delete pet.diedOn;
      return { ...(await records.put(access, "pets", pet)), ownerId: access.ownerId };
    },
  );

  app.get(
    "/pets/:id/logs",
    {
      ...OWNER_RECORDS,
      config: { access: "user" },
      schema: {
        summary: "List a pet's logs; the vet in its consultation gets the last 14 days",
        params: idParams,
        querystring: dayRange,
        response: { 200: z.array(healthLogSchema) },
      },
    },
    async ({ user, params, query }) => {
      if (user.verified) return readLogsAsVet(context, user.id, params.id, query);
      const pet = await readPet(db, params.id);
      if (!pet) throw notFound();
      return records.read(await accessTo(context, user, pet.ownerId), () => readLogs(db, params.id, query));
    },
  );

  app.put(
    "/pets/:id/logs/:date",
    {
      ...OWNER_RECORDS,
      schema: {
        summary: "Save a day's log; the later write wins",
        params: idParams.extend({ date: dateField }),
        body: logBody,
        response: { 200: healthLogSchema },
      },
    },
    async ({ user, params, body }) => {
      const log = { ...body, id: body.id ?? randomUUID(), petId: params.id, date: params.date };
      const access = await accessToPet(context, user, log.petId);
      const day = { from: log.date, to: log.date };
      if (!TYPED_NOTE.safeParse(log.note).success) {
        const [held] = await readDays(db, "logs", log.petId, day);
        parseField("note", typedText("note", held?.note), log.note);
      }
      // The list that `GET` gives takes in the day's doses. Sent back, they must not become doses of their own.
      const doses = await readDays(db, "doses", log.petId, day);
      const saved = await records.put(access, "logs", { ...log, medsGiven: withoutRecordedDoses(log, doses) });
      return { ...saved, medsGiven: medsGivenOn(saved, doses) };
    },
  );

  app.delete(
    "/pets/:id",
    {
      config: { access: "owner" },
      schema: {
        summary: "Delete a pet with its logs, reminders and dose records",
        params: idParams,
        response: NO_CONTENT,
      },
    },
    async ({ user, params: { id } }, reply) => {
      const ownerId = await readOwnerId(db, "pets", id);
      if (!ownerId) throw notFound();
      await records.change(await accessTo(context, user, ownerId), { kind: "pets", key: id, petId: id }, deleteRecord);
      return reply.status(204).send();
    },
  );

  registerReminderRoutes(app, context, records);
}
