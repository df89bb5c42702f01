import { iceConfigSchema, SECOND_MS } from "@senior-pet-care/core";
import { api } from "@/api";
import { callAudio } from "@/platform/calls/call-audio";
import { openMedia } from "@/platform/calls/media";
import { withLoopback, type Loopback } from "./loopback";

const CONNECT_DEADLINE_MS = 10 * SECOND_MS;
const CAPTURE_DEADLINE_MS = 8 * SECOND_MS;
/** WebRTC's energy is level² × seconds. This is a tenth of a second at a hundredth of full scale. */
const LEAST_ENERGY = 1e-5;
/** A frozen camera still gives one. */
const LEAST_FRAMES = 5;

export interface CaptureResult {
  connected: boolean;
  heard: boolean;
  /** Null if no moving picture came through. */
  picture: { width: number; height: number } | null;
}

async function readCapture(loopback: Loopback): Promise<CaptureResult> {
  const entries = await loopback.statistics();
  const find = (type: string, kind: string): (typeof entries)[number] | undefined =>
    entries.find((entry) => entry.type === type && entry.kind === kind);
  const energy = find("media-source", "audio")?.totalAudioEnergy;
  const arrives = (find("inbound-rtp", "audio")?.packetsReceived ?? 0) > 0;
  const { framesDecoded = 0, frameWidth: width = 0, frameHeight: height = 0 } = find("inbound-rtp", "video") ?? {};
  return {
    connected: loopback.isConnected(),
    // Not every browser reports the microphone's energy.
    heard: arrives && (energy === undefined || energy > LEAST_ENERGY),
    picture: framesDecoded >= LEAST_FRAMES ? { width, height } : null,
  };
}

/** Sends the microphone, and the camera if asked, through a call that never leaves this device. */
export async function testCapture(withCamera: boolean, signal: AbortSignal): Promise<CaptureResult> {
  const media = await openMedia({ muted: false, cameraOn: withCamera }, () => {});
  let isOpen = !signal.aborted;
  // At once on abort, since a real call may be about to take the audio session.
  const closeAudio = (): void => {
    if (isOpen) callAudio.stop();
    isOpen = false;
  };
  if (isOpen) callAudio.start("voice");
  signal.addEventListener("abort", closeAudio);
  try {
    const { stream, cameraLive } = media.capture;
    return await withLoopback({ config: {}, stream, signal }, async (loopback) => {
      await loopback.until(async () => {
        const { heard, picture } = await readCapture(loopback);
        return heard && (picture !== null || !cameraLive);
      }, CAPTURE_DEADLINE_MS);
      return readCapture(loopback);
    });
  } finally {
    media.release();
    closeAudio();
  }
}

export type RelayResult = { kind: "no-relay" } | { kind: "unreachable" } | { kind: "connected"; afterMs: number };

/** Connects this device to itself by way of the operator's relay alone. Rejects if the server cannot be asked. */
export async function testRelay(signal: AbortSignal): Promise<RelayResult> {
  const { iceServers } = iceConfigSchema.parse((await api.post("/relay-check")).data);
  if (iceServers.length === 0) return { kind: "no-relay" };
  const startMs = performance.now();
  return withLoopback({ config: { iceServers, iceTransportPolicy: "relay" }, signal }, async (loopback) =>
    (await loopback.until(loopback.isConnected, CONNECT_DEADLINE_MS))
      ? { kind: "connected", afterMs: performance.now() - startMs }
      : { kind: "unreachable" },
  );
}
