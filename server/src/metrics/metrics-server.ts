import Fastify, { type FastifyInstance } from "fastify";
import { collectDefaultMetrics } from "prom-client";
import type { Context } from "../context";
import { countCalls } from "./count-calls";

/** A server of its own, so that the public port never shows the figures. */
export function createMetricsServer(context: Context): FastifyInstance {
  const { registry } = context.metrics;
  collectDefaultMetrics({ register: registry });
  countCalls(context);
  return Fastify({ forceCloseConnections: true }).get("/metrics", (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
