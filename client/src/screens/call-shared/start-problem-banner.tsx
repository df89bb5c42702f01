import type { ReactElement } from "react";
import type { DeviceProblem, StartProblem } from "@/calls/use-call-start";
import { openSystemSettings } from "@/platform/system-settings";
import { Banner, Button } from "@/ui";

const PURPOSES = {
  microphone: "A call needs the microphone, so that you can be heard.",
  camera: "Without the camera you can be heard, but not seen.",
};

function describe({ device, access }: DeviceProblem): { title: string; message: string } {
  const name = device === "camera" ? "Camera" : "Microphone";
  const remedies = {
    denied: openSystemSettings
      ? "Allow it in Settings, then try again."
      : "Allow it in this site's settings, behind the icon beside the address, then try again.",
    unavailable: "Check that one is connected and that no other app is using it, then try again.",
    insecure: "A browser offers it only on an https:// address, or on localhost.",
  };
  return {
    title: access === "denied" ? `${name} access is off` : `${name} not available`,
    message: `${PURPOSES[device]} ${remedies[access]}`,
  };
}

interface StartProblemBannerProps {
  problem: StartProblem | null;
  /** Offered when only the camera is missing. */
  onVoice?: () => void;
  onDismiss?: () => void;
}

export function StartProblemBanner({ problem, onVoice, onDismiss }: StartProblemBannerProps): ReactElement | null {
  if (!problem) return null;
  const dismiss = onDismiss && <Button label="OK" variant="outline" onPress={onDismiss} />;
  if ("message" in problem) {
    return (
      <Banner tone="danger" title={problem.message}>
        {dismiss}
      </Banner>
    );
  }
  return (
    <Banner tone="danger" icon={problem.device === "camera" ? "videocam-off" : "mic-off"} {...describe(problem)}>
      {problem.device === "camera" && onVoice && <Button label="Call by voice instead" icon="call" onPress={onVoice} />}
      {problem.access === "denied" && openSystemSettings && (
        <Button label="Open Settings" variant="outline" onPress={openSystemSettings} />
      )}
      {dismiss}
    </Banner>
  );
}
