import { type ReactNode, useDeferredValue } from "react";

/** Draws its content just after the rest of the screen, which therefore opens sooner. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
