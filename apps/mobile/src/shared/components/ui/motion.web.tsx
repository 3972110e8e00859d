// A browser does these itself, so its first screen need not wait for Reanimated.

import type { ReactNode } from "react";

import { Box } from "./elements";

export function useReducedMotion(): boolean {
  return matchMedia("(prefers-reduced-motion: reduce)").matches;
}

export function Pulsing({ children }: { children: ReactNode }): ReactNode {
  return <Box className="web:motion-safe:animate-pulse">{children}</Box>;
}
