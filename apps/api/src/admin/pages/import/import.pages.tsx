import { Hono } from "hono";

import type { Services } from "../../../lib/services";
import {
  discardDraft,
  receiveDraft,
  recoverCutShort,
  startDraft,
} from "../../../modules/imports/drafts.service";
import { findImports, type Import, saveOptions } from "../../../modules/imports/imports.queries";
import { refusedCsv, requireImport, undoImport } from "../../../modules/imports/imports.service";
import { findTeam } from "../../../modules/imports/known.queries";
import { previewDraft } from "../../../modules/imports/preview";
import type { ConsoleContext, ConsoleEnv } from "../../frame/context";
import { type FormState, orShowAgain, pathId, submit } from "../../frame/forms";
import { sendCsv } from "../../frame/send-csv";
import { importAddress } from "./address";
import { optionsFrom } from "./choices";
import { DraftPage } from "./draft.page";
import { ImportsPage } from "./imports.page";
import { OutcomePage, UndoPage } from "./outcome.page";

const blankForm = (): FormState => ({ values: { kind: "leads" } });

function named(c: ConsoleContext): Promise<Import> {
  return c.var.inOrganization((queries) => requireImport(queries, pathId(c)));
}

async function showImports(c: ConsoleContext, form: FormState): Promise<Response> {
  return c.render(<ImportsPage form={form} imports={await c.var.inOrganization(findImports)} />);
}

export function importPages(services: Services): Hono<ConsoleEnv> {
  async function showImport(c: ConsoleContext, refused?: FormState): Promise<Response> {
    const found = await named(c);
    if (found.status !== "draft") return c.render(<OutcomePage of={found} />);
    const team = await c.var.inOrganization(findTeam);
    return c.render(
      <DraftPage
        draft={found}
        preview={await previewDraft(services, found)}
        team={team.map(({ id, name }) => ({ value: id, label: name }))}
        categories={c.var.organization.categories}
        refused={refused}
      />,
    );
  }

  return new Hono<ConsoleEnv>()
    .get("*", async (c, next) => {
      await recoverCutShort(services, c.var.organization.id);
      await next();
    })
    .get("/", (c) => showImports(c, blankForm()))
    .post("/", (c) => {
      const { values } = blankForm();
      const receive = async (): Promise<Response> => {
        const id = await receiveDraft(services, c.var.administrator, c.req.raw, values);
        return c.redirect(importAddress(id), 303);
      };
      return orShowAgain(c, values, receive, (form) => showImports(c, form));
    })
    .get("/:id", (c) => showImport(c))
    .post("/:id", (c) =>
      submit(
        c,
        async (values) => {
          const draft = await named(c);
          if (draft.status === "draft") {
            const options = optionsFrom(values, draft.options);
            await c.var.inOrganization((queries) => saveOptions(queries, draft.id, options));
            if (values.start)
              await startDraft(services, c.var.administrator, { ...draft, options });
          }
          return c.redirect(importAddress(draft.id), 303);
        },
        (form) => showImport(c, form),
      ),
    )
    .post("/:id/discard", async (c) => {
      await discardDraft(services, c.var.organization.id, (await named(c)).id);
      return c.redirect("/admin/import", 303);
    })
    .get("/:id/refused", async (c) => {
      const found = await named(c);
      return sendCsv(c, `refused-${found.kind}.csv`, refusedCsv(services.database, found));
    })
    .get("/:id/undo", async (c) => {
      const found = await named(c);
      return found.status === "done"
        ? c.render(<UndoPage of={found} />)
        : c.redirect(importAddress(found.id), 303);
    })
    .post("/:id/undo", async (c) => {
      await undoImport(
        services.database,
        c.var.administrator,
        pathId(c),
        services.clock().toISOString(),
      );
      return c.redirect(importAddress(pathId(c)), 303);
    });
}
