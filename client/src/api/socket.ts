import {
  type ClientFrame,
  CLOSE_CODES,
  redialPlan,
  SECOND_MS,
  type ServerFrame,
  serverFrameSchema,
} from "@senior-pet-care/core";
import type { Clock } from "@/platform/clock";
import { createListeners } from "@/lib/listeners";

/** A socket that lost its network never closes, so one that is quiet for this long must answer a ping. */
const QUIET_MS = 12 * SECOND_MS;
const PATIENT_PROBE_MS = 5 * SECOND_MS;

export type Wire = Pick<WebSocket, "send" | "close" | "onopen" | "onmessage" | "onclose">;

export interface SocketDependencies {
  dial(): Wire;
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
  /** Replaces the socket unless the server answers in time; if there is none, dials now. */
  probe(timeoutMs: number): void;
  /** Drops the socket, or the attempt under way, and dials afresh. */
  redial(): void;
  setInCall(inCall: boolean): void;
  stop(): void;
}

export function createSocket(dependencies: SocketDependencies): ServerSocket {
  const { clock } = dependencies;
  const frames = createListeners<ServerFrame>();
  const openChanges = createListeners<boolean>();
  let state: "resting" | "dialling" | "open" | "probing" | "stopped" = "resting";
  let wire: Wire | null = null;
  let cancelTimer = (): void => undefined;
  let dials = 0;
  let failures = 0;
  let dialledAtMs = -Infinity;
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

  function drop(next: "resting" | "stopped"): void {
    const wasOpen = isOpen();
    cancelTimer();
    state = next;
    dials++;
    if (wire) {
      wire.onopen = wire.onmessage = wire.onclose = null;
      wire.close();
      wire = null;
    }
    if (wasOpen) openChanges.tell(false);
  }

  function retry(): void {
    drop("resting");
    const { delayMs } = redialPlan(failures++, inCall, dependencies.random());
    const restMs = inCall ? dialledAtMs + delayMs - clock.now() : delayMs;
    // Dialling without a timer matters when the phone has frozen them.
    if (restMs <= 0) void dial();
    else enter("resting", restMs, () => void dial());
  }

  async function dial(): Promise<void> {
    const thisDial = ++dials;
    dialledAtMs = clock.now();
    enter("dialling", redialPlan(failures, inCall, 0).timeoutMs, retry);
    const token = await (tokenRefused ? dependencies.refreshAccessToken() : dependencies.accessToken()).catch(
      () => null,
    );
    if (token !== null) tokenRefused = false;
    if (thisDial !== dials) return;
    if (token === null) return retry();
    wire = dependencies.dial();
    wire.onopen = () => {
      enter("probing", PATIENT_PROBE_MS, retry);
      send({ type: "auth", token });
      openChanges.tell(true);
    };
    wire.onmessage = ({ data }) => receive(String(data));
    wire.onclose = ({ code }) => {
      tokenRefused = code === CLOSE_CODES.unauthenticated;
      retry();
    };
  }

  function receive(text: string): void {
    heardAtMs = clock.now();
    enter("open", QUIET_MS, () => probe(PATIENT_PROBE_MS));
    // A newer server may send frames that this app does not know.
    const frame = serverFrameSchema.safeParse(JSON.parse(text)).data;
    if (!frame) return;
    if (frame.type === "ready") {
      failures = 0;
      clockOffsetMs = frame.now - heardAtMs;
    }
    // Delay only ever makes the server's clock look behind, so the highest reading is the best.
    if (frame.type === "pong") clockOffsetMs = Math.max(clockOffsetMs, frame.now - heardAtMs);
    frames.tell(frame);
  }

  function send(frame: ClientFrame): void {
    if (isOpen()) wire?.send(JSON.stringify(frame));
  }

  function probe(timeoutMs: number): void {
    if (state === "resting") void dial();
    if (state !== "open") return;
    enter("probing", timeoutMs, retry);
    send({ type: "ping" });
  }

  void dial();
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
    redial() {
      if (state === "stopped") return;
      drop("resting");
      failures = 0;
      void dial();
    },
    setInCall(value) {
      inCall = value;
      if (inCall && state === "resting") void dial();
    },
    stop: () => drop("stopped"),
  };
}
