import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { instantOf, wallClockAt } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { uses12HourClock } from "@/platform/clock-format";
import { deviceTimeZone } from "@/platform/time-zone";
import { Button } from "../button";
import { Dialog } from "../dialog";
import { formatDate, formatTime } from "../format";
import type { MomentFieldProps } from "./moment-field-props";
import { PickerButton } from "./picker-button";

const MODES = {
  date: { icon: "calendar-outline", inWords: formatDate },
  time: { icon: "time-outline", inWords: formatTime },
} as const;

// A day on which no zone changes its clocks, so that every wall time exists.
const PLAIN_DAY = "2025-01-15";

// The system's pickers follow the phone into a new zone, and Hermes's Date does not, so its local fields are never read.
const momentAt = (date: string, time: string): Date => new Date(instantOf(date, time, deviceTimeZone()));

export function MomentField({ mode, value, onChange, min, max, clearable, ...frame }: MomentFieldProps): ReactElement {
  const { icon, inWords } = MODES[mode];
  const [draft, setDraft] = useState<{ value: Date; minimumDate?: Date; maximumDate?: Date } | null>(null);

  const choose = (moment: Date): void => {
    setDraft(null);
    onChange(wallClockAt(moment.getTime(), deviceTimeZone())[mode]);
  };
  const open = (): void => {
    const limits = {
      minimumDate: min ? momentAt(min, "00:00") : undefined,
      maximumDate: max ? momentAt(max, "23:59") : undefined,
    };
    const chosen = value && (mode === "date" ? momentAt(value, "12:00") : momentAt(PLAIN_DAY, value));
    // iOS's wheel shows the nearest day within the limits, and reports nothing until it is turned.
    const [earliest, latest] = [+(limits.minimumDate ?? -Infinity), +(limits.maximumDate ?? Infinity)];
    const start = new Date(Math.min(Math.max(+(chosen || Date.now()), earliest), latest));
    if (Platform.OS === "ios") return setDraft({ value: start, ...limits });
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: !uses12HourClock(),
      ...limits,
      onValueChange: (_event, moment) => choose(moment),
    });
  };

  return (
    <>
      <PickerButton
        {...frame}
        text={value ? inWords(value) : undefined}
        icon={icon}
        onOpen={open}
        onClear={clearable ? () => onChange("") : undefined}
      />
      {draft && (
        <Dialog visible title={frame.label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="dark"
            {...draft}
            onValueChange={(_event, moment) => setDraft({ ...draft, value: moment })}
            style={{ alignSelf: "center" }}
          />
          <Button label="Done" onPress={() => choose(draft.value)} />
        </Dialog>
      )}
    </>
  );
}
