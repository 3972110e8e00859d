import type { BaseRecord, ListedKind } from "@placecard/domain";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";

import { useList } from "@/shared/lib/data/use-list";
import { t } from "@/shared/lib/i18n/i18n";

import { Avatar } from "../ui/avatar";
import { ChoiceRow } from "../ui/choice-row";
import { Box } from "../ui/elements";
import { Notice } from "../ui/notice";
import { SearchBar } from "../ui/search-bar";
import { Text } from "../ui/text";
import { ReadFallback } from "./read-fallback";

const MOST_SHOWN = 30;

export type RecordPickerProps<R extends BaseRecord> = {
  kind: ListedKind<R>;
  searchHint: string;
  noteOf(record: R): string | null;
  chosenId: string | null;
  onChoose(record: R): void;
  /** More to offer above the results, given what has been typed. */
  extra?(typed: string, found: R[]): ReactNode;
};

/** Finds one record by search, inside a sheet. */
export function RecordPicker<R extends BaseRecord>({
  kind,
  searchHint,
  noteOf,
  chosenId,
  onChoose,
  extra,
}: RecordPickerProps<R>): ReactNode {
  const [typed, setTyped] = useState("");
  const q = typed.trim();
  const list = useList(kind, { q: q || undefined });
  const found = list.items.slice(0, MOST_SHOWN);

  return (
    <>
      <SearchBar
        label={t("list.search")}
        placeholder={searchHint}
        value={typed}
        onChange={setTyped}
      />
      {extra?.(q, found)}
      <Box role="radiogroup" aria-label={t("list.results")}>
        {found.map((record, index) => (
          <ChoiceRow
            key={record.id}
            start={<Avatar name={kind.title(record)} />}
            title={kind.title(record)}
            note={noteOf(record)}
            chosen={record.id === chosenId}
            last={index === found.length - 1}
            onPress={() => onChoose(record)}
          />
        ))}
      </Box>
      {found.length === 0 &&
        (list.loading || list.error ? (
          <ReadFallback state={list} />
        ) : (
          <Notice icon={SearchX} message={t(q ? "list.noMatch" : "list.noneYet")} />
        ))}
      {(list.hasMore || list.items.length > MOST_SHOWN) && (
        <Text variant="note" tone="quiet" className="text-center">
          {t("list.searchForMore")}
        </Text>
      )}
    </>
  );
}
