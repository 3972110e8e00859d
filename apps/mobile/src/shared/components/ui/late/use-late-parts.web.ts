import { useEffect } from "react";
import { create } from "zustand";

import { afterPaint } from "@/shared/lib/navigation/after-paint";

import type { LateParts } from "./use-late-parts";

const RETRY_MS = 2000;

const useLoaded = create<{ parts: LateParts | null }>(() => ({ parts: null }));
let loading: Promise<void> | undefined;

function load(): Promise<void> {
  return import("./parts").then(
    (parts) => useLoaded.setState({ parts }),
    () => void setTimeout(load, RETRY_MS),
  );
}

/** They are a script of their own, fetched as soon as the first screen is drawn. */
export function useLateParts(): LateParts | null {
  useEffect(() => afterPaint(() => void (loading ??= load())), []);
  return useLoaded(({ parts }) => parts);
}
