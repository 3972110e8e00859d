import { type ReactNode, useState } from "react";

import { Button } from "@/shared/components/ui/button";
import { TextField } from "@/shared/components/ui/text-field";
import { hostOf, readServerAddress } from "@/shared/lib/api/server-address";
import { t } from "@/shared/lib/i18n/i18n";

type ServerFormProps = { address: string | null; onChoose(address: string): void };

export function ServerForm({ address, onChoose }: ServerFormProps): ReactNode {
  const [typed, setTyped] = useState(hostOf(address ?? ""));
  const [refused, setRefused] = useState<string | null>(null);

  function submit(): void {
    const chosen = readServerAddress(typed);
    if (chosen) onChoose(chosen);
    else setRefused(typed);
  }

  return (
    <>
      <TextField
        label={t("auth.server")}
        placeholder={t("auth.serverExample")}
        error={typed === refused ? t("auth.serverInvalid") : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button look="main" label={t("auth.continue")} onPress={submit} />
    </>
  );
}
