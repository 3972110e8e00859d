import { type Space, spaces } from "@placecard/domain";

import type { Table } from "../records/table";

export const spaceTable: Table<Space> = { kind: spaces, name: "spaces", where: () => [] };
