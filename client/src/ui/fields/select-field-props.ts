import type { FieldProps, Option } from "./field-frame";

export interface SelectFieldProps<Value> extends Omit<FieldProps<Value>, "value"> {
  value: Value | null | undefined;
  options: readonly Option<Value>[];
}
