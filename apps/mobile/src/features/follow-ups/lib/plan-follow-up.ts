import { router } from "expo-router";

export function planFollowUp(leadId?: string): void {
  router.navigate({ pathname: "/follow-ups/new", params: { lead: leadId } });
}
