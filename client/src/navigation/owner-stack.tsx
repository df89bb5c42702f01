import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { HeaderShortcut, Icon, oncePerTap, Text } from "@/ui";
import { RoleStack } from "./role-stack";

const TODAY_BUTTON = (
  <Pressable
    role="button"
    aria-label="Open Today"
    onPress={oncePerTap(() => router.push("/today"))}
    className="-mr-2 ml-1 min-h-12 min-w-[56px] items-center justify-center rounded-lg active:bg-pressed"
  >
    <Icon name="checkmark-done-outline" tone="teal" size={24} />
    {/* It leaves the room to the title when text is enlarged. */}
    <Text variant="caption" tone="teal" maxFontSizeMultiplier={1.1} style={{ fontSize: 14, lineHeight: 20 }}>
      Today
    </Text>
  </Pressable>
);

/** Today is one tap from each of an owner's screens. */
export function OwnerStack(): ReactElement {
  return (
    <HeaderShortcut value={TODAY_BUTTON}>
      <RoleStack />
    </HeaderShortcut>
  );
}
