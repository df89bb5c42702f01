import type { Role } from "@senior-pet-care/core";
import { alertDevice } from "@/platform/alerts";
import { SYSTEM_SWITCHES } from "@/platform/alerts/system-switches";
import type { NotificationPermission } from "@/platform/alerts/types";
import { requestNotificationPermission } from "@/reminders";
import { refused, settingsRemedy, type Finding } from "./finding";

function permissionFinding(permission: NotificationPermission): Finding {
  const label = "Notifications";
  switch (permission) {
    case "granted": {
      const limit = alertDevice.needsOpenApp ? " In a browser they come only while this app is open in a tab." : "";
      return { label, status: "pass", detail: `Allowed.${limit}` };
    }
    case "undetermined":
      return {
        label,
        status: "fail",
        detail: "Not allowed yet.",
        remedy: { label: "Allow", run: requestNotificationPermission },
      };
    case "denied":
      return refused(label);
    case "unsupported":
      return { label, status: "fail", detail: "This browser cannot show them. Use the phone app or another browser." };
  }
}

/** What the system's settings do to alerts. It asks the user nothing. */
export async function readSettingsFindings(role: Role): Promise<Finding[]> {
  const { permission } = await alertDevice.access();
  const switches = SYSTEM_SWITCHES.filter(({ onlyFor = role }) => onlyFor === role);
  const findings = switches.map(async ({ label, isRight, whenRight, whenWrong, open }): Promise<Finding> => {
    if (await isRight()) return { label, status: "pass", detail: whenRight };
    return { label, status: "fail", detail: whenWrong, remedy: settingsRemedy(open) };
  });
  return [permissionFinding(permission), ...(await Promise.all(findings))];
}
