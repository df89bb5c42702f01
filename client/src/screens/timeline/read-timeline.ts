import { ENTRY_LABELS, type CalendarDate, type Consultation, type RowOf } from "@senior-pet-care/core";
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

/** The app's own words in an item, which the stored text of its record lacks. */
const UNSTORED_WORDS: Record<StoredKind, string> = {
  logs: "kg lb",
  entries: `${Object.values(ENTRY_LABELS).join(" ")} a minute kg lb over above below the vet's limit`.toLowerCase(),
  doses: "done",
};

// Phone keyboards curl an apostrophe, and computers do not.
const plain = (text: string): string => text.normalize().toLowerCase().replaceAll("’", "'");

/** Every word of a search must be in an item, in any case and any order. `calls` are the pet's. */
export async function readTimeline(store: Store, calls: Consultation[], query: TimelineQuery): Promise<TimelinePage> {
  const { pet, filter, to, size } = query;
  const reminders = await store.all("reminders");
  const words = plain(query.search).split(/\s+/).filter(Boolean);
  const itemOf = <Kind extends StoredKind>(kind: Kind, row: RowOf<Kind>): TimelineItem =>
    timelineItem({ kind, row } as Source, query, reminders);
  function isWanted({ source, title, details, note }: TimelineItem): boolean {
    // The entry itself stands for a reading that a reminder asked for.
    if (source.kind === "doses" && source.row.entryId) return false;
    if (filter === "notes" ? !note : filter !== "all" && filter !== source.kind) return false;
    const text = plain([title, ...details, note].join(" "));
    return words.every((word) => text.includes(word));
  }

  const kinds = STORED_KINDS.filter((kind) => filter === "all" || filter === "notes" || filter === kind);
  const found = await Promise.all(
    kinds.map(async (kind) => {
      // Numbers are stored unrounded and in other units, so only letters can narrow the read.
      const holding = words
        .flatMap((word) => word.match(/\p{L}+/gu) ?? [])
        .filter((word) => !UNSTORED_WORDS[kind].includes(word));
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
