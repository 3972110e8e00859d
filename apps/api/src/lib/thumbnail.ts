import { palettes } from "@placecard/brand";
import sharp from "sharp";

const SIDE = 400;

// Each picture is read once, so a cache would only hold memory and open files.
sharp.cache(false);

/** A small, upright JPEG of a picture, or null when it cannot be decoded, as HEIC cannot. */
export function thumbnailOf(picture: string | Buffer): Promise<Buffer | null> {
  return sharp(picture, { autoOrient: true, failOn: "error", limitInputPixels: 120_000_000 })
    .resize(SIDE, SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: palettes.light.card })
    .jpeg({ quality: 78 })
    .toBuffer()
    .catch(() => null);
}
