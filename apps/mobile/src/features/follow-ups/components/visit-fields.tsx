import type { FollowUpFields } from "@placecard/domain";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import type { RecordForm } from "@/shared/components/form/use-record-form";
import { Toggle } from "@/shared/components/ui/toggle";
import { t } from "@/shared/lib/i18n/i18n";

import type { CheckIn } from "../lib/use-check-in";
import { CheckInToggle } from "./check-in-toggle";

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
        <CheckInToggle checkIn={checkIn} visit={{ checkin_at, checkin_lat, checkin_lng }} />
      )}
    </View>
  );
}
