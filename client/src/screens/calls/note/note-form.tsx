import { zodResolver } from "@hookform/resolvers/zod";
import { consultNoteBody, dateField, wallClockAt, type Consultation, type ConsultNote } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { shallow } from "zustand/vanilla/shallow";
import { describeError } from "@/api";
import { keepDraft, noteDraftsPreference, savedValues } from "@/calls/notes/drafts";
import { refreshVetRecords } from "@/calls/notes/vet-queries";
import { consultationsApi } from "@/calls/services";
import { deviceTimeZone } from "@/platform/time-zone";
import { currentStore, usePreference } from "@/store";
import { Banner, Button, confirm, ErrorState, FormDateField, FormTextField, Text } from "@/ui";
import { EarlierVersions } from "./note-text";

const formSchema = consultNoteBody.extend({
  followUp: consultNoteBody.shape.followUp.unwrap().unwrap(),
  followUpOn: z
    .string()
    .transform((text) => text || null)
    .pipe(dateField.nullable()),
});

interface NoteFormProps {
  consultation: Consultation;
  onSaved?: () => void;
}

/** Each keystroke is kept on the device, so the form can be left, reloaded or outlived by its call at any moment. */
export function NoteForm({ consultation, onSaved }: NoteFormProps): ReactElement {
  const { id, notedAt, requestedAt, ownerName } = consultation;
  const [store] = useState(currentStore);
  const draft = usePreference(noteDraftsPreference)[0][id];
  const [isDraftLost, setIsDraftLost] = useState(false);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: draft ?? savedValues(consultation) });
  const { control, handleSubmit, subscribe, getValues } = form;

  const save = useMutation({
    gcTime: 0,
    async mutationFn(note: ConsultNote) {
      const sent = getValues();
      await consultationsApi.writeNote(id, note);
      refreshVetRecords();
      // Words typed while the note was on its way are still a draft.
      const isWhole = shallow(getValues(), sent);
      if (isWhole) await keepDraft(store, id, null);
      return isWhole;
    },
  });
  const { reset: forgetResult } = save;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type !== "change") return;
          forgetResult();
          keepDraft(store, id, shallow(values, savedValues(consultation)) ? null : { ...values }).then(
            () => setIsDraftLost(false),
            () => setIsDraftLost(true),
          );
        },
      }),
    [subscribe, forgetResult, store, id, consultation],
  );

  async function discard(): Promise<void> {
    const question = {
      title: "Discard your changes?",
      message: "The saved note stays as it is.",
      confirmLabel: "Discard",
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    form.reset(savedValues(consultation));
    await keepDraft(store, id, null);
  }

  const submit = handleSubmit((note) => save.mutate(note, { onSuccess: (isWhole) => isWhole && onSaved?.() }));
  const correctionHint = "The owner is told of a correction, and sees what changed.";
  return (
    <>
      <FormTextField
        control={control}
        name="vetNote"
        label="Summary"
        hint={notedAt ? correctionHint : "Your note of the call, which the owner will read."}
        multiline
        numberOfLines={6}
      />
      <FormTextField
        control={control}
        name="followUp"
        label="Recommended follow-up (optional)"
        multiline
        numberOfLines={3}
      />
      <FormDateField
        control={control}
        name="followUpOn"
        label="Follow-up date (optional)"
        hint="The owner can set a reminder for that day."
        min={wallClockAt(Date.parse(requestedAt), deviceTimeZone()).date}
        clearable
      />
      {save.isError && <ErrorState title="The note was not saved" message={describeError(save.error)} />}
      {save.isSuccess && <Banner tone="success" title="Note saved" message={`${ownerName} can read it now.`} />}
      <Button
        label={notedAt ? "Save correction" : "Save note"}
        icon="checkmark"
        busy={save.isPending}
        onPress={() => void submit()}
      />
      <Text variant="caption" tone={isDraftLost ? "danger" : "secondary"} className="text-center">
        {isDraftLost
          ? "The draft could not be kept on this device. Save the note before you leave."
          : "Until you save, your draft is kept on this device."}
      </Text>
      {notedAt !== null && draft && <Button label="Discard changes" variant="ghost-danger" onPress={discard} />}
      <EarlierVersions consultation={consultation} />
    </>
  );
}
