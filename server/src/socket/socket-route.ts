import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@senior-pet-care/core";
import type { WebSocket } from "ws";
import type { Context } from "../context";
import type { App } from "../http/app-type";
import { MAX_UNSENT_BYTES } from "../limits";
import { BEAT_MS, Conversation } from "./conversation";
import { Switchboard } from "./switchboard";

const TICK_MS = SECOND_MS;

function attach(board: Switchboard, socket: WebSocket): void {
  const conversation = new Conversation(board, {
    send: (text) => (socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(text)),
    close: (code, reason) => socket.close(code, reason),
  });
  // A timer for each socket spreads the pings out, where one for all would send them in a burst.
  const beat = setInterval(() => {
    const step = socket.readyState === socket.OPEN ? conversation.beat() : "drop";
    if (step === "ping") socket.ping();
    if (step === "drop") socket.terminate();
  }, BEAT_MS);
  socket.on("message", (data) => void conversation.receive(data.toString()));
  socket.on("pong", () => conversation.heard());
  socket.on("close", () => {
    clearInterval(beat);
    conversation.closed();
  });
}

export function registerSocket(app: App, context: Context): void {
  const board = new Switchboard(context, () => performance.now(), sleep);
  let ticking: Promise<void> | null = null;
  const ticker = setInterval(() => (ticking ??= board.tick().finally(() => (ticking = null))), TICK_MS);

  app.get("/ws", { websocket: true, config: { access: "public" }, schema: { hide: true } }, (socket) =>
    attach(board, socket),
  );

  // A peer that has lost its network never answers a close, and must not hold up the shutdown.
  app.addHook("preClose", async () => {
    setTimeout(() => app.websocketServer.clients.forEach((socket) => socket.terminate()), SECOND_MS).unref();
  });
  app.addHook("onClose", async () => {
    clearInterval(ticker);
    await Promise.all([board.stop(), ticking]);
  });
}
