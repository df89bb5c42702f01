import type { Page } from "@playwright/test";
import { startCoturn } from "../../server/src/testing";
import { test as base } from "./fixtures";

/** The test's server has a real relay, which carries all media unless the test sets `relayOnly` to false. */
export const test = base.extend<{ relayOnly: boolean }>({
  relayOnly: [true, { option: true }],
  serverOptions: async ({ relayOnly }, use) => {
    const relay = await startCoturn();
    await use({ env: { ...relay.env, TURN_RELAY_ONLY: String(relayOnly) } });
    await relay.close();
  },
});

/** Every statistic of the connections that are open. The page needs `observeMedia`. */
export function statistics(page: Page, type: string): Promise<Record<string, unknown>[]> {
  return page.evaluate(async (type) => {
    const open = window.openedPeers.filter(({ signalingState }) => signalingState !== "closed");
    const reports = await Promise.all(open.map((peer) => peer.getStats()));
    return reports.flatMap((report) => [...report.values()]).filter((entry) => entry.type === type);
  }, type);
}

export function connectionStates(page: Page): Promise<string[]> {
  return page.evaluate(() => window.openedPeers.map(({ connectionState }) => connectionState));
}
