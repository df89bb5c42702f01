import { zodResolver } from "@hookform/resolvers/zod";
import { consultNoteBody, type Consultation, type ConsultNote } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { z } from "zod";
import { describeError } from "@/api";
import { keepDraft, noteDraftsPreference } from "@/calls/notes/drafts";
import { noteWasWritten } from "@/calls/notes/vet-queries";
import { consultationsApi } from "@/calls/services";
import { currentStore } from "@/store";
import { Banner, Button, ErrorState, FormTextField, Text } from "@/ui";

interface NoteFormProps {
  consultation: Consultation;
  onSaved?: () => void;
}

/** Each keystroke is kept on the device, so the form can be left, reloaded or outlived by its call at any moment. */
export function NoteForm({ consultation, onSaved }: NoteFormProps): ReactElement {
  const { id, vetNote, followUp, ownerName } = consultation;
  const [store] = useState(currentStore);
  const [isDraftLost, setIsDraftLost] = useState(false);
  const { control, handleSubmit, subscribe, getValues } = useForm<
    z.input<typeof consultNoteBody>,
    unknown,
    ConsultNote
  >({
    resolver: zodResolver(consultNoteBody),
    defaultValues: store.preference(noteDraftsPreference)[id] ?? { vetNote: vetNote ?? "", followUp: followUp ?? "" },
  });

  const save = useMutation({
    gcTime: 0,
    async mutationFn(note: ConsultNote) {
      const sent = JSON.stringify(getValues());
      noteWasWritten(await consultationsApi.writeNote(id, note));
      // Words typed while the note was on its way are still a draft.
      const isWhole = JSON.stringify(getValues()) === sent;
      if (isWhole) await keepDraft(store, id, null);
      return isWhole;
    },
  });
  const { reset } = save;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type !== "change") return;
          reset();
          keepDraft(store, id, { vetNote: values.vetNote, followUp: values.followUp ?? "" }).then(
            () => setIsDraftLost(false),
            () => setIsDraftLost(true),
          );
        },
      }),
    [subscribe, reset, store, id],
  );

  const submit = handleSubmit((note) => save.mutate(note, { onSuccess: (isWhole) => isWhole && onSaved?.() }));
  return (
    <>
      <FormTextField control={control} name="vetNote" label="Summary" multiline numberOfLines={6} />
      <FormTextField
        control={control}
        name="followUp"
        label="Recommended follow-up"
        hint="Optional. The owner can turn it into a reminder."
        multiline
      />
      {save.isError && <ErrorState title="The note was not saved" message={describeError(save.error)} />}
      {save.isSuccess && <Banner tone="success" title="Note saved" message={`${ownerName} can read it now.`} />}
      <Button label="Save note" icon="checkmark" busy={save.isPending} onPress={() => void submit()} />
      <Text variant="caption" tone={isDraftLost ? "danger" : "secondary"} className="text-center">
        {isDraftLost
          ? "The draft could not be kept on this device. Save the note before you leave."
          : "Until you save, your draft is kept on this device."}
      </Text>
    </>
  );
}
