import type { Reach, World } from "./network";

/** As in Chromium, a path that carries nothing for this long is given up, and only a restart finds another. */
const PATH_LIFE_MS = 15_000;

const field = (sdp: string, name: string) => new RegExp(`^a=${name}:(.*)$`, "m").exec(sdp)?.[1];

/**
 * WebRTC as far as signalling can tell. Media flows once both ends hold each other's current description and one of
 * them knows the other's address, for as long as neither address changes.
 */
export function createPeers({ time }: World) {
  const all = new Map();

  function otherEnd(peer) {
    const other = all.get(peer.remote?.id);
    return !peer.closed && other && !other.closed && other.remote?.id === peer.id ? other : null;
  }

  function flowsTo(peer) {
    const other = otherEnd(peer);
    if (!other || !peer.reach.media || !other.reach.media) return null;
    const ends = [peer, other];
    const addresses = ends
      .map(({ reach }) => reach.address)
      .sort()
      .join();
    const isCurrent = peer.remote.generation === other.generation && other.remote.generation === peer.generation;
    const isNew = isCurrent && peer.path?.generation !== peer.generation;
    const canFind =
      ends.every((end) => end.gatheredAt === end.reach.address) &&
      (peer.known.has(other.candidate) || other.known.has(peer.candidate));
    if (isNew && canFind && time.now() - Math.max(peer.describedAtMs, other.describedAtMs) < PATH_LIFE_MS) {
      for (const end of ends) {
        end.path = { addresses, generation: end.generation, usedAtMs: time.now() };
        time.after(0, () => end.closed || end.events.onStateChange("connected"));
      }
    }
    if (peer.path?.addresses !== addresses || (time.now() - peer.path.usedAtMs > PATH_LIFE_MS && peer.wasCut))
      return null;
    for (const end of ends) Object.assign(end, { wasCut: false }).path.usedAtMs = time.now();
    return other;
  }

  return (reach: Reach, open: Set<object>) => (ice, events) => {
    const peer = {
      id: String(all.size),
      ice,
      reach,
      events,
      generation: 0,
      known: new Set(),
      bytes: 0,
      sounds: 0,
      closed: false,
    };
    all.set(peer.id, peer);
    open.add(peer);
    let hasLocalOffer = false;

    function describe() {
      const generation = ++peer.generation;
      peer.candidate = null;
      peer.describedAtMs = time.now();
      time.after(50, () => {
        if (peer.closed || generation !== peer.generation) return;
        peer.gatheredAt = reach.address;
        const shownAddress = peer.ice.iceTransportPolicy === "relay" ? "relay" : reach.address;
        peer.candidate = `${shownAddress} ${peer.id} ${generation}`;
        flowsTo(peer);
        events.onCandidate({ candidate: peer.candidate, sdpMid: "0", sdpMLineIndex: 0 });
      });
    }

    function takeDescription(sdp: string) {
      const id = field(sdp, "fingerprint");
      if (peer.remote && peer.remote.id !== id) throw new Error("The other end is another connection");
      peer.remote = { id, generation: Number(field(sdp, "ice-ufrag")) };
      peer.describedAtMs = time.now();
      if (field(sdp, "candidate")) peer.known.add(field(sdp, "candidate"));
    }

    return {
      get localSdp() {
        return `a=fingerprint:${peer.id}\na=ice-ufrag:${peer.generation}\n${peer.candidate ? `a=candidate:${peer.candidate}\n` : ""}`;
      },
      get remoteStream() {
        return peer.remote ?? null;
      },
      async offer() {
        hasLocalOffer = true;
        describe();
      },
      async answer(sdp: string) {
        takeDescription(sdp);
        describe();
      },
      async acceptAnswer(sdp: string) {
        if (!hasLocalOffer) throw new Error("No offer awaits an answer");
        hasLocalOffer = false;
        takeDescription(sdp);
      },
      addCandidate: async ({ candidate }) => void (peer.known.add(candidate), flowsTo(peer)),
      setIce: (fresh) => void (peer.ice = fresh),
      playSound: () => void (peer.isPlaying = true),
      sendMedia: async (stream) => void (peer.stream = stream),
      setPacketLength: async () => undefined,
      hasCheapKeyFrames: false,
      sendKeyFrame: async () => undefined,
      sendMessage(text: string) {
        const other = flowsTo(peer);
        if (other) time.after(50, () => other.closed || ((other.hasBegun = true), other.events.onMessage(text)));
      },
      async sample() {
        const other = flowsTo(peer);
        peer.hasBegun ||= Boolean(other?.stream);
        if (!other) peer.wasCut = true;
        else if (peer.hasBegun) peer.bytes++;
        if (other?.stream) peer.sounds += 8;
        return {
          bytesReceived: peer.bytes,
          checksAnswered: 0,
          sound: { received: peer.sounds, lost: 0 },
          soundGaps: { count: 0, totalMs: 0 },
        };
      },
      close() {
        peer.closed = true;
        open.delete(peer);
      },
    };
  };
}
