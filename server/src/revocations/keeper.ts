import { SECOND_MS } from "@senior-pet-care/core";
import { ACCOUNT_CHANGED } from "../account/authenticate";
import type { Context } from "../context";
import { batched } from "../db/batched";
import { revocations } from "../db/schema/operator";
import { HOUSEHOLDS_CHANGED } from "../records/events";
import { reconcile } from "./replay";

const CHECK_EVERY_MS = 5 * SECOND_MS;

/**
 * Keeps this machine's revocation log level with the database, from before the first request. It also replays the log
 * into a database that has gone back without `restore`, as after a failover. Gives the way to stop.
 */
export async function keepRevocationLog(context: Context): Promise<() => Promise<void>> {
  const { db, bus, log } = context;
  let logged = await reconcile(context);

  const catchUp = batched(async (causes: ("change" | "reconnect")[]) => {
    try {
      if (causes.includes("reconnect") || (await db.$count(revocations)) !== logged) logged = await reconcile(context);
    } catch (error) {
      log.error({ err: error }, "revocation log not kept");
    }
    return causes;
  });

  const timer = setInterval(() => catchUp("change"), CHECK_EVERY_MS);
  const subscriptions = [
    bus.subscribe(ACCOUNT_CHANGED, () => catchUp("change")),
    bus.subscribe(HOUSEHOLDS_CHANGED, () => catchUp("change")),
    bus.onReconnect(() => catchUp("reconnect")),
  ];
  return async () => {
    clearInterval(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
    await catchUp("change");
  };
}
