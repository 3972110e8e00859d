import { type FollowUp, parentOf } from "@placecard/domain";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import type { ReactNode } from "react";

import { CallButton } from "@/shared/components/records/quick-actions";
import { IconButton } from "@/shared/components/ui/button";
import { Box } from "@/shared/components/ui/elements";
import { PillButton } from "@/shared/components/ui/pill-button";
import { type Party, reachOut } from "@/shared/lib/device/reaching";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { isSmallPhone } from "@/shared/lib/theme/layout";

import { isDueVisit } from "../lib/follow-up-looks";

type Props = { followUp: FollowUp };

function partyOf(followUp: FollowUp): Party {
  return { name: followUp.parent_name, parent: parentOf(followUp), followUpId: followUp.id };
}

export function CallParentButton({ followUp }: Props): ReactNode {
  return <CallButton {...partyOf(followUp)} phone={followUp.parent_phone} />;
}

/** `compact` is for a row with no room for the words. */
export function CheckInButton({ followUp, compact }: Props & { compact?: boolean }): ReactNode {
  const action = {
    label: t("follow_up.checkIn.nowWith", { name: followUp.parent_name }),
    onPress: () => void reachOut({ ...partyOf(followUp), way: "visit" }, () => Promise.resolve()),
  };
  if (!compact) return <PillButton {...action} caption={t("follow_up.checkIn.now")} />;
  return (
    <Box className="rounded-full bg-well">
      <IconButton {...action} icon={MapPinCheck} />
    </Box>
  );
}

/** Does the follow-up straight from its row. */
export function FollowUpControl({ followUp }: Props): ReactNode {
  return isDueVisit(followUp, useToday()) ? (
    <CheckInButton followUp={followUp} compact={isSmallPhone()} />
  ) : (
    <CallParentButton followUp={followUp} />
  );
}
