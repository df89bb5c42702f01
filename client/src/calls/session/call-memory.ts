import { type Exit, EXITS } from "@senior-pet-care/core";
import { z } from "zod";
import type { DeviceMemory } from "@/platform/storage/device-memory";
import type { MediaChoices } from "@/platform/calls/media-types";

const KEY = "calls";

const memorySchema = z.object({
  last: z.object({ id: z.string(), muted: z.boolean(), cameraOn: z.boolean() }).nullable().default(null),
  exits: z.record(z.string(), z.enum(EXITS)).default({}),
});

/** What must outlive a killed app. It holds consultation ids, and nothing about a person or a pet. */
export interface CallMemory {
  choicesFor(id: string): MediaChoices | null;
  keepChoices(id: string, choices: MediaChoices): void;
  /** Hang-ups that the server has not heard of yet. */
  exits(): Record<string, Exit>;
  keepExit(id: string, exit: Exit | null): void;
}

export function createCallMemory(device: DeviceMemory): CallMemory {
  const held = memorySchema.parse(JSON.parse(device.read(KEY) ?? "{}"));
  const save = (): void => device.write(KEY, JSON.stringify(held));
  return {
    choicesFor: (id) => (held.last?.id === id ? { muted: held.last.muted, cameraOn: held.last.cameraOn } : null),
    keepChoices(id, choices) {
      held.last = { id, ...choices };
      save();
    },
    exits: () => held.exits,
    keepExit(id, exit) {
      const { [id]: _before, ...others } = held.exits;
      held.exits = exit ? { ...others, [id]: exit } : others;
      save();
    },
  };
}
