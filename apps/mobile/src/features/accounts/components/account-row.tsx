import { type Account, formatPhone } from "@placecard/domain";
import Building from "lucide-react-native/icons/building";
import { memo, type ReactNode } from "react";

import type { RowProps } from "@/shared/components/records/list-screen";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { useOpening } from "@/shared/components/shell/list-detail";
import { IconWell } from "@/shared/components/ui/avatar";
import { Row } from "@/shared/components/ui/row";

export const AccountRow = memo(function AccountRow({ record, last }: RowProps<Account>): ReactNode {
  const { id, name, address, phone, email } = record;
  return (
    <Row
      {...useOpening("account", id)}
      start={<IconWell icon={Building} />}
      title={name}
      flag={<SyncBadge id={id} />}
      note={address ?? (phone ? formatPhone(phone) : email)}
      last={last}
    />
  );
});
