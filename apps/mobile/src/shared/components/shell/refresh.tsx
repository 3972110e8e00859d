import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { type ReactElement, type ReactNode, useState } from "react";
import { Platform, RefreshControl, type RefreshControlProps } from "react-native";

import { t } from "@/shared/lib/i18n/i18n";
import { useWorkspace } from "@/shared/lib/session/use-session";
import { useIsWide } from "@/shared/lib/theme/layout";
import { usePalette } from "@/shared/lib/theme/theme";

import { IconButton } from "../ui/button";
import { Box } from "../ui/elements";
import { Spinner } from "../ui/spinner";

export type Refresher = { control: ReactElement<RefreshControlProps>; button: ReactNode };

/** Pull to refresh, and a header button where there may be a mouse: in a browser pulling never fires. */
export function useRefresher(): Refresher {
  const { queryClient, sync } = useWorkspace();
  const [busy, setBusy] = useState(false);
  const { accent, quiet, card } = usePalette();
  const needsButton = useIsWide() || Platform.OS === "web";

  function run(): void {
    setBusy(true);
    void sync();
    void queryClient.invalidateQueries().finally(() => setBusy(false));
  }

  const button = busy ? (
    <Box className="h-11 w-11 items-center justify-center">
      <Spinner />
    </Box>
  ) : (
    <IconButton icon={RefreshCw} label={t("common.refresh")} onPress={run} />
  );
  return {
    control: (
      <RefreshControl
        refreshing={busy}
        onRefresh={run}
        tintColor={quiet}
        colors={[accent]}
        progressBackgroundColor={card}
      />
    ),
    button: needsButton && button,
  };
}
