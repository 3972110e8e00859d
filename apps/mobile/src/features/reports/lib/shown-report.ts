import {
  type FigureList,
  type FigureLists,
  figureLists,
  type Report,
  report,
  type ReportPeriod,
  type SalesTarget,
} from "@placecard/domain";
import { router } from "expo-router";
import { useMemo } from "react";

import type { ReadState } from "@/shared/lib/data/read-state";
import { useView } from "@/shared/lib/data/use-view";
import { dotted } from "@/shared/lib/format/text";
import { useIdentity } from "@/shared/lib/session/use-session";

import { useTargets } from "./targets";

export type ShownReport = {
  period: ReportPeriod;
  tables: Report;
  targets: SalesTarget[];
  lists: FigureLists;
};

export function useShownReport(period: ReportPeriod): ReadState & { shown?: ShownReport } {
  const identity = useIdentity();
  const figures = useView(report, period);
  const { targets, ...goals } = useTargets();
  const lists = useMemo(() => figureLists(period, identity), [period, identity]);
  // A device holds only some records, so figures worked out from those alone would be wrong.
  const tables = figures.fetched ? figures.answer : undefined;
  return {
    loading: figures.loading || goals.loading,
    error: figures.error ?? goals.error,
    retry: () => [figures, goals].forEach(({ retry }) => retry()),
    shown: tables && targets && { period, tables, targets, lists },
  };
}

/** `notes` say whose figure it is, and of when. */
export function openFigure(
  { entity, filters }: FigureList,
  title: string,
  ...notes: string[]
): void {
  const given = Object.entries(filters).filter(([, value]) => value !== undefined);
  const params = Object.fromEntries(given.map(([name, value]) => [name, String(value)]));
  router.navigate({
    pathname: "/reports/records",
    params: { ...params, entity, title, note: dotted(...notes) },
  });
}
