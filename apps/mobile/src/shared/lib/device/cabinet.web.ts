import { del, get, set } from "idb-keyval";

import type { Cabinet } from "./device";

/** The addresses handed out. A browser keeps each blob until its address is revoked. */
const uris = new Map<string, string>();

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

function uriFor(key: string, blob: Blob): string {
  const uri = uris.get(key) ?? URL.createObjectURL(blob);
  uris.set(key, uri);
  return uri;
}

function revoke(key: string): void {
  URL.revokeObjectURL(uris.get(key) ?? "");
  uris.delete(key);
}

export const cabinet: Cabinet = {
  sizeOf: async (uri) => (await blobAt(uri)).size,

  // As bytes: a picked File only points at the user's disk, where it may be moved or changed.
  keep: async (id, uri) => set(id, await (await blobAt(uri)).arrayBuffer()),
  discard: (uri) => URL.revokeObjectURL(uri),
  async keptUri(id) {
    const blob = await cabinet.formPart(id, "application/octet-stream");
    return blob && uriFor(id, blob);
  },
  async formPart(id, type) {
    const bytes = await get<ArrayBuffer>(id);
    return bytes ? new Blob([bytes], { type }) : null;
  },
  drop: (id) => del(id).then(() => revoke(id)),

  download: async ({ key, type }, fetchBytes) =>
    uris.get(key) ?? uriFor(key, new Blob([await fetchBytes()], { type })),
  forgetDownloads: async () => [...uris.keys()].forEach(revoke),
  open: async (uri, { name }) =>
    Object.assign(document.createElement("a"), { href: uri, download: name }).click(),
};
