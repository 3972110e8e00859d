import type { BaseRecord, ListedKind } from "@placecard/domain";
import { router } from "expo-router";
import type { ComponentType, ReactNode } from "react";

import { ListScreen, type RowProps } from "@/shared/components/records/list-screen";
import { SearchAndFilter } from "@/shared/components/records/search-and-filter";
import type { Glyph } from "@/shared/components/ui/icon";
import { useFiltering } from "@/shared/lib/data/use-filtering";
import { useList } from "@/shared/lib/data/use-list";
import { t } from "@/shared/lib/i18n/i18n";

type DirectoryProps<R extends BaseRecord> = {
  of: "account" | "contact";
  kind: ListedKind<R>;
  row: ComponentType<RowProps<R>>;
  icon: Glyph;
};

/** Accounts or contacts from A to Z. */
export function Directory<R extends BaseRecord>({
  of,
  kind,
  row,
  icon,
}: DirectoryProps<R>): ReactNode {
  const filtering = useFiltering();
  return (
    <ListScreen
      title={t(`${of}.many`)}
      list={useList(kind, filtering.filters)}
      row={row}
      empty={{ icon, message: t(`${of}.empty`) }}
      onShowAll={filtering.showAll}
      create={{ label: t(`${of}.new`), onPress: () => router.navigate(`/${of}s/new`) }}
    >
      <SearchAndFilter
        label={t(`${of}.search`)}
        placeholder={t(`${of}.searchHint`)}
        filtering={filtering}
      />
    </ListScreen>
  );
}
