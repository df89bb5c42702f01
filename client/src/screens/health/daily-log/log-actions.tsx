import { dayDoubt, type HealthLog, type Pet } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { currentStore, useToday } from "@/store";
import { Banner, Button, confirm, confirmDiscard, Dialog, ErrorState, formatDate, Text, useAttempt } from "@/ui";
import { PetField } from "@/screens/pets/shared/pet-field";
import { DayField } from "./log-choosers";
import { dateProblem } from "./log-form";
import { moveLog } from "./move-log";

interface LogActionsProps {
  log: HealthLog;
  pets: Pet[];
  isEdited: boolean;
  onDone: () => void;
}

function MoveDialog({
  log,
  pets,
  onDone,
  onClose,
}: Omit<LogActionsProps, "isEdited"> & { onClose: () => void }): ReactElement {
  const today = useToday();
  const [to, setTo] = useState({ petId: log.petId, date: log.date });
  const { failure, attempt } = useAttempt();
  const problem = dateProblem(to.date, today);
  const pet = pets.find(({ id }) => id === to.petId);
  const doubt = pet && !problem && dayDoubt(to.date, pet);
  return (
    <Dialog visible title="Move this log" onClose={onClose}>
      <PetField pets={pets} petId={to.petId} onChange={(petId) => setTo({ ...to, petId })} />
      <DayField date={to.date} today={today} error={problem} onChange={(date) => setTo({ ...to, date })} />
      <Text variant="caption">Doses from reminders stay where they are. Correct those in Today.</Text>
      {doubt && <Banner tone="warning" title="Is that right?" message={doubt} />}
      {failure && <ErrorState message={failure} />}
      <Button
        label="Move"
        disabled={Boolean(problem) || (to.petId === log.petId && to.date === log.date)}
        onPress={() => attempt(() => moveLog(currentStore(), log, to).then(onDone))}
      />
    </Dialog>
  );
}

/** For a log that was saved on the wrong pet or day. */
export function LogActions({ isEdited, ...props }: LogActionsProps): ReactElement {
  const { log, onDone } = props;
  const [isMoving, setIsMoving] = useState(false);
  const { failure, attempt } = useAttempt();

  async function remove(): Promise<void> {
    const title = `Delete the log of ${formatDate(log.date)}?`;
    const message = "Its scores, weight and note go. Doses from reminders stay.";
    if (!(await confirm({ title, message, confirmLabel: "Delete", destructive: true }))) return;
    await currentStore().remove("logs", log);
    onDone();
  }

  return (
    <>
      {failure && <ErrorState message={failure} />}
      <View className="flex-row flex-wrap justify-between">
        <Button
          label="Move this log"
          variant="ghost"
          onPress={async () => setIsMoving(!isEdited || (await confirmDiscard()))}
        />
        <Button label="Delete this log" variant="ghost-danger" onPress={() => attempt(remove)} />
      </View>
      {isMoving && <MoveDialog {...props} onClose={() => setIsMoving(false)} />}
    </>
  );
}
