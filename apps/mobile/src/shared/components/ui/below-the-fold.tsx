import { type ReactNode, startTransition, useEffect, useState } from "react";

import { afterPaint } from "@/shared/lib/navigation/after-paint";

/** Draws its content once the rest of the screen is painted, which therefore opens sooner. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  const [due, setDue] = useState(false);
  // Not `useDeferredValue`, whose second render often starts before the paint.
  useEffect(() => afterPaint(() => startTransition(() => setDue(true))), []);
  return due && children;
}
