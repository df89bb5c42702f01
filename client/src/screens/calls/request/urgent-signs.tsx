import { URGENT_SIGNS, type UrgentSign } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { URGENT_SIGN_LABELS } from "@/calls/wording";
import { Button, Card, CheckboxRow, Dialog, Text } from "@/ui";
import { ClinicActions, GO_NOW } from "../shared/clinic-advice";

interface UrgentSignsProps {
  petName: string;
  value: UrgentSign[];
  onChange: (signs: UrgentSign[]) => void;
}

/** The first tick opens a dialog, because on a phone anything beside the list could be out of sight. */
export function UrgentSigns({ petName, value, onChange }: UrgentSignsProps): ReactElement {
  const [isAdvising, setIsAdvising] = useState(false);
  function tick(sign: UrgentSign, isOn: boolean): void {
    onChange(isOn ? [...value, sign] : value.filter((other) => other !== sign));
    setIsAdvising(isOn && value.length === 0);
  }
  return (
    <Card>
      <Text variant="label" heading={2}>
        Does {petName} have any of these?
      </Text>
      <View role="group" aria-label="Urgent signs" className="-my-1">
        {URGENT_SIGNS.map((sign) => (
          <CheckboxRow
            key={sign}
            label={URGENT_SIGN_LABELS[sign]}
            value={value.includes(sign)}
            onChange={(isOn) => tick(sign, isOn)}
          />
        ))}
      </View>
      <Dialog visible={isAdvising} title={GO_NOW} onClose={() => setIsAdvising(false)}>
        <Text>{petName} needs to be seen at once. Ring the clinic on the way, so that they are ready.</Text>
        <ClinicActions isUrgent />
        <Text tone="secondary">You can still call a vet here. Your request is marked urgent, and goes first.</Text>
        <Button label="Back to the request" variant="ghost" onPress={() => setIsAdvising(false)} />
      </Dialog>
    </Card>
  );
}
