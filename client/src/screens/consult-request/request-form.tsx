import { zodResolver } from "@hookform/resolvers/zod";
import { consultRequestBody, VET_LOG_DAYS, type CallMode, type Pet } from "@senior-pet-care/core";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";
import type { CallRequest } from "@/calls/call-types";
import { useCall, useLobby, useLobbyView, useSession } from "@/calls/hooks";
import { hasOpenCall } from "@/calls/shown-call";
import { useCallStart } from "@/calls/use-call-start";
import { useOnline } from "@/platform/network";
import { Button, FormSegmentedControl, FormTextField, Icon, Screen, Text } from "@/ui";
import { EmergencyAdvice } from "../call-shared/emergency-advice";
import { PracticeButton } from "../call-shared/practice-button";
import { StartProblemDialog } from "../call-shared/start-problem";
import { PetField } from "../pet-shared/pet-field";
import { HistoryButton } from "./history-button";
import { VetsOnline } from "./vets-online";

const requestSchema = consultRequestBody.pick({ petId: true, mode: true, reason: true });

const MODES = [
  { value: "video", label: "Video", icon: "videocam" },
  { value: "voice", label: "Voice", icon: "call" },
] as const;

export function RequestForm({ pets, suggested }: { pets: Pet[]; suggested: Pet }): ReactElement {
  const session = useSession();
  const lobby = useLobby();
  const isOnline = useOnline();
  const vets = useLobbyView((view) => view.vets);
  const isInCall = useCall(hasOpenCall);
  const { start, cancel, isStarting, problem } = useCallStart();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { petId: suggested.id, mode: "video" as CallMode, reason: "" },
  });
  const [petId, mode] = useWatch({ control, name: ["petId", "mode"] });
  const pet = pets.find(({ id }) => id === petId) ?? suggested;

  useFocusEffect(useCallback(() => lobby?.watchVets(), [lobby]));
  useEffect(() => setValue("petId", suggested.id), [setValue, suggested.id]);

  async function call(values: CallRequest): Promise<void> {
    Keyboard.dismiss();
    const request = { ...values, petId: pet.id };
    if (!(await start(request.mode === "video" ? "required" : "none", () => session?.request(request)))) return;
    router.navigate("/call");
    setValue("reason", "");
  }

  function callByVoice(): void {
    setValue("mode", "voice");
    void handleSubmit(call)();
  }

  function giveUp(): void {
    cancel();
    session?.hangUp();
  }

  const canCall = isOnline && Boolean(vets?.online);
  const isStuck = !isOnline || vets?.online === 0;
  const footer =
    isInCall && !isStarting ? (
      <Button label="Open your consultation" icon="call" onPress={() => router.navigate("/call")} />
    ) : (
      <>
        <VetsOnline isOnline={isOnline} vets={vets} />
        <View className="flex-row flex-wrap gap-3">
          {isStarting && <Button label="Cancel" variant="outline" onPress={giveUp} />}
          <Button
            label="Call"
            icon={mode === "video" ? "videocam" : "call"}
            busy={isStarting}
            disabled={!canCall}
            onPress={() => void handleSubmit(call)()}
            className="grow"
          />
        </View>
      </>
    );

  return (
    <Screen
      title="Talk to a vet"
      subtitle={pets.length === 1 ? `About ${pet.name}` : undefined}
      action={<HistoryButton />}
      footer={footer}
    >
      <EmergencyAdvice offerToSave={isStuck} />
      {isStuck && <PracticeButton />}
      <PetField pets={pets} petId={pet.id} onChange={(id) => setValue("petId", id)} />
      <FormTextField
        control={control}
        name="reason"
        label="What is worrying you?"
        placeholder="Hasn't eaten since yesterday…"
        multiline
        numberOfLines={3}
      />
      <FormSegmentedControl control={control} name="mode" label="Kind of call" hideLabel options={MODES} />
      <View className="flex-row gap-2">
        <Icon name="lock-closed-outline" size={18} />
        <Text variant="caption" className="flex-1">
          Vets on duty see {pet.name}'s name, species, age and your reason. The one who answers also sees conditions,
          care plan, weight, medications and the last {VET_LOG_DAYS} days of logs, only during the call.
        </Text>
      </View>
      <StartProblemDialog problem={problem} onVoice={callByVoice} onDismiss={cancel} />
    </Screen>
  );
}
