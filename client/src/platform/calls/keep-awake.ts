import { Mutex } from "async-mutex";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const turns = new Mutex();
const held = new Set<string>();

/** Only an app in front can hold the screen on, so give it up on leaving and take it again on return. */
export function setKeepAwake(reason: "call" | "queue", on: boolean): Promise<void> {
  return turns.runExclusive(async () => {
    if (on === held.has(reason)) return;
    // A browser refuses on a low battery. The screen then dims, and the call goes on.
    const [change] = await Promise.allSettled([on ? activateKeepAwakeAsync(reason) : deactivateKeepAwake(reason)]);
    if (on && change.status === "fulfilled") held.add(reason);
    else held.delete(reason);
  });
}

/**
 * A phone has one switch for this, and the end of a call's audio turns it off. expo-keep-awake turns it on only for the
 * first holder, so everyone lets go and takes hold again.
 */
export function renewKeepAwake(): Promise<void> {
  return turns.runExclusive(async () => {
    await Promise.allSettled([...held].map((reason) => deactivateKeepAwake(reason)));
    await Promise.allSettled([...held].map((reason) => activateKeepAwakeAsync(reason)));
  });
}
