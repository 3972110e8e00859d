import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";
import { Controller } from "react-hook-form";
import { View } from "react-native";

import { Button, IconButton } from "@/shared/components/ui/button";
import { ErrorText, Field } from "@/shared/components/ui/field";
import { TextField, type TextFieldProps } from "@/shared/components/ui/text-field";
import { Toggle } from "@/shared/components/ui/toggle";
import { Unreachable } from "@/shared/lib/api/api-client";
import { failureText } from "@/shared/lib/i18n/failure-text";
import { t } from "@/shared/lib/i18n/i18n";
import { useServices } from "@/shared/lib/session/services";

import { useSignInForm } from "../lib/use-sign-in-form";

export function CredentialsForm(): ReactNode {
  const { form, failure, submit } = useSignInForm();
  const { logins } = useServices();
  const [revealed, setRevealed] = useState(false);

  const textField = (name: "email" | "password", props: Partial<TextFieldProps>): ReactNode => (
    <Controller
      control={form.control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <TextField
          ref={ref}
          label={t(`auth.${name}`)}
          error={fieldState.error?.message}
          value={value}
          onChangeText={onChange}
          autoCapitalize="none"
          autoCorrect={false}
          {...props}
        />
      )}
    />
  );

  return (
    <>
      {textField("email", {
        inputMode: "email",
        autoComplete: "username",
        enterKeyHint: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => form.setFocus("password"),
      })}
      {textField("password", {
        secureTextEntry: !revealed,
        autoComplete: "current-password",
        enterKeyHint: "go",
        onSubmitEditing: submit,
        end: (
          <View className="-mr-3">
            <IconButton
              icon={revealed ? EyeOff : Eye}
              label={t(revealed ? "auth.hidePassword" : "auth.showPassword")}
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        ),
      })}
      <Controller
        control={form.control}
        name="remember_me"
        render={({ field }) => (
          <Toggle label={t("auth.rememberMe")} value={field.value} onChange={field.onChange} />
        )}
      />
      {failure ? <ErrorText message={failureText(failure)} /> : null}
      <Button
        look="main"
        label={t(failure instanceof Unreachable ? "common.retry" : "auth.signIn")}
        busy={form.formState.isSubmitting}
        onPress={submit}
      />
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
