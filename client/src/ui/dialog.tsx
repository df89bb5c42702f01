import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./button";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface DialogProps {
  visible: boolean;
  title: string;
  /** Called by the close button, Escape and Android's Back. A stray tap outside never closes a dialog. */
  onClose: () => void;
  /** Keeps it open, while it waits for an answer that it must show. */
  busy?: boolean;
  children: ReactNode;
}

export function Dialog({ visible, title, onClose, busy = false, children }: DialogProps): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay transparent label={title} onClose={() => busy || onClose()}>
      <View className="flex-1 bg-shade/60" style={{ paddingTop: top, paddingBottom: bottom }}>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center p-5">
            <View className="w-full max-w-dialog gap-4 self-center rounded-2xl border border-line-strong bg-card p-5">
              <View className="flex-row items-start gap-2">
                <Text variant="title" heading={2} className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label="Close"
                  tone="secondary"
                  disabled={busy}
                  onPress={onClose}
                  className="-m-3"
                />
              </View>
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}
