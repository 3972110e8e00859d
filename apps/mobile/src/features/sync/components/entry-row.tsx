import { attachments, tasks } from "@placecard/domain";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Upload from "lucide-react-native/icons/upload";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { openAttachment } from "@/features/attachments/lib/open-attachment";
import { RefusalSheet } from "@/shared/components/records/refusal-sheet";
import { IconWell } from "@/shared/components/ui/avatar";
import { Bar } from "@/shared/components/ui/bar";
import { IconButton } from "@/shared/components/ui/button";
import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { Row } from "@/shared/components/ui/row";
import { useSheet } from "@/shared/components/ui/sheet";
import { Stress, Text } from "@/shared/components/ui/text";
import { showFailure } from "@/shared/components/ui/toasts";
import { useSavedRecord } from "@/shared/lib/data/use-record";
import { momentText } from "@/shared/lib/format/dates";
import { dotted } from "@/shared/lib/format/text";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { fieldLabel, refusalReason } from "@/shared/lib/i18n/record-words";
import { hasForm, openRecord } from "@/shared/lib/navigation/record-routes";
import { useWorkspace } from "@/shared/lib/session/use-session";
import { type OutboxEntry, withDependents } from "@/shared/lib/sync/entry";
import { useUploadShare } from "@/shared/lib/sync/use-outbox";

type EntryRowProps = { entry: OutboxEntry; last: boolean };

/** What tells an entry from others of the same name: the fields that an edit sets, or a file's task. */
function useDetails({ action, subject: { entity, id }, request }: OutboxEntry): string {
  const file = useSavedRecord(attachments, action === "attach" ? id : null);
  const task = useSavedRecord(tasks, file?.task_id ?? null);
  if (action === "edit")
    return Object.keys(request.body ?? {})
      .map((field) => fieldLabel(entity, field))
      .join(", ");
  return (
    task?.title ?? dotted(t(`${entity}.one`, { defaultValue: "" }), t(`sync.actions.${action}`))
  );
}

function openerOf({ action, subject: { entity, id } }: OutboxEntry): (() => void) | undefined {
  if (action === "attach") return () => openAttachment(id);
  return hasForm(entity) ? () => openRecord(entity, id) : undefined;
}

export function WaitingRow({ entry, last }: EntryRowProps): ReactNode {
  const { title } = entry.subject;
  const share = useUploadShare(entry);
  const { outbox } = useWorkspace();
  const sheet = useSheet();
  const lost = sheet.open
    ? withDependents(outbox.entries(), entry).map(({ key }) => key)
    : [entry.key];
  const action = t(`sync.actions.${entry.action}`);
  const details = useDetails(entry);
  return (
    <>
      <Row
        start={<IconWell icon={entry.fileType ? Upload : Clock} tone="caution" />}
        title={title || action}
        note={dotted(momentText(new Date(entry.savedAt), useToday()), title && details)}
        end={
          share !== null && (
            <View className="gap-1">
              <Text variant="tag" tone="quiet">
                {t("sync.uploading", { percent: Math.round(share * 100) })}
              </Text>
              <Bar share={share} fill="bg-accent" />
            </View>
          )
        }
        last={last}
        onPress={openerOf(entry)}
        control={
          <IconButton
            icon={X}
            label={t("sync.discardChanges", { count: 1 })}
            onPress={sheet.show}
          />
        }
      />
      <ConfirmSheet
        {...sheet}
        title={t(entry.fileType ? "sync.discardFileTitle" : "form.discardTitle")}
        note={title || action}
        cancel={t("common.notNow")}
        confirm={
          entry.fileType ? t("common.discard") : t("sync.discardChanges", { count: lost.length })
        }
        onConfirm={() => void outbox.remove(lost).catch(showFailure)}
      />
    </>
  );
}

export function RefusedRow({ entry, last }: EntryRowProps): ReactNode {
  const sheet = useSheet();
  return (
    <>
      <Row
        start={<IconWell icon={CircleAlert} tone="bad" />}
        title={entry.subject.title || t(`sync.actions.${entry.action}`)}
        note={<Stress label={refusalReason(entry)} tone="bad" />}
        wraps
        chevron
        last={last}
        onPress={sheet.show}
      />
      <RefusalSheet {...sheet} entry={entry} />
    </>
  );
}
