import { once } from "node:events";
import { createServer, request, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

type Fault = (response: ServerResponse, forward: () => void) => unknown;

export const cut: Fault = (response) => response.destroy();
export const loseReply: Fault = (response, forward) => {
  response.writeHead = () => response.destroy();
  forward();
};
export const answer =
  (status: number, body: string): Fault =>
  (response) =>
    response.writeHead(status).end(body);

/** Keeps a request from the server until `release`. */
export function hold() {
  let release = () => {};
  let arrive = () => {};
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  const fault: Fault = (_response, forward) => {
    release = forward;
    arrive();
  };
  return { fault, arrived, release: () => release() };
}

/** A proxy in front of the real server. It lists requests as "GET /pets", and applies a fault set under that name. */
export async function startNetwork(serverUrl: string) {
  const requests: string[] = [];
  const faults = new Map<string, Fault>();
  const proxy = createServer((incoming, response) => {
    const { method, url, headers } = incoming;
    const name = `${method} ${url}`;
    requests.push(name);
    const forward = () => {
      const outgoing = request(serverUrl + url, { method, headers }, (reply) =>
        reply.pipe(response.writeHead(reply.statusCode!, reply.headers)),
      );
      incoming.pipe(outgoing.on("error", () => response.destroy()));
    };
    const fault = faults.get(name) ?? faults.get("*");
    if (fault) fault(response, forward);
    else forward();
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    requests,
    faults,
    close: () => proxy.close().closeAllConnections(),
  };
}
