import { SECOND_MS, type User } from "@senior-pet-care/core";
import { createStore } from "zustand/vanilla";
import { accessToken, api, refreshAccessToken } from "@/api";
import { createSocket } from "@/api/socket";
import { systemClock as clock } from "@/platform/clock";
import { deviceMemory } from "@/platform/storage/device-memory";
import { onForeground } from "@/platform/foreground";
import { newLocalId, newUuid } from "@/platform/ids";
import { openMedia } from "@/platform/calls/media";
import { connectsBeforeAccept } from "@/platform/calls/standby";
import { onNetworkChange } from "@/platform/network";
import { serverUrl } from "@/platform/server-url";
import { deviceTimeZone } from "@/platform/time-zone";
import { flushChanges, followChanges } from "@/sync";
import { createCallMemory } from "./session/call-memory";
import type { Lobby } from "./call-types";
import { createConsultationsApi } from "./consultations-api";
import { createLobby } from "./create-lobby";
import { createCallSession, type RunningSession } from "./session/create-session";
import { createConnectionLog } from "./connection/connection-log";
import { createRtcPeer } from "./connection/rtc-peer";

/** A long backlog of changes must not keep a sick animal waiting. It goes on being sent meanwhile. */
const LONGEST_FLUSH_MS = 3 * SECOND_MS;
const LONGEST_GOODBYE_MS = 2 * SECOND_MS;

export const consultationsApi = createConsultationsApi(api);

/** The signed-in user's calls. */
export const callServices = createStore<{ session: RunningSession; lobby: Lobby } | null>(() => null);

function atMost(limitMs: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    clock.after(limitMs, resolve);
    void Promise.allSettled([work]).then(() => resolve());
  });
}

export function startCalls({ role }: User): () => void {
  const openWebSocket = (): WebSocket => new WebSocket(`${serverUrl.replace(/^http/, "ws")}/ws`);
  const socket = createSocket({ openWebSocket, accessToken, refreshAccessToken, clock, random: Math.random });
  const lobby = createLobby(socket);
  const serverNow = (): number => clock.now() + socket.clockOffsetMs;
  const session = createCallSession({
    role,
    serverNow,
    connectsBeforeAccept,
    log: createConnectionLog(deviceMemory, clock, serverNow),
    socket,
    lobby,
    clock,
    openMedia,
    newUuid,
    newLocalId,
    api: consultationsApi,
    createPeer: createRtcPeer,
    memory: createCallMemory(deviceMemory),
    timeZone: deviceTimeZone,
    beforeRequest: () => atMost(LONGEST_FLUSH_MS, flushChanges()),
  });
  const stops = [
    onForeground(() => socket.probe(2 * SECOND_MS)),
    // A socket from the old network is dead, though it never says so.
    onNetworkChange((online) => (online ? socket.reconnect() : socket.probe(SECOND_MS))),
    followChanges(socket),
    session.stop,
    socket.stop,
  ];
  callServices.setState({ session, lobby }, true);
  return () => {
    for (const stop of stops) stop();
    callServices.setState(null, true);
  };
}

/** Before signing out: hangs up. Offline, the server's deadlines end the call later. */
export async function endCalls(): Promise<void> {
  const services = callServices.getState();
  if (services) await atMost(LONGEST_GOODBYE_MS, services.session.leaveAll());
}
