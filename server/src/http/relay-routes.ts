import { HOUR_MS, iceConfigSchema, MINUTE_MS } from "@senior-pet-care/core";
import { spend } from "../account/quotas";
import type { Context } from "../context";
import type { Quota } from "../limits";
import type { App } from "./app-type";

/** Anyone can sign up, so these credentials are few and brief: enough for a test, and no free relay. */
export const RELAY_CHECKS: Quota = { name: "relay-checks", max: 10, windowMs: HOUR_MS };
const CREDENTIAL_LIFE_MS = MINUTE_MS;

export function registerRelayRoutes(app: App, context: Context): void {
  app.post(
    "/relay-check",
    { schema: { summary: "Get brief credentials with which to test the relay", response: { 200: iceConfigSchema } } },
    async ({ user }) => {
      await spend(context, RELAY_CHECKS, user.id);
      return context.relay.iceConfig(`check-${user.id}`, context.now(), CREDENTIAL_LIFE_MS);
    },
  );
}
