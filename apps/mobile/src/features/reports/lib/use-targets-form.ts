import { money, NO_TARGET, type SalesTarget } from "@placecard/domain";
import { useRef, useState } from "react";

import type { FormFlow } from "@/shared/components/form/use-record-form";
import { showFailure, showSuccess } from "@/shared/components/ui/toasts";
import { haptics } from "@/shared/lib/device/haptics";
import { useLeaveGuard } from "@/shared/lib/forms/use-leave-guard";
import { t } from "@/shared/lib/i18n/i18n";
import { goBack } from "@/shared/lib/navigation/go-back";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { queueTargets } from "./targets";

export type TargetsForm = FormFlow & {
  month: string;
  setMonth(month: string): void;
  amountFor(person: string, month?: string): string;
  errorFor(person: string): string | undefined;
  change(person: string, amount: string): void;
};

/** What is typed stays while the manager moves between months, so that one Save can plan a year. */
export function useTargetsForm(targets: SalesTarget[], firstMonth: string): TargetsForm {
  const workspace = useWorkspace();
  const [month, setMonth] = useState(firstMonth);
  const [typed, setTyped] = useState<SalesTarget[]>([]);
  const [refused, setRefused] = useState<SalesTarget[]>([]);
  const [stops, setStops] = useState(0);
  const guard = useLeaveGuard(typed.length > 0, () => setTyped([]));
  const saving = useRef(false);

  const isFor =
    (person: string, wanted = month) =>
    (target: SalesTarget): boolean =>
      target.user_id === person && target.month === wanted;

  async function store(): Promise<void> {
    for (const each of new Set(typed.map((target) => target.month))) {
      const items = typed
        .filter((target) => target.month === each)
        .map(({ user_id, amount }) => ({ user_id, amount }));
      await queueTargets(workspace, { month: each, items });
    }
    guard.lift();
    goBack();
    showSuccess(t("reports.targetsSaved"));
  }

  async function save(): Promise<void> {
    // Text that the field did not understand reaches here as it was typed.
    const wrong = typed.filter(({ amount }) => money.safeParse(amount).data !== amount);
    setRefused(wrong);
    if (wrong[0]) {
      haptics.refusal();
      setMonth(wrong[0].month);
      return setStops(stops + 1);
    }
    if (saving.current) return;
    saving.current = true;
    await store().catch((error: unknown) => {
      saving.current = false;
      showFailure(error);
    });
  }

  return {
    title: t("reports.targets"),
    seen: null,
    touched: typed.length > 0,
    guard,
    stops,
    save,
    month,
    setMonth,
    amountFor: (person, wanted) =>
      (typed.find(isFor(person, wanted)) ?? targets.find(isFor(person, wanted)))?.amount ??
      NO_TARGET,
    errorFor: (person) => (refused.some(isFor(person)) ? t("reports.badTarget") : undefined),
    change(person, amount) {
      const others = (all: SalesTarget[]): SalesTarget[] =>
        all.filter((each) => !isFor(person)(each));
      setTyped((all) => [...others(all), { month, user_id: person, amount }]);
      setRefused(others);
    },
  };
}
