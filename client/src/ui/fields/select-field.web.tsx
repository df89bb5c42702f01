import { useImperativeHandle, useRef, type ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../icon";
import { fieldBox, FieldFrame } from "./field-frame";
import type { SelectFieldProps } from "./select-field-props";

export function SelectField<Value extends string | number>({
  value,
  options,
  onChange,
  ref,
  ...frame
}: SelectFieldProps<Value>): ReactElement {
  const selectRef = useRef<HTMLSelectElement>(null);
  useImperativeHandle(ref, () => ({ focus: () => selectRef.current?.focus() }));
  const chosen = options.find((option) => option.value === value);
  const choose = (text: string): void => {
    const option = options.find((candidate) => String(candidate.value) === text);
    if (option) onChange(option.value);
  };
  return (
    <FieldFrame {...frame}>
      {({ accessibilityHint, ...access }) => (
        <View className="justify-center">
          <select
            ref={selectRef}
            value={chosen?.value ?? ""}
            onChange={(event) => choose(event.target.value)}
            {...access}
            className={`${fieldBox(frame.error)} w-full cursor-pointer appearance-none truncate py-2.5 pr-10 text-body ${chosen ? "text-main" : "text-muted"}`}
          >
            {!chosen && (
              <option value="" disabled>
                Choose
              </option>
            )}
            {options.map((option) => (
              <option key={option.value} value={option.value} className="text-main">
                {option.label}
              </option>
            ))}
          </select>
          <View className="pointer-events-none absolute right-3">
            <Icon name="chevron-down" />
          </View>
        </View>
      )}
    </FieldFrame>
  );
}
