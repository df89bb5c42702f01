import type { ReactElement } from "react";
import { useCall } from "@/calls/hooks";
import { VideoView } from "@/platform/calls/video-view";

/** Fills its parent while the camera runs. The front camera is shown as a mirror, as people expect. */
export function OwnPicture(): ReactElement | null {
  const capture = useCall((view) => view.capture);
  if (!capture?.cameraLive) return null;
  return <VideoView side="local" stream={capture.stream} mirrored={capture.facing === "front"} />;
}
