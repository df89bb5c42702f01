import { zodResolver } from "@hookform/resolvers/zod";
import { dateField, instantOf, wallClockAt, wallTimeField, type Dose } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { deviceTimeZone } from "@/platform/time-zone";
import { recordDose } from "@/reminders";
import { useToday } from "@/store";
import { Button, Dialog, ErrorState, FormDateField, FormTimeField, useAttempt } from "@/ui";

const givenAtSchema = z
  .object({ date: dateField, time: wallTimeField })
  .transform(({ date, time }) => ({ atMs: instantOf(date, time, deviceTimeZone()) }))
  .refine(({ atMs }) => atMs <= Date.now(), { path: ["time"], error: "Choose a time that has passed" });

export function DoseTimeDialog({ dose, onClose }: { dose: Dose; onClose: () => void }): ReactElement {
  const today = useToday();
  const { failure, attempt } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(givenAtSchema),
    defaultValues: wallClockAt(new Date(dose.record?.at ?? dose.at).getTime(), deviceTimeZone()),
  });
  const save = handleSubmit(({ atMs }) => attempt(() => recordDose(dose, "given", atMs).then(onClose)));
  return (
    <Dialog visible title="When was it given?" onClose={onClose}>
      <FormTimeField control={control} name="time" label="Time" />
      <FormDateField control={control} name="date" label="Date" max={today} />
      {failure && <ErrorState message={failure} />}
      <Button label="Save" onPress={save} />
    </Dialog>
  );
}
