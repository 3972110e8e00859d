import { type FollowUp, followUps, outcomes, parentOf } from "@placecard/domain";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { FormAssignee } from "@/shared/components/form/form-assignee";
import { FormChips } from "@/shared/components/form/form-chips";
import { FormRoute } from "@/shared/components/form/form-route";
import { FormScreen } from "@/shared/components/form/form-screen";
import { FormText } from "@/shared/components/form/form-text";
import { ArchiveButton } from "@/shared/components/records/archive-button";
import { CheckInRemark } from "@/shared/components/records/follow-up-marks";
import { Timeline } from "@/shared/components/timeline/timeline";
import { Button } from "@/shared/components/ui/button";
import { Field } from "@/shared/components/ui/field";
import { Row } from "@/shared/components/ui/row";
import { t } from "@/shared/lib/i18n/i18n";
import { openRecord } from "@/shared/lib/navigation/record-routes";

import { CallParentButton } from "../components/follow-up-control";
import { NextTimeField } from "../components/next-time-field";
import { ParentField } from "../components/parent-field";
import { ParentMark } from "../components/parent-mark";
import { StatusField } from "../components/status-field";
import { VisitFields } from "../components/visit-fields";
import { useCheckIn } from "../lib/use-check-in";
import { checkingInOn, useFollowUpForm } from "../lib/use-follow-up-form";

/** A saved follow-up stays with its parent, which is shown to open or call rather than to choose. */
function ParentRow({ followUp }: { followUp: FollowUp }): ReactNode {
  const { parent_name: name, parent_detail } = followUp;
  const parent = parentOf(followUp);
  return (
    <View className="-mt-3 border-b border-rule">
      <Row
        start={<ParentMark entity={parent.entity} name={name} />}
        title={name}
        note={parent_detail}
        control={<CallParentButton followUp={followUp} />}
        last
        onPress={() => openRecord(parent.entity, parent.id)}
      />
    </View>
  );
}

function FollowUpForm({ record }: { record?: FollowUp }): ReactNode {
  const form = useFollowUpForm(record);
  const checkIn = useCheckIn(checkingInOn(form));
  const status = useWatch({ control: form.control, name: "status" });

  return (
    <FormScreen
      form={form}
      buttons={
        <Button
          look="main"
          label={t("common.save")}
          busy={checkIn.saveWaits}
          onPress={checkIn.save}
          className="flex-1"
        />
      }
    >
      {record ? <ParentRow followUp={record} /> : <ParentField form={form} />}
      {record?.checkin_at ? (
        <Field label={t("follow_up.visit")}>
          <CheckInRemark visit={record} />
        </Field>
      ) : (
        <VisitFields form={form} checkIn={checkIn} />
      )}
      <StatusField form={form} />
      {status === "done" && <FormChips form={form} name="outcome" values={outcomes} columns={2} />}
      <NextTimeField form={form} />
      <FormAssignee form={form} name="assigned_to" />
      <FormText form={form} name="notes" as="paragraph" />
      {record && !form.touched && (
        <View className="items-center pt-2">
          <ArchiveButton kind={followUps} record={record} />
        </View>
      )}
      {record && <Timeline kind={followUps} id={record.id} />}
    </FormScreen>
  );
}

export function FollowUpFormScreen(): ReactNode {
  return <FormRoute kind={followUps} title={t("follow_up.one")} form={FollowUpForm} />;
}
