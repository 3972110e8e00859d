import type { Database } from "@placecard/database";
import {
  differences,
  invalid,
  type Organization,
  organizationSchema,
  parseOrRefuse,
  startingCategories,
  startingTaskTypes,
} from "@placecard/domain";

import type { Services } from "../../lib/services";
import { type Actor, writeLog } from "../log/log.queries";
import {
  hasDeal,
  holdOffNewRecords,
  insertOrganization,
  lockOrganization,
  updateOrganization,
} from "./organization.queries";

type NewOrganization = { name: string; time_zone: string; currency: string; region: string };

export async function addOrganization(database: Database, input: NewOrganization): Promise<string> {
  const organization = parseOrRefuse(organizationSchema, {
    ...input,
    id: crypto.randomUUID(),
    categories: startingCategories,
    task_types: startingTaskTypes,
    staff_assign_tasks: false,
  });
  await insertOrganization(database.system, organization);
  return organization.id;
}

function describeChange(changed: Partial<Organization>): string[] {
  const { name, time_zone, currency, region, categories, task_types, staff_assign_tasks } = changed;
  return [
    name && `Renamed the organization to ${name}`,
    time_zone && `Set the time zone to ${time_zone}`,
    currency && `Set the currency to ${currency}`,
    region && `Set the phone region to ${region}`,
    categories && `Set the categories to ${categories.join(", ")}`,
    task_types && `Set the task types to ${task_types.join(", ")}`,
    staff_assign_tasks === true && "Let staff assign tasks to anyone",
    staff_assign_tasks === false && "Stopped staff assigning tasks to anyone",
  ].filter((line) => typeof line === "string");
}

/** A setting that `input` does not name stays as it is. */
export function changeOrganization(
  { database }: Services,
  actor: Actor,
  input: object,
): Promise<void> {
  return database.inOrganization(actor.orgId, async (queries) => {
    const before = await lockOrganization(queries);
    const after = parseOrRefuse(organizationSchema, { ...before, ...input, id: before.id });
    const changed = differences(before, after);
    if (changed.currency) {
      // Amounts are stored without their currency, so another one would change what they mean.
      await holdOffNewRecords(queries);
      if (await hasDeal(queries)) throw invalid({ currency: "locked" });
    }
    await updateOrganization(queries, after);
    for (const line of describeChange(changed)) await writeLog(queries, actor, "change", line);
  });
}
