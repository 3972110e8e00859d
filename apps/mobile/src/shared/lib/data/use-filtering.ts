import type { BaseFilters } from "@placecard/domain";
import { useState } from "react";

export type Filtering<Filters> = {
  typed: string;
  setTyped(text: string): void;
  /** What to list: the chosen filters, and the search as `q`. */
  filters: Filters;
  /** How many filters are on, the search aside. */
  count: number;
  choose<Name extends keyof Filters>(name: Name, value: Filters[Name] | undefined): void;
  reset(): void;
  /** Clears search and filters. Undefined when there is nothing to clear. */
  showAll?(): void;
};

export function useFiltering<Filters extends BaseFilters>(): Filtering<Filters> {
  const [typed, setTyped] = useState("");
  const [chosen, setChosen] = useState<Partial<Filters>>({});
  const q = typed.trim() || undefined;
  const count = Object.values(chosen).filter((value) => value !== undefined).length;

  function showAll(): void {
    setTyped("");
    setChosen({});
  }

  return {
    typed,
    setTyped,
    filters: { ...chosen, q } as Filters,
    count,
    choose: (name, value) => setChosen((previous) => ({ ...previous, [name]: value })),
    reset: () => setChosen({}),
    showAll: q || count > 0 ? showAll : undefined,
  };
}
