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
    className="-mr-[8px] ml-auto min-h-[48px] min-w-[56px] px-[4px] items-center justify-center rounded-lg active:bg-pressed"
  >
    <Icon name="checkmark-done-outline" tone="teal" size={24} />
    <Text variant="caption" tone="teal">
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
