import type { EventChange } from "@placecard/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/lib/i18n/i18n";

import { openEventSheet } from "../lib/open-sheet";
import { changeBand, ChangeNotice } from "./change-notice";

/** On the dashboard, each until the user taps Seen. In the order that they were made, so the last one read holds. */
export function ChangesToSee({ changes }: { changes: EventChange[] }): ReactNode {
  if (changes.length === 0) return null;
  return (
    <View role="group" aria-label={t("event.changes")} aria-live="polite" className={changeBand}>
      {[...changes].reverse().map((change) => (
        <View key={change.id} className="bg-caution-fill px-5 py-3">
          <ChangeNotice change={change} onOpen={() => openEventSheet(change.deal_id)} />
        </View>
      ))}
    </View>
  );
}
