import { expect, it, onTestFinished } from "vitest";
import { startCoturn } from "../testing";
import { documentedBlocks } from "../testing/operating-page";
import { createRelay } from "./relay";
import { allocate } from "./relay-probe";

it("the documented quota stops one credential at 64 allocations, however often it is renewed, and nobody else", async () => {
  const settings = documentedBlocks("ini")[0].match(/^(.*quota|max-.*)=.*$/gm);
  const coturn = await startCoturn({ settings });
  onTestFinished(coturn.close);
  const url = coturn.env.TURN_URLS;
  const relay = createRelay({ urls: [url], secret: coturn.secret, relayOnly: true });
  const take = (label, nowMs = Date.now()) => allocate(url, relay.iceConfig(label, nowMs).iceServers[0]);

  const held = [];
  while (held.length < 64) held.push(await take("greedy"));

  await expect(take("greedy")).rejects.toThrow("error 486");
  await expect(take("greedy", Date.now() + 60_000)).rejects.toThrow("error 486");
  held.push(await take("bystander"));
  await Promise.all(held.map((release) => release()));
});
