import { clocksAgree, evenlySpacedTimes, MAX_TIMES, zoneName } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useController, useFieldArray, useWatch, type Control } from "react-hook-form";
import { View } from "react-native";
import { newUuid } from "@/platform/ids";
import { useNow } from "@/reminders";
import { Banner, Button, choose, FormTimeField, IconButton } from "@/ui";
import type { Checked } from "./form-schema";
import { suggestTime, type ReminderValues } from "./form-values";

export interface FieldsProps {
  control: Control<ReminderValues, unknown, Checked>;
}

const SPACINGS = [12, 8, 6, 4, 3, 2].map((hours) => ({ value: hours, label: `Every ${hours} hours` }));

const newRowName = (): string => `row${newUuid()}`;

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

/** The times of day, which all of a course's steps share. */
export function TimeFields({ control }: FieldsProps): ReactElement {
  const { fields, append, remove, replace } = useFieldArray({ control, name: "times" });
  const [type, times] = useWatch({ control, name: ["type", "times"] });
  const first = times[0]?.time;

  async function space(): Promise<void> {
    const hours = await choose({ title: "How often?", message: "The times are counted from the first." }, SPACINGS);
    if (!hours || !first) return;
    replace(evenlySpacedTimes(first, hours).map((time, index) => ({ name: times[index]?.name ?? newRowName(), time })));
  }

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
          {fields.length > 1 && (
            <IconButton
              icon="close"
              label={`Remove time ${index + 1}`}
              onPress={() => remove(index)}
              className="mt-[1.875rem]"
            />
          )}
        </View>
      ))}
      {type !== "appointment" && (
        <View className="-mx-4 -my-2 flex-row flex-wrap justify-between">
          {fields.length < MAX_TIMES && (
            <Button
              label="Add another time"
              icon="add"
              variant="ghost"
              onPress={() => append({ name: newRowName(), time: suggestTime(times) }, { shouldFocus: false })}
            />
          )}
          <Button label="Every few hours" icon="repeat" variant="ghost" disabled={!first} onPress={space} />
        </View>
      )}
      <ZoneNote control={control} />
    </>
  );
}
