import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { Button } from "../button";
import { Dialog } from "../dialog";
import { colors } from "../tokens";
import { fieldBox, FieldFrame } from "./field-frame";
import { PickerButton } from "./picker-button";
import type { SelectFieldProps } from "./select-field-props";

/** iOS draws its picker as a tall wheel, so it opens in a dialog. */
function WheelField<Value extends string | number>({
  value,
  options,
  onChange,
  ...frame
}: SelectFieldProps<Value>): ReactElement {
  const chosen = options.find((option) => option.value === value);
  const [draft, setDraft] = useState(chosen);
  const [isOpen, setIsOpen] = useState(false);
  const open = (): void => {
    setDraft(chosen ?? options[0]);
    setIsOpen(true);
  };
  const finish = (): void => {
    setIsOpen(false);
    if (draft) onChange(draft.value);
  };
  return (
    <>
      <PickerButton {...frame} text={chosen?.label} icon="chevron-down" onOpen={open} />
      <Dialog visible={isOpen} title={frame.label} onClose={() => setIsOpen(false)}>
        <Picker
          selectedValue={draft?.value}
          onValueChange={(_value, index) => setDraft(options[index])}
          itemStyle={{ color: colors.main }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
        <Button label="Done" onPress={finish} />
      </Dialog>
    </>
  );
}

function DropdownField<Value extends string | number>({
  value,
  options,
  onChange,
  ...frame
}: SelectFieldProps<Value>): ReactElement {
  const isChosen = options.some((option) => option.value === value);
  return (
    <FieldFrame {...frame}>
      {(access) => (
        <View className={`${fieldBox(frame.error)} justify-center`}>
          <Picker<Value | null>
            // When "Choose" goes, the chosen index stays the same, and the system's list would not follow.
            key={String(isChosen)}
            mode="dropdown"
            // The library drops a hint.
            accessibilityLabel={[frame.label, access.accessibilityHint].filter(Boolean).join(". ")}
            selectedValue={isChosen ? value : null}
            onValueChange={(next) => next !== null && onChange(next)}
            dropdownIconColor={colors.secondary}
            style={{ color: colors.main, marginHorizontal: -12 }}
          >
            {!isChosen && <Picker.Item label="Choose" value={null} enabled={false} />}
            {options.map((option) => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
        </View>
      )}
    </FieldFrame>
  );
}

export const SelectField = Platform.OS === "ios" ? WheelField : DropdownField;
