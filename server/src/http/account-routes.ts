import { addressOf, deviceTokenBody, editRecord, profileBody, rowOf, userSchema } from "@senior-pet-care/core";
import { eraseAccount } from "../erasure/erase-account";
import { saveDeviceToken } from "../account/profile";
import type { Context } from "../context";
import { accessTo } from "../records/access";
import type { Records } from "../records/service";
import type { App } from "./app-type";
import { NO_CONTENT } from "./openapi";

export function registerAccountRoutes(app: App, context: Context, records: Records): void {
  app.put(
    "/account",
    {
      config: { access: "owner" },
      schema: { summary: "Set the name that vets see", body: profileBody, response: { 200: userSchema } },
    },
    async ({ user, body }) => {
      const profile = await records.change(await accessTo(context, user), addressOf("profiles", user), (held, author) =>
        editRecord(held, { before: {}, after: body }, author),
      );
      return { ...user, displayName: rowOf(profile)?.displayName ?? "" };
    },
  );

  app.delete(
    "/account",
    { schema: { summary: "Delete the account and its data", response: NO_CONTENT } },
    async ({ user }, reply) => {
      await eraseAccount(context, user.id);
      return reply.status(204).send();
    },
  );

  app.put(
    "/device-token",
    { schema: { summary: "Save this device's push token", body: deviceTokenBody, response: NO_CONTENT } },
    async ({ user, body }, reply) => {
      await saveDeviceToken(context, user, body);
      return reply.status(204).send();
    },
  );
}
