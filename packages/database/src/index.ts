export { expectManyInserts, LONG_PATIENCE_MS, type Queries } from "./connection";
export { type Database, LEAST_CONNECTIONS, openDatabase } from "./database";
export { isUnavailable, SetupError, sqlStateOf, sqlStates } from "./errors";
export { connect, migrationsFolder } from "./prepare";
export { listenForSignals, type Signals } from "./signals";
export type { UserDatabase } from "./user-database";
export { empty, join, raw, type Sql, default as sql } from "sql-template-tag";
