import { randomUUID } from "node:crypto";
import type { AxiosInstance } from "axios";
import { Unreachable } from "@/api/errors";
import { createStore, type Store } from "@/store/create-store";
import { openNodeDriver } from "@/store/testing/node-driver";
import { createExchange, type Exchange } from "../exchange";

export class Killed extends Error {}

export interface Faults {
  /** What happens to the next request. A late one reaches the server after the device has given up on it. */
  network?: "request-lost" | "reply-lost" | "request-late";
  /** The app dies after this many more SQL statements. */
  statementsLeft?: number;
  /** Runs between the server's answer and the device hearing it. */
  inFlight?: () => Promise<void>;
}

/** A real store in a file and a real exchange, with faults injected beneath them. */
export async function openUnreliableDevice(path: string, http: AxiosInstance, userId: string, now: () => number) {
  const device = {
    store: undefined as unknown as Store,
    exchange: undefined as unknown as Exchange,
    faults: {} as Faults,
    lateRequests: [] as (() => Promise<unknown>)[],
    async relaunch() {
      device.faults = {};
      await device.store.close();
      await launch();
    },
  };

  function mortal<Call extends (...args: never[]) => Promise<unknown>>(call: Call) {
    return (async (...args) => {
      if (device.faults.statementsLeft !== undefined && device.faults.statementsLeft-- <= 0) throw new Killed();
      return call(...args);
    }) as Call;
  }

  async function overNetwork<Reply>(send: () => Promise<Reply>): Promise<Reply> {
    const { network, inFlight } = device.faults;
    device.faults.inFlight = undefined;
    if (network === "request-late") device.lateRequests.push(send);
    if (network === "request-lost" || network === "request-late") throw new Unreachable();
    const reply = await send();
    await inFlight?.();
    if (network === "reply-lost") throw new Unreachable();
    return reply;
  }

  async function launch() {
    const real = openNodeDriver(path);
    await real.exec("PRAGMA synchronous = OFF");
    const driver = { ...real, exec: mortal(real.exec), run: mortal(real.run), all: mortal(real.all) };
    device.store = await createStore({ driver, userId, now, newUuid: randomUUID });
    device.exchange = createExchange(device.store, {
      post: (url, body) => overNetwork(() => http.post(url, body)),
      put: (url, body) => overNetwork(() => http.put(url, body)),
      // Small pages put edits and faults between the pages of one pull. A first page that is whole leads to the history.
      get(url, config) {
        const params = { ...(config?.params as { cursor?: string }) };
        return overNetwork(() =>
          http.get(url, { ...config, params: params.cursor ? { ...params, limit: 5 } : params }),
        );
      },
    } as Pick<AxiosInstance, "get" | "post" | "put">);
  }

  await launch();
  return device;
}

export type UnreliableDevice = Awaited<ReturnType<typeof openUnreliableDevice>>;
