import { MOST_FOUND, searchAll } from "@placecard/domain";
import SearchX from "lucide-react-native/icons/search-x";
import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";

import { AccountRow } from "@/features/accounts/components/account-row";
import { ContactRow } from "@/features/contacts/components/contact-row";
import { DealRow } from "@/features/deals/components/deal-row";
import { LeadRow } from "@/features/leads/components/lead-row";
import { TaskRow } from "@/features/tasks/components/task-row";
import type { RowProps } from "@/shared/components/records/list-screen";
import { ReadFallback } from "@/shared/components/records/read-fallback";
import { Notice } from "@/shared/components/ui/notice";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Text } from "@/shared/components/ui/text";
import { useView } from "@/shared/lib/data/use-view";
import { t } from "@/shared/lib/i18n/i18n";
import { useOffline } from "@/shared/lib/session/use-session";

const groups = [
  ["lead", LeadRow],
  ["contact", ContactRow],
  ["account", AccountRow],
  ["deal", DealRow],
  ["task", TaskRow],
] as const;

export function SearchResults({ q }: { q: string }): ReactNode {
  const { answer, ...state } = useView(searchAll, { q });
  const offline = useOffline();
  const items = answer?.items ?? [];

  function foot(): ReactNode {
    if (state.error || (state.loading && items.length === 0)) return <ReadFallback state={state} />;
    return items.length === 0 && <Notice icon={SearchX} message={t("search.nothing")} />;
  }

  return (
    <>
      {offline && (
        <Text variant="note" tone="quiet" className="text-center">
          {t("sync.searchingSaved")}
        </Text>
      )}
      {groups.map(([entity, row]) => {
        // Only records of its own kind reach it.
        const Row = row as ComponentType<RowProps<(typeof items)[number]["record"]>>;
        const found = items.filter((item) => item.entity === entity);
        return (
          found.length > 0 && (
            <View key={entity}>
              <SectionTitle
                title={t(`${entity}.many`)}
                note={found.length === MOST_FOUND ? t("search.first", { count: MOST_FOUND }) : null}
                className="pb-1 pt-3"
              />
              {found.map(({ id, record }, index) => (
                <Row key={id} record={record} last={index === found.length - 1} />
              ))}
            </View>
          )
        );
      })}
      {foot()}
    </>
  );
}
