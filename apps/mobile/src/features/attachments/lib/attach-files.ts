import {
  attach,
  attachments,
  attachmentTypeOf,
  fileName,
  parseOrRefuse,
  pathTo,
  requireRoomToAttach,
} from "@placecard/domain";

import { showToast } from "@/shared/components/ui/toasts";
import { haptics } from "@/shared/lib/device/haptics";
import { failureText } from "@/shared/lib/i18n/failure-text";
import { t } from "@/shared/lib/i18n/i18n";
import type { Workspace } from "@/shared/lib/session/workspace";
import { entryFor } from "@/shared/lib/sync/record-entries";

import { attachedTo } from "./attached";
import type { PickedFile } from "./pick-files";
import { scaledDown } from "./scaled-down";

async function attachOne(
  { writes, records, outbox, device: { cabinet } }: Workspace,
  taskId: string,
  { name, uri }: PickedFile,
): Promise<void> {
  const size_bytes = await cabinet.sizeOf(uri);
  const file_name = parseOrRefuse(fileName, name);
  const mime_type = attachmentTypeOf(file_name, size_bytes);
  requireRoomToAttach(attachedTo(records, taskId).length);

  const now = writes.context();
  const after = {
    ...writes.compose(attachments, {}, now),
    task_id: taskId,
    file_name,
    file_path: "",
    mime_type,
    size_bytes,
    has_thumbnail: /jpeg|png/.test(mime_type),
  };
  await cabinet.keep(after.id, uri);
  await outbox
    .add({
      ...entryFor(records, { kind: attachments, before: null, after, savedAt: now.savedAt }),
      action: "attach",
      request: {
        method: attach.method,
        path: pathTo(attach, taskId),
        body: { id: after.id, name: file_name },
      },
      fileType: mime_type,
      // A removal may be what makes room for this one.
      after: records
        .all(attachments)
        .filter(({ task_id, archived }) => task_id === taskId && archived)
        .map(({ id }) => id),
    })
    .catch(async (error: unknown) => {
      await cabinet.drop(after.id);
      throw error;
    });
}

async function scaleAndAttach(
  workspace: Workspace,
  taskId: string,
  picked: PickedFile,
): Promise<void> {
  const { cabinet } = workspace.device;
  const scaled = await scaledDown(picked, await cabinet.sizeOf(picked.uri));
  await attachOne(workspace, taskId, scaled).finally(() =>
    [picked, scaled].forEach(({ uri }) => cabinet.discard(uri)),
  );
}

/** Queues each file that may be attached, and says why for each that may not. */
export async function attachFiles(
  workspace: Workspace,
  taskId: string,
  files: PickedFile[],
): Promise<void> {
  const refusals: string[] = [];
  for (const file of files) {
    await scaleAndAttach(workspace, taskId, file).catch((error: unknown) => {
      refusals.push(t("attachment.refused", { name: file.name, reason: failureText(error) }));
    });
  }
  if (refusals.length === 0) return;
  haptics.refusal();
  showToast(refusals.join("\n"));
}
