import { type BaseRecord, id, invalid, parseOrRefuse } from "@placecard/domain";

import type { Services } from "../../lib/services";
import { type Actor, writeLog } from "../log/log.queries";
import { type Member, requireMember } from "../members/members.queries";
import { insertNotifications } from "../notifications/notifications.queries";
import { lockOrganization } from "../organization/organization.queries";
import { findProfileOf } from "../people/people.queries";
import { recordQuery } from "../records/records.queries";
import { readJson } from "../records/records.service";
import { lockDiary } from "../spaces/spaces.queries";
import { kindsOfWork, reassign, type Tally } from "./handover.queries";

/** Such as "3 leads and 1 follow-up". Empty when there is none. */
export function describeWork(tallies: Tally[]): string {
  return new Intl.ListFormat("en-GB").format(
    tallies
      .filter(({ count }) => count > 0)
      .map(
        ({ entity, count }) =>
          `${count.toLocaleString("en")} ${entity.replace("_", "-")}${count === 1 ? "" : "s"}`,
      ),
  );
}

export function canTakeOver(colleague: Member, leaver: Member): boolean {
  return colleague.active && colleague.role !== null && colleague.id !== leaver.id;
}

/**
 * Gives all of a leaver's open work to a colleague, and says what moved. The colleague's feed gets
 * only the first record of each kind, since hundreds of entries would bury everything else.
 */
export function handOver(
  { database, clock }: Services,
  actor: Actor,
  from: string,
  colleagueId: unknown,
): Promise<string> {
  const now = clock().toISOString();

  return database.inOrganization(actor.orgId, async (queries) => {
    await lockOrganization(queries);
    await lockDiary(queries);
    const leaver = await requireMember(queries, from);
    const colleague = await requireMember(queries, parseOrRefuse(id, colleagueId, "colleague"));
    if (!canTakeOver(colleague, leaver)) throw invalid({ colleague: "invalid" });
    const author = await findProfileOf(queries, actor);
    const handover = { from, to: colleague.id, by: author?.id ?? null, now };

    const tallies: Tally[] = [];
    for (const work of kindsOfWork) {
      const { entity, table } = work;
      const ids = await reassign(queries, work, handover);
      tallies.push({ entity, count: ids.length });
      const [entity_id] = ids;
      if (!entity_id || handover.to === handover.by) continue;
      const first = JSON.parse(
        await readJson(queries, recordQuery(table, entity_id)),
      ) as BaseRecord;
      const facts = {
        entity,
        entity_id,
        title: table.kind.title(first),
        actor_id: handover.by,
        due: null,
      };
      await insertNotifications(
        queries,
        actor.orgId,
        [{ ...facts, kind: "assigned", user_id: handover.to }],
        now,
      );
    }

    const moved = describeWork(tallies);
    if (!moved) return `${leaver.name} has no open work`;
    const outcome = `Handed ${moved} from ${leaver.name} to ${colleague.name}`;
    await writeLog(queries, actor, "change", outcome);
    return outcome;
  });
}
