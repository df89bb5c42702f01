import { profileBody, type User } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { account, clinicPhonePreference, useUser } from "@/account";
import { clinicPhoneField } from "@/account/clinic-phone";
import { usePreference } from "@/store";
import { Card, ListRow, Screen } from "@/ui";
import { CallStandIns } from "../call-stand-ins/call-stand-ins";
import { PrivacyLink } from "../privacy/privacy-link";
import { DeleteAccountRow } from "./delete-account-row";
import { NotificationsCard } from "./notifications-card";
import { SignOutRow } from "./sign-out-row";
import { TextSetting } from "./text-setting";
import { UnitsCard } from "./units-card";

function OwnerDetails({ user }: { user: User }): ReactElement {
  const [clinicPhone, setClinicPhone] = usePreference(clinicPhonePreference);
  return (
    <>
      <TextSetting
        icon="person-outline"
        label="Your name"
        hint="Vets see this name during a consultation. They never see your e-mail address."
        value={user.displayName}
        schema={profileBody.shape.displayName}
        input={{ autoComplete: "name", autoCapitalize: "words" }}
        onSave={account.setDisplayName}
      />
      <TextSetting
        icon="call-outline"
        label="Your clinic's phone"
        hint="Shown when no vet can answer, so that help is one tap away. It stays on this device."
        value={clinicPhone}
        schema={clinicPhoneField}
        input={{ inputMode: "tel", autoComplete: "off" }}
        onSave={setClinicPhone}
      />
    </>
  );
}

export function SettingsScreen(): ReactElement | null {
  const user = useUser();
  const email = useStore(account.state, ({ resident }) => resident?.email);
  if (!user) return null;
  return (
    <Screen title="Settings" subtitle={`Signed in as ${email}`}>
      <Card flush eyebrow="About you">
        {user.role === "owner" ? (
          <OwnerDetails user={user} />
        ) : (
          <ListRow icon="medkit-outline" label={user.displayName} hint="Owners see this name. The service sets it." />
        )}
      </Card>
      <NotificationsCard role={user.role} />
      <Card flush>
        <ListRow
          icon="phone-portrait-outline"
          label="Check this phone"
          hint="Tests alerts, the microphone, the camera and the connection."
          onPress={() => router.push("/check")}
        />
      </Card>
      <UnitsCard />
      <CallStandIns />
      <Card flush eyebrow="Account">
        <SignOutRow role={user.role} />
        <DeleteAccountRow role={user.role} />
      </Card>
      <PrivacyLink />
    </Screen>
  );
}
