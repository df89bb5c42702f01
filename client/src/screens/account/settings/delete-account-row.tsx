import { zodResolver } from "@hookform/resolvers/zod";
import type { Role } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { account } from "@/account";
import { DELETE_WORD, isDeleteWord } from "@/account/leaving";
import { describeError } from "@/api";
import { Button, Dialog, ErrorState, FormTextField, ListRow, Text } from "@/ui";

const WHAT_GOES: Record<Role, string> = {
  owner: "Your pets, logs, reminders and vets' notes are deleted at once, on every device. Reminders stop.",
  vet: "Your profile and sign-ins are deleted at once. Owners keep the notes that you wrote, without your name.",
};

const deletionForm = z.object({ word: z.string().refine(isDeleteWord, `Type the word ${DELETE_WORD}`) });

function DeleteDialog({ role, onClose }: { role: Role; onClose: () => void }): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(deletionForm),
    defaultValues: { word: "" },
  });
  const submit = handleSubmit(() =>
    account.deleteAccount().catch((error: unknown) => setError("root", { message: describeError(error) })),
  );

  return (
    <Dialog visible title="Delete your account?" busy={formState.isSubmitting} onClose={onClose}>
      <Text tone="secondary">{WHAT_GOES[role]} This cannot be undone.</Text>
      <FormTextField
        control={control}
        name="word"
        label={`Type ${DELETE_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {formState.errors.root?.message && <ErrorState message={formState.errors.root.message} />}
      <Button label="Delete for good" variant="danger" busy={formState.isSubmitting} onPress={submit} />
      <Button label="Keep my account" variant="outline" disabled={formState.isSubmitting} onPress={onClose} />
    </Dialog>
  );
}

export function DeleteAccountRow({ role }: { role: Role }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="danger"
        label="Delete my account and data"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <DeleteDialog role={role} onClose={() => setIsAsking(false)} />}
    </>
  );
}
