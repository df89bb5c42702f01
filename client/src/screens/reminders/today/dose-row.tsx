import type { Dose, DoseRecord } from "@senior-pet-care/core";
import { memo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useNow } from "@/reminders";
import { useNameOf } from "@/reminders/people";
import { undoRecord } from "@/reminders/undone-doses";
import { Button, Icon, Text } from "@/ui";
import { DoseDetailsDialog } from "./dose-dialogs";
import { describeRecord, doseWords, STATE_LOOKS, type StateLook } from "./dose-words";
import { GivenTwiceBanner } from "./given-twice-banner";
import { correctRecord, skipDose } from "./record-dose";
import { useDoseActions, type DoseActions } from "./use-dose-actions";

function Status({ label, tone, icon }: StateLook): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5" role="status">
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface RecordLineProps extends Pick<DoseActions, "run"> {
  dose: Dose;
  record: DoseRecord;
  name: string;
}

function RecordLine({ dose, record, name, run }: RecordLineProps): ReactElement {
  // The record as the dialog opened on it, so that a correction which arrives meanwhile is not undone.
  const [opened, setOpened] = useState<DoseRecord | null>(null);
  const label = describeRecord(dose, record, useNow(), useNameOf());
  const note = [dose.records.length > 1 && record.status === "given" && record.amount, record.reason].filter(Boolean);
  const edit = record.status === "skipped" && !record.reason ? "Add reason" : record.at ? "Edit" : "Add time";
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <View className="shrink gap-0.5">
        <Status {...STATE_LOOKS[record.status]} label={label} />
        {note.length > 0 && <Text variant="caption">{note.join(" · ")}</Text>}
      </View>
      <View className="-mr-4 ml-auto shrink flex-row flex-wrap">
        <Button
          label={edit}
          accessibilityLabel={`${edit}: ${name}`}
          variant="ghost"
          onPress={() => setOpened(record)}
        />
        <Button
          label="Undo"
          accessibilityLabel={`Undo: ${name}`}
          variant="ghost"
          onPress={() => run(() => undoRecord(dose, record))}
        />
      </View>
      {opened && (
        <DoseDetailsDialog
          title={record.status === "given" ? "Correct this dose" : "Why was it skipped?"}
          dose={dose}
          record={opened}
          onClose={() => setOpened(null)}
          onSave={(correction) => {
            setOpened(null);
            run(() => correctRecord(dose, opened, correction));
          }}
        />
      )}
    </View>
  );
}

interface DoseRowProps {
  dose: Dose;
  petName: string;
  cameDue?: boolean;
}

// Only a dose whose time is about now stands out. An overdue one is marked, and never urged.
const EDGES: Record<string, string> = { due: "border-l-teal bg-teal/[.06]", missed: "border-l-warning" };

export const DoseRow = memo(function DoseRow({ dose, petName, cameDue = false }: DoseRowProps): ReactElement {
  const now = useNow();
  const { give, run, feedback } = useDoseActions();
  const { time, details, action, state, status } = doseWords(dose, now, cameDue);
  const name = `${petName}, ${dose.title}, ${time}`;
  const awaitsRecord = dose.records.length === 0 && state !== "paused";
  const giveProps = { label: action, accessibilityLabel: `${action}: ${name}`, onPress: () => give(dose) };
  const isNow = state === "due" && !(cameDue && dose.atMs > now.nowMs);
  const tone = state === "paused" || state === "later" ? "secondary" : "main";

  return (
    <View role="group" aria-label={name} className="border-b border-line">
      <View className={`gap-2 border-l-4 py-3 pl-3 pr-4 ${EDGES[state] ?? "border-l-transparent"}`}>
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <View className="shrink grow basis-40 gap-0.5">
            <Text variant="title" tone={tone}>
              {dose.title}
            </Text>
            <Text tone="secondary">{[petName, ...details].join(" · ")}</Text>
          </View>
          <Text variant="title" tone={tone} className="tabular-nums">
            {time}
          </Text>
        </View>
        {awaitsRecord && Boolean(dose.reminder?.instructions) && (
          <Text variant="caption">{dose.reminder?.instructions}</Text>
        )}
        {awaitsRecord && <Status {...status} />}
        {state === "paused" && (
          <View className="-mr-4 flex-row flex-wrap items-center justify-between">
            <Status {...status} />
            <Button {...giveProps} variant="ghost" />
          </View>
        )}
        {state === "twice" && <GivenTwiceBanner dose={dose} />}
        {dose.records.map((record) => (
          <RecordLine key={record.id} dose={dose} record={record} name={name} run={run} />
        ))}
        {feedback}
        {awaitsRecord && (
          <View className="flex-row flex-wrap gap-3">
            <Button
              label="Skip"
              accessibilityLabel={`Skip: ${name}`}
              variant="ghost"
              onPress={() => run(() => skipDose(dose))}
            />
            <Button {...giveProps} variant={isNow ? "teal" : "outline"} className="grow" />
          </View>
        )}
      </View>
    </View>
  );
});
