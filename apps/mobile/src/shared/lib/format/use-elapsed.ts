import { useEffect, useState } from "react";

/** Turns true `ms` after `since`, or after the component first showed. */
export function useElapsed(ms: number, since?: string): boolean {
  const [deadline] = useState(() => (since ? Date.parse(since) : Date.now()) + ms);
  const [elapsed, setElapsed] = useState(() => Date.now() >= deadline);
  useEffect(() => {
    const timer = setTimeout(() => setElapsed(true), Math.min(ms, deadline - Date.now()));
    return () => clearTimeout(timer);
  }, [deadline, ms]);
  return elapsed;
}
