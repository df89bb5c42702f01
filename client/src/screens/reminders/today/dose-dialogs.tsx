import { zodResolver } from "@hookform/resolvers/zod";
import {
  calendarDaysBetween,
  dateField,
  describeInstant,
  givenTimeProblem,
  instantOf,
  textField,
  wallClockAt,
  wallTimeField,
  type Dose,
  type DoseRecord,
} from "@senior-pet-care/core";
import type { ReactElement, ReactNode } from "react";
import { useForm, type Control } from "react-hook-form";
import { z } from "zod";
import { useNow } from "@/reminders";
import { useToday } from "@/store";
import { Button, Dialog, FormDateField, FormTextField, FormTimeField, Text } from "@/ui";
import type { Correction } from "./record-dose";

interface Values {
  date: string;
  time: string;
  amount: string;
  reason: string;
}

/** A time that is left as it was keeps its seconds, or stays unknown. */
function doseFormSchema(
  dose: Dose,
  opened: Values,
  record: DoseRecord | undefined,
  zone: string,
): z.ZodType<Correction, Values> {
  const fields = { date: z.string(), time: z.string(), amount: textField(250), reason: textField(500) };
  return z.object(fields).transform(({ date, time, amount, reason }, context) => {
    const texts = { amount: amount || null, reason: reason || null };
    if (record && date === opened.date && time === opened.time) return { ...texts, at: record.at };
    const refuse = (field: keyof Values, message: string): never => {
      context.addIssue({ code: "custom", path: [field], message });
      return z.NEVER;
    };
    if (!wallTimeField.safeParse(time).success) return refuse("time", "Choose a time");
    if (!dateField.safeParse(date).success) return refuse("date", "Choose a date");
    if (record?.slot === null && Math.abs(calendarDaysBetween(record.date, date)) > 1) {
      return refuse("date", "Undo this dose, and record it on that day instead");
    }
    const atMs = instantOf(date, time, zone);
    const problem = givenTimeProblem(dose, atMs, Date.now());
    return problem ? refuse("time", problem) : { ...texts, at: new Date(atMs).toISOString() };
  });
}

interface DoseFormProps {
  title: string;
  dose: Dose;
  record?: DoseRecord;
  onSave(correction: Correction): void;
  onClose(): void;
  children(control: Control<Values, unknown, Correction>): ReactNode;
}

function DoseForm({ title, dose, record, onSave, onClose, children }: DoseFormProps): ReactElement {
  const now = useNow();
  const { deviceZone } = now;
  const { date, time } = wallClockAt(record?.at ? Date.parse(record.at) : dose.atMs, deviceZone);
  const amount = (record ?? dose).amount ?? "";
  const opened = { date, time: record?.at ? time : "", amount, reason: record?.reason ?? "" };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(doseFormSchema(dose, opened, record, deviceZone)),
    defaultValues: opened,
  });
  return (
    <Dialog visible title={title} onClose={onClose}>
      <Text tone="secondary">
        {dose.planned ? `${dose.title}, planned for ${describeInstant(dose.atMs, now)}` : dose.title}
      </Text>
      {children(control)}
      <Button label="Save" onPress={handleSubmit(onSave)} />
    </Dialog>
  );
}

function TimeFields({ control }: { control: Control<Values, unknown, Correction> }): ReactElement {
  return (
    <>
      <FormTimeField control={control} name="time" label="Time" />
      <FormDateField control={control} name="date" label="Date" max={useToday()} />
    </>
  );
}

interface WhenGivenProps {
  dose: Dose;
  /** With null, nobody knows. */
  onAnswer(atMs: number | null): void;
  onClose(): void;
}

/** For a dose that is recorded long after its time. No answer is chosen beforehand. */
export function WhenGivenDialog({ dose, onAnswer, onClose }: WhenGivenProps): ReactElement {
  const now = useNow();
  return (
    <DoseForm title="When was it given?" dose={dose} onSave={({ at }) => onAnswer(Date.parse(at!))} onClose={onClose}>
      {(control) => (
        <>
          <Button
            label={`On time, ${describeInstant(dose.atMs, now)}`}
            variant="outline"
            onPress={() => onAnswer(dose.atMs)}
          />
          <Button label="Just now" variant="outline" onPress={() => onAnswer(Date.now())} />
          <Button label="I don't know" variant="outline" onPress={() => onAnswer(null)} />
          <Text variant="eyebrow">Or at another time</Text>
          <TimeFields control={control} />
        </>
      )}
    </DoseForm>
  );
}

/** Corrects a record or, without one, describes a dose that was not planned. */
export function DoseDetailsDialog(props: Omit<DoseFormProps, "children">): ReactElement {
  return (
    <DoseForm {...props}>
      {(control) => (
        <>
          {props.record?.status !== "skipped" && (
            <>
              <TimeFields control={control} />
              <FormTextField control={control} name="amount" label="Amount" autoCapitalize="none" autoCorrect={false} />
            </>
          )}
          <FormTextField control={control} name="reason" label="Reason (optional)" />
        </>
      )}
    </DoseForm>
  );
}
