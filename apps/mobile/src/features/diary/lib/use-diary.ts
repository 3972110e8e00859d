import {
  type Booking,
  bookings,
  dayIn,
  type Diary,
  diaryMonth,
  diaryPage,
  isLive,
  monthOf,
  type Place,
  plusMonths,
  type Space,
  spaces,
} from "@placecard/domain";
import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import { viewQuery } from "@/shared/lib/data/queries";
import { type ReadState, useReadState } from "@/shared/lib/data/read-state";
import { type List, useList } from "@/shared/lib/data/use-list";
import { useStable } from "@/shared/lib/data/use-stable";
import { useIdentity, useWorkspace } from "@/shared/lib/session/use-session";

export function useSpaces(): Space[] {
  return useList(spaces, {}, { whole: true }).items;
}

export function useBookingsOf(dealId: string): List<Booking> {
  return useList(bookings, { deal_id: dealId }, { whole: true });
}

export type DiaryRead = ReadState & {
  /** Missing until the device has every month asked for: a part of the diary would pass for free. */
  diary: Diary | undefined;
  fetchedAt: number;
};

type Page = Pick<Diary, "bookings">;

type Together = Pick<UseQueryResult, "isPending" | "isFetching" | "error"> & {
  pages: (Page | undefined)[];
  fetchedAt: number;
  refetch(): Promise<unknown>;
};

function together(results: UseQueryResult<Page>[]): Together {
  return {
    pages: results.map(({ data }) => data),
    fetchedAt: Math.min(...results.map(({ dataUpdatedAt }) => dataUpdatedAt)),
    isPending: results.some(({ isPending }) => isPending),
    isFetching: results.some(({ isFetching }) => isFetching),
    error: results.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(results.map(({ refetch }) => refetch())),
  };
}

/** The diary of the months that these days are in, with unsent changes laid over. */
export function useDiary(days: string[]): DiaryRead {
  const { client, records } = useWorkspace();
  const identity = useIdentity();
  const firsts = useStable([...new Set(days.map((day) => monthOf(day).first))]);
  const { time_zone } = identity.organization;
  const months = useMemo(
    () => firsts.map((day) => diaryMonth(day, time_zone)),
    [firsts, time_zone],
  );

  const allSpaces = useList(spaces, {}, { whole: true });
  const { pages, fetchedAt, ...progress } = useQueries({
    queries: months.map((month) => viewQuery(client, diaryPage, month)),
    combine: together,
  });
  const pending = useStore(records.store, () => records.unsent(bookings));

  const hasAllSpaces = allSpaces.fetched && !allSpaces.hasMore;
  const diary = useMemo(() => {
    const found = new Map<string, Booking>();
    for (const [index, month] of months.entries()) {
      const page = pages[index];
      if (!page) return undefined;
      for (const each of diaryPage.apply(page, pending, month, identity).bookings)
        found.set(each.id, each);
    }
    return hasAllSpaces ? { spaces: allSpaces.items, bookings: [...found.values()] } : undefined;
  }, [months, pages, pending, identity, hasAllSpaces, allSpaces.items]);

  const state = useReadState(["view", diaryPage.path, months[0] ?? null], progress);
  const { loading, error, retry } = hasAllSpaces ? state : allSpaces;
  return { loading, error, retry, diary, fetchedAt };
}

/** The diary of every month that these places reach into. */
export function useDiaryAround(places: Omit<Place, "space_id">[]): DiaryRead {
  const { time_zone } = useIdentity().organization;
  const days: string[] = [];
  for (const { starts_at, ends_at } of places) {
    const { first } = monthOf(dayIn(time_zone, starts_at));
    const last = dayIn(time_zone, ends_at);
    for (let day = first; day <= last; day = plusMonths(day, 1)) days.push(day);
  }
  return useDiary(days);
}

/** What it takes to tell the ranks of the options among these bookings. */
export function useQueueOf(shown: Booking[]): DiaryRead {
  return useDiaryAround(shown.filter((each) => isLive(each) && each.status === "option"));
}
