import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { LeadDetail } from "../components/lead-detail";

export function LeadScreen(): ReactNode {
  return <LeadDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
