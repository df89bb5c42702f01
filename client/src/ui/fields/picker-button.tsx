import type { ReactElement } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { IconButton } from "../button";
import { Icon, type IconName } from "../icon";
import { oncePerTap } from "../once-per-tap";
import { Text } from "../text";
import { fieldBox, FieldFrame, type FieldProps } from "./field-frame";

interface PickerButtonProps extends Omit<FieldProps<string>, "value" | "onChange"> {
  /** The chosen value in words, if there is one. */
  text: string | undefined;
  icon: IconName;
  onOpen: () => void;
  onClear?: () => void;
}

/** A phone's field that opens a picker. */
export function PickerButton({
  label,
  hint,
  error,
  trailing,
  text,
  icon,
  onOpen,
  onClear,
}: PickerButtonProps): ReactElement {
  const open = (): void => {
    Keyboard.dismiss();
    onOpen();
  };
  return (
    <FieldFrame label={label} hint={hint} error={error} trailing={trailing}>
      {(access) => (
        <View className="flex-row items-center gap-1">
          <Pressable
            role="button"
            {...access}
            aria-valuetext={text ?? "Not set"}
            onPress={oncePerTap(open)}
            className={`${fieldBox(error)} flex-1 flex-row items-center gap-2 py-2.5 active:bg-pressed`}
          >
            <Text tone={text ? "main" : "muted"} className="flex-1">
              {text ?? "Choose"}
            </Text>
            <Icon name={icon} />
          </Pressable>
          {onClear && Boolean(text) && <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />}
        </View>
      )}
    </FieldFrame>
  );
}
