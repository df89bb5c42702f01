import { ERROR_STATUS, Refusal } from "@senior-pet-care/core";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { ZodError } from "zod";
import { TooFast } from "../account/quotas";
import { isDatabaseUnavailable, sqlStateOf } from "../db/errors";

const FOREIGN_KEY_VIOLATION = "23503";

export const noSuchRoute = (): Refusal => new Refusal("not-found", "There is nothing at this address.");

function invalid(message: string | undefined, path: PropertyKey[]): Refusal {
  const field = path.map(String).findLast((part) => !/^\d*$/.test(part));
  return new Refusal("invalid", message ?? "The request is not valid.", field);
}

/** What a client is told about an error, over HTTP or a socket. Only a bug gives `internal`. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return invalid(error.issues[0]?.message, error.issues[0]?.path ?? []);
  if (hasZodFastifySchemaValidationErrors(error)) {
    return invalid(error.validation[0]?.message, error.validation[0]?.instancePath.split("/") ?? []);
  }
  if (isDatabaseUnavailable(error)) return new Refusal("unavailable", "The service is unavailable. Try again shortly.");
  // The row that a write refers to was deleted while the request ran.
  if (sqlStateOf(error) === FOREIGN_KEY_VIOLATION) return new Refusal("not-found", "That no longer exists.");

  const status = (error as Partial<FastifyError> | null)?.statusCode ?? 500;
  if (status === 404) return noSuchRoute();
  if (status === 413) return new Refusal("too-large", "The request is too large.");
  if (status < 500) return invalid(undefined, []);
  return new Refusal("internal", "Something went wrong on our side. Try again.");
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  const status = ERROR_STATUS[refusal.code];
  if (status >= 500 && refusal !== error) request.log.error({ err: error, req: request }, "request failed");
  if (refusal instanceof TooFast) reply.header("retry-after", refusal.retryAfterSeconds);
  reply.status(status).header("cache-control", "no-store").type("application/json").send(refusal.body);
}
