import { addCalendarDays, type CalendarDate } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DateField, IconButton } from "@/ui";

interface DayFieldProps {
  date: string;
  today: CalendarDate;
  error: string | undefined;
  onChange: (date: string) => void;
}

export function DayField({ date, today, error, onChange }: DayFieldProps): ReactElement {
  const steps = (
    <View className="flex-row">
      <IconButton
        icon="chevron-back"
        label="Previous day"
        onPress={() => onChange(error ? today : addCalendarDays(date, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label="Next day"
        disabled={Boolean(error) || date === today}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
    </View>
  );
  return <DateField label="Date" value={date} max={today} error={error} onChange={onChange} trailing={steps} />;
}
