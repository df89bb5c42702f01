import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { oncePerTap } from "./once-per-tap";
import { Text } from "./text";

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

interface ToggleRowProps extends ToggleProps {
  hint?: string;
}

function Track({ isOn }: { isOn: boolean }): ReactElement {
  const track = isOn ? "items-end border-teal bg-teal" : "items-start border-line-field bg-raised";
  return (
    <View className={`h-[32px] w-[52px] justify-center rounded-full border-2 px-[3px] ${track}`}>
      <View className={`h-[22px] w-[22px] items-center justify-center rounded-full ${isOn ? "bg-page" : "bg-muted"}`}>
        {isOn && <Icon name="checkmark" tone="teal" size={16} />}
      </View>
    </View>
  );
}

function Toggle({
  role,
  label,
  hint,
  value,
  onChange,
  disabled = false,
  children,
}: ToggleRowProps & { role: "switch" | "checkbox"; children: ReactElement | ReactElement[] }): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={oncePerTap(() => onChange(!value))}
      className={`min-h-12 flex-row items-center gap-3 rounded-lg py-1 active:opacity-70 ${disabled ? "opacity-50" : "opacity-100"}`}
    >
      {children}
    </Pressable>
  );
}

function Words({ label, hint }: ToggleRowProps): ReactElement {
  return (
    <View className="flex-1">
      <Text variant="label">{label}</Text>
      {Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

/** The switch alone, for the end of a row. Only screen readers get its label. */
export function Switch(props: ToggleProps): ReactElement {
  return (
    <Toggle role="switch" {...props}>
      <Track isOn={props.value} />
    </Toggle>
  );
}

export function SwitchRow(props: ToggleRowProps): ReactElement {
  return (
    <Toggle role="switch" {...props}>
      <Words {...props} />
      <Track isOn={props.value} />
    </Toggle>
  );
}

export function CheckboxRow(props: ToggleRowProps): ReactElement {
  const box = props.value ? "border-teal bg-teal" : "border-line-field bg-raised";
  return (
    <Toggle role="checkbox" {...props}>
      <View className={`h-[28px] w-[28px] items-center justify-center rounded-md border-2 ${box}`}>
        {props.value && <Icon name="checkmark" tone="page" />}
      </View>
      <Words {...props} />
    </Toggle>
  );
}
