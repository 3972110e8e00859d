import type { Database } from "@placecard/database";
import {
  checklistItemFields,
  invalid,
  MOST_CHECKLIST_ITEMS,
  parseOrRefuse,
  Refusal,
} from "@placecard/domain";

import { type Actor, writeLog } from "../log/log.queries";
import { lockOrganization } from "../organization/organization.queries";
import { findColleagues } from "../people/people.queries";
import { checklistOf, deleteItem, requireItem, storeItem } from "./checklists.queries";

/** Adds an item, or changes the one with this id. Tasks that it has already made stay as they are. */
export async function saveChecklistItem(
  database: Database,
  actor: Actor,
  input: unknown,
  id?: string,
): Promise<void> {
  await database.inOrganization(actor.orgId, async (queries) => {
    await lockOrganization(queries);
    if (id) await requireItem(queries, id);
    const item = parseOrRefuse(checklistItemFields, input);
    if (item.assignee_id) {
      const [assignee] = await findColleagues(queries, [item.assignee_id]);
      if (!assignee?.active) throw invalid({ assignee_id: "invalid" });
    }
    const others = (await checklistOf(queries, item.category)).filter((each) => each.id !== id);
    if (others.length >= MOST_CHECKLIST_ITEMS)
      throw new Refusal("too_large", `A checklist may have ${MOST_CHECKLIST_ITEMS} tasks at most`);

    await storeItem(queries, id ?? crypto.randomUUID(), item);
    const deed = id ? `Changed “${item.title}” in` : `Added “${item.title}” to`;
    await writeLog(queries, actor, "change", `${deed} the ${item.category} checklist`);
  });
}

export function removeChecklistItem(database: Database, actor: Actor, id: string): Promise<void> {
  return database.inOrganization(actor.orgId, async (queries) => {
    await lockOrganization(queries);
    const { title, category } = await requireItem(queries, id);
    await deleteItem(queries, id);
    await writeLog(queries, actor, "change", `Removed “${title}” from the ${category} checklist`);
  });
}
