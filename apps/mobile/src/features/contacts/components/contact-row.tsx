import type { Contact } from "@placecard/domain";
import { memo, type ReactNode } from "react";

import type { RowProps } from "@/shared/components/records/list-screen";
import { CallButton } from "@/shared/components/records/quick-actions";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { useOpening } from "@/shared/components/shell/list-detail";
import { Avatar } from "@/shared/components/ui/avatar";
import { Row } from "@/shared/components/ui/row";
import { dotted } from "@/shared/lib/format/text";

import { partyOf } from "../lib/contact-party";

export const ContactRow = memo(function ContactRow({ record, last }: RowProps<Contact>): ReactNode {
  const { id, full_name: name, designation, account_name, phone } = record;
  return (
    <Row
      {...useOpening("contact", id)}
      start={<Avatar name={name} />}
      title={name}
      flag={<SyncBadge id={id} />}
      note={dotted(designation, account_name)}
      control={<CallButton {...partyOf(record)} name={name} phone={phone} />}
      last={last}
    />
  );
});
