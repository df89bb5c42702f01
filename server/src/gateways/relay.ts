import { createHmac } from "node:crypto";
import { HOUR_MS, type IceConfig } from "@senior-pet-care/core";
import type { RelayConfig } from "../config";

/** Each new socket brings fresh ones, and no socket outlives its access token, so a long call never runs out. */
const CREDENTIAL_LIFE_MS = HOUR_MS;

export interface Relay {
  /** Without a relay there are no servers, and the two sides connect directly. */
  iceConfig(label: string, nowMs: number, lifeMs?: number): IceConfig;
}

/** Makes the short-lived credentials of coturn's `use-auth-secret` scheme. */
export function createRelay(config: RelayConfig | null): Relay {
  return {
    iceConfig(label, nowMs, lifeMs = CREDENTIAL_LIFE_MS) {
      if (!config) return { iceServers: [], iceTransportPolicy: "all" };
      const username = `${Math.floor((nowMs + lifeMs) / 1000)}:${label}`;
      const credential = createHmac("sha1", config.secret).update(username).digest("base64");
      return {
        iceServers: [{ urls: config.urls, username, credential }],
        iceTransportPolicy: config.relayOnly ? "relay" : "all",
      };
    },
  };
}
