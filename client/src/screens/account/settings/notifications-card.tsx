import type { Role } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { openSystemSettings } from "@/platform/system-settings";
import { requestNotificationPermission, useNotificationPermission } from "@/reminders";
import { Badge, Button, Card, Text } from "@/ui";

const PURPOSE: Record<Role, string> = {
  owner: "They bring your reminders, and lead you back to a call.",
  vet: "They tell you when an owner is waiting, and lead you back to a call.",
};

const BADGES = {
  granted: { label: "Allowed", tone: "success", icon: "checkmark" },
  denied: { label: "Blocked", tone: "warning", icon: "notifications-off-outline" },
  undetermined: { label: "Not allowed yet", tone: "warning" },
  unsupported: { label: "Unavailable", tone: "secondary" },
} as const;

function Unblock(): ReactElement {
  if (openSystemSettings) return <Button label="Open system settings" variant="outline" onPress={openSystemSettings} />;
  return <Text>To allow them, choose the icon beside this page's address, then Notifications.</Text>;
}

export function NotificationsCard({ role }: { role: Role }): ReactElement {
  const permission = useNotificationPermission();
  return (
    <Card eyebrow="Notifications" aside={permission && <Badge {...BADGES[permission]} />}>
      <Text tone="secondary">{PURPOSE[role]}</Text>
      {permission === "undetermined" && <Button label="Allow notifications" onPress={requestNotificationPermission} />}
      {permission === "denied" && <Unblock />}
      {permission === "unsupported" && (
        <Text>This browser cannot show them. Use the phone app or another browser.</Text>
      )}
    </Card>
  );
}
