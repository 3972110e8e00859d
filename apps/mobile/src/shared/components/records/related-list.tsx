import type { BaseRecord } from "@placecard/domain";
import Plus from "lucide-react-native/icons/plus";
import type { ComponentType, ReactNode } from "react";

import type { List } from "@/shared/lib/data/use-list";

import { type Action, Button } from "../ui/button";
import { SectionTitle } from "../ui/section-title";
import { Text } from "../ui/text";
import type { RowProps } from "./list-screen";
import { ReadFallback } from "./read-fallback";

type RelatedListProps<R> = {
  title: string;
  list: List<R>;
  row: ComponentType<RowProps<R>>;
  empty: string;
  add: Action;
};

/** The records that belong to the one whose detail is open. */
export function RelatedList<R extends BaseRecord>({
  title,
  list,
  row: Row,
  empty,
  add,
}: RelatedListProps<R>): ReactNode {
  const { items } = list;
  return (
    <>
      <SectionTitle title={title} className="pb-2 pt-4">
        <Button icon={Plus} {...add} />
      </SectionTitle>
      {items.map((record, index) => (
        <Row key={record.id} record={record} last={index === items.length - 1} />
      ))}
      {items.length === 0 &&
        (list.fetched ? (
          <Text tone="quiet">{empty}</Text>
        ) : (
          <ReadFallback state={list} count={1} />
        ))}
    </>
  );
}
