import { errorBodySchema, Refusal } from "@senior-pet-care/core";
import type { AxiosResponse } from "axios";

/** No verdict came: the network failed, the deadline passed or the server broke. The request may have been applied. */
export class Unreachable extends Error {
  constructor(message = "Can't reach the server. Check your connection and try again.") {
    super(message);
  }
}

export class TimedOut extends Unreachable {
  constructor() {
    super("The server took too long to answer. Try again.");
  }
}

/** A request that asked for bytes or text gets its refusal that way too. */
function bodyOf({ data, config, headers }: AxiosResponse): unknown {
  if (!String(headers["content-type"]).includes("json")) return data;
  if (config.responseType === "arraybuffer") return JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
  return config.responseType === "text" ? JSON.parse(data as string) : data;
}

/** Only our server's own 4xx is a refusal. A proxy's or a captive portal's page decides nothing. */
export function errorOf(response: AxiosResponse | undefined): Refusal | Unreachable {
  const body = errorBodySchema.safeParse(response && bodyOf(response)).data;
  if (!response || !body) return new Unreachable();
  return response.status < 500 ? new Refusal(body.error, body.message, body.field) : new Unreachable(body.message);
}

/** A sentence for the user, whatever was thrown. */
export function describeError(error: unknown): string {
  return error instanceof Refusal || error instanceof Unreachable ? error.message : "Something went wrong. Try again.";
}
