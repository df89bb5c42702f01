import { expect, test } from "vitest";
import { startCluster } from "./cluster";
import { createDice } from "./dice";
import { tellStory } from "./story";
import { createTimeline } from "./timeline";

const STORIES_PER_SEED = Number(process.env.CALL_STORIES ?? 250);
const SEEDS = (process.env.CALL_SEEDS ?? "1,2,3,4,5,6,7,8").split(",").map(Number);

/** Odd seeds are for a server that allows only the relay. Each kind has its own test file, so both run at once. */
export function testStorms({ relayOnly }: { relayOnly: boolean }) {
  test.for(SEEDS.filter((seed) => (seed % 2 === 1) === relayOnly))(
    "no storm leaves a vet busy, an owner stuck, a microphone open or the sides at odds (seed %i)",
    { timeout: 600_000 },
    async (seed) => {
      const [time, dice] = [createTimeline(), createDice(seed)];
      const cluster = await startCluster(time, dice, { relayOnly });
      time.every(40_000, () => cluster.crash(dice.pick(cluster.processes), dice.between(500, 8000)));
      const stories = Array.from({ length: STORIES_PER_SEED }, async (_, number) => {
        await time.sleep(number * 500);
        return tellStory({ time, dice, cluster }, number);
      });
      const results = await time.runUntil(Promise.all(stories));
      // Closing the database cuts short whatever the processes are reading.
      const errors = [...cluster.errors];
      await cluster.close();

      const failures = results.flatMap(({ failure }) => failure ?? []);
      expect(failures.slice(0, 3).join("\n\n"), `${failures.length} stories went wrong`).toBe("");
      expect(errors).toEqual([]);
      expect(results.map(({ outcome }) => outcome)).toEqual(
        expect.arrayContaining(["active", "ended", "failed", "cancelled"]),
      );
    },
  );
}
