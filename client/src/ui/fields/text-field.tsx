import { useImperativeHandle, useRef, type ReactElement } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { colors } from "../tokens";
import { fieldBox, FieldFrame, type FieldProps } from "./field-frame";

export type TextFieldProps = FieldProps<string> & Omit<TextInputProps, "value" | "onChange" | "onChangeText">;

export function TextField({
  label,
  hint,
  error,
  trailing,
  onChange,
  ref,
  className = "",
  ...input
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));
  const height = !input.multiline ? "" : (input.numberOfLines ?? 4) < 4 ? "min-h-20" : "min-h-28";
  return (
    <FieldFrame label={label} hint={hint} error={error} trailing={trailing}>
      {(access) => (
        <TextInput
          ref={inputRef}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          cursorColor={colors.teal}
          textAlignVertical={input.multiline ? "top" : "center"}
          {...access}
          {...input}
          onChangeText={(text) => onChange(text)}
          className={`${fieldBox(error)} py-2.5 text-body text-main ${height} ${className}`}
        />
      )}
    </FieldFrame>
  );
}
