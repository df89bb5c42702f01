import type { ReactElement } from "react";
import type { StartProblem } from "@/calls/use-call-start";
import { openSystemSettings } from "@/platform/system-settings";
import { Banner, Button, Dialog, Text } from "@/ui";

const PURPOSES = {
  microphone: "A call needs the microphone, so that you can be heard.",
  camera: "Without the camera you can be heard, but not seen.",
};

function describe(problem: StartProblem): { title: string; message?: string } {
  if ("message" in problem) return { title: problem.message };
  const { device, access } = problem;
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

interface StartProblemProps {
  problem: StartProblem | null;
  /** Offered when only the camera is missing. */
  onVoice?: () => void;
  onDismiss?: () => void;
}

function Remedies({ problem, onVoice, onDismiss }: StartProblemProps): ReactElement {
  const fault = problem && "device" in problem ? problem : null;
  return (
    <>
      {fault?.device === "camera" && onVoice && <Button label="Call by voice instead" icon="call" onPress={onVoice} />}
      {fault?.access === "denied" && openSystemSettings && (
        <Button label="Open Settings" variant="outline" onPress={openSystemSettings} />
      )}
      {onDismiss && <Button label="OK" variant="outline" onPress={onDismiss} />}
    </>
  );
}

export function StartProblemBanner(props: StartProblemProps): ReactElement | null {
  if (!props.problem) return null;
  return (
    <Banner tone="danger" {...describe(props.problem)}>
      <Remedies {...props} />
    </Banner>
  );
}

/** For a screen on which a banner could be scrolled out of sight. */
export function StartProblemDialog(props: StartProblemProps & { onDismiss: () => void }): ReactElement | null {
  if (!props.problem) return null;
  const { title, message } = describe(props.problem);
  return (
    <Dialog visible title={title} onClose={props.onDismiss}>
      {Boolean(message) && <Text tone="secondary">{message}</Text>}
      <Remedies {...props} />
    </Dialog>
  );
}
