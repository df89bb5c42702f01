import { zodResolver } from "@hookform/resolvers/zod";
import { consultRequestBody, type CallMode, type Pet, type UrgentSign } from "@senior-pet-care/core";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";
import type { CallRequest } from "@/calls/call-types";
import { useCall, useLobby, useLobbyView, useSession } from "@/calls/hooks";
import { sendWithNextRequest } from "@/calls/messages/follow-messages";
import { hasOpenCall } from "@/calls/shown-call";
import { useCallStart } from "@/calls/use-call-start";
import { useServerDown } from "@/calls/use-server-down";
import { useOnline } from "@/platform/network";
import type { Photo } from "@/platform/photos";
import { Button, FormSegmentedControl, FormTextField, Screen, SwitchRow, Text } from "@/ui";
import { EMERGENCY, ClinicAdvice } from "../shared/clinic-advice";
import { PracticeButton } from "../shared/practice-button";
import { StartProblemDialog } from "../shared/start-problem";
import { PetField } from "@/screens/pets/shared/pet-field";
import { HistoryButton } from "./history-button";
import { RequestPhotos } from "./request-photos";
import { UrgentSigns } from "./urgent-signs";
import { VetsOnline } from "./vets-online";
import { WhatVetsSee } from "./what-vets-see";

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
  const isServerDown = useServerDown();
  const isInCall = useCall(hasOpenCall);
  const { start, cancel, isStarting, problem } = useCallStart();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { petId: suggested.id, mode: "video" as CallMode, reason: "" },
  });
  const [petId, mode] = useWatch({ control, name: ["petId", "mode"] });
  const [urgentSigns, setUrgentSigns] = useState<UrgentSign[]>([]);
  const [needsText, setNeedsText] = useState(false);
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [callCount, setCallCount] = useState(0);
  const pet = pets.find(({ id }) => id === petId) ?? suggested;

  useFocusEffect(useCallback(() => lobby?.watchVets(), [lobby]));
  useEffect(() => setValue("petId", suggested.id), [setValue, suggested.id]);

  async function call(values: CallRequest): Promise<void> {
    Keyboard.dismiss();
    const request = { ...values, petId: pet.id, urgentSigns, needsText };
    sendWithNextRequest(photos.map((photo) => ({ photo })));
    if (!(await start(request.mode === "video" ? "required" : "none", () => session?.request(request)))) return;
    router.navigate("/call");
    setValue("reason", "");
    setUrgentSigns([]);
    setPhotos([]);
    setCallCount(callCount + 1);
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
  const isUrgent = urgentSigns.length > 0;
  const isStuck = !isOnline || isServerDown || vets?.online === 0;
  const footer =
    isInCall && !isStarting ? (
      <Button label="Open your consultation" icon="call" onPress={() => router.navigate("/call")} />
    ) : (
      <>
        <VetsOnline isOnline={isOnline} isServerDown={isServerDown} vets={vets} />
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
      // The next request starts at the top again, with the urgent signs.
      key={callCount}
      title="Talk to a vet"
      subtitle={`About ${pet.name}`}
      action={<HistoryButton />}
      footer={footer}
    >
      {isStuck || isUrgent ? (
        <ClinicAdvice petId={pet.id} isUrgent={isUrgent} offerToSave={!isUrgent} />
      ) : (
        <Text variant="label" tone="warning">
          {EMERGENCY}
        </Text>
      )}
      {isStuck && <PracticeButton />}
      <PetField pets={pets} petId={pet.id} onChange={(id) => setValue("petId", id)} />
      <UrgentSigns petName={pet.name} value={urgentSigns} onChange={setUrgentSigns} />
      <FormTextField
        control={control}
        name="reason"
        label="What is worrying you?"
        placeholder="Hasn't eaten since yesterday…"
        multiline
        numberOfLines={2}
      />
      <FormSegmentedControl control={control} name="mode" label="Kind of call" hideLabel options={MODES} />
      <SwitchRow
        label="I need text"
        hint="The vet is asked to type, as well as talk."
        value={needsText}
        onChange={setNeedsText}
      />
      <RequestPhotos photos={photos} setPhotos={setPhotos} />
      <WhatVetsSee petName={pet.name} />
      <StartProblemDialog problem={problem} onVoice={callByVoice} onDismiss={cancel} />
    </Screen>
  );
}
