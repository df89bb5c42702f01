import { type CallChoices, EXITS } from "@senior-pet-care/core";
import { z } from "zod";
import type { DeviceMemory } from "@/platform/storage/device-memory";

const KEY = "calls";

const exitField = z.enum(EXITS);
/** How and when this user left a consultation. 0.1.0 stored only how. */
const departureSchema = z.union([
  z.object({ exit: exitField, at: z.string().optional() }),
  exitField.transform((exit) => ({ exit, at: undefined })),
]);

const memorySchema = z.object({
  last: z
    .object({ id: z.string(), muted: z.boolean(), cameraOn: z.boolean(), at: z.number().default(0) })
    .nullable()
    .default(null),
  currentId: z.string().nullable().default(null),
  exits: z.record(z.string(), departureSchema).default({}),
});

export type Departure = z.output<typeof departureSchema>;

/** What must outlive a killed app. It holds consultation ids, and nothing about a person or a pet. */
export interface CallMemory {
  /** Null unless the user has changed them, here or on another device. */
  choicesFor(id: string): CallChoices | null;
  /** The newest are kept. */
  keepChoices(id: string, choices: CallChoices): void;
  /** The consultation that this app was in, until the user has seen how it ended. */
  currentId(): string | null;
  keepCurrentId(id: string | null): void;
  /** Those that the server has not heard of yet. */
  departures(): Record<string, Departure>;
  keepDeparture(id: string, departure: Departure | null): void;
}

export function createCallMemory(device: DeviceMemory): CallMemory {
  const held = memorySchema.parse(JSON.parse(device.read(KEY) ?? "{}"));
  const save = (change: Partial<typeof held>): void => device.write(KEY, JSON.stringify(Object.assign(held, change)));
  return {
    choicesFor(id) {
      if (held.last?.id !== id) return null;
      const { muted, cameraOn, at } = held.last;
      return { muted, cameraOn, at };
    },
    keepChoices(id, choices) {
      if (held.last?.id !== id || held.last.at <= choices.at) save({ last: { id, ...choices } });
    },
    currentId: () => held.currentId,
    keepCurrentId: (currentId) => save({ currentId }),
    departures: () => held.exits,
    keepDeparture(id, departure) {
      const { [id]: _before, ...others } = held.exits;
      save({ exits: departure ? { ...others, [id]: departure } : others });
    },
  };
}
