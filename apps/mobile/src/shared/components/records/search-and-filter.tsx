import type { BaseFilters } from "@placecard/domain";
import type { ReactNode } from "react";

import type { Filtering } from "@/shared/lib/data/use-filtering";
import { t } from "@/shared/lib/i18n/i18n";

import { Button } from "../ui/button";
import { ChipsField, type Choice } from "../ui/chips";
import { Box } from "../ui/elements";
import { SearchBar } from "../ui/search-bar";
import { Sheet, useSheet } from "../ui/sheet";
import { Toggle } from "../ui/toggle";

export type FilterGroup<Filters> = {
  [Name in keyof Filters]-?: { name: Name; label: string; choices: Choice<Filters[Name]>[] };
}[keyof Filters];

type SearchAndFilterProps<Filters extends BaseFilters> = {
  label: string;
  placeholder: string;
  filtering: Filtering<Filters>;
  groups?: FilterGroup<Filters>[];
};

/** A list's search bar with its filter sheet. Filters apply as they are tapped, and a second tap takes one off. */
export function SearchAndFilter<Filters extends BaseFilters>({
  filtering,
  groups = [],
  ...search
}: SearchAndFilterProps<Filters>): ReactNode {
  const { typed, setTyped, filters, count, choose, reset } = filtering;
  const sheet = useSheet();
  return (
    <>
      <SearchBar
        {...search}
        value={typed}
        onChange={setTyped}
        filters={{ count, onPress: sheet.show }}
      />
      <Sheet {...sheet} title={t("list.filters")}>
        {groups.map(({ name, label, choices }) => (
          <ChipsField
            key={label}
            label={label}
            choices={choices}
            value={filters[name]}
            onChange={(value) => choose(name, value === filters[name] ? undefined : value)}
          />
        ))}
        <Toggle
          label={t("list.archivedOnly")}
          value={filters.archived ?? false}
          onChange={(on) => choose("archived", on || undefined)}
        />
        <Box className="flex-row gap-2">
          <Button tall label={t("list.reset")} onPress={reset} />
          <Button look="main" label={t("common.done")} onPress={sheet.onClose} className="flex-1" />
        </Box>
      </Sheet>
    </>
  );
}
