import {
  type Deal,
  deals,
  type DealStage,
  dealStages,
  isOpenStage,
  stageProbabilities,
} from "@placecard/domain";
import ArrowRight from "lucide-react-native/icons/arrow-right";

import type { QuickAction } from "@/shared/components/records/quick-actions";
import { useQuickEdit } from "@/shared/components/records/use-quick-edit";
import { t } from "@/shared/lib/i18n/i18n";

type Standing = Pick<Deal, "stage" | "probability">;

/** The probability follows the stage, unless the user has set their own. */
export function movedTo(next: DealStage, { stage, probability }: Standing): Standing {
  const own = isOpenStage(stage) && isOpenStage(next) && probability !== stageProbabilities[stage];
  return { stage: next, probability: own ? probability : stageProbabilities[next] };
}

/** Moves an open deal one stage on with one tap. */
export function useNextStage(deal: Deal): Required<QuickAction> | undefined {
  const edit = useQuickEdit(deals);
  const next = dealStages[dealStages.indexOf(deal.stage) + 1];
  if (!next || !isOpenStage(deal.stage) || deal.archived) return undefined;
  const words = { name: deal.name, stage: t(`deal.choices.stage.${next}`) };
  return {
    label: t("deal.moveTo", words),
    short: words.stage,
    icon: ArrowRight,
    onPress: () => void edit(deal, movedTo(next, deal), t("deal.moved", words)),
  };
}
