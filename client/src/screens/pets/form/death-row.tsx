import { dateField, type Pet } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { currentStore, useToday } from "@/store";
import { Button, confirm, DateField, Dialog, ErrorState, Text, useAttempt } from "@/ui";

interface DeathRowProps {
  pet: Pet;
  onDone: () => void;
}

function DeathDialog({ pet, onDone, onClose }: DeathRowProps & { onClose: () => void }): ReactElement {
  const today = useToday();
  const [diedOn, setDiedOn] = useState(today);
  const { failure, attempt } = useAttempt();
  const isPossible = dateField.safeParse(diedOn).success && diedOn <= today && diedOn >= (pet.birthDate ?? "");
  async function save(): Promise<void> {
    await currentStore().save("pets", { id: pet.id, diedOn });
    onClose();
    onDone();
  }
  return (
    <Dialog visible title="We are so sorry" onClose={onClose}>
      <Text tone="secondary">
        {pet.name}’s reminders will stop, here at once and on other phones when they next sync. The whole record stays,
        for as long as you want it. You can undo this.
      </Text>
      <DateField
        label="Day"
        value={diedOn}
        max={today}
        error={isPossible ? undefined : `Choose a day between ${pet.name}’s birth and today`}
        onChange={setDiedOn}
      />
      {failure && <ErrorState message={failure} />}
      <Button label="Stop the reminders" disabled={!isPossible} onPress={() => attempt(save)} />
      <Button label="Not now" variant="outline" onPress={onClose} />
    </Dialog>
  );
}

export function DeathRow({ pet, onDone }: DeathRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { failure, attempt } = useAttempt();
  async function undo(): Promise<void> {
    const question = { title: `Is ${pet.name} still with you?`, message: "Their reminders will start again." };
    if (!(await confirm({ ...question, confirmLabel: "Yes, undo it" }))) return;
    await currentStore().save("pets", { id: pet.id, diedOn: null });
    onDone();
  }
  return (
    <>
      {failure && <ErrorState message={failure} />}
      {pet.diedOn === null ? (
        <Button label={`${pet.name} has died`} icon="heart-outline" variant="ghost" onPress={() => setIsOpen(true)} />
      ) : (
        <Button label={`Undo “${pet.name} has died”`} variant="ghost" onPress={() => attempt(undo)} />
      )}
      {isOpen && <DeathDialog pet={pet} onDone={onDone} onClose={() => setIsOpen(false)} />}
    </>
  );
}
