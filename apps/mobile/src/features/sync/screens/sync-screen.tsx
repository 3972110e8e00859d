import CloudCheck from "lucide-react-native/icons/cloud-check";
import FilePen from "lucide-react-native/icons/file-pen";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { Fragment, type ReactNode, useState } from "react";

import { Footer } from "@/shared/components/shell/footer";
import { Page, Screen } from "@/shared/components/shell/screen";
import { IconWell } from "@/shared/components/ui/avatar";
import { Button, TextButton } from "@/shared/components/ui/button";
import { Notice } from "@/shared/components/ui/notice";
import { Row } from "@/shared/components/ui/row";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Text } from "@/shared/components/ui/text";
import { showFailure, showToast } from "@/shared/components/ui/toasts";
import { momentText } from "@/shared/lib/format/dates";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { useWorkspace } from "@/shared/lib/session/use-session";
import { type Draft, draftName } from "@/shared/lib/sync/drafts";
import { withDependents } from "@/shared/lib/sync/entry";
import { useDrafts, useOutboxEntries } from "@/shared/lib/sync/use-outbox";

import { RefusedRow, WaitingRow } from "../components/entry-row";
import { openDraft } from "../lib/open-draft";

const MOST_SHOWN = 50;

function DraftRow({ draft, last }: { draft: Draft; last: boolean }): ReactNode {
  const { drafts } = useWorkspace();

  async function discard(): Promise<void> {
    await drafts.remove(draft.route);
    showToast(t("sync.draftDiscarded"), {
      label: t("common.undo"),
      onPress: () => void drafts.put(draft).catch(showFailure),
    });
  }

  return (
    <Row
      start={<IconWell icon={FilePen} />}
      title={draft.title}
      note={momentText(new Date(draft.savedAt), useToday())}
      control={
        <TextButton label={t("common.discard")} onPress={() => void discard().catch(showFailure)} />
      }
      last={last}
      onPress={() => openDraft(draft)}
    />
  );
}

export function SyncScreen(): ReactNode {
  const { sync } = useWorkspace();
  const entries = useOutboxEntries();
  const drafts = useDrafts();
  const [syncing, setSyncing] = useState(false);
  const refused = entries.filter(({ refusal }) => refusal);
  const stuck = new Set(refused.flatMap((entry) => withDependents(entries, entry)));
  const waiting = entries.filter((entry) => !stuck.has(entry));

  const groups = [
    { title: t("sync.groups.refused"), Line: RefusedRow, own: refused },
    {
      title: t("sync.groups.held"),
      Line: WaitingRow,
      own: [...stuck].filter(({ refusal }) => !refusal),
    },
    {
      title: t("sync.groups.files"),
      Line: WaitingRow,
      own: waiting.filter(({ fileType }) => fileType),
    },
    {
      title: t("sync.groups.waiting"),
      Line: WaitingRow,
      own: waiting.filter(({ fileType }) => !fileType),
    },
  ].filter(({ own }) => own.length > 0);

  function syncNow(): void {
    setSyncing(true);
    void sync().finally(() => setSyncing(false));
  }

  return (
    <Screen title={t("sync.title")}>
      <Page>
        {entries.length === 0 && <Notice icon={CloudCheck} message={t("sync.allSent")} />}
        {groups.map(({ title, Line, own }) => (
          <Fragment key={title}>
            <SectionTitle title={title} note={String(own.length)} />
            {own.slice(0, MOST_SHOWN).map((entry) => (
              <Line key={entry.key} entry={entry} last={entry === own.at(-1)} />
            ))}
            {own.length > MOST_SHOWN && (
              <Text tone="quiet" className="pt-3 text-center">
                {t("sync.andMore", { count: own.length - MOST_SHOWN })}
              </Text>
            )}
          </Fragment>
        ))}
        {drafts.length > 0 && <SectionTitle title={t("sync.groups.drafts")} />}
        {drafts.map((draft) => (
          <DraftRow key={draftName(draft.route)} draft={draft} last={draft === drafts.at(-1)} />
        ))}
      </Page>
      {waiting.length > 0 && (
        <Footer>
          <Button
            look="main"
            icon={RefreshCw}
            label={t("sync.now")}
            busy={syncing}
            onPress={syncNow}
            className="flex-1"
          />
        </Footer>
      )}
    </Screen>
  );
}
