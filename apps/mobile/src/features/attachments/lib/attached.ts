import {
  attachedAfter,
  type Attachment,
  attachmentContent,
  attachments,
  attachmentThumbnail,
  changesTo,
  pathTo,
  tasks,
} from "@placecard/domain";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Records } from "@/shared/lib/data/records";
import type { WantedFile } from "@/shared/lib/data/use-file";
import { useWorkspace } from "@/shared/lib/session/use-session";

/** A task's attachments, with those that wait to be uploaded or removed. */
export function attachedTo(records: Records, taskId: string): Attachment[] {
  const pending = changesTo(attachments, records.store.getState().pending);
  return attachedAfter(
    records.saved(tasks).get(taskId) ?? { id: taskId, attachments: [] },
    pending,
  );
}

export function useAttachedTo(taskId: string): Attachment[] {
  const { records } = useWorkspace();
  return useStore(
    records.store,
    useShallow(() => attachedTo(records, taskId)),
  );
}

export function contentOf({ id, file_name, mime_type, file_path }: Attachment): WantedFile {
  // The server gives the path, so one without is still on its way.
  return {
    key: pathTo(attachmentContent, id),
    name: file_name,
    type: mime_type,
    unsentId: file_path ? undefined : id,
  };
}

export function thumbnailOf(attachment: Attachment): WantedFile | null {
  if (!attachment.has_thumbnail) return null;
  return {
    ...contentOf(attachment),
    key: pathTo(attachmentThumbnail, attachment.id),
    name: "thumbnail.jpg",
    type: "image/jpeg",
  };
}
