import { type ReactNode, useLayoutEffect, useState } from "react";

/**
 * Draws new content only once React is sure to keep it, still before the next frame. FlashList changes
 * its layouts as it renders, and so breaks on data from a transition that is then abandoned.
 */
export function Committed({ children }: { children: ReactNode }): ReactNode {
  const [committed, setCommitted] = useState(children);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the second render is the purpose
  useLayoutEffect(() => setCommitted(children), [children]);
  return committed;
}
