import type { RecordKind, TrackedRecord } from "@placecard/domain";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { type ReactNode, use } from "react";

import { t } from "@/shared/lib/i18n/i18n";
import { goBack } from "@/shared/lib/navigation/go-back";

import { BesideListContext } from "../shell/screen";
import { Button } from "../ui/button";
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
  const besideList = use(BesideListContext);
  const name = kind.title(record);

  async function archive(): Promise<void> {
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
    <Button icon={Archive} label={t("record.archive")} onPress={() => void archive()} />
  );
}
