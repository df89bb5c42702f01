import type { ReactElement, Ref } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { DateField, TimeField, type DateFieldProps, type TimeFieldProps } from "../fields/date-time-fields";
import type { Focusable } from "../fields/field-frame";
import { SegmentedControl, type SegmentedControlProps } from "../fields/segmented-control";
import { SelectField } from "../fields/select-field";
import type { SelectFieldProps } from "../fields/select-field-props";
import { TextField, type TextFieldProps } from "../fields/text-field";

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, "value" | "onChange" | "error" | "ref">;

interface BoundProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  ref: Ref<Focusable>;
}

function useBinding<Value, Values extends FieldValues, Output>({
  control,
  name,
}: Binding<Values, Output>): BoundProps<Value | ""> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value ?? "", onChange: field.onChange, error: fieldState.error?.message, ref: field.ref };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>): ReactElement {
  return <TextField {...props} {...useBinding<string, Values, Output>({ control, name })} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Output>): ReactElement {
  return <DateField {...props} {...useBinding<string, Values, Output>({ control, name })} />;
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TimeFieldProps, Values, Output>): ReactElement {
  return <TimeField {...props} {...useBinding<string, Values, Output>({ control, name })} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SelectFieldProps<string | number>, Values, Output>): ReactElement {
  return <SelectField {...props} {...useBinding<string | number, Values, Output>({ control, name })} />;
}

export function FormSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SegmentedControlProps<string | number>, Values, Output>): ReactElement {
  return <SegmentedControl {...props} {...useBinding<string | number, Values, Output>({ control, name })} />;
}
