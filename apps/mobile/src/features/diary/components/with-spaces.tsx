import type { ReactNode } from "react";

import { useSpaces } from "../lib/use-diary";

/** An organization without spaces sees nothing of the diary, and asks the server for none of it. */
export function WithSpaces({ children }: { children: ReactNode }): ReactNode {
  return useSpaces().length > 0 && children;
}
