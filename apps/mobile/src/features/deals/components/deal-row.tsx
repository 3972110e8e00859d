import type { Deal } from "@placecard/domain";
import Handshake from "lucide-react-native/icons/handshake";
import type { ReactNode } from "react";

import type { RowProps } from "@/shared/components/records/list-screen";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { IconWell } from "@/shared/components/ui/avatar";
import { Badge } from "@/shared/components/ui/badge";
import { Row } from "@/shared/components/ui/row";
import { useMoneyText } from "@/shared/lib/format/numbers";
import { openRecord } from "@/shared/lib/navigation/record-routes";

import { stageOf } from "../lib/deal-looks";

/** A deal among the things that belong to another record. */
export function DealRow({ record: deal, last }: RowProps<Deal>): ReactNode {
  const moneyText = useMoneyText();
  return (
    <Row
      start={<IconWell icon={Handshake} />}
      title={deal.name}
      flag={<SyncBadge id={deal.id} />}
      note={moneyText(deal.amount)}
      end={<Badge {...stageOf(deal)} />}
      last={last}
      onPress={() => openRecord("deal", deal.id)}
    />
  );
}
