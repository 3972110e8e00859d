import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { t } from "@/shared/lib/i18n/i18n";
import { refusalReason } from "@/shared/lib/i18n/record-words";
import { goBack } from "@/shared/lib/navigation/go-back";
import { useBottomClearance } from "@/shared/lib/theme/layout";

import { Screen } from "../shell/screen";
import { Remark } from "../ui/badge";
import { Button, TextButton } from "../ui/button";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { FormScroll } from "./form-scroll";
import type { FormFlow } from "./use-record-form";

type FormScreenProps = {
  title: string;
  form: FormFlow;
  /** For a form in steps: each starts at its top. */
  step?: number;
  /** Takes the place of the Save button. */
  buttons?: ReactNode;
  children: ReactNode;
};

/** The frame of every form: Cancel with its question, and the main button pinned above the keyboard. */
export function FormScreen({ title, form, step, buttons, children }: FormScreenProps): ReactNode {
  const { guard, redoing } = form;
  const bottom = useBottomClearance();
  return (
    <Screen title={title} actions={<TextButton label={t("common.cancel")} onPress={goBack} />}>
      {redoing && (
        <View className="items-center bg-caution-fill px-5 py-2">
          <Remark
            icon={CircleAlert}
            tone="caution"
            strong
            label={
              redoing.refusal?.error.code === "conflict"
                ? t("sync.reloaded")
                : refusalReason(redoing)
            }
          />
        </View>
      )}
      <FormScroll key={step} stops={form.stops}>
        {children}
      </FormScroll>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View className="bg-page" style={{ paddingBottom: bottom + 16 }}>
          <View className="w-full max-w-form flex-row gap-2 self-center px-5 pt-2">
            {buttons ?? (
              <Button
                look="main"
                label={t("common.save")}
                onPress={() => void form.save()}
                className="flex-1"
              />
            )}
          </View>
        </View>
      </KeyboardStickyView>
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
