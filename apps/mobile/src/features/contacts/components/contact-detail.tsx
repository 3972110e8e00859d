import { type Contact, contacts } from "@placecard/domain";
import type { ReactNode } from "react";

import { DetailHeading, DetailScreen } from "@/shared/components/records/detail-screen";
import { FieldFacts, LinkFact } from "@/shared/components/records/field-facts";
import { QuickActions, reachActions } from "@/shared/components/records/quick-actions";
import { Avatar } from "@/shared/components/ui/avatar";
import { t } from "@/shared/lib/i18n/i18n";

import { partyOf } from "../lib/contact-party";

function contactBody(contact: Contact): ReactNode {
  return (
    <>
      <DetailHeading
        record={contact}
        name={contact.full_name}
        note={contact.designation}
        start={<Avatar name={contact.full_name} />}
      />
      <QuickActions actions={reachActions(contact, partyOf(contact))} />
      <LinkFact
        label={t("account.one")}
        entity="account"
        id={contact.account_id}
        name={contact.account_name}
      />
      <FieldFacts kind={contacts} record={contact} fields={["phone", "email", "whatsapp"]} />
    </>
  );
}

export function ContactDetail({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen kind={contacts} id={id} title={t("contact.one")}>
      {contactBody}
    </DetailScreen>
  );
}
