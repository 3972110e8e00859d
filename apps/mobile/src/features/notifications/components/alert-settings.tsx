import { focusManager } from "@tanstack/react-query";
import BellRing from "lucide-react-native/icons/bell-ring";
import { type ReactNode, useEffect, useState } from "react";
import { Platform, View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Text } from "@/shared/components/ui/text";
import { showFailure, showToast } from "@/shared/components/ui/toasts";
import { Toggle } from "@/shared/components/ui/toggle";
import { choosePreferences, usePreferences } from "@/shared/lib/data/use-preferences";
import { t } from "@/shared/lib/i18n/i18n";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { alerts } from "../lib/alerts";

const toggles = ["notify_assigned", "notify_due", "notify_updates"] as const;

export function AlertSettings(): ReactNode {
  const workspace = useWorkspace();
  const preferences = usePreferences();
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    const look = (): void => void alerts.allowed().then(setAllowed);
    look();
    // Also on the way back from the system's settings.
    return focusManager.subscribe(look);
  }, []);

  async function ask(): Promise<void> {
    const granted = await alerts.ask(true);
    setAllowed(granted);
    if (!granted && Platform.OS === "web") showToast(t("notification.blocked"));
  }

  return (
    <>
      <SectionTitle title={t("notification.many")} />
      {toggles.map((name) => (
        <View key={name} className="border-b border-rule">
          <Toggle
            label={t(`notification.toggles.${name}`)}
            value={preferences[name]}
            onChange={(on) => void choosePreferences(workspace, { [name]: on }).catch(showFailure)}
          />
        </View>
      ))}
      <Text variant="note" tone="quiet" className="py-2">
        {t("notification.togglesNote")}
      </Text>
      {!allowed && (
        <Button icon={BellRing} label={t("notification.allow")} onPress={() => void ask()} />
      )}
    </>
  );
}
