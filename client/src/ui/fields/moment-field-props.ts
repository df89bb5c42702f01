import type { FieldProps } from "./field-frame";

/** The value is `YYYY-MM-DD` for a date, `HH:mm` for a time, and empty when there is none. */
export interface MomentFieldProps extends FieldProps<string> {
  mode: "date" | "time";
  /** The first and last dates that the picker offers. A browser still takes a typed one outside them. */
  min?: string;
  max?: string;
  /** Lets a phone empty the field again, as a browser always can. */
  clearable?: boolean;
}
