import {
  codeCredentialsSchema,
  type CodeRequest,
  codeRules,
  type PasswordReset,
  passwordResetSchema,
  Refusal,
} from "@placecard/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, TextButton } from "@/shared/components/ui/button";
import { ErrorText } from "@/shared/components/ui/field";
import { Text } from "@/shared/components/ui/text";
import { showToast } from "@/shared/components/ui/toasts";
import { failureText } from "@/shared/lib/i18n/failure-text";
import { t } from "@/shared/lib/i18n/i18n";
import { useSessionControl } from "@/shared/lib/session/use-session";

import { useAuthForm } from "../lib/use-auth-form";
import { AuthField, NewPasswordField } from "./auth-fields";

type CodeFormProps = { request: CodeRequest; rememberMe: boolean; onBack(): void };

/** Takes the code that was e-mailed and, for a forgotten password, the new one. */
export function CodeForm({ request, rememberMe, onBack }: CodeFormProps): ReactNode {
  const session = useSessionControl();
  const { email } = request;
  const resetting = request.purpose === "reset_password";
  const form = useAuthForm<PasswordReset>(resetting ? passwordResetSchema : codeCredentialsSchema, {
    email,
    code: "",
    new_password: "",
    remember_me: rememberMe,
  });

  async function signIn({ new_password, ...credentials }: PasswordReset): Promise<void> {
    try {
      if (resetting) await session.resetPassword({ ...credentials, new_password });
      else await session.signInWithCode(credentials);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === "invalid_credentials")) throw error;
      form.refuse("code", t("auth.wrongCode"));
    }
  }

  async function resend(): Promise<void> {
    await session.requestCode(request);
    form.resetField("code");
    showToast(t("auth.codeResent"));
  }

  const submit = (): void => form.attempt("submit", form.handleSubmit(signIn));

  return (
    <>
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="section">
          {t(resetting ? "auth.resetTitle" : "auth.codeTitle")}
        </Text>
        <Text tone="quiet">{t("auth.codeSent", { email, minutes: codeRules.minutes })}</Text>
      </View>
      <AuthField
        control={form.control}
        name="code"
        label={t("auth.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint={resetting ? "next" : "go"}
        onSubmitEditing={resetting ? () => form.setFocus("new_password") : submit}
      />
      {resetting && (
        <NewPasswordField control={form.control} name="new_password" onSubmitEditing={submit} />
      )}
      {form.failure ? <ErrorText message={failureText(form.failure)} /> : null}
      <View className="gap-2">
        <Button
          look="main"
          label={t(resetting ? "auth.setPassword" : "auth.signIn")}
          busy={form.busy === "submit"}
          onPress={submit}
        />
        <Button
          label={t("auth.resendCode")}
          busy={form.busy === "resend"}
          onPress={() => form.attempt("resend", resend)}
        />
        <TextButton label={t("auth.backToSignIn")} onPress={onBack} />
      </View>
    </>
  );
}
