import { addCalendarDays, consultationsQuery, dateField, instantOf, type Consultation } from "@senior-pet-care/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { describeError } from "@/api";
import { callsQuery } from "@/calls/notes/vet-queries";
import { OFFLINE, outcomeTitle, petNameOf } from "@/calls/wording";
import { deviceTimeZone } from "@/platform/time-zone";
import { Badge, Button, Card, DateField, ErrorState, formatDateTime, LoadingState, Text } from "@/ui";
import { TextField } from "@/ui/fields/text-field";

const PAGE = 10;

export const whenRequested = ({ requestedAt }: Consultation): string => formatDateTime(requestedAt, deviceTimeZone());

/** A date that is still being typed bounds nothing. */
function boundsOf(date: string): { from?: string; before?: string } {
  if (!dateField.safeParse(date).success) return {};
  const startOf = (day: string): string => new Date(instantOf(day, "00:00", deviceTimeZone())).toISOString();
  return { from: startOf(date), before: startOf(addCalendarDays(date, 1)) };
}

function whyNoNote(call: Consultation): string {
  if (call.ownerId === null) return "The owner has deleted their account.";
  return call.endReason === "not-connected" ? outcomeTitle(call) : "No note yet";
}

function PastCall({ call }: { call: Consultation }): ReactElement {
  const { id, vetNote, noteVersions, referredAt, endReason } = call;
  return (
    <Card onPress={() => router.push(`/notes/${id}`)}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {petNameOf(call)}
        </Text>
        <Text variant="caption">{whenRequested(call)}</Text>
      </View>
      <Text numberOfLines={3} tone={vetNote ? "main" : "secondary"}>
        {vetNote ?? whyNoNote(call)}
      </Text>
      {(noteVersions.length > 0 || referredAt !== null || endReason === "handed-back") && (
        <View className="flex-row flex-wrap gap-2">
          {referredAt !== null && <Badge label="Sent to a clinic" tone="danger" />}
          {endReason === "handed-back" && <Badge label="Handed back" />}
          {noteVersions.length > 0 && <Badge label="Corrected" tone="warning" />}
        </View>
      )}
    </Card>
  );
}

export function PastCalls(): ReactElement {
  const [name, setName] = useState("");
  const [date, setDate] = useState("");
  const [shownCount, setShownCount] = useState(PAGE);
  const { data: petName, error: nameError } = consultationsQuery.shape.petName.safeParse(name);
  // One more than is shown tells whether there are more.
  const filter = { petName: petName || undefined, ...boundsOf(date), limit: shownCount + 1 };
  const { data, error, isPaused, refetch } = useQuery({ ...callsQuery(filter), placeholderData: keepPreviousData });
  const isSearching = name !== "" || date !== "";
  const calls = data?.slice(0, shownCount).filter(({ endedAt }) => endedAt !== null);

  return (
    <View role="region" aria-label="Past calls" className="gap-3">
      <Text variant="title" heading={2}>
        Past calls
      </Text>
      {(isSearching || Boolean(calls?.length)) && (
        <View className="flex-row flex-wrap gap-3">
          <View className="grow basis-40">
            <TextField
              label="Pet's name"
              value={name}
              onChange={setName}
              error={nameError?.issues[0]?.message}
              autoCorrect={false}
            />
          </View>
          <View className="grow basis-40">
            <DateField label="Date of the call" value={date} onChange={setDate} clearable />
          </View>
        </View>
      )}
      {isPaused && <Text tone="warning">{OFFLINE}. Past calls load when you are back.</Text>}
      {error && <ErrorState message={describeError(error)} onRetry={refetch} />}
      {!calls && !error && !isPaused && <LoadingState />}
      {calls?.length === 0 && (
        <Text tone="secondary">
          {isSearching ? "No call matches." : "Each call that you take is kept here, with its note."}
        </Text>
      )}
      {calls?.map((call) => (
        <PastCall key={call.id} call={call} />
      ))}
      {data && data.length > shownCount && (
        <Button label="Show earlier calls" variant="outline" onPress={() => setShownCount(shownCount + PAGE)} />
      )}
    </View>
  );
}
