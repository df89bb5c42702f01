import type { Consultation } from "@senior-pet-care/core";
import { useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { useUser } from "@/account";
import type { CallRequest, CallSession } from "@/calls/call-types";
import { useCall, useIsPractice, useLobbyView, useSession } from "@/calls/hooks";
import { shownCall } from "@/calls/shown-call";
import { useCallStart } from "@/calls/use-call-start";
import { OFFLINE } from "@/calls/wording";
import { isInFront, onVisibilityChange } from "@/platform/foreground";
import { useOnline } from "@/platform/network";
import { EmptyState, goBack, LoadingState, Screen } from "@/ui";
import { setPageTitle } from "@/ui/page";
import { VetOutcome } from "../note/vet-outcome";
import { JoinableView } from "./joinable-view";
import { LiveView } from "./live-view";
import { OwnerOutcome } from "./outcome-view";
import { WaitingView } from "./waiting-view";

/** Tells the session whether the user is looking. An outcome that was shown is done with once the screen is left. */
function useAttendance(session: CallSession | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!session) return;
      setPageTitle("Call");
      session.setWatching(isInFront());
      const stop = onVisibilityChange(session.setWatching);
      return () => {
        stop();
        session.setWatching(false);
        session.dismiss();
      };
    }, [session]),
  );
}

function NoCall({ isStarting }: { isStarting: boolean }): ReactElement {
  const isOnline = useOnline();
  const isKnown = useLobbyView(({ connected }) => connected);
  return (
    <Screen title="Consultation" back="/">
      {isOnline && (isStarting || !isKnown) ? (
        <LoadingState label={isStarting ? "Starting the call…" : "Looking for your call…"} />
      ) : (
        <EmptyState
          icon={isOnline ? "call-outline" : "cloud-offline-outline"}
          title={isOnline ? "No call in progress" : OFFLINE}
          message={isOnline ? undefined : "If your call is still going, it will show here once you are back online."}
          action={{ label: "Go back", onPress: () => goBack() }}
        />
      )}
    </Screen>
  );
}

export function CallScreen(): ReactElement | null {
  const session = useSession();
  const call = useCall((view) => view.call);
  const userRole = useUser()?.role ?? "owner";
  const role = useIsPractice() ? "owner" : userRole;
  const isFocused = useIsFocused();
  const starter = useCallStart();
  // Asking again leaves the `over` phase at once; its screen stays until the new request is in, or has failed.
  const [retried, setRetried] = useState<Consultation | null>(null);
  useAttendance(session);

  function join(): void {
    if (call.phase === "joinable")
      void starter.start(call.consultation.mode === "video" ? "wanted" : "none", () => session?.join());
  }

  // The bar's Rejoin is one tap: it opens this screen, which joins at once and can explain a refusal.
  const wantsToJoin = useStore(shownCall, (state) => state.wantsToJoin) && isFocused;
  const joinFromBar = useEffectEvent(join);
  useEffect(() => {
    if (!wantsToJoin) return;
    joinFromBar();
    shownCall.setState({ wantsToJoin: false });
  }, [wantsToJoin]);

  async function askAgain(outcome: Consultation, request: CallRequest): Promise<void> {
    setRetried(outcome);
    const camera = request.mode === "video" ? "required" : "none";
    if (await starter.start(camera, () => session?.request(request))) setRetried(null);
  }

  if (!session) return null;
  if (call.phase === "waiting") return <WaitingView session={session} consultation={call.consultation} />;
  if (call.phase === "live") return <LiveView session={session} consultation={call.consultation} role={role} />;
  if (call.phase === "joinable") {
    return <JoinableView session={session} {...call} role={role} starter={starter} onJoin={join} />;
  }
  const outcome = call.phase === "over" ? call.consultation : retried;
  if (!outcome) return isFocused ? <NoCall isStarting={call.phase === "starting"} /> : null;
  if (role === "vet") return <VetOutcome consultation={outcome} />;
  return (
    <OwnerOutcome consultation={outcome} starter={starter} onAskAgain={(request) => void askAgain(outcome, request)} />
  );
}
