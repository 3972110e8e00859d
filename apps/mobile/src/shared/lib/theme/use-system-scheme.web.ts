import { useSyncExternalStore } from "react";

const DARK = "(prefers-color-scheme: dark)";

// Two lists, where react-native-web has one: Chromium sends no event to a list that is read just after a change.
const [heard, read] = [matchMedia(DARK), matchMedia(DARK)];

function subscribe(listener: () => void): () => void {
  heard.addEventListener("change", listener);
  return () => heard.removeEventListener("change", listener);
}

export function useSystemScheme(): "light" | "dark" {
  return useSyncExternalStore(subscribe, () => (read.matches ? "dark" : "light"));
}
