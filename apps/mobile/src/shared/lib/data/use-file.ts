import { useEffect, useState } from "react";

import type { ServerFile } from "../device/device";
import { useOffline, useWorkspace } from "../session/use-session";
import type { Workspace } from "../session/workspace";
import { useStable } from "./use-stable";

/** `key` is the file's path below /api. `unsentId` names the device's own copy while it waits to go up. */
export type WantedFile = ServerFile & { unsentId?: string };

/** Files need the bearer token, so they come through the API client and are shown from the device. */
export async function localUriOf(
  { client, device: { cabinet } }: Workspace,
  file: WantedFile,
): Promise<string> {
  const fetchBytes = async (): Promise<ArrayBuffer> =>
    (await client.send<ArrayBuffer>({ method: "GET", path: file.key, binary: true })).data;
  return (
    (file.unsentId && (await cabinet.keptUri(file.unsentId))) || cabinet.download(file, fetchBytes)
  );
}

/** A file's address on the device, once it is there. It is tried again when the signal returns. */
export function useFile(wanted: WantedFile | null): { uri?: string; failed?: boolean } {
  const workspace = useWorkspace();
  const offline = useOffline();
  const file = useStable(wanted);
  const [result, setResult] = useState<{ key?: string; uri?: string; failed?: boolean }>({});

  useEffect(() => {
    if (!file) return;
    let current = true;
    localUriOf(workspace, file).then(
      (uri) => current && setResult({ key: file.key, uri }),
      () => current && setResult({ key: file.key, failed: true }),
    );
    return () => void (current = false);
  }, [workspace, file, offline]);

  return result.key === file?.key ? result : {};
}
