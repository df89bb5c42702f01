import type { Role, Stall } from "@senior-pet-care/core";
import { router, usePathname, type Href } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useUser } from "@/account";
import type { CallState } from "@/calls/call-types";
import { useCall, useIsPractice, useLobbyView, useSession } from "@/calls/hooks";
import { useThread } from "@/calls/messages/hooks";
import { unreadMessages } from "@/calls/messages/thread";
import { markNotesRead } from "@/calls/notes/follow-notes";
import { historyHref, unreadNotesPreference } from "@/calls/notes/history";
import { STALL_TITLES, useStall } from "@/calls/queue-stall";
import { shownCall } from "@/calls/shown-call";
import { describeWaiting, otherName, outcomeTitle, wasCutShort } from "@/calls/wording";
import { currentStore, usePreference } from "@/store";
import { formatTimer, Icon, IconButton, oncePerTap, Text, useAnnouncement, type IconName } from "@/ui";
import { ClockText } from "../shared/clock-text";
import { invitationTo } from "./joining";

const FILLS = { success: "bg-success", warning: "bg-warning", teal: "bg-teal" };

interface Bar {
  fill: keyof typeof FILLS;
  icon: IconName;
  text: string;
  action: string;
  href: Href;
  joins?: boolean;
  /** Shows a timer that runs from this instant. */
  since?: string | null;
  onDismiss?: () => void;
}

function callBar(call: CallState, role: Role, isLost: boolean, stall: Stall | null, onDismiss: () => void): Bar | null {
  const back = { icon: "call", action: "Return to call", href: "/call" } as const;
  switch (call.phase) {
    case "waiting":
      if (stall) return { ...back, fill: "warning", text: STALL_TITLES[stall] };
      return { ...back, fill: "teal", text: "Waiting for a vet" };
    case "live":
      if (isLost) return { ...back, fill: "warning", text: "Reconnecting…" };
      return { ...back, fill: "success", text: otherName(call.consultation, role), since: call.consultation.startedAt };
    case "joinable": {
      const { title, action } = invitationTo(call.consultation, call.why, role);
      return { ...back, fill: "warning", text: title, action, joins: true };
    }
    case "over": {
      const fill = wasCutShort(call.consultation) ? "warning" : "teal";
      return { ...back, fill, text: outcomeTitle(call.consultation), action: "Open", onDismiss };
    }
    default:
      return null;
  }
}

function useBar(): Bar | null {
  const path = usePathname();
  const session = useSession();
  const userRole = useUser()?.role;
  const role = useIsPractice() ? "owner" : userRole;
  const call = useCall((view) => view.call);
  const isLost = useCall(({ link }) => "lostAtMs" in link.health);
  const waiting = useLobbyView(({ queue }) => describeWaiting(queue));
  const stall = useStall();
  const thread = useThread(call.phase === "live" ? call.consultation.id : undefined);
  const [[note]] = usePreference(unreadNotesPreference);
  if (!session || !role || path === "/call") return null;

  const ofCall = callBar(call, role, isLost, stall, session.dismiss);
  if (ofCall && unreadMessages(thread, role).length > 0) return { ...ofCall, icon: "chatbubble", text: "New message" };
  if (ofCall && call.phase !== "over") return ofCall;
  if (waiting && path !== "/queue") {
    return { fill: "teal", icon: "people", text: waiting, action: "View", href: "/queue" };
  }
  if (!note) return ofCall;
  const onDismiss = (): void => void markNotesRead(currentStore(), [note.id]);
  const text = note.isCorrection ? `${note.vetName} corrected a note` : `New note from ${note.vetName}`;
  return { fill: "teal", icon: "document-text", text, action: "Read", href: historyHref(note), onDismiss };
}

/** Above every screen but Call: the way back to a call, or else to a waiting request or a new note. */
export function CallBar(): ReactElement | null {
  const bar = useBar();
  const { top } = useSafeAreaInsets();
  const wantsCallScreen = useStore(shownCall, (state) => state.wantsCallScreen);
  useAnnouncement(bar?.text);
  useEffect(() => {
    if (!wantsCallScreen) return;
    shownCall.setState({ wantsCallScreen: false });
    router.navigate("/call");
  }, [wantsCallScreen]);
  if (!bar) return null;

  const { fill, icon, text, action, href, joins = false, since, onDismiss } = bar;
  // The status bar's light text needs the dark page behind it, so the colour starts below.
  return (
    <View role="region" aria-label="Consultation" aria-live="polite" style={{ paddingTop: top }}>
      <View className={FILLS[fill]}>
        <View className="w-full max-w-column flex-row items-center self-center">
          <Pressable
            role="button"
            onPress={oncePerTap(() => {
              shownCall.setState({ wantsToJoin: joins });
              router.navigate(href);
            })}
            className={`min-h-[52px] flex-1 flex-row-reverse items-center gap-[8px] py-[6px] pl-[20px] web:focus-visible:-outline-offset-4 active:opacity-60 ${onDismiss ? "" : "pr-[20px]"}`}
          >
            {/* Reversed, so that a screen reader says the action first. */}
            <View className="max-w-[45%] rounded-2xl bg-page px-[12px] py-[6px]">
              <Text variant="caption" tone="main" className="text-center font-semibold">
                {action}
              </Text>
            </View>
            <View aria-live="off" className="flex-1 flex-row flex-wrap items-center gap-x-2">
              <Text variant="label" tone="page" numberOfLines={3} className="shrink">
                {text}
              </Text>
              {since && <ClockText aria-hidden tone="page" say={(nowMs) => formatTimer(nowMs - Date.parse(since))} />}
            </View>
            <Icon name={icon} tone="page" />
          </Pressable>
          {onDismiss && <IconButton icon="close" label="Dismiss" tone="page" onPress={onDismiss} />}
        </View>
      </View>
    </View>
  );
}
