import type { DoseState } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, Text } from "@/ui";
import { STATE_LOOKS } from "../today/dose-words";

const MARK_PX = 16;

/** For a fortnight in one row: its days share a phone's width, so their numbers cannot grow with other text. */
export const FIXED_TEXT = { maxFontSizeMultiplier: 1.1, style: { fontSize: 14, lineHeight: 20 } };

export function DoseMark({ state }: { state: DoseState }): ReactElement {
  const { icon, tone } = STATE_LOOKS[state];
  return <Icon name={icon} tone={tone} size={MARK_PX} />;
}

/** What a cell of marks says to a screen reader: "Given, Not recorded". */
export function describeStates(states: DoseState[]): string {
  return states.map((state) => STATE_LOOKS[state].label).join(", ") || "Nothing due";
}

/** Explains the marks that are shown, and no others. */
export function MarkLegend({ states }: { states: DoseState[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {(Object.keys(STATE_LOOKS) as DoseState[])
        .filter((state) => states.includes(state))
        .map((state) => (
          <View key={state} className="max-w-full flex-row items-center gap-1">
            <DoseMark state={state} />
            <Text variant="caption" className="shrink">
              {state === "missed" ? "Missed, or not recorded" : STATE_LOOKS[state].label}
            </Text>
          </View>
        ))}
    </View>
  );
}
