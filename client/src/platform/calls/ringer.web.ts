const CHIME_HZ = [784, 988, 1319];
const NOTE_GAP_S = 0.16;
const NOTE_S = 0.7;
const REPEAT_S = 2.5;

/** The whole ring is scheduled at once, because a hidden tab's timers are slowed. */
export function startRinging(seconds: number): () => void {
  const audio = new AudioContext();
  for (let chimeS = 0; chimeS < seconds; chimeS += REPEAT_S) {
    CHIME_HZ.forEach((frequency, index) => {
      const startS = chimeS + index * NOTE_GAP_S;
      const note = new OscillatorNode(audio, { frequency });
      const fade = new GainNode(audio, { gain: 0 });
      fade.gain.setValueAtTime(0.25, startS).exponentialRampToValueAtTime(0.001, startS + NOTE_S);
      note.connect(fade).connect(audio.destination);
      note.start(startS);
      note.stop(startS + NOTE_S);
    });
  }
  return () => void audio.close();
}
