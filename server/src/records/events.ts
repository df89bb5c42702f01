import type { Context } from "../context";

export interface RecordsChanged {
  ownerId: string;
  petIds: string[];
}

const TOPIC = "records";

/** Call it after the commit. If the event is lost, devices learn of the change at their next pull. */
export function announceRecords({ bus }: Pick<Context, "bus">, event: RecordsChanged): void {
  void bus.publish(TOPIC, event);
}

export function onRecordsChanged(
  { bus }: Pick<Context, "bus">,
  listener: (event: RecordsChanged) => unknown,
): () => void {
  return bus.subscribe(TOPIC, listener);
}
