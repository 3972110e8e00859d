import type { BaseRecord } from "@placecard/domain";
import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from "react";

import type { List } from "@/shared/lib/data/use-list";
import { t } from "@/shared/lib/i18n/i18n";
import { useOffline } from "@/shared/lib/session/use-session";
import { useBottomClearance } from "@/shared/lib/theme/layout";

import { useRefresher } from "../shell/refresh";
import { Screen } from "../shell/screen";
import type { Action } from "../ui/button";
import { Box } from "../ui/elements";
import { FLOATING_BUTTON_ROOM, FloatingButton } from "../ui/floating-button";
import { dismissKeyboardOnDrag } from "../ui/keyboard";
import { Notice, type NoticeProps } from "../ui/notice";
import { SectionTitle } from "../ui/section-title";
import type { SkeletonShape } from "../ui/skeleton";
import { Spinner } from "../ui/spinner";
import { Text } from "../ui/text";
import { Committed } from "./committed";
import { ListScroller } from "./list-scroller";
import { ReadFallback } from "./read-fallback";
import { useDrawingPace } from "./use-drawing-pace";

export type RowProps<R> = { record: R; last?: boolean };
export type Group = { title: string; note?: string };

type Line<R> = { key: string } & (RowProps<R> | { group: Group });

export type ListScreenProps<R> = {
  title: string;
  start?: ReactNode;
  actions?: ReactNode;
  list: List<R>;
  row: ComponentType<RowProps<R>>;
  /** Puts a title above each run of records with the same one. */
  groupOf?(record: R): Group;
  /** A row is reused only for a record of the same shape, so that scrolling need not redraw its icons. */
  shapeOf?(record: R): string;
  skeleton?: SkeletonShape;
  /** For a list with nothing in it. */
  empty: Pick<NoticeProps, "icon" | "message">;
  /** Given while a search or a filter narrows the list. */
  onShowAll?(): void;
  create?: Action;
  /** The floating button, where it is not `create`. */
  floating?: Action;
  /** Scrolls away with the list. */
  header?: ReactNode;
  /** Search or segments, which stay above the list. */
  children?: ReactNode;
};

function linesOf<R extends BaseRecord>(records: R[], groupOf?: (record: R) => Group): Line<R>[] {
  const groups = records.map((record) => groupOf?.(record));
  return records.flatMap((record, index) => {
    const group = groups[index];
    const row = {
      key: record.id,
      record,
      last: index === records.length - 1 || groups[index + 1]?.title !== group?.title,
    };
    return group && groups[index - 1]?.title !== group.title
      ? [{ key: `above ${record.id}`, group }, row]
      : [row];
  });
}

const keyOf = ({ key }: Line<unknown>): string => key;
// Otherwise the list holds its old first row in place, and a new record lands out of sight above it.
const followTheTop = { disabled: true };

/** The screen of every list: endless, refreshable, with its loading, empty and error states. */
export function ListScreen<R extends BaseRecord>({
  title,
  start,
  actions,
  list,
  row: Row,
  groupOf,
  shapeOf,
  skeleton,
  empty,
  onShowAll,
  create,
  floating = create,
  header,
  children,
}: ListScreenProps<R>): ReactNode {
  const refresher = useRefresher();
  const offline = useOffline();
  const clearance = useBottomClearance() + FLOATING_BUTTON_ROOM;
  const lines = useMemo(() => linesOf(list.items, groupOf), [list.items, groupOf]);
  const pace = useDrawingPace(list.filters);

  const scroller = useRef<FlashListRef<Line<R>>>(null);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [list.filters]);

  const renderLine = useCallback(
    ({ item }: ListRenderItemInfo<Line<R>>): ReactElement => (
      <Box className="line w-full max-w-page self-center px-5">
        {"group" in item ? (
          <SectionTitle {...item.group} className="pb-1 pt-3" />
        ) : (
          <Row record={item.record} last={item.last} />
        )}
      </Box>
    ),
    [Row],
  );

  const typeOf = useCallback(
    (line: Line<R>): string => ("group" in line ? "group" : (shapeOf?.(line.record) ?? "row")),
    [shapeOf],
  );

  const inviting = lines.length === 0 && list.fetched && !onShowAll;

  function foot(): ReactNode {
    if (list.error) return <ReadFallback state={list} />;
    if (lines.length > 0)
      return (
        list.loadingMore && (
          <Box className="py-4">
            <Spinner />
          </Box>
        )
      );
    if (inviting) return <Notice {...empty} main action={create && { icon: Plus, ...create }} />;
    if (!onShowAll || list.loading) return <ReadFallback state={list} shape={skeleton} />;
    return (
      <Notice
        icon={SearchX}
        message={t("list.noMatch")}
        action={{ label: t("list.showAll"), onPress: onShowAll }}
      />
    );
  }

  return (
    <Screen
      title={title}
      start={start}
      actions={
        <>
          {refresher.button}
          {actions}
        </>
      }
    >
      {children && (
        <Box className="w-full max-w-page gap-2 self-center px-5 pb-2 pt-3">
          {children}
          {offline && onShowAll && (
            <Text variant="note" tone="quiet" className="text-center">
              {t("sync.searchingSaved")}
            </Text>
          )}
        </Box>
      )}
      <Committed>
        <FlashList
          ref={scroller}
          data={lines}
          renderItem={renderLine}
          keyExtractor={keyOf}
          getItemType={typeOf}
          maintainVisibleContentPosition={followTheTop}
          onEndReached={list.loadMore}
          onEndReachedThreshold={1.5}
          {...pace}
          renderScrollComponent={ListScroller}
          refreshControl={refresher.control}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={dismissKeyboardOnDrag}
          ListHeaderComponent={<Box className="w-full max-w-page self-center px-5">{header}</Box>}
          ListFooterComponent={
            <Box
              className="w-full max-w-page self-center px-5"
              style={{ paddingBottom: clearance }}
            >
              {foot()}
            </Box>
          }
        />
      </Committed>
      {floating && !inviting && <FloatingButton {...floating} />}
    </Screen>
  );
}
