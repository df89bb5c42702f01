import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Card, IconDisc, oncePerTap, Text, type IconName } from "@/ui";

/** One row, so that the care plan is in view below it. */
export function ActionTiles({ petId }: { petId: string }): ReactElement {
  const tiles: { label: string; icon: IconName; href: Href }[] = [
    { label: "Log today", icon: "create-outline", href: `/log?petId=${petId}` },
    { label: "Trends", icon: "trending-up", href: `/pets/${petId}/trends` },
    { label: "Reminders", icon: "alarm-outline", href: `/reminders?petId=${petId}` },
    { label: "Consult", icon: "videocam-outline", href: `/consult?petId=${petId}` },
  ];
  return (
    <Card flush>
      <View className="flex-row flex-wrap">
        {tiles.map(({ label, icon, href }) => (
          <Pressable
            key={label}
            role="button"
            onPress={oncePerTap(() => router.push(href))}
            className="grow items-center gap-1 px-0.5 py-3 web:focus-visible:-outline-offset-2 active:bg-pressed"
          >
            <IconDisc name={icon} />
            <Text variant="caption" tone="main">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
