import { dayIn, notFound } from "@placecard/domain";
import { Hono } from "hono";
import { Download } from "lucide-static";

import type { Services } from "../../lib/services";
import { exportKinds } from "../../modules/exports/export-columns";
import { countRecords } from "../../modules/exports/exports.queries";
import { exportCsv } from "../../modules/exports/exports.service";
import type { ConsoleEnv } from "../frame/context";
import { sendCsv } from "../frame/send-csv";
import { Actions, type Column, inWords, Page, PostButton, Table } from "../ui";

const columns: Column<{ name: string; count: number }>[] = [
  { heading: "Kind", cell: ({ name }) => <strong>{inWords(name)}</strong> },
  { heading: "Records", cell: ({ count }) => count.toLocaleString("en"), end: true },
  {
    heading: "Download",
    unheaded: true,
    end: true,
    cell: ({ name }) => (
      <Actions>
        <PostButton
          action={`/admin/export/${name}`}
          icon={Download}
          aria-label={`Download ${name}`}
        >
          Download
        </PostButton>
      </Actions>
    ),
  },
];

export function exportPages({ database, clock }: Services): Hono<ConsoleEnv> {
  return new Hono<ConsoleEnv>()
    .get("/", async (c) => {
      const rows = await c.var.inOrganization((queries) =>
        Promise.all(
          [...exportKinds].map(async ([name, kind]) => ({
            name,
            count: await countRecords(queries, kind),
          })),
        ),
      );
      return c.render(
        <Page title="Export">
          <p class="note">
            Each file is a CSV for any spreadsheet, with archived records too. Every download goes
            in the log.
          </p>
          <Table label="Exports" columns={columns} rows={rows} />
        </Page>,
      );
    })
    .post("/:name", async (c) => {
      const name = c.req.param("name");
      const kind = exportKinds.get(name);
      if (!kind) throw notFound("page");
      const today = dayIn(c.var.organization.time_zone, clock());
      return sendCsv(
        c,
        `${name}-${today}.csv`,
        await exportCsv(database, c.var.administrator, kind),
      );
    });
}
