import { startTransition, useEffect, useState } from "react";

import { mainTabs } from "./tabs";

const BETWEEN_TABS_MS = 250;

/** The tabs to draw before they are tapped. One joins at a time, so that none holds up the start. */
export function useDrawnTabs(): string[] {
  const names = mainTabs().map(({ name }) => name);
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count === names.length) return;
    const timer = setTimeout(() => startTransition(() => setCount(count + 1)), BETWEEN_TABS_MS);
    return () => clearTimeout(timer);
  }, [count, names.length]);
  return names.slice(0, count);
}
