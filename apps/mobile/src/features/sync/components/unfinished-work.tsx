import { router, useIsFocused } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactNode } from "react";

import { Strip } from "@/shared/components/ui/strip";
import { t } from "@/shared/lib/i18n/i18n";
import { useDrafts, useOutboxEntries } from "@/shared/lib/sync/use-outbox";

import { openDraft } from "../lib/open-draft";

function Strips(): ReactNode {
  const [draft] = useDrafts();
  const count = useOutboxEntries().filter(({ refusal }) => refusal).length;
  return (
    <>
      {count > 0 && (
        <Strip
          icon={CircleAlert}
          tone="bad"
          message={t("sync.refusedCount", { count })}
          action={{ label: t("sync.review"), onPress: () => router.navigate("/sync") }}
        />
      )}
      {draft && (
        <Strip
          icon={FilePen}
          tone="ink"
          message={t("sync.unfinished", { title: draft.title })}
          action={{ label: t("sync.continue"), onPress: () => openDraft(draft) }}
        />
      )}
    </>
  );
}

/** Offers what was left half done, on the screen that the app opens on. Under a form it rests, since each key changes the draft. */
export function UnfinishedWork(): ReactNode {
  return useIsFocused() && <Strips />;
}
