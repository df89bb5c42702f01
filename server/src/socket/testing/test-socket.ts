import { once } from "node:events";
import { type ClientOptions, WebSocket } from "ws";
import type { Json } from "../../testing";

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** A plain WebSocket client. With a token, it signs in and waits for `ready`. */
export async function openSocket(url: string, token?: string, options?: ClientOptions) {
  const ws = new WebSocket(url, options);
  const frames: Json[] = [];
  const taken = new Set<Json>();
  ws.on("message", (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => ws.on("close", resolve));
  await once(ws, "open");

  const send = (frame: unknown) => ws.send(JSON.stringify(frame));

  /** The first such frame that no earlier call has returned, whether it has come yet or not. */
  async function next(type: string, matches: (frame: Json) => unknown = () => true): Promise<Json> {
    for (;;) {
      const frame = frames.find((one) => !taken.has(one) && one.type === type && matches(one));
      if (frame) return (taken.add(frame), frame);
      await once(ws, "message", { signal: AbortSignal.timeout(30_000) }).catch(() => {
        throw new Error(`No ${type} among: ${frames.map((one) => one.type).join(", ")}`);
      });
    }
  }

  if (token) send({ type: "auth", token });
  const ready = token ? await next("ready") : null;
  return {
    ws,
    frames,
    closed,
    ready,
    send,
    next,
    /** Resolves once all that was sent before has been handled. */
    async settle() {
      frames.forEach((frame) => frame.type === "pong" && taken.add(frame));
      send({ type: "ping" });
      await next("pong");
    },
    close: () => ws.terminate(),
  };
}
