import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

import { type SheetState, useSheet } from "@/shared/components/ui/sheet";
import { showFailure, showToast } from "@/shared/components/ui/toasts";
import { DISMISSAL_MS } from "@/shared/components/ui/use-sheet-turn";
import { openShelf } from "@/shared/lib/device/shelf";
import { thisDevice } from "@/shared/lib/device/this-device";
import { t } from "@/shared/lib/i18n/i18n";
import { openRecord } from "@/shared/lib/navigation/record-routes";
import { useIdentity, useWorkspace } from "@/shared/lib/session/use-session";

import { attachFiles } from "./attach-files";
import { photosTakenMeanwhile, pickFiles, type Source } from "./pick-files";

/** The task that each user last opened a picker for. */
const pickingFor = openShelf<string>(thisDevice.storage, "picking");

type Attaching = {
  sourceSheet: SheetState & { show(): void; onHidden(): void };
  deniedSheet: SheetState;
  /** Photos are being scaled and copied. */
  preparing: boolean;
  choose(source: Source): void;
};

export function useAttaching(taskId: string, room: number): Attaching {
  const workspace = useWorkspace();
  const { profile } = useIdentity();
  const [sourceSheet, deniedSheet] = [useSheet(), useSheet()];
  const [preparing, setPreparing] = useState(false);
  const waiting = useRef<Source | null>(null);

  async function pick(source: Source): Promise<void> {
    pickingFor.put(profile.id, taskId).catch(() => undefined);
    const picked = await pickFiles(source, room).catch(() => showToast(t("attachment.unreadable")));
    if (picked === "denied") return deniedSheet.show();
    setPreparing(true);
    await attachFiles(workspace, taskId, picked ?? []);
    setPreparing(false);
  }

  function onHidden(): void {
    const source = waiting.current;
    waiting.current = null;
    if (source) setTimeout(() => void pick(source), DISMISSAL_MS);
  }

  return {
    sourceSheet: { ...sourceSheet, onHidden },
    deniedSheet,
    preparing,
    choose(source) {
      sourceSheet.onClose();
      // A browser opens a picker only from the tap itself; iOS only once the sheet is gone.
      if (Platform.OS === "ios") waiting.current = source;
      else void pick(source);
    },
  };
}

/** Attaches the photo that was being taken when the system closed the app. */
export function useInterruptedPhoto(): void {
  const workspace = useWorkspace();
  useEffect(() => {
    async function recover(): Promise<void> {
      const taskId = await pickingFor.get(workspace.identity.getState().profile.id);
      const photos = taskId ? await photosTakenMeanwhile() : [];
      if (!taskId || photos.length === 0) return;
      await attachFiles(workspace, taskId, photos);
      openRecord("task", taskId);
    }
    recover().catch(showFailure);
  }, [workspace]);
}
