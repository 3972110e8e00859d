import { id, parseOrRefuse } from "@placecard/domain";
import { Hono } from "hono";
import type { FC } from "hono/jsx";
import { ScrollText } from "lucide-static";
import * as z from "zod";

import { listLog, type LogKind, logKinds, type LogLine } from "../../modules/log/log.queries";
import type { ConsoleEnv } from "../frame/context";
import { Actions, type Column, Empty, LinkButton, Page, Table, Time } from "../ui";

const PAGE_LINES = 50;

const filterSchema = z.object({ kind: z.enum(logKinds).optional(), before: id.optional() });
type Filter = z.infer<typeof filterSchema>;

const kindLabels: Record<LogKind, string> = {
  sign_in: "Sign-ins",
  export: "Exports",
  change: "Changes",
};

const columns: Column<LogLine>[] = [
  { heading: "What", cell: (line) => <strong>{line.text}</strong> },
  { heading: "Who", cell: (line) => line.actor_name ?? "Command line" },
  // A server that listens on every address sees IPv4 ones in their IPv6 form.
  { heading: "From", cell: (line) => line.address?.replace(/^::ffff:/, "") },
  { heading: "When", cell: (line) => <Time instant={line.at} />, end: true },
];

function logAddress(filter: Filter): string {
  return `/admin/log?${new URLSearchParams(Object.entries(filter).filter(([, value]) => value))}`;
}

const LogPage: FC<Filter & { lines: LogLine[]; hasOlder: boolean }> = ({
  kind,
  before,
  lines,
  hasOlder,
}) => (
  <Page title="Log">
    <nav class="chips" aria-label="Kinds of line">
      {[undefined, ...logKinds].map((each) => (
        <a
          class="chip"
          href={logAddress({ kind: each })}
          aria-current={each === kind ? "true" : undefined}
        >
          {each ? kindLabels[each] : "All"}
        </a>
      ))}
    </nav>
    {lines.length > 0 ? (
      <Table label="Log" columns={columns} rows={lines} />
    ) : (
      <Empty icon={ScrollText} text="Nothing of this kind has happened yet." />
    )}
    <Actions>
      {before && <LinkButton href={logAddress({ kind })}>Newest</LinkButton>}
      {hasOlder && (
        <LinkButton href={logAddress({ kind, before: lines.at(-1)?.id })}>Older</LinkButton>
      )}
    </Actions>
  </Page>
);

export function logPages(): Hono<ConsoleEnv> {
  return new Hono<ConsoleEnv>().get("/", async (c) => {
    const filter = parseOrRefuse(filterSchema, c.req.query());
    const lines = await c.var.inOrganization((queries) => listLog(queries, filter, PAGE_LINES + 1));
    return c.render(
      <LogPage
        {...filter}
        lines={lines.slice(0, PAGE_LINES)}
        hasOlder={lines.length > PAGE_LINES}
      />,
    );
  });
}
