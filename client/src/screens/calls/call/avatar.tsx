import type { Role } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconDisc } from "@/ui";

/** Stands for the person in `role` while there is no picture of them. */
export function Avatar({ role, size = 112 }: { role: Role; size?: number }): ReactElement {
  return (
    <View testID="avatar" className="rounded-full border border-teal/30 p-[8px]">
      <IconDisc name={role === "vet" ? "medkit" : "paw"} size={size} />
    </View>
  );
}
