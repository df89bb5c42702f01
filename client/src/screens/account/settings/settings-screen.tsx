import { router } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { account, useUser } from "@/account";
import { Card, ListRow, Screen } from "@/ui";
import { CallStandIns } from "@/screens/calls/shared/call-stand-ins";
import { PrivacyLink } from "../sign-in/privacy-link";
import { ExportRow } from "@/screens/health/report/export-row";
import { DeleteAccountRow } from "./delete-account-row";
import { NotificationsCard } from "./notifications-card";
import { OwnerDetails } from "./owner-details";
import { SignOutRow } from "./sign-out-row";
import { UnitsCard } from "./units-card";

export function SettingsScreen(): ReactElement | null {
  const user = useUser();
  const email = useStore(account.state, ({ resident }) => resident?.email);
  if (!user) return null;
  return (
    <Screen title="Settings" subtitle={`Signed in as ${email}`}>
      <Card flush eyebrow="About you">
        {user.role === "owner" ? (
          <OwnerDetails />
        ) : (
          <ListRow icon="medkit-outline" label={user.displayName} hint="Owners see this name. The service sets it." />
        )}
      </Card>
      <Card flush>
        {user.role === "owner" && (
          <ListRow
            icon="people-outline"
            label="Carers"
            hint="Share the care of your pets, and choose whose phone alerts."
            onPress={() => router.push("/carers")}
          />
        )}
        <ListRow
          icon="phone-portrait-outline"
          label="Check this phone"
          hint="Tests alerts, the microphone, the camera and the connection."
          onPress={() => router.push("/check")}
        />
      </Card>
      <NotificationsCard role={user.role} />
      <UnitsCard />
      <Card flush eyebrow="Account">
        {user.role === "owner" && <ExportRow email={email} />}
        <SignOutRow role={user.role} />
        <DeleteAccountRow role={user.role} />
      </Card>
      <CallStandIns />
      <PrivacyLink />
    </Screen>
  );
}
