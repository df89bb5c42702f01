// Remakes the tone that an iPhone plays until a call connects: `npx tsx scripts/make-waiting-tone.ts`. Needs `lame`.
import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

const RATE_HZ = 22_050;
const LOOP_S = 4;
const LOUDNESS = 0.15;
/** The loop opens with silence, so a call that connects at once is not greeted by it. */
const NOTES = [
  { startS: 1, hz: 523.25 },
  { startS: 1.4, hz: 659.25 },
];

function sampleAt(timeS: number): number {
  const levels = NOTES.map(({ startS, hz }) => {
    const ageS = Math.max(timeS - startS, 0);
    return Math.sin(2 * Math.PI * hz * ageS) * Math.min(ageS / 0.03, 1) * Math.exp(-3 * ageS);
  });
  return levels.reduce((sum, level) => sum + level) * LOUDNESS * 0x7fff;
}

// incall-manager looks for this name.
const file = fileURLToPath(new URL("../client/assets/incallmanager_ringback.mp3", import.meta.url));
const input = Int16Array.from({ length: RATE_HZ * LOOP_S }, (_, index) => sampleAt(index / RATE_HZ));
execFileSync("lame", ["--quiet", "-r", "-s", String(RATE_HZ / 1000), "-m", "m", "-b", "32", "-", file], { input });
