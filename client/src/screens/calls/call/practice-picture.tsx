import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, type ReactElement } from "react";
import { onForeground } from "@/platform/foreground";
import clip from "../../../../assets/practice-call.mp4";

export function PracticePicture(): ReactElement {
  const player = useVideoPlayer(clip, (created) => {
    created.loop = true;
    created.muted = true;
    created.audioMixingMode = "mixWithOthers";
  });
  // On the web a player has nothing to play until its view is mounted. A phone pauses it in the background.
  useEffect(() => {
    player.play();
    return onForeground(() => player.play());
  }, [player]);
  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      contentFit="cover"
      surfaceType="textureView"
      style={{ position: "absolute", width: "100%", height: "100%" }}
    />
  );
}
