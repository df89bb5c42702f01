import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, IconDisc, Text, TILE_CLASS, TileGrid, type IconName } from "@/ui";

export function ActionTiles({ petId }: { petId: string }): ReactElement {
  const tiles: { label: string; icon: IconName; href: Href }[] = [
    { label: "Log today", icon: "create-outline", href: `/log?petId=${petId}` },
    { label: "Trends", icon: "trending-up", href: `/pets/${petId}/trends` },
    { label: "Reminders", icon: "alarm-outline", href: `/reminders?petId=${petId}` },
    { label: "Consult", icon: "videocam-outline", href: `/consult?petId=${petId}` },
  ];
  return (
    <TileGrid>
      {tiles.map(({ label, icon, href }) => (
        <Card key={label} className={TILE_CLASS} onPress={() => router.push(href)}>
          <View className="-mx-1 flex-row items-center gap-2">
            <IconDisc name={icon} size={32} />
            <Text variant="label" className="shrink">
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </TileGrid>
  );
}
