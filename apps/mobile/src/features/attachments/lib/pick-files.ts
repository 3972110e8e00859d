import { extensionOf } from "@placecard/domain";
import { format } from "date-fns/format";
import { getDocumentAsync } from "expo-document-picker";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { QUALITY, renamed } from "./scaled-down";

export const sources = ["camera", "gallery", "files"] as const;
export type Source = (typeof sources)[number];

export type PickedFile = { name: string; uri: string };

function photosOf({ assets }: ImagePickerResult, named: boolean): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => {
    const name =
      (named && fileName) ||
      `photo-${format(new Date(), "yyyyMMdd-HHmmss")}.${extensionOf(fileName ?? "") || "jpg"}`;
    // A phone can hand over a JPEG under the name of the HEIC that it was made from.
    return { uri, name: uri.startsWith("file:") ? renamed(name, extensionOf(uri)) : name };
  });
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
