import * as z from "zod";

import { changesTo, view } from "../contract/view";
import { listFilter } from "../records/list";
import { addMoney } from "../values/money";
import { type Deal, deals, dealStages, isOpenStage } from "./deal";

const totals = z.object({ count: z.int(), amount: z.string(), expected_value: z.string() });
const summary = totals.extend({ stages: z.array(totals.extend({ stage: deals.fields.stage })) });

type Totals = z.infer<typeof totals>;
export type DealSummary = z.infer<typeof summary>;

const nothing: Totals = { count: 0, amount: "0.00", expected_value: "0.00" };

export const dealSummary = view({
  path: "/deals/summary",
  summary: "Total the open deals that match the filters, and those of each stage",
  query: deals.filters,
  answer: summary,
  reads: ["deal"],
  empty: { ...nothing, stages: dealStages.map((stage) => ({ stage, ...nothing })) },
  apply(answer, changes, filters, { organization }) {
    const matches = listFilter(deals, filters, organization.region);

    function retotal(start: Totals, counts: (deal: Deal) => boolean): Totals {
      const add = (sum: Totals, deal: Deal | null, sign: 1 | -1): Totals =>
        deal && matches(deal) && counts(deal)
          ? {
              count: sum.count + sign,
              amount: addMoney(sum.amount, deal.amount, sign),
              expected_value: addMoney(sum.expected_value, deal.expected_value, sign),
            }
          : sum;
      return changesTo(deals, changes).reduce(
        (sum, { before, after }) => add(add(sum, after, 1), before, -1),
        start,
      );
    }

    return {
      ...retotal(answer, (deal) => isOpenStage(deal.stage)),
      stages: answer.stages.map((each) => ({
        stage: each.stage,
        ...retotal(each, (deal) => deal.stage === each.stage),
      })),
    };
  },
});
