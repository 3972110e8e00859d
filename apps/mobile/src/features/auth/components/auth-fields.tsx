import { passwordLength } from "@placecard/domain";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";
import { type Control, Controller, type FieldValues, type Path } from "react-hook-form";
import { View } from "react-native";

import { IconButton } from "@/shared/components/ui/button";
import { TextField, type TextFieldProps } from "@/shared/components/ui/text-field";
import { t } from "@/shared/lib/i18n/i18n";

type AuthFieldProps<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: Path<Values>;
};

export function AuthField<Values extends FieldValues>({
  control,
  name,
  ...props
}: AuthFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <TextField
          ref={ref}
          error={fieldState.error?.message}
          value={value}
          onChangeText={onChange}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          submitBehavior={props.enterKeyHint === "next" ? "submit" : "blurAndSubmit"}
          {...props}
        />
      )}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: AuthFieldProps<Values>,
): ReactNode {
  const [revealed, setRevealed] = useState(false);
  return (
    <AuthField
      secureTextEntry={!revealed}
      autoComplete="current-password"
      end={
        <View className="-mr-3">
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? "auth.hidePassword" : "auth.showPassword")}
            onPress={() => setRevealed(!revealed)}
          />
        </View>
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: Omit<AuthFieldProps<Values>, "label">,
): ReactNode {
  return (
    <PasswordField
      label={t("auth.newPassword")}
      placeholder={t("auth.passwordRule", { min: passwordLength.min })}
      autoComplete="new-password"
      {...props}
    />
  );
}
