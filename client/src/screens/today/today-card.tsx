import { doseKey, type Dose } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useDosesOfDay, useNow, useSettledDoses } from "@/reminders";
import { usePets, useReminders, useToday } from "@/store";
import { Badge, Card, Icon, Text } from "@/ui";
import { AlertProblemBanner } from "../reminders/alert-banners";
import { TravelPrompt } from "../reminders/travel-prompt";
import { describeProgress, doseWords } from "./dose-words";
import { useLastNight } from "./use-last-night";

const MAX_LINES = 3;

function DoseLine({ dose }: { dose: Dose }): ReactElement {
  const { time, title, status } = doseWords(dose, useNow(), useSettledDoses().has(doseKey(dose)));
  const petName = usePets().data?.find(({ id }) => id === dose.petId)?.name;
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={status.icon} tone={status.tone} size={24} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>{`${petName}: ${title}`}</Text>
        <Text variant="caption" tone={status.tone}>{`${time} · ${status.label}`}</Text>
      </View>
    </View>
  );
}

/** The top of the first screen: anything that would keep alerts from arriving, then the doses still open today. */
export function TodayCard(): ReactElement | null {
  const { doses } = useDosesOfDay(useToday());
  const lastNight = useLastNight();
  const hasReminders = useReminders().data?.some(({ enabled }) => enabled);
  if (!doses || (!hasReminders && doses.length === 0)) return null;

  const open = [...lastNight, ...doses].filter(({ record }) => !record);
  const isDone = doses.length > 0 && open.length === 0;
  const progress = doses.length > 0 && (
    <Badge label={describeProgress(doses)} tone={isDone ? "success" : "secondary"} />
  );
  return (
    <>
      {hasReminders && <AlertProblemBanner />}
      <TravelPrompt />
      <Card eyebrow="Today" aside={progress} onPress={() => router.push("/today")}>
        {open.slice(0, MAX_LINES).map((dose) => (
          <DoseLine key={doseKey(dose)} dose={dose} />
        ))}
        {open.length === 0 && (
          <Text tone="secondary">{isDone ? "Every dose is recorded." : "Nothing is due today."}</Text>
        )}
        <View className="flex-row items-center gap-1">
          <Text variant="label" tone="teal" className="shrink">
            {open.length > MAX_LINES ? `See all, with ${open.length - MAX_LINES} more` : "See today's doses"}
          </Text>
          <Icon name="chevron-forward" tone="teal" />
        </View>
      </Card>
    </>
  );
}
