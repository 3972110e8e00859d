import LogOut from "lucide-react-native/icons/log-out";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { ErrorText } from "@/shared/components/ui/field";
import { Sheet, useSheet } from "@/shared/components/ui/sheet";
import { showFailure } from "@/shared/components/ui/toasts";
import { t } from "@/shared/lib/i18n/i18n";
import { useSessionControl, useWorkspace } from "@/shared/lib/session/use-session";
import { useOutboxEntries } from "@/shared/lib/sync/use-outbox";

/** With unsent work, asks first whether to sync, keep or discard it. */
export function SignOutButton(): ReactNode {
  const session = useSessionControl();
  const { sync, outbox } = useWorkspace();
  const unsent = useOutboxEntries();
  const sheet = useSheet();
  const [attempt, setAttempt] = useState<"none" | "syncing" | "failed">("none");
  const signOut = (): void => void session.signOut().catch(showFailure);

  async function syncFirst(): Promise<void> {
    setAttempt("syncing");
    await sync();
    if (outbox.entries().length === 0) signOut();
    else setAttempt("failed");
  }

  return (
    <>
      <Button
        look="danger"
        icon={LogOut}
        label={t("settings.signOut")}
        className="mt-2"
        onPress={unsent.some(({ action }) => action !== "preferences") ? sheet.show : signOut}
      />
      <Sheet
        {...sheet}
        onHidden={() => setAttempt("none")}
        title={t("sync.unsentCount", { count: unsent.length })}
        note={t("sync.keepNote")}
      >
        {attempt === "failed" && <ErrorText message={t("sync.notAllSent")} />}
        <View className="gap-2">
          <Button
            look="main"
            label={t("sync.syncAndSignOut")}
            busy={attempt === "syncing"}
            onPress={() => void syncFirst()}
          />
          <Button label={t("sync.keepAndSignOut")} onPress={signOut} />
          <Button
            look="danger"
            label={t("sync.discardAndSignOut")}
            onPress={() =>
              void outbox.remove(unsent.map(({ key }) => key)).then(signOut, showFailure)
            }
          />
        </View>
      </Sheet>
    </>
  );
}
