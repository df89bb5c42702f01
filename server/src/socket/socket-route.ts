import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@senior-pet-care/core";
import type { WebSocket } from "ws";
import type { Context } from "../context";
import type { App } from "../http/app-type";
import { MAX_UNSENT_BYTES } from "../limits";
import { HEARTBEAT_MS, SocketHandler } from "./socket-handler";
import { Hub } from "./hub";

const TICK_MS = SECOND_MS;

function attach(hub: Hub, socket: WebSocket): void {
  const handler = new SocketHandler(hub, {
    send: (text) => (socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(text)),
    close: (code, reason) => socket.close(code, reason),
  });
  // A timer for each socket spreads the pings out, where one for all would send them in a burst.
  const heartbeat = setInterval(() => {
    const step = socket.readyState === socket.OPEN ? handler.heartbeat() : "drop";
    if (step === "ping") socket.ping();
    if (step === "drop") socket.terminate();
  }, HEARTBEAT_MS);
  socket.on("message", (data: Buffer) => void handler.receive(data.toString()));
  socket.on("pong", () => handler.markAlive());
  socket.on("close", () => {
    clearInterval(heartbeat);
    handler.closed();
  });
}

export function registerSocket(app: App, context: Context): void {
  const hub = new Hub(context, () => performance.now(), sleep);
  let ticking: Promise<void> | null = null;
  const ticker = setInterval(() => (ticking ??= hub.tick().finally(() => (ticking = null))), TICK_MS);

  app.get("/ws", { websocket: true, config: { access: "public" }, schema: { hide: true } }, (socket) =>
    attach(hub, socket),
  );

  // A peer that has lost its network never answers a close, and must not hold up the shutdown.
  app.addHook("preClose", async () => {
    setTimeout(() => app.websocketServer.clients.forEach((socket) => socket.terminate()), SECOND_MS).unref();
  });
  app.addHook("onClose", async () => {
    clearInterval(ticker);
    await Promise.all([hub.stop(), ticking]);
  });
}
