import { Refusal } from "@senior-pet-care/core";
import type { FastifyReply, FastifyRequest } from "fastify";
import { MAX_IN_HAND_PER_ROUTE, REQUEST_TIMEOUT_MS } from "../limits";
import { createTurns } from "../records/turns";
import type { App } from "./app-type";
import { whenResponseEnds } from "./response-end";

/**
 * Keeps only a few of one user's requests to a route in hand. The rest wait with their bodies unread, so no user can fill
 * the memory with bodies or unread replies, or take every database connection. Each route has a line of its own, so that
 * a stalled upload never delays a hang-up. Call the result once the user is known.
 */
export function createRequestTurns(app: App): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const inTurn = createTurns(MAX_IN_HAND_PER_ROUTE);
  const abandoned = new WeakMap<FastifyRequest, () => void>();
  app.addHook("onSend", (request, _reply, _payload, done) => {
    abandoned.get(request)?.();
    done();
  });

  /** A handler runs on after its client has gone. The time limit is for one that never answers. */
  function whenAnswered(request: FastifyRequest): Promise<void> {
    return new Promise((resolve) => {
      abandoned.set(request, resolve);
      setTimeout(resolve, REQUEST_TIMEOUT_MS).unref();
    });
  }

  return (request, reply) =>
    new Promise((begin, refuse) => {
      inTurn(`${request.user.id} ${request.method} ${request.routeOptions.url}`, async () => {
        if (request.socket.destroyed) throw new Refusal("invalid", "The connection has closed.");
        begin();
        await whenResponseEnds(request.raw, reply.raw);
        if (!reply.sent) await whenAnswered(request);
      }).catch(refuse);
    });
}
