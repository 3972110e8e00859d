import { differences } from "@placecard/domain";
import { useEffect, useEffectEvent } from "react";

import { choosePreferences, usePreferences } from "@/shared/lib/data/use-preferences";
import { useServices } from "@/shared/lib/session/services";
import { useWorkspace } from "@/shared/lib/session/use-session";
import { adoptTheme } from "@/shared/lib/theme/theme";

/** Once the user's preferences are known: takes their theme, and tells the server what only this device knows. */
export function useMirroredPreferences(): void {
  const workspace = useWorkspace();
  const { push } = useServices();
  const preferences = usePreferences();

  const mirror = useEffectEvent(async () => {
    await adoptTheme(preferences.theme);
    const push_token = await push?.register().catch(() => null);
    const changed = differences(preferences, {
      remember_me: workspace.remembered,
      ...(push_token && { push_token }),
    });
    if (Object.keys(changed).length > 0) await choosePreferences(workspace, changed);
  });

  useEffect(() => {
    // It is tried again at the next start.
    if (preferences.known) mirror().catch(() => undefined);
  }, [preferences.known]);
}
