import { useLayoutEffect, useState } from "react";

/**
 * Gives a value only once React is sure to keep it, still before the next frame. FlashList changes
 * its layouts as it renders, and so breaks on data from a transition that is then abandoned.
 */
export function useCommitted<T>(items: T[]): T[] {
  const [committed, setCommitted] = useState(items);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the second render is the purpose
  useLayoutEffect(() => setCommitted(items), [items]);
  return committed;
}
