import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format, parse, parseISO } from "date-fns";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { Button } from "../button";
import { Dialog } from "../dialog";
import { formatDate } from "../format";
import type { MomentFieldProps } from "./moment-field-props";
import { PickerButton } from "./picker-button";

const MODES = {
  date: { pattern: "yyyy-MM-dd", icon: "calendar-outline", inWords: formatDate },
  time: { pattern: "HH:mm", icon: "time-outline", inWords: String },
} as const;

// A day on which no zone changes its clocks, so that every wall time exists.
const PLAIN_DAY = new Date(2001, 0, 15);

export function MomentField({ mode, value, onChange, min, max, clearable, ...frame }: MomentFieldProps): ReactElement {
  const { pattern, icon, inWords } = MODES[mode];
  const [draft, setDraft] = useState<Date | null>(null);
  const limits = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59:59`) : undefined,
  };

  const choose = (moment: Date): void => {
    setDraft(null);
    onChange(format(moment, pattern));
  };
  const open = (): void => {
    const start = value ? parse(value, pattern, PLAIN_DAY) : new Date(Math.max(Date.now(), +(limits.minimumDate ?? 0)));
    if (Platform.OS === "ios") return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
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
            value={draft}
            {...limits}
            onValueChange={(_event, moment) => setDraft(moment)}
            style={{ alignSelf: "center" }}
          />
          <Button label="Done" onPress={() => choose(draft)} />
        </Dialog>
      )}
    </>
  );
}
