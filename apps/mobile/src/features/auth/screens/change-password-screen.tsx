import {
  changePassword,
  type PasswordChange,
  passwordChangeSchema,
  Refusal,
} from "@placecard/domain";
import { useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";

import { FormScreen } from "@/shared/components/form/form-screen";
import { Button } from "@/shared/components/ui/button";
import { ErrorText } from "@/shared/components/ui/field";
import { Text } from "@/shared/components/ui/text";
import { showSuccess } from "@/shared/components/ui/toasts";
import { call } from "@/shared/lib/api/api-client";
import { useLeaveGuard } from "@/shared/lib/forms/use-leave-guard";
import { failureText } from "@/shared/lib/i18n/failure-text";
import { t } from "@/shared/lib/i18n/i18n";
import { goBack } from "@/shared/lib/navigation/go-back";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { NewPasswordField, PasswordField } from "../components/auth-fields";
import { useAuthForm } from "../lib/use-auth-form";

export function ChangePasswordScreen(): ReactNode {
  const { client } = useWorkspace();
  const navigation = useNavigation();
  const form = useAuthForm<PasswordChange>(passwordChangeSchema, {
    password: "",
    new_password: "",
  });
  const { control, failure, busy } = form;
  const { isDirty, submitCount } = useFormState({ control });
  const guard = useLeaveGuard(isDirty, form.reset);

  // Sent at once rather than through the outbox, which would keep both passwords on the device.
  async function change(body: PasswordChange): Promise<void> {
    try {
      await call(client, changePassword, { body });
    } catch (error) {
      if (!(error instanceof Refusal && error.details.fields?.password)) throw error;
      return form.refuse("password", t("auth.wrongPassword"));
    }
    guard.lift();
    // The user may have left while the server was slow.
    if (navigation.isFocused()) goBack();
    showSuccess(t("auth.passwordChanged"));
  }

  const save = form.handleSubmit(change);
  const submit = (): void => form.attempt("submit", save);

  return (
    <FormScreen
      form={{
        title: t("auth.password"),
        guard,
        stops: submitCount,
        seen: null,
        touched: isDirty,
        save,
      }}
      buttons={
        <Button
          look="main"
          label={t("common.save")}
          busy={busy !== null}
          onPress={submit}
          className="flex-1"
        />
      }
    >
      <PasswordField
        control={control}
        name="password"
        label={t("auth.currentPassword")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("new_password")}
      />
      <NewPasswordField control={control} name="new_password" onSubmitEditing={submit} />
      <Text variant="note" tone="quiet">
        {t("auth.changeNote")}
      </Text>
      {failure ? <ErrorText message={failureText(failure)} /> : null}
    </FormScreen>
  );
}
