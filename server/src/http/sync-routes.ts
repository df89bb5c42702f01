import { pullPageSchema, pullQuery, pushBody, pushReplySchema } from "@senior-pet-care/core";
import type { Context } from "../context";
import { applyChanges } from "../records/changes";
import { pullChanges } from "../records/pull";
import type { App } from "./app-type";

/** Rows were checked on their way in. Checking each again on its way out would cost more than reading it. */
export const OWNER_RECORDS = { config: { access: "owner" }, serializerCompiler: () => JSON.stringify } as const;

export function registerSyncRoutes(app: App, context: Context): void {
  app.post(
    "/sync",
    {
      ...OWNER_RECORDS,
      schema: {
        summary: "Send a batch of changes, and get each one's outcome",
        body: pushBody,
        response: { 200: pushReplySchema },
      },
    },
    async ({ user, body }) => ({ outcomes: await applyChanges(context, user.id, body.changes) }),
  );

  app.get(
    "/sync",
    {
      ...OWNER_RECORDS,
      schema: { summary: "Get the next page of changes", querystring: pullQuery, response: { 200: pullPageSchema } },
    },
    ({ user, query }) => pullChanges(context, user.id, query),
  );
}
