import { type Ref, useEffect, useRef } from "react";

/** Someone who left a screen by keyboard comes back to the same row, rather than to its top. */
export function useFocusKept(open: boolean): Ref<HTMLElement> {
  const scene = useRef<HTMLElement>(null);
  const lastKeyed = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!open) return;
    // On the tab bar or in a sheet, the focus has not been lost.
    if (document.activeElement === document.body) lastKeyed.current?.focus({ preventScroll: true });

    function note({ type, target }: Event): void {
      lastKeyed.current = type === "keydown" && target instanceof HTMLButtonElement ? target : null;
    }
    const listening = new AbortController();
    for (const type of ["keydown", "pointerdown"])
      scene.current?.addEventListener(type, note, { signal: listening.signal });
    return () => listening.abort();
  }, [open]);

  return scene;
}
