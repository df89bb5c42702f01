import { router } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";
import { usePreference } from "@/store";
import { definePreference } from "@/store/preferences";
import { Banner, Button } from "@/ui";

const offerAnsweredPreference = definePreference("phone-check-offered", z.boolean(), false);

/** Offers a vet the check once on each device. */
export function FirstShiftOffer(): ReactElement | null {
  const [isAnswered, setAnswered] = usePreference(offerAnsweredPreference);
  if (isAnswered) return null;

  function accept(): void {
    void setAnswered(true);
    router.push("/check");
  }

  return (
    <Banner
      icon="phone-portrait-outline"
      title="Before your first shift"
      message="Take a minute to make sure that requests reach you here, and that owners can hear and see you."
    >
      <Button label="Check this phone" onPress={accept} />
      <Button label="Not now" variant="ghost" onPress={() => setAnswered(true)} />
    </Banner>
  );
}
