import { once } from "node:events";
import http, { type IncomingMessage } from "node:http";
import https from "node:https";
import { text as readText } from "node:stream/consumers";

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on whatever the server sent
export type Json = any;

export interface Reply {
  status: number;
  body: Json;
  headers: Headers;
}

export type Call = (method: string, path: string, body?: unknown, headers?: Record<string, string>) => Promise<Reply>;

/** Requests over real HTTP, which resolve whatever the status. A body goes as JSON, and a Buffer as it is. */
export function caller(url: string, accessToken?: string, ca?: Buffer): Call {
  return async (method, path, body, headers) => {
    const payload = Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body) ?? "");
    const request = (url.startsWith("https") ? https : http).request(url, {
      method,
      path,
      ca,
      // A kept connection would be dead after the server restarts.
      agent: false,
      headers: {
        "content-type": "application/json",
        "content-length": payload.length,
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
    });
    // A server that refuses early may close before the whole body is written.
    request.on("error", () => request.destroy());
    const [response] = (await once(request.end(payload), "response")) as [IncomingMessage];
    const text = await readText(response);
    const isJson = text !== "" && response.headers["content-type"]?.includes("json");
    return {
      status: response.statusCode!,
      body: isJson ? JSON.parse(text) : text,
      headers: new Headers(
        Object.entries(response.headers).map(([name, value]) => [name, String(value)] as [string, string]),
      ),
    };
  };
}
