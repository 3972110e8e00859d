import { type Deal, eventChanges, type Task } from "@placecard/domain";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import type { ReactNode } from "react";
import { View } from "react-native";

import { WithSpaces } from "@/features/diary/components/with-spaces";
import { IconWell } from "@/shared/components/ui/avatar";
import { Fact } from "@/shared/components/ui/fact";
import { Row } from "@/shared/components/ui/row";
import { Stress } from "@/shared/components/ui/text";
import { useList } from "@/shared/lib/data/use-list";
import { dotted } from "@/shared/lib/format/text";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";

import { openEventSheet } from "../lib/open-sheet";
import { headlineOf } from "../lib/sheet-words";
import { useNames } from "../lib/use-names";

function SheetRow({ deal }: { deal: Deal }): ReactNode {
  const { items } = useList(eventChanges, { deal_id: deal.id }, { whole: true });
  const { day, guests } = headlineOf(deal, useHotelClock());
  const names = useNames();
  const awaited = items.flatMap(({ unseen_by }) => unseen_by);
  const settled = items.length > 0 ? t("event_change.allSeen") : dotted(day, guests);
  return (
    <View className="border-b border-rule pt-2">
      <Row
        start={<IconWell icon={ClipboardList} />}
        title={t("event.sheet")}
        note={
          awaited.length > 0 ? (
            <Stress tone="caution" label={t("event_change.unseenBy", { names: names(awaited) })} />
          ) : (
            settled
          )
        }
        chevron
        last
        onPress={() => openEventSheet(deal.id)}
      />
    </View>
  );
}

/** On a won deal, in a hotel that has spaces. */
export function EventSheetLink({ deal }: { deal: Deal }): ReactNode {
  return (
    deal.stage === "won" && (
      <WithSpaces>
        <SheetRow deal={deal} />
      </WithSpaces>
    )
  );
}

/** On a task that belongs to an event. */
export function EventOfTask({ task: { deal_id, deal_name } }: { task: Task }): ReactNode {
  return (
    deal_id && (
      <Fact label={t("event.sheet")} onPress={() => openEventSheet(deal_id)}>
        {deal_name ?? ""}
      </Fact>
    )
  );
}
