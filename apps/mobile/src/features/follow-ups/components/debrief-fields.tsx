import { type FieldProblems, outcomes } from "@placecard/domain";
import Calendar from "lucide-react-native/icons/calendar";
import PhoneCall from "lucide-react-native/icons/phone-call";
import PhoneForwarded from "lucide-react-native/icons/phone-forwarded";
import PhoneMissed from "lucide-react-native/icons/phone-missed";
import ThumbsDown from "lucide-react-native/icons/thumbs-down";
import type { ReactNode } from "react";

import { Chips, ChipsField } from "@/shared/components/ui/chips";
import { Field } from "@/shared/components/ui/field";
import { Text } from "@/shared/components/ui/text";
import { TextField } from "@/shared/components/ui/text-field";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { choicesOf, problemText } from "@/shared/lib/i18n/record-words";
import { useIdentity } from "@/shared/lib/session/use-session";

import { type Debrief, nextChoice, planOf } from "../lib/debrief";
import { quickChoices, timingOf } from "../lib/follow-up-looks";
import { usePlannedFor } from "../lib/planned";
import { MomentBoxes } from "./moment-boxes";

const icons = {
  spoke: PhoneCall,
  no_answer: PhoneMissed,
  call_back: PhoneForwarded,
  not_interested: ThumbsDown,
};

type DebriefFieldsProps = {
  debrief: Debrief;
  problems?: FieldProblems;
  onChange(values: Partial<Debrief>): void;
};

export function DebriefFields({ debrief, problems = {}, onChange }: DebriefFieldsProps): ReactNode {
  const today = useToday();
  const plan = planOf(debrief, usePlannedFor(debrief.parent), useIdentity().profile.id);
  const next = nextChoice(debrief, plan);
  const errorOf = (field: string): string | undefined =>
    problems[field] && problemText("follow_up", field, problems[field]);

  return (
    <>
      <ChipsField
        label={t("follow_up.fields.outcome")}
        error={errorOf("outcome")}
        columns={2}
        choices={choicesOf("follow_up", "outcome", outcomes).map((choice) => ({
          ...choice,
          icon: debrief.way === "visit" ? undefined : icons[choice.value],
        }))}
        value={debrief.outcome}
        onChange={(outcome) => onChange({ outcome })}
      />
      <TextField
        label={t("follow_up.debrief.note")}
        error={errorOf("notes")}
        multiline
        autoCapitalize="sentences"
        value={debrief.note}
        onChangeText={(note) => onChange({ note })}
      />
      <Field label={t("follow_up.next")} error={errorOf("next_at")}>
        {plan.ahead && (
          <Text variant="note" tone="quiet">
            {t("follow_up.debrief.ahead", { when: timingOf(plan.ahead, today).label })}
          </Text>
        )}
        <Chips<typeof next>
          label={t("follow_up.next")}
          columns={2}
          choices={[
            ...quickChoices(today),
            { value: "picked", label: t("follow_up.debrief.pick"), icon: Calendar },
            {
              value: "none",
              label: t(plan.ahead ? "follow_up.debrief.noOther" : "follow_up.debrief.none"),
            },
          ]}
          value={next}
          onChange={(chosen) => onChange({ next: chosen })}
        />
        {next === "picked" && (
          <MomentBoxes
            value={debrief.pickedAt}
            error={errorOf("next_at")}
            onChange={(pickedAt) => onChange({ pickedAt })}
          />
        )}
      </Field>
    </>
  );
}
