import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";

import { t } from "@/shared/lib/i18n/i18n";
import { refusalReason } from "@/shared/lib/i18n/record-words";
import { useUnsentWrite } from "@/shared/lib/sync/use-outbox";

import { useSheet } from "../ui/sheet";
import { Strip } from "../ui/strip";
import { RefusalSheet } from "./refusal-sheet";

/** Says above a record that the server refused a change to it, and leads to what can be done. */
export function RefusalStrip({
  id,
  conflictMessage,
}: {
  id: string;
  conflictMessage?: string;
}): ReactNode {
  const entry = useUnsentWrite(id);
  const sheet = useSheet();
  if (!entry?.refusal) return null;
  const message =
    (entry.refusal.error.code === "conflict" && conflictMessage) || refusalReason(entry);
  return (
    <>
      <Strip
        icon={CircleAlert}
        tone="bad"
        message={message}
        action={{ label: t("sync.review"), onPress: sheet.show }}
      />
      <RefusalSheet {...sheet} entry={entry} />
    </>
  );
}
