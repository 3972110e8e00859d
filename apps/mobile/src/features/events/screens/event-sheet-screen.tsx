import { type Deal, deals, type EventChange } from "@placecard/domain";
import BedDouble from "lucide-react-native/icons/bed-double";
import Calendar from "lucide-react-native/icons/calendar";
import CloudOff from "lucide-react-native/icons/cloud-off";
import DoorOpen from "lucide-react-native/icons/door-open";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { View } from "react-native";

import { stageOf } from "@/features/deals/lib/deal-looks";
import { DetailHeading } from "@/shared/components/records/detail-screen";
import { FallbackScreen } from "@/shared/components/records/read-fallback";
import { RefusalStrip } from "@/shared/components/records/refusal-strip";
import { useRefresher } from "@/shared/components/shell/refresh";
import { Page, Screen } from "@/shared/components/shell/screen";
import { Badge, Remark } from "@/shared/components/ui/badge";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Skeleton } from "@/shared/components/ui/skeleton";
import { Strip } from "@/shared/components/ui/strip";
import { useRecord } from "@/shared/lib/data/use-record";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";

import { changeBand, ChangeNotice, Witnesses } from "../components/change-notice";
import { PrintButtons } from "../components/print-buttons";
import { Checklist, Contacts, Notes, Schedule } from "../components/sheet-sections";
import { headlineOf, spacesOf } from "../lib/sheet-words";
import { type EventSheet, useEventSheet } from "../lib/use-event-sheet";

function Headline({ sheet: { deal, schedule } }: { sheet: EventSheet }): ReactNode {
  const { day, guests, rooms } = headlineOf(deal, useHotelClock());
  const facts = [
    { icon: Calendar, label: day },
    { icon: Users, label: guests },
    { icon: DoorOpen, label: spacesOf(schedule) },
    { icon: BedDouble, label: rooms },
  ];
  return (
    <>
      <DetailHeading record={deal} name={deal.name}>
        <Badge {...stageOf(deal)} />
      </DetailHeading>
      <View className="-mt-2 flex-row flex-wrap gap-x-3 gap-y-1">
        {facts.map((fact, index) => fact.label !== "" && <Remark key={index} {...fact} />)}
      </View>
    </>
  );
}

function Changes({ changes, className }: { changes: EventChange[]; className: string }): ReactNode {
  return changes.map((change) => (
    <View key={change.id} className={className}>
      <ChangeNotice change={change} />
      <Witnesses change={change} />
    </View>
  ));
}

function SheetOf({ deal }: { deal: Deal }): ReactNode {
  const { sheet, whole, loading, retry } = useEventSheet(deal);
  const refresher = useRefresher();
  // Changes run from the newest. Those above an unseen one stay with it, or it would read as the latest.
  const unsettled = sheet.changes.findLastIndex(({ unseen_by }) => unseen_by.length > 0) + 1;
  const settled = sheet.changes.slice(unsettled);
  return (
    <Screen title={t("event.sheet")} actions={whole && <PrintButtons sheet={sheet} />}>
      <RefusalStrip id={deal.id} />
      {!whole && !loading && (
        <Strip
          icon={CloudOff}
          tone="caution"
          message={t("event.incomplete")}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      )}
      <Page refreshControl={refresher.control}>
        <Headline sheet={sheet} />
        {unsettled > 0 && (
          <View className={`${changeBand} mt-4`}>
            <Changes
              changes={sheet.changes.slice(0, unsettled)}
              className="gap-1 bg-caution-fill px-5 py-3"
            />
          </View>
        )}
        {loading ? (
          <Skeleton count={4} />
        ) : (
          <>
            <Schedule sheet={sheet} whole={whole} />
            <Checklist sheet={sheet} whole={whole} />
          </>
        )}
        <Notes deal={deal} />
        <Contacts sheet={sheet} />
        {settled.length > 0 && <SectionTitle title={t("event.changes")} />}
        <Changes changes={settled} className="gap-1 border-b border-rule py-2" />
      </Page>
    </Screen>
  );
}

export function EventSheetScreen({ id }: { id: string }): ReactNode {
  const { record, ...state } = useRecord(deals, id);
  return record ? (
    <SheetOf deal={record} />
  ) : (
    <FallbackScreen title={t("event.sheet")} state={state} />
  );
}
