import { type MediaDescription, parse, parsePayloads, type SessionDescription, write } from "sdp-transform";
import type { PacketLength } from "./peer";

/**
 * Sound survives a loss of two packets in a row: RED repeats the last packet, and Opus hides a rough copy of the one
 * before inside it. The receiver's buffer grows to wait for those copies, so longer packets bridge more, and play later.
 */
const PACKET_MS: Record<PacketLength, number> = { short: 20, long: 60 };
/** A lower rate pays for most of RED's copy. At 16,000, Opus drops its own. */
const OPUS_BITS_PER_SECOND = 20_000;
/**
 * What libwebrtc allows a 640×480 picture anyway. Unless it is stated, Chromium gives the encoder no bitrate until it has
 * seen a frame, so it drops the first, and paces the next as if the call were only sound.
 */
const PICTURE_KBITS_PER_SECOND = 1700;

interface RedundantAudio {
  description: SessionDescription;
  audio: MediaDescription;
  red: number;
  opusFormat: { config: string };
}

function findRedundantAudio(sdp: string): RedundantAudio | null {
  const description = parse(sdp);
  const audio = description.media.find(({ type }) => type === "audio");
  const payloadOf = (name: string): number | undefined =>
    audio?.rtp.find(({ codec }) => codec.toLowerCase() === name)?.payload;
  const [red, opus] = [payloadOf("red"), payloadOf("opus")];
  const opusFormat = audio?.fmtp.find(({ payload }) => payload === opus);
  return audio && red !== undefined && opusFormat ? { description, audio, red, opusFormat } : null;
}

/** Firefox's descriptions have none. */
export const hasRedundantAudio = (sdp: string): boolean => findRedundantAudio(sdp) !== null;

/**
 * The other side's description decides what we send. This edits it so that each sound packet also carries the one before
 * it (RED, RFC 2198), and the picture has a bitrate. One without RED is returned as it came, which also keeps the library
 * from mangling Firefox's track ids.
 */
export function editRemoteDescription(sdp: string, packetLength: PacketLength): string {
  const found = findRedundantAudio(sdp);
  if (!found) return sdp;
  const { description, audio, red, opusFormat } = found;
  audio.payloads = [red, ...parsePayloads(audio.payloads ?? "").filter((payload) => payload !== red)].join(" ");
  audio.ptime = PACKET_MS[packetLength];
  opusFormat.config += `;maxaveragebitrate=${OPUS_BITS_PER_SECOND}`;
  const video = description.media.find(({ type }) => type === "video");
  if (video) video.bandwidth ??= [{ type: "AS", limit: PICTURE_KBITS_PER_SECOND }];
  return write(description);
}
