import { addCalendarDays, type CalendarDate } from "@senior-pet-care/core";
import { router, type Href } from "expo-router";
import { useState, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { historyPreference } from "@/calls/notes/history";
import { useMakersOf } from "@/reminders/people";
import { usePreference, useStoreQuery, useToday } from "@/store";
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  formatDay,
  formatTime,
  Icon,
  LoadingState,
  oncePerTap,
  Screenful,
  Text,
  type IconName,
} from "@/ui";
import { ENTRY_ICONS, entryHref } from "../entries/entry-routes";
import { readTimeline, type TimelineQuery } from "./read-timeline";
import type { TimelineItem } from "./timeline-items";

const LATER_PAGE_SIZE = 90;

function lookOf({ source, date }: TimelineItem): { icon: IconName; href: Href } {
  const { petId } = source.row;
  switch (source.kind) {
    case "logs":
      return { icon: "create-outline", href: `/log?petId=${petId}&date=${date}` };
    case "entries":
      return { icon: ENTRY_ICONS[source.row.type], href: entryHref(source.row) };
    case "doses":
      return { icon: "medkit-outline", href: `/today?date=${date}` };
    case "calls":
      return { icon: "videocam-outline", href: `/pets/${petId}/history` };
  }
}

function Row({ item, makers }: { item: TimelineItem; makers: string | null }): ReactElement {
  const { title, time, note } = item;
  const details = makers ? [...item.details, `by ${makers}`] : item.details;
  const { icon, href } = lookOf(item);
  return (
    <Pressable
      role="button"
      onPress={oncePerTap(() => router.push(href))}
      className="min-h-12 flex-row gap-3 border-b border-line px-4 py-3 web:focus-visible:-outline-offset-2 active:bg-pressed"
    >
      <Icon name={icon} tone={item.source.kind === "doses" ? "muted" : "teal"} size={22} />
      <View className="flex-1">
        <Text>
          {title}
          {details.length > 0 && <Text tone="secondary">{`  ${details.join(" · ")}`}</Text>}
        </Text>
        {Boolean(note) && <Text className="italic">“{note}”</Text>}
      </View>
      {time && (
        <Text variant="caption" className="pt-0.5 tabular-nums">
          {formatTime(time)}
        </Text>
      )}
    </Pressable>
  );
}

/** One page of days, and below it the next, once that is asked for. */
export function TimelinePage({ query, isFirst = false }: { query: TimelineQuery; isFirst?: boolean }): ReactElement {
  const today = useToday();
  const makersOf = useMakersOf();
  const [history] = usePreference(historyPreference);
  const calls = history?.filter(({ petId }) => petId === query.pet.id) ?? [];
  const [showsEarlier, setShowsEarlier] = useState(false);
  const { data, isError, refetch } = useStoreQuery(
    ["logs", "entries", "doses", "reminders"],
    ["timeline", query, calls],
    (store) => readTimeline(store, calls, query),
  );
  if (isError) return <ErrorState message="The record could not be read from this device." onRetry={refetch} />;
  if (!data) return <LoadingState />;
  if (data.items.length === 0 && !isFirst) return <Text tone="secondary">That is the start of the record.</Text>;
  if (data.items.length === 0) {
    return query.search.trim() || query.filter !== "all" ? (
      <EmptyState icon="search" title="Nothing found" message="Try fewer words, or show everything." />
    ) : (
      <EmptyState
        icon="list-outline"
        title="Nothing recorded yet"
        message="Logs, entries, doses and calls will be listed here."
      />
    );
  }

  const days = new Map<CalendarDate, TimelineItem[]>();
  for (const item of data.items) days.set(item.date, [...(days.get(item.date) ?? []), item]);
  return (
    <>
      <Screenful count={3}>
        {[...days].map(([date, items]) => (
          <Card key={date} flush eyebrow={formatDay(date, today)}>
            {items.map((item) => (
              <Row key={item.source.row.id} item={item} makers={makersOf(item.source.row)} />
            ))}
          </Card>
        ))}
      </Screenful>
      {data.from &&
        (showsEarlier ? (
          <TimelinePage query={{ ...query, to: addCalendarDays(data.from, -1), size: LATER_PAGE_SIZE }} />
        ) : (
          <Button label="Show earlier" variant="outline" onPress={() => setShowsEarlier(true)} />
        ))}
    </>
  );
}
