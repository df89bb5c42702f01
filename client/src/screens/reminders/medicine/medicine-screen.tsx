import { isMedicine, stepOn, todayOf, type Pet, type Reminder } from "@senior-pet-care/core";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useNow } from "@/reminders";
import { unplannedDose } from "@/reminders/dose-records";
import { useNameOf } from "@/reminders/people";
import { SyncLine } from "@/screens/sync/sync-line";
import { currentStore } from "@/store";
import { Button, Card, confirm, ErrorState, goBack, Screen, useAttempt, useLeave } from "@/ui";
import { ClashBanner } from "../list/clash-banner";
import { ReminderGate } from "../list/reminder-gate";
import { AsNeededRow } from "../today/as-needed-row";
import { DoseDetailsDialog } from "../today/dose-dialogs";
import { giveDose, type Correction } from "../today/record-dose";
import { useDoseActions } from "../today/use-dose-actions";
import { ChangesCard, PresentCard, StepsCard } from "./course-cards";
import { DoseCalendar } from "./dose-calendar";
import { StockCard } from "./stock-card";

function UnplannedDoseButton({ reminder, label }: { reminder: Reminder; label: string }): ReactElement {
  const now = useNow();
  const nameOf = useNameOf();
  const { run, feedback } = useDoseActions();
  const [isOpen, setIsOpen] = useState(false);
  function record({ at, amount, reason }: Correction): void {
    const nowMs = Date.parse(at!);
    setIsOpen(false);
    run(() => giveDose(unplannedDose(reminder, amount, { ...now, nowMs }), nowMs, nameOf, reason));
  }
  return (
    <>
      <Button label={label} icon="add" variant="outline" onPress={() => setIsOpen(true)} />
      {feedback}
      {isOpen && (
        <DoseDetailsDialog
          title={label}
          dose={unplannedDose(reminder, null, now)}
          onSave={record}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function DeleteButton({ reminder: { id, petId, title } }: { reminder: Reminder }): ReactElement {
  const { failure, attempt } = useAttempt();
  const leave = useLeave();
  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${title}?`,
      message: "Its alerts stop. Earlier days, and the doses that you have recorded, are kept.",
      confirmLabel: "Delete reminder",
      destructive: true,
    });
    if (!isConfirmed) return;
    await currentStore().save("reminders", { id, petId, deleted: true });
    leave(() => goBack("/reminders"));
  }
  return (
    <>
      {failure && <ErrorState message={failure} />}
      <Button label={`Delete ${title}`} icon="trash-outline" variant="ghost-danger" onPress={() => attempt(remove)} />
    </>
  );
}

function Medicine({ reminder, pet }: { reminder: Reminder; pet: Pet }): ReactElement {
  const step = stepOn(reminder.regimen, todayOf(reminder, useNow()));
  const isAsNeeded = step.repeat === "asNeeded";
  return (
    <Screen title={reminder.title} subtitle={`For ${pet.name}`} back="/reminders">
      <SyncLine />
      <ClashBanner reminder={reminder} />
      <PresentCard reminder={reminder} />
      {isAsNeeded && (
        <Card flush>
          <AsNeededRow reminder={reminder} step={step} petName={pet.name} />
        </Card>
      )}
      <StepsCard reminder={reminder} />
      <DoseCalendar reminder={reminder} petName={pet.name} />
      {isMedicine(reminder) && (
        <>
          <UnplannedDoseButton
            reminder={reminder}
            label={isAsNeeded ? "Record an earlier dose" : "Record an extra dose"}
          />
          <StockCard reminder={reminder} />
          <ChangesCard reminder={reminder} />
        </>
      )}
      <DeleteButton reminder={reminder} />
    </Screen>
  );
}

export function MedicineScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ReminderGate id={id} title="Reminder">
      {(reminder, pet) => <Medicine key={id} reminder={reminder} pet={pet} />}
    </ReminderGate>
  );
}
