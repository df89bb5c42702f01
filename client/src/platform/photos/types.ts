/** An upright JPEG with no metadata. */
export interface Photo {
  base64: string;
  width: number;
  height: number;
}

export interface PhotoLimits {
  /** A smaller picture is not enlarged. */
  longestSidePx: number;
  /** Quality is lowered until the photo fits. One that is too detailed to fit comes out larger. */
  targetBytes: number;
}

/** A picture that has been turned upright and scaled down, and can be encoded several times. */
export interface ScaledImage {
  width: number;
  height: number;
  /** `quality` is from 0 to 1. Gives base64. */
  toJpeg(quality: number): Promise<string>;
  /** Also removes the picker's copy of the original, which may hold a location. */
  release(): void;
}

export type ScaleImage = (uri: string, longestSidePx: number) => Promise<ScaledImage>;

export function fitWithin(
  { width, height }: { width: number; height: number },
  longestSidePx: number,
): { width: number; height: number } {
  const scale = Math.min(1, longestSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
