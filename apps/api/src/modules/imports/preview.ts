import { Refusal } from "@placecard/domain";

import type { Services } from "../../lib/services";
import { draftLayout, planDraft } from "./drafts.service";
import type { Counts, Import } from "./imports.queries";
import type { Layout } from "./layout";
import { type JudgedRow, tryImport } from "./run-import";
import type { Survey } from "./survey";

const PREVIEW_ROWS = 2000;

export type Trial = { survey: Survey; counts: Counts; rows: JudgedRow[] };

/** As far as the file could be read. `problem` is what stopped it. */
export type Preview = { layout?: Layout; trial?: Trial; problem?: Refusal };

export async function previewDraft(services: Services, draft: Import): Promise<Preview> {
  let layout: Layout | undefined;
  try {
    layout = await draftLayout(services, draft);
    const plan = await planDraft(services, draft, layout);
    const rows: JudgedRow[] = [];
    const counts = await tryImport(
      services.database,
      { orgId: draft.org_id, plan, now: services.clock().toISOString(), most: PREVIEW_ROWS },
      (batch) => void rows.push(...batch),
    );
    return { layout, trial: { survey: plan.survey, counts, rows } };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { layout, problem: error };
  }
}
