import { accounts } from "@placecard/domain";
import Building from "lucide-react-native/icons/building";
import type { ReactNode } from "react";

import { ListDetail } from "@/shared/components/shell/list-detail";
import { t } from "@/shared/lib/i18n/i18n";

import { AccountDetail } from "../components/account-detail";
import { AccountRow } from "../components/account-row";
import { Directory } from "../components/directory";

function AccountList(): ReactNode {
  return <Directory of="account" kind={accounts} row={AccountRow} icon={Building} />;
}

export function AccountsScreen(): ReactNode {
  return (
    <ListDetail
      list={AccountList}
      detail={AccountDetail}
      icon={Building}
      invitation={t("account.invitation")}
    />
  );
}
