import { parse, parsePayloads, write } from "sdp-transform";

/** Longer packets and a lower rate pay for the second copy, so the sound takes no more of the link than without it. */
const PACKET_MS = 40;
const OPUS_BITS_PER_SECOND = 20_000;

/**
 * Edits the other side's description so that each sound packet that we send also carries the one before it (RED,
 * RFC 2198). A description without RED, such as Firefox's, is returned as it came.
 */
export function withRedundantAudio(sdp: string): string {
  const description = parse(sdp);
  const audio = description.media.find(({ type }) => type === "audio");
  const payloadOf = (name: string): number | undefined =>
    audio?.rtp.find(({ codec }) => codec.toLowerCase() === name)?.payload;
  const [red, opus] = [payloadOf("red"), payloadOf("opus")];
  const opusFormat = audio?.fmtp.find(({ payload }) => payload === opus);
  if (!audio || red === undefined || !opusFormat) return sdp;

  audio.payloads = [red, ...parsePayloads(audio.payloads ?? "").filter((payload) => payload !== red)].join(" ");
  audio.ptime = PACKET_MS;
  opusFormat.config += `;maxaveragebitrate=${OPUS_BITS_PER_SECOND}`;
  return write(description);
}
