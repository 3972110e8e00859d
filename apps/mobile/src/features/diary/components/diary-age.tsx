import type { ReactNode } from "react";

import { Text } from "@/shared/components/ui/text";
import { momentText } from "@/shared/lib/format/dates";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";

import type { DiaryRead } from "../lib/use-diary";

/** How far "free" can be trusted: when the diary was fetched, or that it is not here. */
export function DiaryAge({ read: { diary, loading, fetchedAt } }: { read: DiaryRead }): ReactNode {
  const today = useToday();
  return (
    <Text variant="note" tone="quiet">
      {diary
        ? t("diary.fetched", { when: momentText(new Date(fetchedAt), today) })
        : t(loading ? "diary.checking" : "diary.unknown")}
    </Text>
  );
}
