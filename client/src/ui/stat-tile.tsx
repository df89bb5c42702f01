import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./card";
import { Text } from "./text";
import type { Tone } from "./tones";

/** Two tiles to a row, or one where large text needs the width. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

/** For any other child of a `TileGrid`. */
export const TILE_CLASS = "min-w-32 grow basis-2/5";

interface StatTileProps {
  label: string;
  /** A dash stands in for a missing one. */
  value: string | null;
  tone?: Tone;
  footnote?: string;
  /** Usually a sparkline of height 26. */
  children?: ReactNode;
}

export function StatTile({ label, value, tone = "main", footnote, children }: StatTileProps): ReactElement {
  return (
    <Card className={TILE_CLASS}>
      <View accessible className="grow gap-0.5">
        <Text variant="eyebrow">{label}</Text>
        <Text variant="headline" tone={value === null ? "muted" : tone}>
          {value ?? "–"}
        </Text>
        {Boolean(footnote) && <Text variant="caption">{footnote}</Text>}
      </View>
      {children}
    </Card>
  );
}
