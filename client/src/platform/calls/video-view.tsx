import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RTCView } from "react-native-webrtc";
import { asPhoneStream } from "./media";
import type { VideoViewProps } from "./video-view-props";

export function VideoView({ stream, side, mirrored = false, fit = "cover" }: VideoViewProps): ReactElement {
  return (
    <RTCView
      // The view looks its track up once, so a track that joins the stream later needs a new view.
      key={stream.getVideoTracks()[0]?.id}
      testID={`${side}-video`}
      streamURL={asPhoneStream(stream).toURL()}
      mirror={mirrored}
      objectFit={fit}
      zOrder={side === "local" ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
