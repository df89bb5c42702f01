/** A picture that fills its parent. It never plays sound. */
export interface VideoViewProps {
  stream: MediaStream;
  side: "local" | "remote";
  mirrored?: boolean;
  fit?: "cover" | "contain";
}
