import { attachmentLimits, attachmentTypes, extensionOf } from "@placecard/domain";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { PickedFile } from "./pick-files";

export const QUALITY = 0.85;

export function renamed(name: string, extension: string): string {
  return `${name.replace(/\.[^.]*$/, "")}.${extension}`;
}

/** The longer side at which a PNG is sure to fit: it takes up to four bytes a pixel, and a little more. */
function pngSide(width: number, height: number): number {
  const scale = Math.sqrt(attachmentLimits.bytes / (4.1 * width * height));
  return Math.min(attachmentLimits.photoSide, Math.floor(Math.max(width, height) * scale));
}

/** A picture no larger than is useful. Anything else, and what the device cannot decode, stays as it is. */
export async function scaledDown(file: PickedFile, bytes: number): Promise<PickedFile> {
  const type = attachmentTypes.get(extensionOf(file.name));
  if (!type?.startsWith("image/")) return file;
  const fits = bytes <= attachmentLimits.bytes;
  // A PNG is often a plan or a logo on a clear ground, which a JPEG would turn black.
  const png = type === "image/png";
  if (fits && png) return file;
  // A decoded photo takes tens of megabytes that the garbage collector does not know of.
  const held: { release(): void }[] = [];
  const holding = <T extends (typeof held)[number]>(object: T): T => (held.push(object), object);
  try {
    const context = holding(ImageManipulator.manipulate(file.uri));
    const { width, height } = holding(await context.renderAsync());
    const side = png ? pngSide(width, height) : attachmentLimits.photoSide;
    const oversized = Math.max(width, height) > side;
    if (!oversized && fits && type !== "image/heic") return file;
    const image = holding(
      await (
        oversized ? context.resize(width > height ? { width: side } : { height: side }) : context
      ).renderAsync(),
    );
    const format = png ? SaveFormat.PNG : SaveFormat.JPEG;
    return {
      name: png ? file.name : renamed(file.name, "jpg"),
      uri: (await image.saveAsync({ format, compress: QUALITY })).uri,
    };
  } catch {
    return file;
  } finally {
    held.forEach((object) => object.release());
  }
}
