import type { Queries } from "@placecard/database";
import type { Organization } from "@placecard/domain";
import type { Context, Hono } from "hono";

import type { Services } from "../../lib/services";
import { type Actor, writeLog } from "../../modules/log/log.queries";

export type Administrator = Actor & { userId: string; name: string };

/** One entry of the navigation, with the pages under `/admin/<path>`. */
export type Section = {
  path: string;
  label: string;
  /** An icon of lucide-static. */
  icon: string;
  /** Left out of the navigation of a hotel that has no spaces. */
  needsSpaces?: true;
  pages(services: Services): Hono<ConsoleEnv>;
};

/** What every page behind the sign-in has in `c.var`. */
export type ConsoleEnv = {
  Variables: {
    administrator: Administrator;
    organization: Organization;
    /** A transaction that row-level security holds to the administrator's organization. */
    inOrganization<T>(work: (queries: Queries) => Promise<T>): Promise<T>;
    sections: Section[];
  };
};

export type ConsoleContext = Context<ConsoleEnv>;

/** Logs what the administrator did through a service that has a transaction of its own. */
export function logChange(c: ConsoleContext, text: string): Promise<void> {
  return c.var.inOrganization((queries) => writeLog(queries, c.var.administrator, "change", text));
}
