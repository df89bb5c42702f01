import { isUtf8 } from "node:buffer";
import { Refusal } from "@senior-pet-care/core";
import type { FastifyRequest } from "fastify";
import { MAX_JSON_DEPTH } from "../limits";
import type { App } from "./app-type";

function isNestedPast(value: unknown, levels: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isNestedPast(inner, levels - 1));
}

/** For bodies and socket frames alike. Throws a `Refusal`. */
export function parseJson(text: string): unknown {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw new Refusal("invalid", "That is not valid JSON.");
  }
  if (isNestedPast(value, MAX_JSON_DEPTH)) throw new Refusal("invalid", `Nest JSON at most ${MAX_JSON_DEPTH} deep.`);
  return value;
}

/** JSON is the only body, which no form on another site can send. An absent or empty body reads as `{}`. */
export function acceptOnlyJson(app: App): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, async (request: FastifyRequest, body: Buffer) => {
    if (body.length === 0) return {};
    if (!/^application\/json\s*(;|$)/i.test(request.headers["content-type"] ?? "")) {
      throw new Refusal("invalid", "Send JSON, with the header Content-Type: application/json.");
    }
    if (!isUtf8(body)) throw new Refusal("invalid", "Send JSON in UTF-8.");
    return parseJson(body.toString());
  });
  app.addHook("preValidation", (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}
