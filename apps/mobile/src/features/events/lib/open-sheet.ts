import { router } from "expo-router";

export function openEventSheet(dealId: string): void {
  router.navigate(`/deals/sheet/${dealId}`);
}
