import { Refusal } from "@senior-pet-care/core";
import { Mutex } from "async-mutex";
import sharp from "sharp";
import { createTurns } from "../records/turns";
import { MAX_PHOTO_PIXELS, STORED_PHOTO_SIDE_PX } from "./limits";

// No decoder but these three ever sees a user's bytes.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"] });
sharp.cache(false);

// Decoding can take over 100 MB, so a process does one at a time. Each sender has one place in that line.
const turns = new Mutex();
const inSendersTurn = createTurns();

function notAPhoto(): never {
  throw new Refusal("invalid", "Send a whole JPEG, PNG or WebP picture.", "photo");
}

/** Draws the picture afresh, upright, as a JPEG. Nothing but its pixels survives: no location, camera or date. */
export async function cleanPhoto(
  upload: unknown,
  senderId: string,
): Promise<{ jpeg: Buffer; width: number; height: number }> {
  if (!Buffer.isBuffer(upload) || upload.length === 0) notAPhoto();
  const image = sharp(upload, { limitInputPixels: false, failOn: "error" });
  const { width, height } = await image.metadata().catch(notAPhoto);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal("too-large", `Send a picture of at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`, "photo");
  }
  const { data, info } = await inSendersTurn(senderId, () =>
    turns.runExclusive(() =>
      image
        .autoOrient()
        .resize(STORED_PHOTO_SIDE_PX, STORED_PHOTO_SIDE_PX, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .jpeg({ quality: 70, mozjpeg: true, optimiseScans: false })
        .toBuffer({ resolveWithObject: true })
        .catch(notAPhoto),
    ),
  );
  return { jpeg: data, width: info.width, height: info.height };
}
