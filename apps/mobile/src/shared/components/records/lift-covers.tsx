import type { ReactNode } from "react";

/** A phone measures a covered screen as quickly as an open one. */
export function LiftCovers(): ReactNode {
  return null;
}
