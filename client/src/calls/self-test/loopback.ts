import { SECOND_MS } from "@senior-pet-care/core";
import { createConnection } from "@/platform/calls/webrtc";

const POLL_MS = SECOND_MS / 10;

/** The fields of WebRTC's statistics that a self-test reads. Which exist depends on the entry's type. */
export interface Statistic {
  type: string;
  kind?: string;
  totalAudioEnergy?: number;
  packetsReceived?: number;
  framesDecoded?: number;
  frameWidth?: number;
  frameHeight?: number;
}

/** A call from this device to itself, in which nothing is played. */
export interface Loopback {
  /** Resolves to false if `isDone` has not come true by the deadline. Rejects once the test is abandoned. */
  until(isDone: () => boolean | Promise<boolean>, deadlineMs: number): Promise<boolean>;
  isConnected(): boolean;
  /** Both ends' entries. */
  statistics(): Promise<Statistic[]>;
}

/** Holds `from`'s candidates back until `to` has a remote description, which the returned function declares. */
function passCandidates(from: RTCPeerConnection, to: RTCPeerConnection): () => void {
  let release = (): void => {};
  const isReady = new Promise<void>((resolve) => (release = resolve));
  from.onicecandidate = ({ candidate }) => {
    // One unusable candidate does not matter: the test reports whether any connected.
    if (candidate?.candidate) void Promise.allSettled([isReady.then(() => to.addIceCandidate(candidate))]);
  };
  return release;
}

async function negotiate(caller: RTCPeerConnection, callee: RTCPeerConnection): Promise<void> {
  for (const [from, to] of [
    [caller, callee],
    [callee, caller],
  ] as const) {
    const releaseCandidates = passCandidates(from, to);
    await from.setLocalDescription();
    await to.setRemoteDescription(from.localDescription!);
    releaseCandidates();
    // A phone would play the microphone through its speaker.
    for (const { track } of to.getReceivers()) if (track.kind === "audio") track.enabled = false;
  }
}

/** Runs `test` on a loopback that carries `stream`, and closes it afterwards, or as soon as `signal` aborts. */
export async function withLoopback<Result>(
  { config, stream, signal }: { config: RTCConfiguration; stream?: MediaStream; signal: AbortSignal },
  test: (loopback: Loopback) => Promise<Result>,
): Promise<Result> {
  const ends = [createConnection(config), createConnection(config)] as const;
  const [caller] = ends;
  const abandoned = new Promise<never>((_, reject) => {
    const abandon = (): void => reject(new Error("The test was abandoned"));
    if (signal.aborted) abandon();
    signal.addEventListener("abort", abandon);
  });
  const loopback: Loopback = {
    async until(isDone, deadlineMs) {
      const endMs = performance.now() + deadlineMs;
      while (!(await isDone())) {
        if (performance.now() > endMs) return false;
        await Promise.race([abandoned, new Promise((resolve) => setTimeout(resolve, POLL_MS))]);
      }
      return true;
    },
    isConnected: () => ends.every(({ connectionState }) => connectionState === "connected"),
    async statistics() {
      const entries: Statistic[] = [];
      for (const end of ends) (await end.getStats()).forEach((entry: Statistic) => entries.push(entry));
      return entries;
    },
  };
  try {
    caller.createDataChannel("test");
    stream?.getTracks().forEach((track) => caller.addTrack(track));
    // A browser never finishes the steps of a connection that has been closed.
    return await Promise.race([abandoned, negotiate(...ends).then(() => test(loopback))]);
  } finally {
    ends.forEach((end) => end.close());
  }
}
