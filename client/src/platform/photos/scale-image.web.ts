import { fromByteArray } from "base64-js";
import { fitWithin, type ScaleImage } from "./types";

/** expo-image-manipulator scales pixel by pixel in JavaScript here, which would freeze a call's screen. */
export const scaleImage: ScaleImage = async (uri, longestSidePx) => {
  const original = new Image();
  original.src = uri;
  await original.decode();
  const { width, height } = fitWithin(original, longestSidePx);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext("2d")!;
  // JPEG has no transparency, and black would hide the text of a screenshot.
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(original, 0, 0, width, height);
  return {
    width,
    height,
    async toJpeg(quality) {
      const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality });
      return fromByteArray(new Uint8Array(await jpeg.arrayBuffer()));
    },
    release: () => URL.revokeObjectURL(uri),
  };
};
