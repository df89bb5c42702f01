import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { chromium, expect, type ConnectOverCDPTransport } from "@playwright/test";
import WebSocket from "ws";
import { launchOptions } from "./chromium";
import { openDevice, type Device } from "./device";

export interface HideableDevice extends Device {
  /** Minimises or restores the window, and waits until the page knows. */
  setHidden(hidden: boolean): Promise<void>;
  close(): Promise<void>;
}

/** Playwright tells each page that it is always in front. On this line to the browser, it says the opposite. */
async function withoutPinnedFocus(endpoint: string): Promise<ConnectOverCDPTransport> {
  const socket = new WebSocket(endpoint, { allowSynchronousEvents: false });
  const transport: ConnectOverCDPTransport = {
    send(command) {
      const pins = "method" in command && command.method === "Emulation.setFocusEmulationEnabled";
      socket.send(JSON.stringify(pins ? { ...command, params: { enabled: false } } : command));
    },
    close: () => socket.close(),
  };
  socket.on("message", (data) => transport.onmessage?.(JSON.parse(String(data))));
  socket.on("close", () => transport.onclose?.());
  await once(socket, "open");
  return transport;
}

/** A signed-in device, in a browser of its own, whose page can really be hidden. Its page starts blank. */
export async function openHideableDevice(
  serverUrl: string,
  credentials: Parameters<typeof openDevice>[2],
): Promise<HideableDevice> {
  const profile = await mkdtemp(join(tmpdir(), "hideable-"));
  const own = ["--headless", "--no-sandbox", "--mute-audio", "--disable-dev-shm-usage", "--remote-debugging-port=0"];
  const { executablePath, args } = launchOptions(...own, `--user-data-dir=${profile}`, "about:blank");
  const program = spawn(executablePath, args, { stdio: ["ignore", "ignore", "pipe"] });
  const exited = once(program, "exit");
  const endpoint = await new Promise<string>((resolve, reject) => {
    createInterface(program.stderr).on(
      "line",
      (line) => line.includes("ws://") && resolve(line.slice(line.indexOf("ws://"))),
    );
    void exited.then(() => reject(new Error("Chromium did not start")));
  });

  const browser = await chromium.connectOverCDP(await withoutPinnedFocus(endpoint));
  const device = await openDevice(browser, serverUrl, credentials, { path: null });
  const { context, page } = device;
  const protocol = await context.newCDPSession(page);
  const { windowId } = await protocol.send("Browser.getWindowForTarget");

  return {
    ...device,
    async setHidden(hidden) {
      await protocol.send("Browser.setWindowBounds", {
        windowId,
        bounds: { windowState: hidden ? "minimized" : "normal" },
      });
      await expect.poll(() => page.evaluate(() => document.hidden)).toBe(hidden);
    },
    async close() {
      await browser.close();
      program.kill();
      await exited;
      await rm(profile, { recursive: true, force: true, maxRetries: 10 });
    },
  };
}
