import { zodResolver } from "@hookform/resolvers/zod";
import { dayDoubt, type CalendarDate, type Draft, type HealthLog, type Pet } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { describeError } from "@/api";
import { useMakersOf } from "@/reminders/people";
import { currentStore, useDoses, useLog, useToday, useWeightUnit } from "@/store";
import {
  Button,
  confirmDiscard,
  ErrorState,
  formatDay,
  FormTextField,
  goBack,
  LoadingState,
  Screen,
  useLeaveGuard,
} from "@/ui";
import { confirmDoubts, weighInDoubt } from "@/screens/pets/shared/doubts";
import { PetField } from "@/screens/pets/shared/pet-field";
import { LogActions } from "./log-actions";
import { DayField } from "./log-choosers";
import { dateProblem, logAsSeen, logDraft, logFormSchema, logValues, type CheckedLog } from "./log-form";
import { MedicationChecklist } from "./medication-checklist";
import { ScoreFields } from "./score-fields";

interface PetDay {
  petId: string;
  date: CalendarDate;
}

const describeSaved = (makers: string | null): string => `Editing the ${makers ? `log by ${makers}` : "saved log"}`;

export function LogEditor({ pets, start }: { pets: Pet[]; start: PetDay }): ReactElement {
  const today = useToday();
  // Another device may change the unit while a weight is being typed in this one.
  const [unit] = useState(useWeightUnit());
  // The field holds whatever was typed; the form stays on the last day that could be logged.
  const [typedDate, setTypedDate] = useState(start.date);
  const [day, setDay] = useState(dateProblem(start.date, today) ? { ...start, date: today } : start);
  const problem = dateProblem(typedDate, today);

  const log = useLog(day.petId, day.date);
  const doses = useDoses({ petId: day.petId, from: day.date, to: day.date });
  const saved = log.isSuccess && doses.isSuccess ? logValues(log.data, doses.data, unit) : undefined;
  const isUnreadable = log.isError || doses.isError;

  const makersOf = useMakersOf();
  const stored = log.data ?? null;
  const [seen, setSeen] = useState<{ stored: HealthLog | null; log: Draft<"logs"> | null }>({ stored, log: stored });

  const form = useForm({
    resolver: zodResolver(logFormSchema(unit, seen.log)),
    defaultValues: logValues(null, [], unit),
    // An edit that syncs in from another device fills every field that has not been touched here.
    values: saved,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { isDirty, dirtyFields } = form.formState;
  if (seen.stored !== stored) setSeen({ stored, log: logAsSeen(seen.log, stored, dirtyFields) });
  const leave = useLeaveGuard(isDirty);

  const pet = pets.find(({ id }) => id === day.petId);
  const save = useMutation({
    async mutationFn(checked: CheckedLog) {
      const weighIn = { kg: checked.weight, date: day.date, savedKg: seen.log?.weightKg ?? null };
      const doubts = pet ? [stored ? null : dayDoubt(day.date, pet), await weighInDoubt(pet, weighIn, unit)] : [];
      return (await confirmDoubts(doubts)) && currentStore().save("logs", logDraft(day, checked), seen.log);
    },
    onSuccess: (kept) => kept && leave(() => goBack()),
  });

  const open = async (next: PetDay): Promise<void> => {
    if (next.petId === day.petId && next.date === day.date) return setTypedDate(next.date);
    if (isDirty && !(await confirmDiscard())) return setTypedDate(day.date);
    form.reset(saved, { keepDirtyValues: false, keepErrors: false });
    save.reset();
    setTypedDate(next.date);
    setDay(next);
  };

  return (
    <Screen
      title="Daily Log"
      subtitle={[
        pet?.name,
        !problem && formatDay(day.date, today),
        !problem && stored && describeSaved(makersOf(stored)),
      ]
        .filter(Boolean)
        .join(" · ")}
      back
      footer={
        <>
          {save.error && <ErrorState title="Not saved" message={describeError(save.error)} />}
          <Button
            label="Save"
            busy={form.formState.isSubmitting || save.isPending || Boolean(save.data)}
            disabled={Boolean(problem) || !saved}
            onPress={form.handleSubmit((checked) => save.mutate(checked))}
          />
        </>
      }
    >
      <PetField pets={pets} petId={day.petId} onChange={(petId) => open({ ...day, petId })} />
      <DayField
        date={typedDate}
        today={today}
        error={problem}
        onChange={(date) => (dateProblem(date, today) ? setTypedDate(date) : open({ ...day, date }))}
      />
      {isUnreadable && (
        <ErrorState
          message="The log could not be read from this device."
          onRetry={() => Promise.all([log.refetch(), doses.refetch()])}
        />
      )}
      {!saved && !isUnreadable && <LoadingState />}
      {saved && (
        <>
          <ScoreFields control={form.control} />
          {!problem && <MedicationChecklist form={form} petId={day.petId} date={day.date} />}
          <FormTextField
            control={form.control}
            name="weight"
            label={`Weight in ${unit} (optional)`}
            inputMode="decimal"
          />
          <FormTextField
            control={form.control}
            name="note"
            label="Note (optional)"
            placeholder="Anything different today?"
            multiline
          />
          {stored && !problem && (
            <LogActions log={stored} pets={pets} isEdited={isDirty} onDone={() => leave(() => goBack())} />
          )}
        </>
      )}
    </Screen>
  );
}
