import { createEndpoint, editEndpoint, getEndpoint, listEndpoint } from "@placecard/domain";

import type { Router } from "../lib/router";
import { create, edit, readPage, readRecord } from "../modules/records/records.service";
import type { RecordTable, Table } from "../modules/records/table";

export function serveList(router: Router, table: Table): void {
  router.read(listEndpoint(table.kind), (database, { query }) => readPage(database, table, query));
  router.read(getEndpoint(table.kind), (database, { id }) => readRecord(database, table, id));
}

export function serveEdit(router: Router, table: RecordTable): void {
  router.write(editEndpoint(table.kind), (write, { id, body }) => edit(write, table, id, body));
}

/** List, get, create and edit. Serve a kind's fixed paths first, or `{id}` takes them. */
export function serveRecords(router: Router, table: RecordTable): void {
  serveList(router, table);
  router.write(createEndpoint(table.kind), (write, { body }) => create(write, table, body));
  serveEdit(router, table);
}
