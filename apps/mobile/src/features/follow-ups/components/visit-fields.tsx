import type { FollowUpFields } from "@placecard/domain";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import type { RecordForm } from "@/shared/components/form/use-record-form";
import { Remark } from "@/shared/components/ui/badge";
import { Button } from "@/shared/components/ui/button";
import { Sheet } from "@/shared/components/ui/sheet";
import { Text } from "@/shared/components/ui/text";
import { Toggle } from "@/shared/components/ui/toggle";
import { t } from "@/shared/lib/i18n/i18n";

import type { CheckIn } from "../lib/use-check-in";
import { CheckInRemark } from "./check-in-remark";

export function VisitFields({
  form,
  checkIn,
}: {
  form: RecordForm<FollowUpFields>;
  checkIn: CheckIn;
}): ReactNode {
  const [isVisit, checkin_at, checkin_lat, checkin_lng] = useWatch({
    control: form.control,
    name: ["is_visit", "checkin_at", "checkin_lat", "checkin_lng"],
  });
  const { phase } = checkIn;

  return (
    <View className="-mt-2 border-b border-rule">
      <Toggle
        label={t("follow_up.fields.is_visit")}
        value={isVisit}
        onChange={(on) => {
          form.change({ is_visit: on });
          if (!on) checkIn.clear();
        }}
      />
      {isVisit && (
        <View className="border-t border-rule" aria-live="polite">
          <Toggle
            label={t("follow_up.checkIn.label")}
            value={checkin_at !== null || phase !== "idle"}
            onChange={(on) => (on ? checkIn.start() : checkIn.clear())}
          >
            {phase === "locating" && (
              <Remark icon={LocateFixed} label={t("follow_up.checkIn.locating")} />
            )}
            <CheckInRemark visit={{ checkin_at, checkin_lat, checkin_lng }} />
            {phase === "denied" && (
              <Text variant="note" tone="quiet">
                {t("follow_up.checkIn.denied")}
              </Text>
            )}
          </Toggle>
        </View>
      )}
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
