import { useLayoutEffect, useRef, type ReactElement } from "react";
import type { VideoViewProps } from "./video-view-props";

export function VideoView({ stream, side, mirrored = false, fit = "cover" }: VideoViewProps): ReactElement {
  const element = useRef<HTMLVideoElement>(null);
  useLayoutEffect(() => {
    if (element.current) element.current.srcObject = stream;
  }, [stream]);
  return (
    <video
      ref={element}
      data-testid={`${side}-video`}
      aria-hidden
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: fit, scale: mirrored ? "-1 1" : "1" }}
    />
  );
}
