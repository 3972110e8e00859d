import type { FlashListProps } from "@shopify/flash-list";

/** A phone measures a covered screen as quickly as an open one, so FlashList's own will do. */
export const ListScroller: FlashListProps<unknown>["renderScrollComponent"] = undefined;
