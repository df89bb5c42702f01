import { clocksAgree, WEEK_FROM_MONDAY, WEEKDAY_NAMES, zoneName, type Reminder } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useController, useFieldArray, useWatch, type Control } from "react-hook-form";
import { Pressable, View } from "react-native";
import { newUuid } from "@/platform/ids";
import { useNow } from "@/reminders";
import {
  Banner,
  Button,
  FieldFrame,
  FormDateField,
  FormSelectField,
  FormTextField,
  FormTimeField,
  IconButton,
  Text,
} from "@/ui";
import { MAX_TIMES, suggestTime, type ReminderValues } from "./form-values";

export interface FieldsProps {
  control: Control<ReminderValues, unknown, Reminder[]>;
}

const REPEATS = [
  { value: "once", label: "Once" },
  { value: "daily", label: "Every day" },
  { value: "weekly", label: "Weekly, on chosen days" },
  { value: "everyN", label: "Every few days" },
];

const LEADS = [
  { value: 0, label: "No" },
  { value: 60, label: "An hour ahead" },
  { value: 1440, label: "A day ahead" },
];

function Times({ control }: FieldsProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: "times" });
  const times = useWatch({ control, name: "times" });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row items-start gap-1">
          <View className="flex-1">
            <FormTimeField
              control={control}
              name={`times.${index}.time`}
              label={index === 0 ? "Time" : `Time ${index + 1}`}
            />
          </View>
          {index > 0 && (
            <IconButton
              icon="close"
              label={`Remove time ${index + 1}`}
              onPress={() => remove(index)}
              className="mt-[1.875rem]"
            />
          )}
        </View>
      ))}
      {fields.length < MAX_TIMES && (
        <Button
          label="Add another time"
          icon="add"
          variant="ghost"
          onPress={() => append({ reminderId: newUuid(), time: suggestTime(times) }, { shouldFocus: false })}
          className="-my-2 -ml-4 self-start"
        />
      )}
    </>
  );
}

function Weekdays({ control }: FieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "weekdays" });
  const toggle = (day: number): void =>
    field.onChange(field.value.includes(day) ? field.value.filter((it) => it !== day) : [...field.value, day].sort());
  return (
    <FieldFrame label="Days" error={fieldState.error?.message}>
      {(access) => (
        <View role="group" {...access} className="flex-row flex-wrap gap-[2px]">
          {WEEK_FROM_MONDAY.map((day) => {
            const isOn = field.value.includes(day);
            return (
              <Pressable
                key={day}
                role="checkbox"
                aria-label={WEEKDAY_NAMES[day]}
                aria-checked={isOn}
                onPress={() => toggle(day)}
                className={`min-h-12 min-w-12 grow items-center justify-center rounded-lg border active:opacity-70 ${isOn ? "border-teal bg-teal" : "border-line-field bg-raised"}`}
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

function ZoneNote({ control }: FieldsProps): ReactElement | null {
  const { nowMs, deviceZone } = useNow();
  const { field } = useController({ control, name: "timeZone" });
  if (clocksAgree(nowMs, field.value, deviceZone)) return null;
  return (
    <Banner
      tone="secondary"
      icon="airplane-outline"
      message={`This reminder keeps ${zoneName(field.value)} time.`}
      action={{ label: `Use ${zoneName(deviceZone)} time`, onPress: () => field.onChange(deviceZone) }}
    />
  );
}

export function ScheduleFields({ control }: FieldsProps): ReactElement {
  const [type, repeat, startDate] = useWatch({ control, name: ["type", "repeat", "startDate"] });
  const endHint =
    type === "appointment" ? "Leave it empty to carry on." : "Includes that day. Set one to add a taper's next step.";
  return (
    <>
      <Times control={control} />
      <ZoneNote control={control} />
      <FormSelectField control={control} name="repeat" label="Repeat" options={REPEATS} />
      {repeat === "weekly" && <Weekdays control={control} />}
      {repeat === "everyN" && (
        <FormTextField
          control={control}
          name="intervalDays"
          label="Every how many days"
          inputMode="numeric"
          placeholder="3"
        />
      )}
      <FormDateField control={control} name="startDate" label={repeat === "once" ? "Date" : "Start date"} />
      {repeat !== "once" && (
        <FormDateField
          control={control}
          name="endDate"
          label="End date (optional)"
          hint={endHint}
          min={startDate}
          clearable
        />
      )}
      {type === "appointment" && (
        <FormSelectField control={control} name="leadMinutes" label="Also alert ahead" options={LEADS} />
      )}
    </>
  );
}
