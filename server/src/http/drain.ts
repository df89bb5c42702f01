import type { App } from "./app-type";
import { whenResponseEnds } from "./response-end";

/**
 * Makes closing wait for the requests in hand, while new ones get 503. Fastify's `forceCloseConnections` then cuts the
 * rest: a browser's spare connection, which has sent nothing yet, would otherwise keep the server open.
 */
export function finishRequestsBeforeClose(app: App): void {
  let inHand = 0;
  let onIdle: (() => void) | undefined;
  app.server.on("request", (request, response) => {
    inHand++;
    void whenResponseEnds(request, response).then(() => --inHand === 0 && onIdle?.());
  });
  app.addHook("preClose", async () => {
    if (inHand > 0) await new Promise<void>((resolve) => (onIdle = resolve));
  });
}
