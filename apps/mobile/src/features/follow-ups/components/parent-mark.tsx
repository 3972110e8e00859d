import type { Parent } from "@placecard/domain";
import Building from "lucide-react-native/icons/building";
import Handshake from "lucide-react-native/icons/handshake";
import type { ReactNode } from "react";

import { Avatar, IconWell } from "@/shared/components/ui/avatar";

const icons = { account: Building, deal: Handshake };

/** A lead, an account or a deal at the start of a row, as in its own list. */
export function ParentMark({
  entity,
  name,
}: {
  entity: Parent["entity"];
  name: string;
}): ReactNode {
  return entity === "lead" ? <Avatar name={name} /> : <IconWell icon={icons[entity]} />;
}
