import {
  type DealFields,
  deals,
  type DealStage,
  dealStages,
  isOpenStage,
  percentOf,
} from "@placecard/domain";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { AccountField } from "@/features/accounts/components/account-field";
import { DateWarning, LosingWarning } from "@/features/diary/components/deal-bookings";
import { EnquiryFields } from "@/features/diary/components/enquiry-fields";
import { WithSpaces } from "@/features/diary/components/with-spaces";
import { enquiryNames, useShowsEnquiry } from "@/features/leads/lib/enquiry";
import { FieldPair } from "@/shared/components/form/field-pair";
import { FormAssignee } from "@/shared/components/form/form-assignee";
import { FormChips } from "@/shared/components/form/form-chips";
import { FormDay } from "@/shared/components/form/form-day";
import { FormLostReason } from "@/shared/components/form/form-lost-reason";
import { FormCount, FormMoney } from "@/shared/components/form/form-number";
import { FormPicker } from "@/shared/components/form/form-picker";
import { FormText } from "@/shared/components/form/form-text";
import type { RecordForm } from "@/shared/components/form/use-record-form";
import { Text } from "@/shared/components/ui/text";
import { useMoneyText } from "@/shared/lib/format/numbers";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

import { movedTo } from "../lib/use-next-stage";

type Props = { form: RecordForm<DealFields> };

function ExpectedValue({ form }: Props): ReactNode {
  const [typedAmount, typedProbability] = useWatch({
    control: form.control,
    name: ["amount", "probability"],
  });
  const amount = deals.fields.amount.safeParse(typedAmount).data;
  const probability = deals.fields.probability.safeParse(typedProbability).data;
  const moneyText = useMoneyText();
  return (
    <View
      role="status"
      aria-label={t("deal.fields.expected_value")}
      className="flex-row flex-wrap items-center justify-between gap-x-3 border-b border-rule pb-3"
    >
      <Text variant="label">{t("deal.fields.expected_value")}</Text>
      <Text variant="title">
        {amount && probability !== undefined ? moneyText(percentOf(amount, probability)) : "–"}
      </Text>
    </View>
  );
}

function DealEnquiry({ form }: Props): ReactNode {
  const asked = useWatch({ control: form.control, name: enquiryNames });
  const [day] = asked;
  return (
    useShowsEnquiry(asked) && (
      <EnquiryFields form={form}>
        <WithSpaces>{form.seen && <DateWarning dealId={form.seen.id} day={day} />}</WithSpaces>
      </EnquiryFields>
    )
  );
}

/** `company` is the account that the deal gets when none is chosen. */
export function DealFormFields({ form, company }: Props & { company?: string | null }): ReactNode {
  const stage = useWatch({ control: form.control, name: "stage" });
  const { categories } = useIdentity().organization;

  function chooseStage(next: DealStage): void {
    form.change(movedTo(next, form.getValues()));
  }

  return (
    <>
      <FormText form={form} name="name" as="sentence" />
      <AccountField form={form} name="account_id" placeholder={company ?? undefined} />
      <FormMoney form={form} name="amount" />
      <FieldPair>
        <FormPicker form={form} name="stage" values={dealStages} onChoose={chooseStage} />
        <FormCount form={form} name="probability" unit="%" locked={!isOpenStage(stage)} />
      </FieldPair>
      {stage === "lost" && <FormLostReason form={form} name="lost_reason" />}
      <WithSpaces>
        {stage === "lost" && form.seen && <LosingWarning dealId={form.seen.id} />}
      </WithSpaces>
      <ExpectedValue form={form} />
      <FormDay form={form} name="expected_close" optional />
      <FormAssignee form={form} name="owner_id" />
      <FormChips form={form} name="category" values={categories} columns={3} />
      <DealEnquiry form={form} />
    </>
  );
}
