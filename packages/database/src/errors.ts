import pg from "pg";

/** A fault in how things are set up. Its message is one line that names the cure. */
export class SetupError extends Error {}

export function sqlStateOf(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

export const sqlStates = {
  foreignKeyViolation: "23503",
  insufficientPrivilege: "42501",
  exclusionViolation: "23P01",
} as const;

// Connection faults, deadlocks, exhausted resources, a database closed to connections, shutdowns,
// timeouts, and a standby that is not yet promoted.
const PASSING_STATES = /^(08|40|53|55000|57|25006|25P03)/;
const SOCKET_CALLS = new Set(["connect", "getaddrinfo"]);
const SOCKET_CODES = new Set([
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "EPIPE",
  "ETIMEDOUT",
]);
// pg gives these no code.
const LOST_CONNECTION =
  /^Connection terminated|is not queryable|^timeout (exceeded when trying|expired)|^Query read timeout|^Cannot use a pool after/;

/** Whether the database is away or busy, so that the same request may succeed later. */
export function isUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const state = sqlStateOf(error);
  if (state) return PASSING_STATES.test(state);
  const { code = "", syscall = "" } = error as NodeJS.ErrnoException;
  return (
    SOCKET_CODES.has(code) ||
    SOCKET_CALLS.has(syscall) ||
    LOST_CONNECTION.test(error.message) ||
    isUnavailable(error.cause)
  );
}
