import { describeTime, hasEnded, isMedicine, WEEK_FROM_MONDAY, WEEKDAY_NAMES } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { Pressable, View } from "react-native";
import { useNow } from "@/reminders";
import { useToday } from "@/store";
import {
  CheckboxRow,
  FieldFrame,
  formatDay,
  FormDateField,
  FormSelectField,
  FormTextField,
  oncePerTap,
  SwitchRow,
  Text,
} from "@/ui";
import { rulesOf, type TimeRow } from "./form-values";
import type { FieldsProps } from "./time-fields";

interface StepProps extends FieldsProps {
  index: number;
}

const REPEATS = [
  { value: "once", label: "Once" },
  { value: "daily", label: "Every day" },
  { value: "weekly", label: "Weekly, on chosen days" },
  { value: "everyN", label: "Every few days" },
  { value: "everyNMonths", label: "Monthly, or every few months" },
  { value: "asNeeded", label: "As needed" },
];

const EXAMPLES = {
  medication: "2 units",
  treatment: "100 ml",
  appointment: "No breakfast",
  reading: "Before the meal",
};
const AMOUNT_INPUT = { autoCapitalize: "none", autoCorrect: false } as const;

function Weekdays({ control, index }: StepProps): ReactElement {
  const { field, fieldState } = useController({ control, name: `steps.${index}.weekdays` });
  const toggle = (day: number): void =>
    field.onChange(field.value.includes(day) ? field.value.filter((it) => it !== day) : [...field.value, day].sort());
  return (
    <FieldFrame label="Days" error={fieldState.error?.message}>
      {(access) => (
        <View role="group" {...access} className="-mx-2 flex-row flex-wrap gap-[2px]">
          {WEEK_FROM_MONDAY.map((day) => {
            const isOn = field.value.includes(day);
            return (
              <Pressable
                key={day}
                role="checkbox"
                aria-label={WEEKDAY_NAMES[day]}
                aria-checked={isOn}
                onPress={oncePerTap(() => toggle(day))}
                className={`min-h-12 min-w-11 grow items-center justify-center rounded-lg border active:opacity-70 ${isOn ? "border-teal bg-teal" : "border-line-field bg-raised"}`}
              >
                <Text variant="label" tone={isOn ? "page" : "secondary"}>
                  {WEEKDAY_NAMES[day].slice(0, 3)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      )}
    </FieldFrame>
  );
}

function DoseAtTime({ control, index, row }: StepProps & { row: TimeRow }): ReactElement {
  const { hour12 } = useNow();
  const { field } = useController({ control, name: `steps.${index}.doses.${row.name}.isOmitted` });
  const time = row.time ? describeTime(row.time, hour12) : "the new time";
  return (
    <View className="gap-1">
      <CheckboxRow label={`Give at ${time}`} value={!field.value} onChange={(isGiven) => field.onChange(!isGiven)} />
      {!field.value && (
        <FormTextField
          control={control}
          name={`steps.${index}.doses.${row.name}.amount`}
          label={`Dose at ${time}`}
          {...AMOUNT_INPUT}
        />
      )}
    </View>
  );
}

function Amounts({ control, index }: StepProps): ReactElement {
  const [type, times, steps] = useWatch({ control, name: ["type", "times", "steps"] });
  const { field: isUniform, fieldState } = useController({ control, name: `steps.${index}.isUniform` });
  // When all times but one are removed, that one keeps its own amount.
  const canDiffer = (times.length > 1 || !isUniform.value) && steps[index]?.repeat !== "asNeeded";
  return (
    <>
      {canDiffer && (
        <SwitchRow label="Same amount at every time" value={isUniform.value} onChange={isUniform.onChange} />
      )}
      {canDiffer && !isUniform.value ? (
        times.map((row) => <DoseAtTime key={row.name} control={control} index={index} row={row} />)
      ) : (
        <FormTextField
          control={control}
          name={`steps.${index}.amount`}
          label={!isMedicine({ type }) ? "Details (optional)" : steps.length > 1 ? "Dose" : "Dose (optional)"}
          // In a taper, an example could be taken for the next amount.
          placeholder={steps.length > 1 ? undefined : `Like “${EXAMPLES[type]}”`}
          {...AMOUNT_INPUT}
        />
      )}
      {fieldState.error && (
        <Text role="alert" variant="caption" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
    </>
  );
}

/** One step's amounts, repeat rule and dates. */
export function StepFields({ control, index }: StepProps): ReactElement | null {
  const today = useToday();
  const [type, steps] = useWatch({ control, name: ["type", "steps"] });
  const step = steps[index];
  if (!step) return null;
  const { repeat, follows } = step;
  const rule = rulesOf(steps)[index]!;
  const { startDate } = rule;
  const isLast = index === steps.length - 1;
  const name = `steps.${index}` as const;
  return (
    <>
      {!isLast && startDate !== "" && hasEnded(rule, today) && (
        <Text tone="warning">This step is over. To change what is given now, edit a later one.</Text>
      )}
      <Amounts control={control} index={index} />
      <FormSelectField
        control={control}
        name={`${name}.repeat`}
        label="Repeat"
        options={REPEATS.filter(({ value }) => value === repeat || value !== "asNeeded" || isMedicine({ type }))}
      />
      {repeat === "weekly" && <Weekdays control={control} index={index} />}
      {repeat === "everyN" && (
        <FormTextField
          control={control}
          name={`${name}.intervalDays`}
          label="Every how many days"
          inputMode="numeric"
        />
      )}
      {repeat === "everyNMonths" && (
        <FormTextField
          control={control}
          name={`${name}.intervalMonths`}
          label="Every how many months"
          hint="On the start date's day of the month, or the last day of a shorter month."
          inputMode="numeric"
        />
      )}
      {repeat === "asNeeded" && (
        <FormTextField
          control={control}
          name={`${name}.minGapHours`}
          label="Least hours between doses (optional)"
          hint="As your vet advised. You are asked before a dose that comes sooner."
          inputMode="decimal"
        />
      )}
      {follows ? (
        <Text tone="secondary">{`Starts: ${startDate ? formatDay(startDate, today) : `after step ${index} ends`}`}</Text>
      ) : (
        <FormDateField control={control} name={`${name}.startDate`} label={repeat === "once" ? "Date" : "Start date"} />
      )}
      {repeat !== "once" && (
        <FormDateField
          control={control}
          name={`${name}.endDate`}
          label={isLast ? "End date (optional)" : "End date"}
          hint={isLast ? "Includes that day. Leave it empty to carry on." : "Includes that day."}
          min={startDate || undefined}
          clearable
        />
      )}
    </>
  );
}
