import {
  addCalendarDays,
  addCalendarMonths,
  calendarDaysBetween,
  doseState,
  dosesOfDays,
  wallClockAt,
  WEEK_FROM_MONDAY,
  WEEKDAY_NAMES,
  weekdayOf,
  type CalendarDate,
  type DoseState,
  type Reminder,
} from "@senior-pet-care/core";
import { format, parseISO } from "date-fns";
import { useMemo, useState, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useDoseHistory, useNow } from "@/reminders";
import { useToday } from "@/store";
import { Card, ErrorState, formatDate, formatDay, IconButton, oncePerTap, Text } from "@/ui";
import { DoseRow } from "../today/dose-row";
import { describeStates, DoseMark, MarkLegend } from "./dose-marks";

const COLUMN = { width: `${100 / 7}%` } as const;
/** A day with more doses than this shows each kind of mark once. */
const MAX_MARKS = 2;
/** The largest at which two digits fit a seventh of a small phone. */
const MAX_TEXT_SCALE = 2;

interface DayCellProps {
  day: CalendarDate;
  states: DoseState[];
  isChosen: boolean;
  onPress(): void;
}

function DayCell({ day, states, isChosen, onPress }: DayCellProps): ReactElement {
  const isToday = day === useToday();
  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(day)}: ${describeStates(states)}`}
      aria-current={isChosen ? "date" : undefined}
      onPress={oncePerTap(onPress)}
      style={COLUMN}
      className={`min-h-[52px] items-center gap-0.5 rounded-lg border-2 py-1 active:bg-pressed ${isChosen ? "border-teal" : "border-transparent"}`}
    >
      <Text
        variant="caption"
        tone={isToday ? "teal" : "main"}
        className={isToday ? "font-bold" : ""}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {Number(day.slice(8))}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {(states.length > MAX_MARKS ? [...new Set(states)] : states).map((state, index) => (
          <DoseMark key={index} state={state} />
        ))}
      </View>
    </Pressable>
  );
}

/** A month of a medicine's doses. The chosen day's are listed below it, to record or correct. */
export function DoseCalendar({ reminder, petName }: { reminder: Reminder; petName: string }): ReactElement {
  const now = useNow();
  const today = useToday();
  const [chosen, setChosen] = useState(today);
  const from = `${chosen.slice(0, 8)}01`;
  const to = addCalendarDays(addCalendarMonths(from, 1), -1);
  const { data: history, error, refetch } = useDoseHistory({ from, to }, reminder.petId);
  const doses = useMemo(
    () =>
      (history ? dosesOfDays(history, { from, to }, now) : [])
        .filter(({ reminderId }) => reminderId === reminder.id)
        .map((dose) => ({ dose, day: wallClockAt(dose.atMs, now.deviceZone).date, state: doseState(dose, now.nowMs) })),
    [history, from, to, now, reminder.id],
  );
  const days = Array.from({ length: calendarDaysBetween(from, to) + 1 }, (_, index) => addCalendarDays(from, index));
  const ofChosen = doses.filter(({ day }) => day === chosen);
  const turn = (months: number) => (): void => setChosen(addCalendarMonths(chosen, months));

  return (
    <Card flush>
      <View className="flex-row items-center px-1 pt-1">
        <IconButton repeats icon="chevron-back" label="Previous month" onPress={turn(-1)} />
        <Text variant="title" heading={2} className="flex-1 text-center">
          {format(parseISO(from), "MMMM yyyy")}
        </Text>
        <IconButton repeats icon="chevron-forward" label="Next month" onPress={turn(1)} />
      </View>
      <View className="flex-row flex-wrap px-1">
        {WEEK_FROM_MONDAY.map((weekday) => (
          <View key={weekday} aria-hidden style={COLUMN} className="items-center pb-1">
            <Text variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {WEEKDAY_NAMES[weekday].charAt(0)}
            </Text>
          </View>
        ))}
        {WEEK_FROM_MONDAY.slice(0, (weekdayOf(from) + 6) % 7).map((weekday) => (
          <View key={weekday} style={COLUMN} />
        ))}
        {days.map((day) => (
          <DayCell
            key={day}
            day={day}
            states={doses.filter((it) => it.day === day).map(({ state }) => state)}
            isChosen={day === chosen}
            onPress={() => setChosen(day)}
          />
        ))}
      </View>
      <View className="gap-3 border-b border-line p-4">
        {error && <ErrorState message="The doses could not be read." onRetry={refetch} />}
        <MarkLegend states={doses.map(({ state }) => state)} />
        <Text variant="eyebrow" heading={3}>
          {formatDay(chosen, today) + (history && ofChosen.length === 0 ? ": no doses" : "")}
        </Text>
      </View>
      {ofChosen.map(({ dose }) => (
        <DoseRow key={dose.key} dose={dose} petName={petName} />
      ))}
    </Card>
  );
}
