import {
  addressOf,
  alreadyDeleted,
  editRecord,
  flatReminderOf,
  flatReminderSchema,
  fromFlatReminder,
  idField,
  overwriteRecord,
  reminderSchema,
  rowOf,
  type Now,
  type Reminder,
} from "@senior-pet-care/core";
import { z } from "zod";
import type { Context } from "../context";
import { accessTo, accessToPet } from "../records/access";
import { readAll, readOwnerId } from "../records/reads";
import { notFound } from "../records/refusals";
import type { Records } from "../records/service";
import type { App } from "./app-type";
import { NO_CONTENT } from "./openapi";
import { OWNER_RECORDS } from "./route-options";

/** The flat fields show one time of one step. The rest of the course is beside them, to be read only. */
const replySchema = flatReminderSchema.extend(
  reminderSchema.pick({ instructions: true, regimen: true, times: true }).shape,
);

function replyOf(reminder: Reminder, now: Now): z.output<typeof replySchema> {
  const { instructions, regimen, times } = reminder;
  return { ...flatReminderOf(reminder, now), instructions, regimen, times };
}

export function registerReminderRoutes(app: App, context: Context, records: Records): void {
  const { db } = context;
  const now = (): Now => ({ nowMs: context.now(), deviceZone: "UTC" });

  app.get(
    "/reminders",
    {
      ...OWNER_RECORDS,
      schema: {
        summary: "List the reminders of your pets, then of those you care for",
        response: { 200: z.array(replySchema) },
      },
    },
    ({ user }) =>
      records.list(user, async (ownerId) =>
        (await readAll(db, "reminders", { ownerId }))
          .filter(({ deleted }) => !deleted)
          .map((reminder) => replyOf(reminder, now()))
          .sort((a, b) => a.time.localeCompare(b.time)),
      ),
  );

  app.put(
    "/reminders",
    {
      ...OWNER_RECORDS,
      schema: {
        summary: "Save a reminder; the later write wins, and a course keeps its other times and steps",
        body: flatReminderSchema,
        response: { 200: replySchema },
      },
    },
    async ({ user, body }) => {
      const saved = await records.change(
        await accessToPet(context, user, body.petId),
        addressOf("reminders", body),
        (held, author) => {
          const existing = rowOf(held);
          if (existing?.deleted) throw alreadyDeleted("reminders");
          return overwriteRecord(held, fromFlatReminder(body, existing, now()), author);
        },
      );
      const reminder = rowOf(saved);
      if (!reminder) throw alreadyDeleted(saved.kind);
      return replyOf(reminder, now());
    },
  );

  app.delete(
    "/reminders/:id",
    {
      config: { access: "owner" },
      schema: { summary: "Delete a reminder", params: z.object({ id: idField }), response: NO_CONTENT },
    },
    async ({ user, params: { id } }, reply) => {
      const ownerId = await readOwnerId(db, "reminders", id);
      if (!ownerId) throw notFound();
      await records.change(
        await accessTo(context, user, ownerId),
        { kind: "reminders", key: id, petId: null },
        (held, author) => (held.edits ? editRecord(held, { after: { deleted: true } }, author) : held),
      );
      return reply.status(204).send();
    },
  );
}
