import { differences, kinds, profiles, type TrackedRecord, type Values } from "@placecard/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useRecord, useSavedRecord } from "@/shared/lib/data/use-record";
import { momentText } from "@/shared/lib/format/dates";
import { dotted, firstNameOf } from "@/shared/lib/format/text";
import { useToday } from "@/shared/lib/format/use-today";
import { useValueText } from "@/shared/lib/format/use-value-text";
import { t } from "@/shared/lib/i18n/i18n";
import { fieldLabel, refusalReason } from "@/shared/lib/i18n/record-words";
import { hasForm, openRecordForm } from "@/shared/lib/navigation/record-routes";
import { useWorkspace } from "@/shared/lib/session/use-session";
import { type OutboxEntry, withDependents } from "@/shared/lib/sync/entry";

import { FieldPair } from "../form/field-pair";
import { Button } from "../ui/button";
import { Sheet, type SheetState } from "../ui/sheet";
import { Text } from "../ui/text";
import { showFailure } from "../ui/toasts";

function Side({ whose, value, by }: { whose: string; value: string; by: string }): ReactNode {
  return (
    <View className="grow rounded-well bg-well p-3">
      <Text variant="label" tone="quiet">
        {whose}
      </Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
      <Text variant="note" tone="quiet">
        {by}
      </Text>
    </View>
  );
}

function Comparison({
  entry,
  theirs,
}: {
  entry: OutboxEntry;
  theirs: TrackedRecord & Values;
}): ReactNode {
  const kind = kinds[entry.subject.entity];
  const mine: Values = useSavedRecord(kind, theirs.id) ?? {};
  const colleague = useRecord(profiles, theirs.updated_by).record;
  const valueText = useValueText(kind);
  const today = useToday();
  const byline = (name: string | undefined, at: string): string =>
    dotted(name, momentText(new Date(at), today));
  const fields = "fields" in kind ? Object.keys(kind.fields as object) : [];

  return Object.keys(differences(theirs, mine))
    .filter((name) => fields.includes(name))
    .map((name) => (
      <View key={name} className="gap-2">
        <Text variant="label">{fieldLabel(kind.entity, name)}</Text>
        <FieldPair>
          <Side
            whose={t("sync.theirs")}
            value={valueText(name, theirs[name])}
            by={byline(colleague && firstNameOf(colleague.full_name), theirs.updated_at)}
          />
          <Side
            whose={t("sync.yours")}
            value={valueText(name, mine[name])}
            by={byline(t("common.you"), entry.savedAt)}
          />
        </FieldPair>
      </View>
    ));
}

/** Lets the user settle a write that the server refused. Until they do, it stays in the outbox. */
export function RefusalSheet({ entry, ...sheet }: SheetState & { entry: OutboxEntry }): ReactNode {
  const { outbox } = useWorkspace();
  const { entity, id, title } = entry.subject;
  const current = entry.refusal?.current as TrackedRecord | undefined;
  const theirs = current?.id === id ? current : null;
  const lost = withDependents(outbox.entries(), entry).map(({ key }) => key);

  const closing = (step: () => Promise<void> | void) => (): void => {
    sheet.onClose();
    step()?.catch(showFailure);
  };

  return (
    <Sheet {...sheet} title={t(theirs ? "sync.conflict" : "sync.refusedTitle")} note={title}>
      {theirs ? <Comparison entry={entry} theirs={theirs} /> : <Text>{refusalReason(entry)}</Text>}
      {theirs && (
        <Text variant="note" tone="quiet">
          {t("sync.reloadNote")}
        </Text>
      )}
      <View className="gap-2">
        {hasForm(entity) && (
          <Button
            look="main"
            label={t(theirs ? "sync.reload" : "sync.fix")}
            onPress={closing(() => openRecordForm(entity, id))}
          />
        )}
        {theirs ? (
          <Button label={t("common.notNow")} onPress={sheet.onClose} />
        ) : (
          <Button
            label={t("common.retry")}
            onPress={closing(() => outbox.setRefusal(entry.key, undefined))}
          />
        )}
        <Button
          look="danger"
          label={t("sync.discardChanges", { count: lost.length })}
          onPress={closing(() => outbox.remove(lost))}
        />
      </View>
    </Sheet>
  );
}
