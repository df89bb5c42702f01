import type { FastifyRequest, FastifyServerOptions } from "fastify";
import { destination } from "pino";
import type { Config } from "./config";
import { OperatorError } from "./operator-error";

interface LoggedError {
  type: string;
  message: string;
  stack: string;
  [detail: string]: unknown;
}

// SQLSTATE classes and system errors whose messages name only hosts, tables and columns.
const CODES_WITH_SAFE_MESSAGES = /^(08|28|42|53|57|ECONN|ETIMEDOUT|ENOTFOUND|ESOCKET|ETLS)/;

/** Drivers, parsers and mail servers quote their input in messages, so only what is known to be harmless is kept. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: "", stack: "" };
  const { code, constraint, query, responseCode } = error as Error & Record<string, unknown>;
  const isSafe =
    code === undefined
      ? error instanceof TypeError || error instanceof OperatorError
      : typeof code === "string" && CODES_WITH_SAFE_MESSAGES.test(code);
  const stack = error.stack ?? "";
  const messageAt = stack.indexOf(error.message);
  return {
    type: error.constructor.name,
    message: isSafe ? error.message : "",
    stack: messageAt < 0 ? "" : stack.slice(messageAt + error.message.length).trim(),
    code,
    constraint,
    query,
    responseCode,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

const MAX_UNWRITTEN_BYTES = 16 * 1024 * 1024;

export function loggerOptions(config: Config): FastifyServerOptions["logger"] {
  return {
    level: config.logLevel,
    // Lines gather for a tenth of a second at most, so requests never wait for the log. Pino writes the rest at exit.
    stream: destination({ sync: false, minLength: 8192, periodicFlush: 100, maxLength: MAX_UNWRITTEN_BYTES }),
    // The WebSocket plugin logs the whole URL of a stray upgrade under this key.
    redact: { paths: ["path"], remove: true },
    serializers: {
      err: describeError,
      // The route's pattern, since a real URL holds ids, dates and whatever a client put in its query.
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions?.url }),
    },
  };
}
