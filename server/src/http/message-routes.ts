import { idField, messageBody, messageSchema, messagesQuery } from "@senior-pet-care/core";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { MAX_PHOTO_BYTES } from "../calls/limits";
import { listMessages, sendText } from "../calls/messages";
import { deletePhoto, readPhoto, sendPhoto } from "../calls/photos";
import type { Context } from "../context";
import type { App } from "./app-type";
import { NO_CONTENT } from "./openapi";

const params = z.object({ id: idField });
const photoParams = z.object({ id: idField, photoId: idField });
const PHOTO_PATH = "/consultations/:id/photos/:photoId";
const OWNER = { config: { access: "owner" } } as const;
const SIDE = { config: { access: "side" } } as const;

const keyOf = ({ id, photoId }: z.output<typeof photoParams>): { consultationId: string; id: string } => ({
  consultationId: id,
  id: photoId,
});

export async function registerMessageRoutes(app: App, context: Context): Promise<void> {
  const { db } = context;

  app.post(
    "/consultations/:id/messages",
    {
      ...SIDE,
      schema: {
        summary: "Send a message; safe to repeat",
        params,
        body: messageBody,
        response: { 200: messageSchema },
      },
    },
    ({ user, params, body }) => sendText(context, user, params.id, body),
  );

  app.get(
    "/consultations/:id/messages",
    {
      ...SIDE,
      schema: {
        summary: "List the messages, oldest first",
        params,
        querystring: messagesQuery,
        response: { 200: z.array(messageSchema) },
      },
    },
    ({ user, params, query }) => listMessages(db, user, params.id, query.after),
  );

  app.get(
    PHOTO_PATH,
    { ...SIDE, schema: { summary: "Get a photo as a JPEG; a vet, only during the call", params: photoParams } },
    async ({ user, params }, reply) => {
      const jpeg = await readPhoto(db, user, keyOf(params));
      return reply.type("image/jpeg").send(jpeg);
    },
  );

  app.delete(
    PHOTO_PATH,
    { ...OWNER, schema: { summary: "Delete a photo", params: photoParams, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await deletePhoto(db, user, keyOf(params));
      return reply.status(204).send();
    },
  );

  // A scope of its own, since every other route takes only JSON.
  await app.register(async (scope: App) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("*", { parseAs: "buffer" }, async (_request: FastifyRequest, body: Buffer) => body);
    scope.put(
      PHOTO_PATH,
      {
        ...OWNER,
        bodyLimit: MAX_PHOTO_BYTES,
        schema: {
          summary: "Send a photo, as the bytes of a JPEG, PNG or WebP file; safe to repeat",
          params: photoParams,
          response: { 200: messageSchema },
        },
      },
      ({ user, params, body }) => sendPhoto(context, user, keyOf(params), body),
    );
  });
}
