import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { ensureAccess, forgetAccess } from "@/calls/access";
import type { CallSession } from "@/calls/call-types";
import { useCall } from "@/calls/hooks";
import type { DeviceProblem } from "@/calls/use-call-start";
import { StartProblemDialog } from "../shared/start-problem";
import { CallButton } from "./call-button";
import { SpeakerButton } from "./speaker-button";

async function tryCamera(change: () => Promise<void>): Promise<DeviceProblem | null> {
  try {
    await change();
    return null;
  } catch {
    // The failure does not say why in the same way on every platform; asking again does.
    forgetAccess();
    const { camera } = await ensureAccess(true);
    return { device: "camera", access: camera && camera !== "granted" ? camera : "unavailable" };
  }
}

interface CallControlsProps {
  session: CallSession;
  compact?: boolean;
  /** Follows the common buttons. */
  children?: ReactNode;
}

export function CallControls({ session, compact = false, children }: CallControlsProps): ReactElement {
  const { muted, cameraOn } = useCall((view) => view.choices);
  const [problem, setProblem] = useState<DeviceProblem | null>(null);
  return (
    <View
      role="toolbar"
      aria-label="Call controls"
      className="w-full max-w-dialog flex-row flex-wrap justify-evenly gap-x-0.5 gap-y-2 self-center"
    >
      <CallButton
        icon={muted ? "mic-off" : "mic"}
        label={muted ? "Unmute" : "Mute"}
        look={muted ? "engaged" : "plain"}
        compact={compact}
        onPress={() => session.setMuted(!muted)}
      />
      <CallButton
        icon={cameraOn ? "videocam" : "videocam-off"}
        label="Camera"
        accessibilityLabel={`Turn camera ${cameraOn ? "off" : "on"}`}
        look={cameraOn ? "plain" : "engaged"}
        compact={compact}
        onPress={() => void tryCamera(() => session.setCameraOn(!cameraOn)).then(setProblem)}
      />
      <CallButton
        icon="camera-reverse"
        label="Flip"
        accessibilityLabel="Flip camera"
        disabled={!cameraOn}
        compact={compact}
        onPress={() => void tryCamera(() => session.flipCamera()).then(setProblem)}
      />
      <SpeakerButton compact={compact} />
      {children}
      <StartProblemDialog problem={problem} onDismiss={() => setProblem(null)} />
    </View>
  );
}
