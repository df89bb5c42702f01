import { randomUUID } from "node:crypto";
import {
  dateField,
  healthLogSchema,
  idField,
  logBody,
  ownedPetSchema,
  petBody,
  reminderSchema,
} from "@senior-pet-care/core";
import { z } from "zod";
import { readLogsAsVet } from "../calls/vet-access";
import type { Context } from "../context";
import { toInstant } from "../db/schema/columns";
import { deleteOne, saveOne } from "../records/changes";
import { readLogs, readOwnerPets, readPet, readReminders } from "../records/reads";
import { createSaveLog } from "../records/save-log";
import { notFound } from "../records/save-rows";
import type { App } from "./app-type";
import { NO_CONTENT } from "./openapi";
import { OWNER_RECORDS } from "./sync-routes";

const idParams = z.object({ id: idField });
const dayRange = z.object({ from: dateField.default("1900-01-01"), to: dateField.default("2999-12-31") });

export function registerRecordRoutes(app: App, context: Context): void {
  const { db } = context;
  const saveLog = createSaveLog(context);

  app.get(
    "/pets",
    { ...OWNER_RECORDS, schema: { summary: "List the owner's pets", response: { 200: z.array(ownedPetSchema) } } },
    ({ user }) => readOwnerPets(db, user.id),
  );

  app.put(
    "/pets",
    {
      ...OWNER_RECORDS,
      schema: { summary: "Save a pet; the later write wins", body: petBody, response: { 200: ownedPetSchema } },
    },
    async ({ user, body }) => {
      const pet = { ...body, createdAt: body.createdAt ?? toInstant(context.now()) };
      return { ...(await saveOne(context, user.id, "pets", pet)), ownerId: user.id };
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
      if ((await readPet(db, params.id))?.ownerId !== user.id) throw notFound();
      return readLogs(db, params.id, query);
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
    ({ user, params, body }) =>
      saveLog(user.id, { ...body, id: body.id ?? randomUUID(), petId: params.id, date: params.date }),
  );

  app.get(
    "/reminders",
    { ...OWNER_RECORDS, schema: { summary: "List the owner's reminders", response: { 200: z.array(reminderSchema) } } },
    ({ user }) => readReminders(db, { ownerId: user.id }),
  );

  app.put(
    "/reminders",
    {
      ...OWNER_RECORDS,
      schema: {
        summary: "Save a reminder; the later write wins",
        body: reminderSchema,
        response: { 200: reminderSchema },
      },
    },
    ({ user, body }) => saveOne(context, user.id, "reminders", body),
  );

  const deletions = { pets: "Delete a pet with its logs, reminders and dose records", reminders: "Delete a reminder" };
  for (const kind of ["pets", "reminders"] as const) {
    app.delete(
      `/${kind}/:id`,
      { config: { access: "owner" }, schema: { summary: deletions[kind], params: idParams, response: NO_CONTENT } },
      async ({ user, params }, reply) => {
        await deleteOne(context, user.id, { kind, id: params.id });
        return reply.status(204).send();
      },
    );
  }
}
