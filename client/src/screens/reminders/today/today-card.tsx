import { doseState, isLateRecord, MINUTE_MS, wallClockAt, type Dose } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useDosesOfDay, useNow, useSpentDoses } from "@/reminders";
import { useNameOf } from "@/reminders/people";
import { usePetLabel, usePets, useReminders, useToday } from "@/store";
import { Badge, Button, Card, formatDay, Icon, ListRow, Text } from "@/ui";
import { ReminderBanners } from "../list/reminder-banners";
import { LowStockRows, UnrecordedYesterdayRow } from "./attention-rows";
import { countedDoses, describeProgress, describeRecord, doseWords } from "./dose-words";
import { GivenTwiceBanner } from "./given-twice-banner";
import { useDoseActions } from "./use-dose-actions";
import { useEarlierDoses } from "./use-earlier-doses";

/** Every dose that is due is listed. Others fill the card up to this many lines. */
const USUAL_LINES = 3;
/** A dose keeps its line this long after it is recorded, so that the lines below do not move under a thumb. */
const JUST_RECORDED_MS = 10 * MINUTE_MS;

function DoseLine({ dose, petName }: { dose: Dose; petName: string }): ReactElement {
  const now = useNow();
  const today = useToday();
  const nameOf = useNameOf();
  const { give, feedback } = useDoseActions();
  const { time, details, action, state, status } = doseWords(dose, now, useSpentDoses()?.has(dose.key));
  const { date } = wallClockAt(dose.atMs, now.deviceZone);
  const recorded = dose.records.map((record) => describeRecord(dose, record, now, nameOf)).join("\n");
  const when = date === today ? time : `${formatDay(date, today)}, ${time}`;
  const name = `${petName}, ${dose.title}, ${when}`;
  return (
    <View role="group" aria-label={name} className="gap-2 border-b border-line px-4 py-3">
      <View className="min-h-12 flex-row flex-wrap items-center gap-x-3 gap-y-2">
        {/* The words take the spare width, so the button fills a row only when it has one to itself. */}
        <View className="shrink grow-[999] basis-36 flex-row items-center gap-3">
          <Icon name={status.icon} tone={status.tone} size={24} />
          <View className="flex-1">
            <Text variant="label">{`${petName}: ${dose.title}`}</Text>
            {details.length > 0 && <Text>{details.join(" · ")}</Text>}
            {state !== "later" && Boolean(dose.reminder?.instructions) && (
              <Text variant="caption">{dose.reminder?.instructions}</Text>
            )}
            <Text variant="caption" tone={status.tone} role="status">
              {recorded || `${when} · ${status.label}`}
            </Text>
          </View>
        </View>
        {!recorded && state !== "later" && (
          <Button
            label={action}
            accessibilityLabel={`${action}: ${name}`}
            variant={state === "due" ? "teal" : "outline"}
            onPress={() => give(dose)}
            className="grow"
          />
        )}
      </View>
      {feedback}
    </View>
  );
}

/** The top of the first screen: anything that needs the owner's attention, then the doses still open today. */
export function TodayCard(): ReactElement | null {
  const { nowMs } = useNow();
  const { doses } = useDosesOfDay(useToday());
  const earlier = useEarlierDoses();
  const pets = usePets().data;
  const labelOf = usePetLabel();
  const hasReminders = useReminders().data?.some(({ enabled }) => enabled);
  const counted = countedDoses(doses ?? []);
  if (!doses || !pets || (!hasReminders && counted.length === 0)) return null;
  const nameOfPet = ({ petId }: Dose): string => pets.find(({ id }) => id === petId)?.name ?? "";

  const all = [...countedDoses(earlier), ...counted];
  const isOpen = ({ records, reminder }: Dose): boolean => records.length === 0 && !reminder?.deleted;
  const isFresh = ({ records }: Dose): boolean =>
    records.some((it) => nowMs - Date.parse(it.updatedAt) < JUST_RECORDED_MS);
  const isDue = (dose: Dose): boolean =>
    doseState({ ...dose, records: [] }, nowMs) !== "later" && !isLateRecord(dose, nowMs);
  const current = all.filter((dose) => isOpen(dose) || isFresh(dose));
  const others = current.filter((dose) => !isDue(dose));
  const hidden = others.slice(Math.max(0, USUAL_LINES - (current.length - others.length)));
  const moreCount = hidden.filter(isOpen).length;
  const isDone = counted.length > 0 && !all.some(isOpen);
  const progress = counted.length > 0 && (
    <Badge label={describeProgress(counted)} tone={isDone ? "success" : "secondary"} />
  );

  return (
    <>
      {all
        .filter((dose) => doseState(dose, nowMs) === "twice")
        .map((dose) => (
          <GivenTwiceBanner key={dose.key} dose={dose} subject={`${nameOfPet(dose)}'s ${dose.title}`} />
        ))}
      <ReminderBanners />
      <Card flush eyebrow="Today" aside={progress}>
        {current
          .filter((dose) => !hidden.includes(dose))
          .map((dose) => (
            <DoseLine key={dose.key} dose={dose} petName={labelOf(dose.petId)} />
          ))}
        <ListRow
          label={moreCount > 0 ? `See all, with ${moreCount} more` : "See today's doses"}
          hint={isDone ? "Every dose is recorded." : current.length === 0 ? "Nothing is due today." : undefined}
          onPress={() => router.push("/today")}
        />
        <UnrecordedYesterdayRow listed={earlier} />
        <LowStockRows />
      </Card>
    </>
  );
}
