import type { Dose } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/ui";

export function GivenTwiceBanner({ dose, subject }: { dose: Dose; subject?: string }): ReactElement {
  return (
    <Banner
      tone="danger"
      title={subject ? `${subject}: given twice` : "Given twice"}
      message="If it really was, ask a vet now. If one record is a mistake, undo it."
      action={{ label: "Call a vet", icon: "call", onPress: () => router.navigate(`/consult?petId=${dose.petId}`) }}
    />
  );
}
