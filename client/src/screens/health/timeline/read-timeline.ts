import { type CalendarDate, type Consultation, type RowOf } from "@senior-pet-care/core";
import type { Store } from "@/store/create-store";
import { newestFirst, timelineItem, type Source, type TimelineItem, type Viewer } from "./timeline-items";

export const FILTERS = ["all", "notes", "logs", "entries", "doses", "calls"] as const;
export type Filter = (typeof FILTERS)[number];

export interface TimelineQuery extends Viewer {
  filter: Filter;
  search: string;
  /** The latest day to show. */
  to: CalendarDate;
  /** About how many of each kind to show. */
  size: number;
}

export interface TimelinePage {
  /** Whole days, newest first. */
  items: TimelineItem[];
  /** The first day that the page covers. Null if it reaches the start of the record. */
  from: CalendarDate | null;
}

const STORED_KINDS = ["logs", "entries", "doses"] as const;
type StoredKind = (typeof STORED_KINDS)[number];

// Phone keyboards curl an apostrophe, and computers do not.
const plain = (text: string): string => text.normalize().toLowerCase().replaceAll("’", "'");

/** Only what its record stores, so that the database can pass over the rest. */
function searchedText({ source, title, details, note }: TimelineItem): string {
  switch (source.kind) {
    case "logs":
      return [...source.row.medsGiven, note].join(" ");
    case "entries":
      return [title, source.row.type === "weight" ? "" : source.row.value, note].join(" ");
    case "doses":
      return [source.row.title, source.row.amount, source.row.status, note].join(" ");
    case "calls":
      return [title, ...details, note].join(" ");
  }
}

/** The one word of an entry's label that is not its stored type. */
const UNSTORED_WORD = "sleeping";

/** Every word of a search must be in an item, in any case and any order. `calls` are the pet's. */
export async function readTimeline(store: Store, calls: Consultation[], query: TimelineQuery): Promise<TimelinePage> {
  const { pet, filter, to, size } = query;
  const reminders = await store.all("reminders");
  const words = plain(query.search).split(/\s+/).filter(Boolean);
  const itemOf = <Kind extends StoredKind>(kind: Kind, row: RowOf<Kind>): TimelineItem =>
    timelineItem({ kind, row } as Source, query, reminders);
  function isWanted(item: TimelineItem): boolean {
    const { source, note } = item;
    // The entry itself stands for a reading that a reminder asked for.
    if (source.kind === "doses" && source.row.entryId) return false;
    if (filter === "notes" ? !note : filter !== "all" && filter !== source.kind) return false;
    const text = plain(searchedText(item));
    return words.every((word) => text.includes(word));
  }

  const runs = words.flatMap((word) => word.match(/[\p{L}\p{N}]+/gu) ?? []);
  const kinds = STORED_KINDS.filter((kind) => filter === "all" || filter === "notes" || filter === kind);
  const found = await Promise.all(
    kinds.map(async (kind) => {
      const holding = runs.filter((run) => kind !== "entries" || !UNSTORED_WORD.includes(run));
      const rows = await store.newest(kind, { petId: pet.id, to, count: size, holding }, (row) =>
        isWanted(itemOf(kind, row)),
      );
      return rows.map((row) => itemOf(kind, row));
    }),
  );

  // The page ends where the first kind runs out of room, and that day is read whole.
  const from =
    found
      .flatMap((items) => items[size - 1]?.date ?? [])
      .sort()
      .at(-1) ?? null;
  const lastDay =
    from === null
      ? []
      : await Promise.all(
          kinds.map(async (kind) =>
            (await store.days(kind, { petId: pet.id, from, to: from })).map((row) => itemOf(kind, row)),
          ),
        );
  const ofCalls = calls
    .map((row) => timelineItem({ kind: "calls", row }, query, reminders))
    .filter(({ date }) => date <= to && date >= (from ?? ""));
  const items = [
    ...found.flat().filter(({ date }) => date > (from ?? "")),
    ...[...lastDay.flat(), ...ofCalls].filter(isWanted),
  ];
  return { items: items.sort(newestFirst), from };
}
