import { zodResolver } from "@hookform/resolvers/zod";
import { handBackBody } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { create } from "zustand";
import { describeError } from "@/api";
import { consultationsApi } from "@/calls/services";
import { Button, Dialog, ErrorState, FormTextField } from "@/ui";

/** Turning a tablet lays the call's panes out anew. The open question and its text are kept here, so they outlast that. */
const useQuestion = create(() => ({ isOpen: false, consultationId: "", reason: "" }));

/** The server ends the call, and both apps follow its word. */
export function HandBackButton({ consultationId }: { consultationId: string }): ReactElement {
  const question = useQuestion((kept) => (kept.consultationId === consultationId ? kept : null));
  const defaultValues = { reason: question?.reason ?? "" };
  const { control, handleSubmit } = useForm({ resolver: zodResolver(handBackBody), defaultValues });
  const typed = useWatch({ control, name: "reason" });
  const isAsking = question?.isOpen ?? false;
  const setIsAsking = (isOpen: boolean): void => useQuestion.setState({ isOpen, consultationId, reason: typed });
  useEffect(() => {
    if (isAsking) useQuestion.setState({ reason: typed });
  }, [isAsking, typed]);

  const handBack = useMutation({
    gcTime: 0,
    mutationFn: ({ reason }: { reason: string }) => consultationsApi.handBack(consultationId, reason),
  });
  return (
    <>
      <Button label="Hand back" variant="outline" onPress={() => setIsAsking(true)} className="grow" />
      <Dialog visible={isAsking} title="Hand this call back?" onClose={() => setIsAsking(false)}>
        <FormTextField
          control={control}
          name="reason"
          label="Reason"
          hint="The call ends. The owner reads this, and goes first if they ask again."
          multiline
          numberOfLines={2}
        />
        {handBack.isError && <ErrorState title="Not handed back" message={describeError(handBack.error)} />}
        <Button
          label="End and hand back"
          variant="danger"
          busy={handBack.isPending || handBack.isSuccess}
          onPress={() => void handleSubmit((values) => handBack.mutate(values))()}
        />
      </Dialog>
    </>
  );
}
