import { openURL } from "expo-linking";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { telephoneUrl } from "@/account";
import { useProfile } from "@/store";
import { Banner, Button, Text } from "@/ui";

/** Shown wherever an owner might be kept waiting, so that no state is a dead end. */
export function EmergencyAdvice({ offerToSave = false }: { offerToSave?: boolean }): ReactElement {
  const { clinicPhone } = useProfile();
  const [cannotDial, setCannotDial] = useState(false);
  return (
    <Banner tone="warning" icon="medkit" title="In an emergency, go to a clinic now">
      <Text variant="caption" tone="main">
        Don't wait for a call if your pet is struggling to breathe, has collapsed, is having a seizure, is bleeding
        heavily, cannot pass urine or may have eaten poison.
      </Text>
      {clinicPhone !== "" && (
        <Button
          label={`Call my clinic: ${clinicPhone}`}
          icon="call"
          variant="outline"
          onPress={() => void openURL(telephoneUrl(clinicPhone)).catch(() => setCannotDial(true))}
        />
      )}
      {cannotDial && <Text role="alert">This device cannot dial. Use a phone to call the number above.</Text>}
      {clinicPhone === "" && offerToSave && (
        <Button label="Save my clinic's number" variant="ghost" onPress={() => router.navigate("/settings")} />
      )}
    </Banner>
  );
}
