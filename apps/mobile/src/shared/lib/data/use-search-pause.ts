import { useEffect, useState } from "react";

const PAUSE_MS = 200;

/** False while a search is still being typed, so that the server is asked once and not at each key. */
export function useSearchPause(q: string | undefined): boolean {
  const [settled, setSettled] = useState(q);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(q), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [q]);
  return !q || settled === q;
}
