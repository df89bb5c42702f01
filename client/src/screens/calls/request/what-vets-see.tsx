import { VET_LOG_DAYS } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { Button, Dialog, Text } from "@/ui";

const TITLE = "What vets can see";

export function WhatVetsSee({ petName }: { petName: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Text variant="caption" className="text-center">
        The vet sees {petName}'s record during the call, gives advice, and may not be able to prescribe.
      </Text>
      <Button label={TITLE} icon="lock-closed-outline" variant="ghost" onPress={() => setIsOpen(true)} />
      <Dialog visible={isOpen} title={TITLE} onClose={() => setIsOpen(false)}>
        <Text>Vets on duty see {petName}'s name, species, age, urgent signs and your reason.</Text>
        <Text>
          The one who answers also reads your messages and, only during the call, sees your photos, conditions, care
          plan, weight, medications, earlier vets' notes and the last {VET_LOG_DAYS} days of logs.
        </Text>
      </Dialog>
    </>
  );
}
