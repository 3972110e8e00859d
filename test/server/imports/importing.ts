import { randomUUID } from "node:crypto";

import { importKinds } from "../../../apps/api/src/modules/imports/import-kinds";
import { importAtOnce } from "../../../apps/api/src/modules/imports/imports.service";
import { readLayout } from "../../../apps/api/src/modules/imports/layout";
import { importOptions } from "../../../apps/api/src/modules/imports/options";
import { planImport } from "../../../apps/api/src/modules/imports/plan";
import { tryImport } from "../../../apps/api/src/modules/imports/run-import";
import { commandLine } from "../../../apps/api/src/modules/log/log.queries";
import { openHotel } from "../../support/hotel";
import type { RealServer } from "../../support/real-server";

export const manyLeads = (count: number) =>
  ["Name,Phone", ...Array.from({ length: count }, (_, n) => `Ann,+91${8123000000 + n}`)].join("\n");

/** A new hotel, with the code that both the console and the command line import through. */
export async function importingHotel(server: RealServer, settings = {}) {
  const hotel = await openHotel(server, settings);
  const { database, files } = server.services;

  async function save(content: string | Buffer) {
    const name = randomUUID();
    await files.put(name, [Buffer.from(content)]);
    return files.pathOf(name);
  }

  const importer =
    (stores: boolean) =>
    async (kind: string, content: string | Buffer, chosen = {}, meanwhile = async () => {}) => {
      const options = importOptions.parse(chosen);
      const layout = await readLayout(importKinds[kind], await save(content), options);
      const plan = await planImport(importKinds[kind], layout, options);
      const added = { id: randomUUID(), kind, file_name: "list.csv", options };
      const run = {
        actor: commandLine(hotel.id),
        orgId: hotel.id,
        added,
        plan,
        now: new Date().toISOString(),
      };
      const rows = [];
      await (stores ? importAtOnce : tryImport)(database, run, (batch) => {
        rows.push(...batch);
        return meanwhile();
      });
      const those = (outcome) => rows.filter((row) => row.outcome === outcome);
      return {
        id: added.id,
        created: those("created").map(({ record }) => record),
        duplicates: those("duplicate").map(({ row }) => row),
        refused: those("refused").map(({ row, message }) => `${row}: ${message}`),
      };
    };

  return { ...hotel, save, tryFile: importer(false), importFile: importer(true) };
}
