import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { fitWithin, type ScaleImage } from "./types";

export const scaleImage: ScaleImage = async (uri, longestSidePx) => {
  const context = ImageManipulator.manipulate(uri);
  // Loading turns the picture upright, so only now is it known which side is the longer.
  const original = await context.renderAsync();
  const scaled = await context.resize(fitWithin(original, longestSidePx)).renderAsync();
  return {
    width: scaled.width,
    height: scaled.height,
    async toJpeg(compress) {
      const file = new File((await scaled.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
      return file.base64().finally(() => file.delete());
    },
    release() {
      for (const held of [scaled, original, context]) held.release();
      new File(uri).delete();
    },
  };
};
