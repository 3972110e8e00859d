import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { Cabinet } from "./device";

/** Android's FLAG_GRANT_READ_URI_PERMISSION. */
const GRANT_READ = 1;

/** At four bytes each, these and an extension still fit a file system's 255. */
const NAME_CHARACTERS = 60;

// By name and not by path: iOS moves an app's folders when it is updated.
const unsentFile = (id: string): File => new File(Paths.document, "unsent", id);
const downloads = (): Directory => new Directory(Paths.cache, "downloads");

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function storableName(name: string): string {
  const plain = name.replace(/[/\\:*?"<>|#%[\]^{}`]/g, "_");
  const stem = plain.replace(/\.\w{1,4}$/, "");
  return [...stem].slice(0, NAME_CHARACTERS).join("") + plain.slice(stem.length);
}

export const cabinet: Cabinet = {
  sizeOf: async (uri) => new File(uri).size,

  keep: async (id, uri) => new File(uri).copy(withFolder(unsentFile(id))),
  discard(uri) {
    const file = new File(uri);
    // Never the user's own original.
    if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
  keptUri: async (id) => (unsentFile(id).exists ? unsentFile(id).uri : null),
  async formPart(id, type) {
    const uri = await cabinet.keptUri(id);
    // React Native's FormData takes a file by its address, and streams it.
    return uri ? ({ uri, type, name: "file" } as unknown as Blob) : null;
  },
  async drop(id) {
    if (unsentFile(id).exists) unsentFile(id).delete();
  },

  async download({ key, name }, fetchBytes) {
    // Under its own name, which is what the app that opens it will show.
    const file = new File(downloads(), key.replace(/\W/g, "_"), storableName(name));
    if (file.exists) return file.uri;
    const bytes = new Uint8Array(await fetchBytes());
    try {
      withFolder(file).write(bytes);
    } catch (error) {
      // A full disk leaves part of the file, which would pass for all of it.
      cabinet.discard(file.uri);
      throw error;
    }
    return file.uri;
  },
  async forgetDownloads() {
    if (downloads().exists) downloads().delete();
  },
  async open(uri, { name, type }) {
    const share = (): Promise<void> => shareAsync(uri, { mimeType: type, dialogTitle: name });
    // iOS's share sheet previews a file. Android's only sends it, and viewers answer another intent.
    if (Platform.OS !== "android") return share();
    // With no viewer for its type, it can still be sent on.
    await startActivityAsync("android.intent.action.VIEW", {
      data: new File(uri).contentUri,
      type,
      flags: GRANT_READ,
    }).catch(share);
  },
};
