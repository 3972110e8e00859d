import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CheckInRemark } from "@/shared/components/records/follow-up-marks";
import { Remark } from "@/shared/components/ui/badge";
import { Button } from "@/shared/components/ui/button";
import { Sheet } from "@/shared/components/ui/sheet";
import { Text } from "@/shared/components/ui/text";
import { Toggle } from "@/shared/components/ui/toggle";
import { t } from "@/shared/lib/i18n/i18n";

import type { CheckIn, CheckInValues } from "../lib/use-check-in";

type CheckInToggleProps = { checkIn: CheckIn; visit: CheckInValues };

export function CheckInToggle({ checkIn, visit }: CheckInToggleProps): ReactNode {
  const { phase } = checkIn;
  return (
    <View className="border-t border-rule" aria-live="polite">
      <Toggle
        label={t("follow_up.checkIn.label")}
        value={visit.checkin_at !== null || phase !== "idle"}
        onChange={(on) => (on ? checkIn.start() : checkIn.clear())}
      >
        {phase === "locating" && (
          <Remark icon={LocateFixed} label={t("follow_up.checkIn.locating")} />
        )}
        <CheckInRemark visit={visit} />
        {phase === "denied" && (
          <Text variant="note" tone="quiet">
            {t("follow_up.checkIn.denied")}
          </Text>
        )}
      </Toggle>
      <Sheet
        open={phase === "not-found"}
        onClose={checkIn.clear}
        title={t("follow_up.checkIn.failedTitle")}
        note={t("follow_up.checkIn.failedNote")}
      >
        <View className="gap-2">
          <Button look="main" label={t("common.retry")} onPress={checkIn.start} />
          <Button label={t("follow_up.checkIn.without")} onPress={checkIn.saveWithout} />
        </View>
      </Sheet>
    </View>
  );
}
