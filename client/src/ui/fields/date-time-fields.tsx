import type { ReactElement } from "react";
import { MomentField } from "./moment-field";
import type { MomentFieldProps } from "./moment-field-props";

export type DateFieldProps = Omit<MomentFieldProps, "mode">;
export type TimeFieldProps = Omit<DateFieldProps, "min" | "max">;

export function DateField(props: DateFieldProps): ReactElement {
  return <MomentField mode="date" {...props} />;
}

export function TimeField(props: TimeFieldProps): ReactElement {
  return <MomentField mode="time" {...props} />;
}
