import {
  applyToList,
  changesTo,
  feedNews,
  type FollowUp,
  followUps,
  listFilter,
} from "@placecard/domain";

import { call } from "@/shared/lib/api/api-client";
import { listQuery } from "@/shared/lib/data/queries";
import { fetchPreferences } from "@/shared/lib/data/use-preferences";
import { loadLanguage } from "@/shared/lib/i18n/language";
import { holdSession } from "@/shared/lib/session/held-session";
import type { AppServices } from "@/shared/lib/session/services";
import type { Workspace } from "@/shared/lib/session/workspace";

import { alerts } from "./alerts";
import { announce, newlyHeard } from "./announce";
import { fillsReminders, remindedOf, remindersFor } from "./reminders";

async function fetchPlanned({
  client,
  queryClient,
  records,
  identity,
}: Workspace): Promise<FollowUp[]> {
  const { profile, organization } = identity.getState();
  const filters = remindedOf(profile.id);
  for (let pages = 4; ; pages *= 2) {
    const list = await queryClient.fetchInfiniteQuery({
      ...listQuery(client, followUps, filters),
      pages,
      staleTime: 0,
    });
    const planned = applyToList(
      followUps,
      list.pages.flatMap(({ items }) => items),
      changesTo(followUps, records.store.getState().pending),
      listFilter(followUps, filters, organization.region),
    );
    if (fillsReminders(planned) || !list.pages.at(-1)?.next_cursor) return planned;
  }
}

/** Alerts the user to what is new, and brings the reminders up to date. It needs no screen to be mounted. */
export async function lookAtFeed(services: AppServices): Promise<void> {
  await loadLanguage();
  const { session, started, release } = holdSession(services);
  await started;
  const { workspace } = session.store.getState();
  try {
    if (!workspace) return;
    const [chosen, news, planned] = await Promise.all([
      fetchPreferences(workspace),
      call(workspace.client, feedNews, { query: {} }),
      fetchPlanned(workspace),
    ]);
    if (session.store.getState().workspace !== workspace) return;
    await alerts.schedule(remindersFor(planned, chosen));
    await announce(workspace, chosen, await newlyHeard(workspace, news.items));
    // A reminder's follow-up must open without signal.
    await workspace.savePages();
    // The session stops with this run, which would cut off what it is sending.
    await workspace.sync();
  } finally {
    if (session.store.getState().expired) await alerts.clear();
    release();
  }
}
