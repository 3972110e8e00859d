import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Cabinet } from "./device";

// By name and not by path: iOS moves an app's folders when it is updated.
const unsentFile = (id: string): File => new File(Paths.document, "unsent", id);
const downloads = (): Directory => new Directory(Paths.cache, "downloads");

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const cabinet: Cabinet = {
  sizeOf: async (uri) => new File(uri).size,

  keep: async (id, uri) => new File(uri).copy(withFolder(unsentFile(id))),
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
    const file = new File(
      downloads(),
      key.replace(/\W/g, "_"),
      name.replace(/[/\\:*?"<>|#%[\]^{}`]/g, "_"),
    );
    if (file.exists) return file.uri;
    const bytes = new Uint8Array(await fetchBytes());
    withFolder(file).write(bytes);
    return file.uri;
  },
  async forgetDownloads() {
    if (downloads().exists) downloads().delete();
  },
  open: (uri, { name, type }) => shareAsync(uri, { mimeType: type, dialogTitle: name }),
};
