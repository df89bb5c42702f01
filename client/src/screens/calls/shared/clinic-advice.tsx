import { openURL } from "expo-linking";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { telephoneUrl } from "@/account";
import { mapSearchUrl } from "@/platform/maps";
import { useClinics } from "@/store";
import { Banner, Button, Text } from "@/ui";

export const EMERGENCY = "In an emergency, go to a clinic now";
export const GO_NOW = "Go to a clinic now";

interface ClinicAdviceProps {
  /** The pet is known to need a clinic, rather than might. */
  isUrgent?: boolean;
  offerToSave?: boolean;
  /** If it is someone else's, that owner's clinics come first. */
  petId?: string | null;
}

/** The ways to a clinic. None needs this service, so they work offline and when the server is down. */
export function ClinicActions({ isUrgent = false, offerToSave = false, petId }: ClinicAdviceProps): ReactElement {
  const clinics = useClinics(petId);
  const [failure, setFailure] = useState<string | null>(null);
  const open = (url: string, whenFailed: string): void => {
    setFailure(null);
    openURL(url).catch(() => setFailure(whenFailed));
  };
  return (
    <>
      {clinics.map(({ label, phone }) => (
        <Button
          key={label}
          label={`Call ${label}: ${phone}`}
          icon="call"
          variant={isUrgent ? "danger" : "outline"}
          onPress={() => open(telephoneUrl(phone), "This device cannot dial. Use a phone to call the number above.")}
        />
      ))}
      <Button
        label="Find an emergency vet"
        icon="map-outline"
        variant={isUrgent && clinics.length === 0 ? "danger" : "outline"}
        onPress={() => open(mapSearchUrl("emergency vet"), "This device has no maps app. Search the web instead.")}
      />
      {failure !== null && <Text role="alert">{failure}</Text>}
      {clinics.length === 0 && offerToSave && (
        <Button label="Save my clinic's number" variant="ghost" onPress={() => router.navigate("/settings")} />
      )}
    </>
  );
}

/** Shown wherever an owner might be kept waiting, so that no state is a dead end. */
export function ClinicAdvice(props: ClinicAdviceProps): ReactElement {
  return (
    <Banner tone={props.isUrgent ? "danger" : "warning"} icon="medkit" title={props.isUrgent ? GO_NOW : EMERGENCY}>
      <Text variant="caption" tone="main">
        {props.isUrgent
          ? "Your pet needs to be seen at once. Don't wait for a call here."
          : "Don't wait for a call if your pet is struggling to breathe, has collapsed, is having a seizure, is bleeding heavily, cannot pass urine or may have eaten poison."}
      </Text>
      <ClinicActions {...props} />
    </Banner>
  );
}
