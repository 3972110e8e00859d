import { money, NO_TARGET, type SalesTarget } from "@placecard/domain";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useDraft } from "@/shared/components/form/use-draft";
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

/** Text that the field did not understand stays in the form as it was typed. */
export function isUnderstood({ amount }: { amount: string }): boolean {
  return money.safeParse(amount).data === amount;
}

/** What is typed stays while the manager moves between months, so that one Save can plan a year. */
export function useTargetsForm(targets: SalesTarget[], firstMonth: string): TargetsForm {
  const workspace = useWorkspace();
  const draft = useDraft();
  // The draft is what `keep` stored below.
  const [typed, setTyped] = useState((draft.restored?.values.typed ?? []) as SalesTarget[]);
  const [month, setMonth] = useState(typed.at(-1)?.month ?? firstMonth);
  const [refused, setRefused] = useState<SalesTarget[]>([]);
  const [stops, setStops] = useState(0);
  const guard = useLeaveGuard(typed.length > 0, startAgain);
  const saving = useRef(false);
  const title = t("reports.targets");

  const keep = useEffectEvent(() => {
    if (!saving.current) draft.keep({ title, seen: null, start: { typed: [] } }, { typed });
  });
  useEffect(() => keep(), [typed]);

  function startAgain(): void {
    draft.renew();
    setTyped([]);
    setRefused([]);
  }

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
    draft.drop();
    guard.lift();
    goBack();
    showSuccess(t("reports.targetsSaved"));
  }

  async function save(): Promise<void> {
    const wrong = typed.filter((target) => !isUnderstood(target));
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
    title,
    seen: null,
    touched: typed.length > 0,
    guard,
    stops,
    startAgain: draft.restored && startAgain,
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
