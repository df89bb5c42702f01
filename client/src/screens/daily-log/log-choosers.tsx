import { addCalendarDays, type CalendarDate, type Pet } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DateField, IconButton, SegmentedControl, SelectField } from "@/ui";

const MOST_PETS_SIDE_BY_SIDE = 3;

interface PetFieldProps {
  pets: Pet[];
  petId: string;
  onChange: (petId: string) => void;
}

export function PetField({ pets, petId, onChange }: PetFieldProps): ReactElement | null {
  if (pets.length < 2) return null;
  const Field = pets.length > MOST_PETS_SIDE_BY_SIDE ? SelectField : SegmentedControl;
  const options = pets.map(({ id, name }) => ({ value: id, label: name }));
  return <Field label="Pet" value={petId} options={options} onChange={onChange} />;
}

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
