import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCall } from "@/calls/hooks";
import { dismissReferral } from "@/calls/notes/follow-notes";
import { unreadReferralPreference } from "@/calls/notes/history";
import { deviceTimeZone } from "@/platform/time-zone";
import { currentStore, usePreference } from "@/store";
import { Button, formatDateTime, IconDisc, Overlay, Text, useAnnouncement } from "@/ui";
import { ClinicActions, GO_NOW } from "../shared/clinic-advice";

/** Covers whichever screen is open when a vet says to go to a clinic, until the owner puts it away. A call goes on. */
export function ReferralCover(): ReactElement | null {
  const [referral] = usePreference(unreadReferralPreference);
  const isInCall = useCall(({ call }) => call.phase === "live");
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(referral ? GO_NOW : undefined);
  if (!referral) return null;
  const { vetName, petName, referredAt } = referral;
  const dismiss = (): void => void dismissReferral(currentStore());
  return (
    <Overlay label={GO_NOW} onClose={dismiss}>
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
        <ScrollView contentContainerClassName="grow justify-center bg-danger/[.12] p-5">
          <View className="w-full max-w-dialog gap-4 self-center">
            <View role="alert" className="items-center gap-3">
              <IconDisc name="medkit" tone="danger" size={88} />
              <Text variant="display" tone="danger" heading={1} maxFontSizeMultiplier={1.3} className="text-center">
                {GO_NOW}
              </Text>
              <Text variant="title" className="text-center">
                {vetName} says that {petName ?? "your pet"} must be seen at once.
              </Text>
              <Text variant="caption">{formatDateTime(referredAt, deviceTimeZone())}</Text>
            </View>
            <ClinicActions isUrgent />
            <Button label={isInCall ? "Back to the call" : "I understand"} variant="ghost" onPress={dismiss} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
