import { type Handler, Hono } from "hono";

import type { Services } from "../../../lib/services";
import { handOver } from "../../../modules/handover/handover.service";
import { issueResetLink } from "../../../modules/invitations/invitations.service";
import { endSessions, setActive, setDetails } from "../../../modules/members/members.service";
import { done } from "../../frame/confirmation";
import { type ConsoleContext, type ConsoleEnv, logChange } from "../../frame/context";
import { type FormValues, pathId, submit } from "../../frame/forms";
import { LinkPage, PEOPLE, readAccess } from "./parts";
import { showPerson } from "./person.view";

/** Handles one of the page's forms. `work` gives the confirmation, or a page of its own. */
function personForm(
  part: "details" | "handover" | "button",
  work: (c: ConsoleContext, id: string, values: FormValues) => Promise<string | Response>,
): Handler<ConsoleEnv> {
  return (c) =>
    submit(
      c,
      async (values) => {
        const outcome = await work(c, pathId(c), values);
        return typeof outcome === "string" ? done(c, `${PEOPLE}/${pathId(c)}`, outcome) : outcome;
      },
      (form) => showPerson(c, { [part]: form }),
    );
}

export function personPages(services: Services): Hono<ConsoleEnv> {
  const save = personForm("details", async (c, id, values) => {
    await setDetails(services, c.var.administrator, id, { ...values, ...readAccess(values) });
    return "Saved";
  });
  const handWorkOver = personForm("handover", (c, id, { colleague }) =>
    handOver(services, c.var.administrator, id, colleague),
  );
  const signOut = personForm("button", async (c, id) => {
    const { name } = await endSessions(services, c.var.administrator, id);
    return `${name} is signed out everywhere`;
  });
  const deactivate = personForm("button", async (c, id) => {
    const { name } = await setActive(services, c.var.administrator, id, false);
    return `${name} is deactivated and signed out`;
  });
  const reactivate = personForm("button", async (c, id) => {
    const { name } = await setActive(services, c.var.administrator, id, true);
    return `${name} can sign in again`;
  });
  const resetPassword = personForm("button", async (c, id) => {
    const issued = await issueResetLink(services, c.var.organization.id, id);
    await logChange(c, `Made a password link for ${issued.name}`);
    if (!issued.link) return `A link to choose a new password is on its way to ${issued.email}`;
    return c.render(<LinkPage title="Password link" issued={issued} back={`${PEOPLE}/${id}`} />);
  });

  return new Hono<ConsoleEnv>()
    .get("/", (c) => showPerson(c))
    .post("/", save)
    .post("/hand-over", handWorkOver)
    .post("/end-sessions", signOut)
    .post("/deactivate", deactivate)
    .post("/reactivate", reactivate)
    .post("/reset-password", resetPassword);
}
