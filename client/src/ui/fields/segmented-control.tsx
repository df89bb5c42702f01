import { useImperativeHandle, useRef, type ReactElement } from "react";
import { Platform, Pressable, View } from "react-native";
import { Icon, type IconName } from "../icon";
import { oncePerTap } from "../once-per-tap";
import { Text } from "../text";
import { FieldFrame, type FieldProps, type Option } from "./field-frame";

interface Segment<Value> extends Option<Value> {
  icon?: IconName;
  accessibilityLabel?: string;
}

export interface SegmentedControlProps<Value> extends Omit<FieldProps<Value>, "value"> {
  value: Value | null | undefined;
  options: readonly Segment<Value>[];
  /** Only screen readers get the label. */
  hideLabel?: boolean;
  /** Two to a row, for labels too long for one. */
  inPairs?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  value,
  options,
  onChange,
  inPairs = false,
  ref,
  ...frame
}: SegmentedControlProps<Value>): ReactElement {
  const entry = options.find((option) => option.value === value) ?? options[0];
  const entryRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => entryRef.current?.focus() }));
  return (
    <FieldFrame {...frame}>
      {(access) => (
        <View
          role="radiogroup"
          {...access}
          className={`flex-row flex-wrap gap-0.5 rounded-lg border bg-raised p-1 ${frame.error ? "border-danger" : "border-line-field"}`}
        >
          {options.map((option) => {
            const isChosen = option.value === value;
            const tone = isChosen ? "teal" : "secondary";
            return (
              <Pressable
                key={option.value}
                ref={option === entry ? entryRef : undefined}
                role="radio"
                aria-label={option.accessibilityLabel ?? option.label}
                aria-checked={isChosen}
                // In a browser the group is one tab stop, and arrow keys move within it.
                tabIndex={Platform.OS === "web" && option !== entry ? -1 : 0}
                onPress={oncePerTap(() => onChange(option.value))}
                className={`min-h-12 max-w-full grow flex-row items-center justify-center gap-2 rounded-md border-2 px-0.5 active:bg-pressed ${inPairs ? "min-w-[45%]" : "min-w-[48px]"} ${isChosen ? "border-teal bg-teal/[.12]" : "border-line-strong"}`}
              >
                {option.icon && <Icon name={option.icon} tone={tone} />}
                <Text variant="label" tone={tone} className="shrink text-center">
                  {option.label}
                </Text>
              </Pressable>
            );
          })}
        </View>
      )}
    </FieldFrame>
  );
}
