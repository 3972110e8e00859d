import { contacts } from "@placecard/domain";
import BookUser from "lucide-react-native/icons/book-user";
import type { ReactNode } from "react";

import { Directory } from "@/features/accounts/components/directory";
import { ListDetail } from "@/shared/components/shell/list-detail";
import { t } from "@/shared/lib/i18n/i18n";

import { ContactDetail } from "../components/contact-detail";
import { ContactRow } from "../components/contact-row";

function ContactList(): ReactNode {
  return <Directory of="contact" kind={contacts} row={ContactRow} icon={BookUser} />;
}

export function ContactsScreen(): ReactNode {
  return (
    <ListDetail
      list={ContactList}
      detail={ContactDetail}
      icon={BookUser}
      invitation={t("contact.invitation")}
    />
  );
}
