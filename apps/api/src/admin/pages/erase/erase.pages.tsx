import { invalid, limits, parseOrRefuse, requiredText } from "@placecard/domain";
import { Hono } from "hono";

import type { Services } from "../../../lib/services";
import { erasePerson, reviewErasure } from "../../../modules/erasure/erasure.service";
import { findPeople } from "../../../modules/erasure/person";
import { done } from "../../frame/confirmation";
import type { ConsoleContext, ConsoleEnv } from "../../frame/context";
import { type FormState, pathId, submit } from "../../frame/forms";
import { ERASE, FindPage } from "./find.page";
import { ReviewPage } from "./review.page";

/** The search is posted, which keeps the name out of browsers' histories and proxies' logs. */
export function erasePages(services: Services): Hono<ConsoleEnv> {
  async function review(c: ConsoleContext, form?: FormState): Promise<Response> {
    const id = pathId(c);
    const traces = await reviewErasure(services, c.var.organization.id, id);
    return c.render(<ReviewPage id={id} traces={traces} form={form} />);
  }

  return new Hono<ConsoleEnv>()
    .get("/", (c) => c.render(<FindPage />))
    .post("/", (c) =>
      submit(
        c,
        async (values) => {
          const q = parseOrRefuse(requiredText(limits.shortText), values.q, "q");
          const { region } = c.var.organization;
          const found = await c.var.inOrganization((queries) => findPeople(queries, q, region));
          return c.render(<FindPage form={{ values }} found={found} />);
        },
        (form) => c.render(<FindPage form={form} />),
      ),
    )
    .get("/:id", (c) => review(c))
    .post("/:id", (c) =>
      submit(
        c,
        async ({ sure }) => {
          if (sure !== "on") throw invalid({ sure: "required" });
          await erasePerson(services, c.var.administrator, pathId(c));
          return done(c, ERASE, "Their details are erased");
        },
        (form) => review(c, form),
      ),
    );
}
