import type { PeerSample } from "./peer";

/** Opus is always decoded at 48 kHz. */
const SAMPLES_PER_MS = 48;

/** Picks what the health monitor needs from a connection's statistics. `messages` have come on its data channel. */
export function sampleOf(report: RTCStatsReport, messages: number): PeerSample {
  const sample = {
    bytesReceived: 0,
    checksAnswered: 0,
    sound: { received: 0, lost: 0 },
    soundGaps: { count: 0, totalMs: 0 },
  };
  report.forEach((entry: RTCInboundRtpStreamStats & Partial<RTCIceCandidatePairStats>) => {
    if (entry.type === "inbound-rtp" && entry.kind === "audio") {
      sample.sound = { received: entry.packetsReceived ?? 0, lost: entry.packetsLost ?? 0 };
      sample.soundGaps = {
        count: Number(entry.concealmentEvents ?? 0),
        totalMs: Number(entry.concealedSamples ?? 0) / SAMPLES_PER_MS,
      };
    }
    sample.checksAnswered += Number(entry.responsesReceived ?? 0);
    // Not every browser reports the transport, whose total alone includes the data channel.
    if (entry.type === "transport" || entry.type === "inbound-rtp")
      sample.bytesReceived += Number(entry.bytesReceived ?? 0);
  });
  // Until the other side has sent media or a message, the transport's bytes are only those of setting it up.
  const hasBegun = messages > 0 || sample.sound.received > 0;
  return { ...sample, bytesReceived: hasBegun ? sample.bytesReceived + messages : 0 };
}
