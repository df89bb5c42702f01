import { FOLLOW_UP_MINUTES, MAX_FOLLOW_UPS } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { Platform } from "react-native";
import { FormSelectField, SwitchRow, Text } from "@/ui";
import type { FieldsProps } from "./time-fields";

const LEADS = [
  { value: 0, label: "No" },
  { value: 60, label: "An hour ahead" },
  { value: 1440, label: "A day ahead" },
];

const FOLLOW_UPS = Array.from({ length: MAX_FOLLOW_UPS + 1 }, (_, count) => ({
  value: count,
  label:
    ["No", `Once, after ${FOLLOW_UP_MINUTES} minutes`][count] ?? `${count} times, ${FOLLOW_UP_MINUTES} minutes apart`,
}));

export function AlertFields({ control }: FieldsProps): ReactElement {
  const type = useWatch({ control, name: "type" });
  const { field: rings } = useController({ control, name: "ringsWhenSilent" });
  return (
    <>
      {type === "appointment" ? (
        <FormSelectField key="lead" control={control} name="leadMinutes" label="Also alert ahead" options={LEADS} />
      ) : (
        <FormSelectField
          key="again"
          control={control}
          name="followUps"
          label="Alert again if not recorded"
          options={FOLLOW_UPS}
        />
      )}
      {Platform.OS === "android" && (
        <SwitchRow
          label="Ring even when the phone is silent"
          hint="Uses the alarm volume."
          value={rings.value}
          onChange={rings.onChange}
        />
      )}
      {Platform.OS === "ios" && <Text variant="caption">The mute switch silences alerts. Leave the ringer on.</Text>}
    </>
  );
}
