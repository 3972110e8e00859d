import { type Href, router } from "expo-router";

import type { Draft } from "@/shared/lib/sync/drafts";

export function openDraft({ route }: Draft): void {
  // The route was the router's own when the draft was stored.
  router.navigate(route as Href);
}
