import type { ErrorBody } from "@senior-pet-care/core";
import type { App } from "../http/app-type";
import { toRefusal } from "../http/errors";
import type { Metrics } from "./metrics";

/** Call it before the routes are added. */
export function countSyncErrors(app: App, { syncErrors }: Metrics): void {
  app.addHook("onRoute", (route) => {
    if (route.url !== "/sync") return;
    route.onError = (_request, _reply, error, done) => {
      const { code } = toRefusal(error);
      // An access token that has run out is routine.
      if (code !== "unauthenticated") syncErrors.inc({ scope: "request", error: code });
      done();
    };
    route.preSerialization = (_request, _reply, payload, done) => {
      const { outcomes = [] } = payload as { outcomes?: { refusal?: ErrorBody }[] };
      for (const { refusal } of outcomes) if (refusal) syncErrors.inc({ scope: "change", error: refusal.error });
      done(null, payload);
    };
  });
}
