import type { QueueEntry } from "@senior-pet-care/core";
import { router } from "expo-router";
import { startTransition, useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useUser } from "@/account";
import { useCall, useLobby, useLobbyView, useSession } from "@/calls/hooks";
import { hasOpenCall } from "@/calls/shown-call";
import { useCallStart } from "@/calls/use-call-start";
import { OFFLINE } from "@/calls/wording";
import { duty } from "@/platform/calls/duty";
import { useOnline } from "@/platform/network";
import { Banner, Card, EmptyState, LoadingState, Screen, Screenful, SwitchRow, Text } from "@/ui";
import { StartProblemBanner, StartProblemDialog } from "../shared/start-problem";
import { WIDE_PX } from "../shared/wide";
import { FirstShiftOffer } from "@/screens/account/phone-check/first-shift-offer";
import { PastCalls } from "./past-calls";
import { RequestCard } from "./request-card";
import { UnwrittenNotes } from "./unwritten-notes";

const REACH_HINTS: Record<typeof duty.reach, string> = {
  always: "Owners can call you, also with the screen off.",
  "in-front": "Keep this app open on the screen. If you leave it or lock the phone, owners cannot call you.",
  "tab-open": "Owners can call you. Keep this open.",
};

function Availability({ available, isReachable }: { available: boolean; isReachable: boolean }): ReactElement {
  const lobby = useLobby();
  const isBusy = useCall(hasOpenCall);
  const { start, cancel, problem } = useCallStart();
  // Permissions are settled now, so that no prompt stands between Accept and a waiting owner.
  function change(on: boolean): void {
    if (on) return void start("mentioned", () => lobby?.setAvailable(true));
    cancel();
    lobby?.setAvailable(false);
  }
  const hint = isBusy ? "You are in a call. Owners see you as busy." : REACH_HINTS[duty.reach];
  return (
    <>
      <Card>
        <SwitchRow
          label="Available"
          hint={available && isReachable ? hint : "Owners cannot call you."}
          value={available}
          onChange={change}
        />
      </Card>
      <StartProblemBanner problem={problem} onDismiss={cancel} />
    </>
  );
}

function Requests({ isReachable }: { isReachable: boolean }): ReactElement {
  const session = useSession();
  const queue = useLobbyView((view) => view.queue);
  const isBusy = useCall(hasOpenCall);
  const { start, cancel, isStarting, problem } = useCallStart();
  const [chosenId, setChosenId] = useState<string | null>(null);

  async function accept(entry: QueueEntry): Promise<void> {
    // Drawn a moment later, so that the request leaves first.
    startTransition(() => setChosenId(entry.id));
    // Call opens as soon as the request is won. The camera may take much longer than the server.
    const stop = session?.store.subscribe(({ call }, before) => {
      if (call.phase === "live" && before.call.phase === "starting") router.navigate("/call");
    });
    await start(entry.mode === "video" ? "wanted" : "none", () => session?.accept(entry));
    stop?.();
  }

  return (
    <>
      {queue.length === 0 ? (
        isReachable && (
          <EmptyState
            icon="checkmark-done"
            title="Nobody is waiting"
            message="A new request will ring and show here."
          />
        )
      ) : (
        <>
          <Text variant="eyebrow" heading={2}>
            {queue.length} waiting
          </Text>
          <View role="list" className="gap-3">
            <Screenful count={4}>
              {queue.map((entry) => (
                <RequestCard
                  key={entry.id}
                  entry={entry}
                  isAccepting={isStarting && entry.id === chosenId}
                  disabled={!isReachable || isBusy || isStarting}
                  onAccept={() => void accept(entry)}
                />
              ))}
            </Screenful>
          </View>
        </>
      )}
      <StartProblemDialog problem={problem} onDismiss={cancel} />
    </>
  );
}

export function VetQueueScreen(): ReactElement {
  const lobby = useLobby();
  const user = useUser();
  const isOnline = useOnline();
  const isReachable = useLobbyView(({ connected }) => connected) && isOnline;
  const presence = useLobbyView((view) => view.presence);
  const isWide = useWindowDimensions().width >= WIDE_PX;
  const column = isWide ? "flex-1 gap-4" : "gap-4";
  return (
    <Screen title="Queue" subtitle={user?.displayName} wide={isWide}>
      {!isReachable && (presence || !isOnline) && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={isOnline ? "Reconnecting…" : OFFLINE}
          message="New requests cannot reach you until the connection is back."
        />
      )}
      {!presence && isOnline && <LoadingState label="Connecting…" />}
      {presence?.verified === false && (
        <EmptyState
          icon="shield-outline"
          title="Your licence is not verified"
          message="You can take calls once the service has checked it. Contact the people who set up your account."
        />
      )}
      {presence?.lapsed && (
        <Banner
          tone="warning"
          title="Owners could not reach you for a while"
          message="This device went quiet, so you were not counted as online. You are back now."
          action={{ label: "OK", onPress: () => lobby?.dismissLapse() }}
        />
      )}
      {presence?.verified && (
        <View className={isWide ? "flex-row gap-8" : "gap-8"}>
          <View className={column}>
            <Availability available={presence.available} isReachable={isReachable} />
            {presence.available && <Requests isReachable={isReachable} />}
            <UnwrittenNotes />
            {!presence.available && (
              <>
                <FirstShiftOffer />
                <EmptyState
                  icon="moon-outline"
                  title="You are off duty"
                  message="Turn on Available to see and take requests."
                />
              </>
            )}
          </View>
          <View className={column}>
            <PastCalls />
          </View>
        </View>
      )}
    </Screen>
  );
}
