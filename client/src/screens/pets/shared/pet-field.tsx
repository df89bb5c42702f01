import type { Pet } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { usePetLabel } from "@/store";
import { SegmentedControl, SelectField } from "@/ui";

const MOST_PETS_SIDE_BY_SIDE = 3;

interface PetFieldProps {
  pets: Pet[];
  petId: string;
  onChange: (petId: string) => void;
}

/** A lone pet is no choice, so the screen's subtitle must name it. */
export function PetField({ pets, petId, onChange }: PetFieldProps): ReactElement | null {
  const labelOf = usePetLabel();
  if (pets.length < 2) return null;
  const Field = pets.length > MOST_PETS_SIDE_BY_SIDE ? SelectField : SegmentedControl;
  const options = pets.map(({ id }) => ({ value: id, label: labelOf(id) }));
  return <Field label="Pet" value={petId} options={options} onChange={onChange} />;
}
