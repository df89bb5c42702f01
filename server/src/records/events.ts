import type { Context } from "../context";

export interface RecordsChanged {
  ownerId: string;
  carerIds: string[];
  petIds: string[];
}

type WithBus = Pick<Context, "bus">;

const RECORDS = "records";
export const HOUSEHOLDS_CHANGED = "households";

/** Call it after the commit. If the event is lost, devices learn of the change at their next pull. */
export function announceRecords({ bus }: WithBus, event: RecordsChanged): void {
  bus.publishSoon(RECORDS, event);
}

export function onRecordsChanged({ bus }: WithBus, listener: (event: RecordsChanged) => unknown): () => void {
  return bus.subscribe(RECORDS, listener);
}

/** Tells these people's open apps that an invitation, a name or a choice of alerts has changed. */
export function announceHouseholds({ bus }: WithBus, userIds: string[]): void {
  void bus.publish(HOUSEHOLDS_CHANGED, userIds);
}
