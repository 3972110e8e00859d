import {
  type CodePurpose,
  type CodeRequest,
  codeRequestSchema,
  type Credentials,
  credentialsSchema,
  tryParse,
  unauthenticated,
} from "@placecard/domain";
import Mail from "lucide-react-native/icons/mail";
import { type ReactNode, useState } from "react";
import { Controller } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { ErrorText, Field } from "@/shared/components/ui/field";
import { Toggle } from "@/shared/components/ui/toggle";
import { Unreachable } from "@/shared/lib/api/api-client";
import { failureText } from "@/shared/lib/i18n/failure-text";
import { t } from "@/shared/lib/i18n/i18n";
import { useServices } from "@/shared/lib/session/services";
import { useSessionControl } from "@/shared/lib/session/use-session";

import { useAuthForm } from "../lib/use-auth-form";
import { AuthField, PasswordField } from "./auth-fields";
import { CodeForm } from "./code-form";

export function CredentialsForm(): ReactNode {
  const session = useSessionControl();
  const { logins } = useServices();
  const form = useAuthForm<Credentials>(
    credentialsSchema,
    { email: "", password: "", remember_me: true },
    session.store.getState().expired ? unauthenticated() : null,
  );
  const { control, failure, busy, last } = form;
  const [sent, setSent] = useState<CodeRequest | null>(null);

  const submit = (): void =>
    form.attempt(
      "submit",
      form.handleSubmit((credentials) => session.signIn(credentials)),
    );

  function askForCode(purpose: CodePurpose): void {
    form.attempt(purpose, async () => {
      form.clearErrors();
      const request = tryParse(codeRequestSchema, { email: form.getValues("email"), purpose });
      if (request.problems) return form.refuse("email", t("auth.emailForCode"));
      await session.requestCode(request.value);
      setSent(request.value);
    });
  }

  if (sent) {
    return (
      <CodeForm
        request={sent}
        rememberMe={form.getValues("remember_me")}
        onBack={() => setSent(null)}
      />
    );
  }

  return (
    <>
      <AuthField
        control={control}
        name="email"
        label={t("auth.email")}
        inputMode="email"
        autoComplete="username"
        onChange={() => form.clearErrors("email")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label={t("auth.password")}
        onSubmitEditing={submit}
      />
      <Controller
        control={control}
        name="remember_me"
        render={({ field }) => (
          <Toggle label={t("auth.rememberMe")} value={field.value} onChange={field.onChange} />
        )}
      />
      {failure ? <ErrorText message={failureText(failure)} /> : null}
      <View className="gap-2">
        <Button
          look="main"
          label={t(
            failure instanceof Unreachable && last === "submit" ? "common.retry" : "auth.signIn",
          )}
          busy={busy === "submit"}
          onPress={submit}
        />
        <Button
          icon={Mail}
          label={t("auth.emailCode")}
          busy={busy === "sign_in"}
          onPress={() => askForCode("sign_in")}
        />
        <Button
          look="plain"
          label={t("auth.forgotPassword")}
          busy={busy === "reset_password"}
          onPress={() => askForCode("reset_password")}
        />
      </View>
      {logins && (
        <Field label={t("auth.signInAs")}>
          <View className="flex-row flex-wrap gap-2">
            {logins.map(({ label, email, password }) => (
              <Button
                key={email}
                label={label}
                className="grow"
                onPress={() => {
                  form.setValue("email", email);
                  form.setValue("password", password);
                  submit();
                }}
              />
            ))}
          </View>
        </Field>
      )}
    </>
  );
}
