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
  children: (access: ControlAccess) => ReactNode;
}

export function fieldBox(error: string | undefined): string {
  return `min-h-12 rounded-md border bg-raised px-3 focus:border-teal ${error ? "border-danger" : "border-line-field"}`;
}

/** A label above any control, and its hint or error below. */
export function FieldFrame({ label, hideLabel = false, hint, error, children }: FieldFrameProps): ReactElement {
  const noteId = useId();
  const note = error || hint;
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children({
        "aria-label": label,
        "aria-invalid": Boolean(error),
        "aria-describedby": note ? noteId : undefined,
        accessibilityHint: note,
      })}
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
