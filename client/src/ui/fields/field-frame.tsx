import { useId, type ReactElement, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import { Text } from "../text";
import { useAnnouncement } from "../use-announcement";

export interface Focusable {
  focus: () => void;
}

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
  /** Buttons beside the control. */
  trailing?: ReactNode;
  /** Lets a form move to its first invalid field. */
  ref?: Ref<Focusable>;
}

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Ties a control to its label, hint and error: the ARIA attributes serve browsers, the hint serves phones. */
export interface ControlAccess {
  "aria-label": string;
  "aria-invalid": boolean;
  "aria-describedby": string | undefined;
  accessibilityHint: string | undefined;
}

interface FieldFrameProps {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  children: (access: ControlAccess) => ReactNode;
}

export function fieldBox(error: string | undefined): string {
  return `min-h-12 rounded-md border bg-raised px-3 focus:border-teal ${error ? "border-danger" : "border-line-field"}`;
}

/** A label above any control, and its hint or error below. */
export function FieldFrame({
  label,
  hideLabel = false,
  hint,
  error,
  trailing,
  children,
}: FieldFrameProps): ReactElement {
  const noteId = useId();
  const note = error || hint;
  useAnnouncement(error);
  const control = children({
    "aria-label": label,
    "aria-invalid": Boolean(error),
    "aria-describedby": note ? noteId : undefined,
    accessibilityHint: note,
  });
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {trailing ? (
        <View className="flex-row flex-wrap items-center justify-end gap-2">
          <View className="shrink grow basis-44">{control}</View>
          {trailing}
        </View>
      ) : (
        control
      )}
      {Boolean(note) && (
        <Text
          key={error ? "error" : "hint"}
          id={noteId}
          variant="caption"
          role={error ? "alert" : undefined}
          tone={error ? "danger" : "secondary"}
        >
          {note}
        </Text>
      )}
    </View>
  );
}
