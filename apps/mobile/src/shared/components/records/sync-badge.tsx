import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";

import { useElapsed } from "@/shared/lib/format/use-elapsed";
import { t } from "@/shared/lib/i18n/i18n";
import { useOffline } from "@/shared/lib/session/use-session";
import { useUnsentWrite } from "@/shared/lib/sync/use-outbox";

import { Badge } from "../ui/badge";

/** With signal a write is gone within this time, and the badge would only flicker. */
const GRACE_MS = 1500;

function PendingBadge({ savedAt }: { savedAt: string }): ReactNode {
  const offline = useOffline();
  const late = useElapsed(GRACE_MS, savedAt);
  return (offline || late) && <Badge icon={RefreshCw} tone="caution" label={t("sync.pending")} />;
}

/** Marks a record that the server does not have as it is shown. */
export function SyncBadge({ id }: { id: string }): ReactNode {
  const write = useUnsentWrite(id);
  if (!write) return null;
  if (write.refusal) return <Badge icon={CircleAlert} tone="bad" label={t("sync.refused")} />;
  return <PendingBadge key={write.key} savedAt={write.savedAt} />;
}
