import {
  type ClientFrame,
  CLOSE_CODES,
  reconnectPlan,
  SECOND_MS,
  type ServerFrame,
  serverFrameSchema,
} from "@senior-pet-care/core";
import type { Clock } from "@/platform/clock";
import { createListeners } from "@/lib/listeners";

/** A socket that lost its network never closes, so one that is quiet for this long must answer a ping. */
const QUIET_MS = 12 * SECOND_MS;
const PING_TIMEOUT_MS = 5 * SECOND_MS;
const LONGEST_DELAY_MS = 5 * SECOND_MS;

export type RawSocket = Pick<WebSocket, "send" | "close" | "onopen" | "onmessage" | "onclose">;

export interface SocketDependencies {
  openWebSocket(): RawSocket;
  accessToken(): Promise<string>;
  refreshAccessToken(): Promise<string>;
  clock: Clock;
  random(): number;
}

/** The server's WebSocket: it signs in, notices when it is dead, and comes back by itself. */
export interface ServerSocket {
  readonly isOpen: boolean;
  /** On the clock that the socket was given. */
  readonly heardAtMs: number;
  /** What to add to that clock to get the server's. */
  readonly clockOffsetMs: number;
  /** Dropped while closed. Whoever needs it delivered sends it again on opening. */
  send(frame: ClientFrame): void;
  onFrame(listener: (frame: ServerFrame) => void): () => void;
  /** Opening is announced as soon as `auth` is sent, since the server handles frames in order. */
  onOpenChange(listener: (isOpen: boolean) => void): () => void;
  /** Replaces the socket unless the server answers in time; if there is none, connects now. */
  probe(timeoutMs: number): void;
  /** Drops the socket, or the attempt under way, and connects afresh. */
  reconnect(): void;
  setInCall(inCall: boolean): void;
  stop(): void;
}

/** Delay makes the server's clock look behind, so the higher reading wins, unless one of the two clocks has been set. */
function betterOffset(heldMs: number, readMs: number): number {
  return heldMs - readMs > LONGEST_DELAY_MS ? readMs : Math.max(heldMs, readMs);
}

export function createSocket(dependencies: SocketDependencies): ServerSocket {
  const { clock } = dependencies;
  const frames = createListeners<ServerFrame>();
  const openChanges = createListeners<boolean>();
  let state: "waiting" | "connecting" | "open" | "probing" | "stopped" = "waiting";
  let raw: RawSocket | null = null;
  let cancelTimer = (): void => undefined;
  let attempts = 0;
  let failures = 0;
  let attemptedAtMs = -Infinity;
  let tokenRefused = false;
  let inCall = false;
  let heardAtMs = -Infinity;
  let clockOffsetMs = Date.now() - clock.now();

  const isOpen = (): boolean => state === "open" || state === "probing";

  /** Each state has one timer. */
  function enter(next: typeof state, delayMs: number, onTimeout: () => void): void {
    cancelTimer();
    state = next;
    cancelTimer = clock.after(delayMs, onTimeout);
  }

  function drop(next: "waiting" | "stopped"): void {
    const wasOpen = isOpen();
    cancelTimer();
    state = next;
    attempts++;
    if (raw) {
      raw.onopen = raw.onmessage = raw.onclose = null;
      raw.close();
      raw = null;
    }
    if (wasOpen) openChanges.tell(false);
  }

  function retry(): void {
    drop("waiting");
    const { delayMs } = reconnectPlan(failures++, inCall, dependencies.random());
    const waitMs = inCall ? attemptedAtMs + delayMs - clock.now() : delayMs;
    // Connecting without a timer matters when the phone has frozen them.
    if (waitMs <= 0) void connect();
    else enter("waiting", waitMs, () => void connect());
  }

  async function connect(): Promise<void> {
    const attempt = ++attempts;
    attemptedAtMs = clock.now();
    enter("connecting", reconnectPlan(failures, inCall, 0).timeoutMs, retry);
    const token = await (tokenRefused ? dependencies.refreshAccessToken() : dependencies.accessToken()).catch(
      () => null,
    );
    if (token !== null) tokenRefused = false;
    if (attempt !== attempts) return;
    if (token === null) return retry();
    raw = dependencies.openWebSocket();
    raw.onopen = () => {
      enter("probing", PING_TIMEOUT_MS, retry);
      send({ type: "auth", token });
      openChanges.tell(true);
    };
    raw.onmessage = ({ data }) => receive(String(data));
    raw.onclose = ({ code }) => {
      tokenRefused = code === CLOSE_CODES.unauthenticated;
      retry();
    };
  }

  function receive(text: string): void {
    heardAtMs = clock.now();
    enter("open", QUIET_MS, () => probe(PING_TIMEOUT_MS));
    // A newer server may send frames that this app does not know.
    const frame = serverFrameSchema.safeParse(JSON.parse(text)).data;
    if (!frame) return;
    if (frame.type === "ready") {
      failures = 0;
      clockOffsetMs = frame.now - heardAtMs;
    }
    if (frame.type === "pong") clockOffsetMs = betterOffset(clockOffsetMs, frame.now - heardAtMs);
    frames.tell(frame);
  }

  function send(frame: ClientFrame): void {
    if (isOpen()) raw?.send(JSON.stringify(frame));
  }

  function probe(timeoutMs: number): void {
    if (state === "waiting") void connect();
    if (state !== "open") return;
    enter("probing", timeoutMs, retry);
    send({ type: "ping" });
  }

  void connect();
  return {
    get isOpen() {
      return isOpen();
    },
    get heardAtMs() {
      return heardAtMs;
    },
    get clockOffsetMs() {
      return clockOffsetMs;
    },
    send,
    onFrame: frames.add,
    onOpenChange: openChanges.add,
    probe,
    reconnect() {
      if (state === "stopped") return;
      drop("waiting");
      failures = 0;
      void connect();
    },
    setInCall(value) {
      inCall = value;
      if (inCall && state === "waiting") void connect();
    },
    stop: () => drop("stopped"),
  };
}
