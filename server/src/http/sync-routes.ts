import { pullPageSchema, pullQuery, pushBody, pushReplySchema, Refusal, SYNC_FORMAT } from "@senior-pet-care/core";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import { accessTo } from "../records/access";
import type { Records } from "../records/service";
import type { App } from "./app-type";
import { UNCHECKED_REPLY } from "./route-options";

/** Comes before the request is checked, since another format's request need not fit this one's schema. */
async function requireSameFormat({ method, body, query }: FastifyRequest): Promise<void> {
  const { format = 1 } = ((method === "POST" ? body : query) ?? {}) as { format?: unknown };
  const version = typeof format === "string" || typeof format === "number" ? Number(format) : NaN;
  if (version < SYNC_FORMAT) {
    throw new Refusal("update-required", "Update the app to sync again. Your changes are safe on this device.");
  }
  if (version > SYNC_FORMAT) {
    throw new Refusal("update-required", "The server needs an update. Your changes are safe on this device.");
  }
}

export function registerSyncRoutes(app: App, context: Context, records: Records): void {
  const options = { ...UNCHECKED_REPLY, preValidation: requireSameFormat };

  app.post(
    "/sync",
    {
      ...options,
      schema: {
        summary: "Send records, and get each back merged with the server's copy",
        body: pushBody,
        response: { 200: pushReplySchema },
      },
    },
    async ({ user, body }) => records.push(await accessTo(context, user, body.household), body),
  );

  app.get(
    "/sync",
    {
      ...options,
      schema: { summary: "Get the next page of changes", querystring: pullQuery, response: { 200: pullPageSchema } },
    },
    async ({ user, query }, reply) => {
      const json = await records.pull(await accessTo(context, user, query.household), query);
      // Fastify sends text of this type as it is.
      return reply.type("application/json; charset=utf-8").send(json as never);
    },
  );
}
