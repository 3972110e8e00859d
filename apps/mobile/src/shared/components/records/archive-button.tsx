import {
  bookings,
  type RecordKind,
  requireArchivable,
  type TrackedRecord,
} from "@placecard/domain";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { type ReactNode, use } from "react";

import { t } from "@/shared/lib/i18n/i18n";
import { goBack } from "@/shared/lib/navigation/go-back";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { BesideListContext } from "../shell/screen";
import { Button } from "../ui/button";
import { showFailure } from "../ui/toasts";
import { useQuickEdit } from "./use-quick-edit";

/** Nobody deletes for good: a record is archived, with Undo, and can be restored. */
export function ArchiveButton({
  kind,
  record,
}: {
  kind: RecordKind;
  record: TrackedRecord;
}): ReactNode {
  const quickEdit = useQuickEdit(kind);
  const { records } = useWorkspace();
  const besideList = use(BesideListContext);
  // A follow-up goes by the name of its lead, who is not the one being archived.
  const name = kind.entity === "follow_up" ? t("follow_up.one") : kind.title(record);

  async function archive(): Promise<void> {
    const own = records.all(bookings).filter(({ deal_id }) => deal_id === record.id);
    requireArchivable(own, new Date().toISOString());
    const saved = await quickEdit(record, { archived: true }, t("record.archivedToast", { name }));
    if (saved && !besideList) goBack();
  }

  return record.archived ? (
    <Button
      icon={ArchiveRestore}
      label={t("record.restore")}
      onPress={() =>
        void quickEdit(record, { archived: false }, t("record.restoredToast", { name }))
      }
    />
  ) : (
    <Button
      icon={Archive}
      label={t("record.archive")}
      onPress={() => void archive().catch(showFailure)}
    />
  );
}
