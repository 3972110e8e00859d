import { attachmentLimits, attachmentTypes, extensionOf } from "@placecard/domain";
import { format } from "date-fns/format";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

export const sources = ["camera", "gallery", "files"] as const;
export type Source = (typeof sources)[number];

export type PickedFile = { name: string; uri: string };

const QUALITY = 0.85;

function photosOf({ assets }: ImagePickerResult, named: boolean): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => {
    const name =
      (named && fileName) ||
      `photo-${format(new Date(), "yyyyMMdd-HHmmss")}.${extensionOf(fileName ?? "") || "jpg"}`;
    // A phone can hand over a JPEG under the name of the HEIC that it was made from.
    return { uri, name: uri.startsWith("file:") ? renamed(name, extensionOf(uri)) : name };
  });
}

function renamed(name: string, extension: string): string {
  return `${name.replace(/\.[^.]*$/, "")}.${extension}`;
}

async function takePhoto(): Promise<PickedFile[] | "denied"> {
  if (!(await requestCameraPermissionsAsync()).granted) return "denied";
  return launchCameraAsync({ quality: QUALITY }).then(
    (result) => photosOf(result, false),
    (error: { code?: string }) => {
      // Up to Android 9 the camera then asks for storage too.
      if (error.code === "ERR_USER_REJECTED_PERMISSIONS") return "denied";
      throw error;
    },
  );
}

/** The gallery is the system's own picker, which needs no permission. */
export async function pickFiles(source: Source, most: number): Promise<PickedFile[] | "denied"> {
  switch (source) {
    case "camera":
      return takePhoto();
    case "gallery":
      return photosOf(
        await launchImageLibraryAsync({
          quality: QUALITY,
          allowsMultipleSelection: true,
          selectionLimit: most,
        }),
        true,
      );
    case "files":
      // Any type: systems disagree on a CSV's, and a wrong file is refused in words afterwards.
      return (await getDocumentAsync({ multiple: true, base64: false })).assets ?? [];
  }
}

/** Android may close the app while its camera is open. The photo is then waiting here. */
export async function photosTakenMeanwhile(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? photosOf(result, false) : [];
}

/** A photo as a JPEG no larger than is useful. Anything else, and what the device cannot decode, stays as it is. */
export async function scaledDown(file: PickedFile, bytes: number): Promise<PickedFile> {
  const type = attachmentTypes.get(extensionOf(file.name));
  if (!type?.startsWith("image/")) return file;
  // A decoded photo takes tens of megabytes that the garbage collector does not know of.
  const held: { release(): void }[] = [];
  const holding = <T extends (typeof held)[number]>(object: T): T => (held.push(object), object);
  try {
    const context = holding(ImageManipulator.manipulate(file.uri));
    const { width, height } = holding(await context.renderAsync());
    const side = attachmentLimits.photoSide;
    const oversized = Math.max(width, height) > side;
    if (!oversized && bytes <= attachmentLimits.bytes && type !== "image/heic") return file;
    const image = holding(
      await (
        oversized ? context.resize(width > height ? { width: side } : { height: side }) : context
      ).renderAsync(),
    );
    return {
      name: renamed(file.name, "jpg"),
      uri: (await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri,
    };
  } catch {
    return file;
  } finally {
    held.forEach((object) => object.release());
  }
}
