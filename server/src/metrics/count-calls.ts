import { CONSULTATION_STATUSES, type Consultation, isOpen, SECOND_MS } from "@senior-pet-care/core";
import { LRUCache } from "lru-cache";
import { onCallEvent } from "../calls/events";
import type { Context } from "../context";

const REMEMBERED_MOVES = 10_000;

function secondsBetween(from: string, to: string): number {
  return Math.max(0, Date.parse(to) - Date.parse(from)) / SECOND_MS;
}

export function countCalls(context: Context): void {
  const { queueWait, timeToConnect, outcomes } = context.metrics;
  // A request that is sent twice may announce its move twice.
  const counted = new LRUCache<string, true>({ max: REMEMBERED_MOVES });
  // A series that first appears at 1 hides that first rise from Prometheus.
  for (const outcome of CONSULTATION_STATUSES) if (!isOpen(outcome)) outcomes.inc({ outcome }, 0);

  function isFirst(key: string): boolean {
    return !counted.has(key) && Boolean(counted.set(key, true));
  }

  function count({ id, status, requestedAt, acceptedAt, startedAt }: Consultation, isOwn: boolean): void {
    // A call can be active when it is first announced, so a wait is known by its time and not by the status.
    const isNewWait = acceptedAt && isOpen(status) && isFirst(`${id} accepted`);
    const isNewStart = startedAt && isOpen(status) && isFirst(`${id} started`);
    const isNewEnd = !isOpen(status) && isFirst(`${id} finished`);
    if (!isOwn) return;
    if (isNewWait) queueWait.observe(secondsBetween(requestedAt, acceptedAt));
    if (isNewStart && acceptedAt) timeToConnect.observe(secondsBetween(acceptedAt, startedAt));
    if (isNewEnd) outcomes.inc({ outcome: status });
  }

  onCallEvent(context, (event, isOwn) => {
    if (event.kind === "moved") count(event.consultation, isOwn);
  });
}
