import { type Deal, deals, noteNames } from "@placecard/domain";
import type { ReactNode } from "react";

import { FormRoute } from "@/shared/components/form/form-route";
import { FormScreen } from "@/shared/components/form/form-screen";
import { FormText } from "@/shared/components/form/form-text";
import { useRecordForm } from "@/shared/components/form/use-record-form";
import { t } from "@/shared/lib/i18n/i18n";

function NotesForm({ record }: { record?: Deal }): ReactNode {
  const form = useRecordForm({
    kind: deals,
    title: t("event.editNotes"),
    record,
    savedMessage: t("event.notesSaved"),
  });
  return (
    <FormScreen form={form}>
      {noteNames.map((name) => (
        <FormText key={name} form={form} name={name} as="paragraph" />
      ))}
    </FormScreen>
  );
}

export function EventNotesScreen(): ReactNode {
  return <FormRoute kind={deals} title={t("event.editNotes")} form={NotesForm} />;
}
