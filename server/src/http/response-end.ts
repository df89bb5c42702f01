import type { IncomingMessage, ServerResponse } from "node:http";

/** Resolves when the response has left the server, or its client has. */
export function whenResponseEnds({ socket }: IncomingMessage, response: ServerResponse): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      socket.off("close", end);
      resolve();
    };
    // A response that is queued behind another on its connection is not told when that closes. Any number may be.
    socket.setMaxListeners(0).once("close", end);
    response.once("close", end);
  });
}
