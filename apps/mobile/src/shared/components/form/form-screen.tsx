import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactNode } from "react";

import { t } from "@/shared/lib/i18n/i18n";
import { goBack } from "@/shared/lib/navigation/go-back";

import { RefusalStrip } from "../records/refusal-strip";
import { Footer } from "../shell/footer";
import { Screen } from "../shell/screen";
import { Button, TextButton } from "../ui/button";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { Strip } from "../ui/strip";
import { FormScroll } from "./form-scroll";
import type { FormFlow } from "./use-record-form";

type FormScreenProps = {
  form: FormFlow;
  /** For a form in steps: each starts at its top. */
  step?: number;
  /** Takes the place of the Save button. */
  buttons?: ReactNode;
  children: ReactNode;
};

/** The frame of every form: Cancel with its question, and the main button pinned above the keyboard. */
export function FormScreen({ form, step, buttons, children }: FormScreenProps): ReactNode {
  const { guard, seen, startAgain } = form;
  return (
    <Screen title={form.title} actions={<TextButton label={t("common.cancel")} onPress={goBack} />}>
      {seen && <RefusalStrip id={seen.id} conflictMessage={t("sync.reloaded")} />}
      {startAgain && (
        <Strip
          icon={FilePen}
          tone="ink"
          message={t("form.draftRestored")}
          action={{ label: t("form.startAgain"), onPress: startAgain }}
        />
      )}
      <FormScroll key={step} stops={form.stops}>
        {children}
      </FormScroll>
      <Footer>
        {buttons ?? (
          <Button
            look="main"
            label={t("common.save")}
            onPress={() => void form.save()}
            className="flex-1"
          />
        )}
      </Footer>
      <ConfirmSheet
        open={guard.asking}
        onClose={guard.stay}
        title={t("form.discardTitle")}
        note={t("form.discardNote")}
        cancel={t("form.keepEditing")}
        confirm={t("common.discard")}
        onConfirm={guard.leave}
      />
    </Screen>
  );
}
