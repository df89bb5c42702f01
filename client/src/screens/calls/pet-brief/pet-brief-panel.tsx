import {
  describeInstant,
  formatAge,
  formatWeight,
  isRefusal,
  petAge,
  readingsOf,
  SPECIES_LABELS,
  type Consultation,
  type PetBrief,
} from "@senior-pet-care/core";
import { useQuery } from "@tanstack/react-query";
import { useDeferredValue, type ReactElement } from "react";
import { View } from "react-native";
import { describeError } from "@/api";
import { briefQuery } from "@/calls/notes/vet-queries";
import { OFFLINE } from "@/calls/wording";
import { useSession } from "@/calls/hooks";
import { useNow } from "@/reminders";
import { useWeightUnit } from "@/store";
import { Banner, Card, ErrorState, formatShortDate, LoadingState, Text } from "@/ui";
import { Portrait } from "@/screens/pets/shared/pet-picture";
import { EarlierNotes } from "./earlier-notes";
import { MedicinesCard } from "./medicines-card";
import { RecentEntries } from "./recent-entries";
import { RecentLogs } from "./recent-logs";

function Fact({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <View>
      <Text variant="eyebrow">{label}</Text>
      <Text tone={value ? "main" : "secondary"}>{value || "None recorded"}</Text>
    </View>
  );
}

function Summary({ brief, reason }: { brief: PetBrief; reason: string | null }): ReactElement {
  const { pet, today, photo } = brief;
  const unit = useWeightUnit();
  const weighed = readingsOf({ ...brief, pet: { ...pet, weightKg: null } }, "weight").at(-1);
  const weights = [
    weighed && `${formatWeight(weighed.value, unit)} on ${formatShortDate(weighed.date)}`,
    pet.weightKg && `${formatWeight(pet.weightKg, unit)} in the profile`,
  ];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {photo && <Portrait jpeg={photo} species={pet.species} size={72} />}
        <View className="flex-1">
          <Text variant="title" heading={2}>
            {pet.name}
          </Text>
          <Text variant="caption">
            {[SPECIES_LABELS[pet.species], pet.breed, formatAge(petAge(pet, today))].filter(Boolean).join(" · ")}
          </Text>
        </View>
      </View>
      {Boolean(reason) && <Fact label="Reason for the call" value={reason} />}
      <Fact label="Conditions" value={pet.conditions} />
      <Fact label="Care plan" value={pet.carePlan} />
      <Fact label="Weight" value={weights.filter(Boolean).join(", ")} />
    </Card>
  );
}

export function PetBriefPanel({ consultation }: { consultation: Consultation }): ReactElement {
  const query = useQuery(briefQuery(consultation.id, useSession()));
  const now = useNow();
  const loaded = useDeferredValue(query.data);
  if (isRefusal(query.error, "not-found")) {
    return <Banner tone="warning" title="The record is gone" message="The owner may have deleted this pet." />;
  }
  if (query.isError && !loaded) return <ErrorState message={describeError(query.error)} onRetry={query.refetch} />;
  if (query.isPaused && !loaded)
    return <Banner tone="warning" title={OFFLINE} message="The record loads when you are back." />;
  if (!loaded) return <LoadingState label="Opening the record…" />;
  const { brief, readAtMs } = loaded;
  return (
    <>
      {(query.isError || query.isPaused) && (
        <Text variant="caption" tone="warning">
          This is the record as read {describeInstant(readAtMs, { ...now, nowMs: readAtMs })}. It updates once the
          server is back.
        </Text>
      )}
      <Summary brief={brief} reason={consultation.reason} />
      <MedicinesCard brief={brief} nowMs={readAtMs} />
      <RecentEntries brief={brief} />
      <EarlierNotes notes={brief.earlierNotes} />
      <RecentLogs logs={brief.logs} today={brief.today} />
    </>
  );
}
