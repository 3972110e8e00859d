import { router, useLocalSearchParams } from "expo-router";

import { readServerAddress } from "@/shared/lib/api/server-address";

/** `address` is null when the link names no https:// server. */
export type LinkedServer = { address: string | null; dismiss(): void };

/** The server that `placecard://sign-in?server=…` names. Anyone can write such a link, so it is only an offer. */
export function useLinkedServer(): LinkedServer | null {
  const { server } = useLocalSearchParams();
  if (!server) return null;
  return {
    address: readServerAddress(String(server)),
    dismiss: () => router.setParams({ server: undefined }),
  };
}
