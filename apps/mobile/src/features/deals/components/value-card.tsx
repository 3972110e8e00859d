import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/shared/components/ui/card";
import { Text } from "@/shared/components/ui/text";
import { useMoneyText } from "@/shared/lib/format/numbers";
import { t } from "@/shared/lib/i18n/i18n";

/** More characters than this do not fit a small phone in the largest type. */
const LONGEST_FIGURE = 12;

type ValueCardProps = {
  label: string;
  caption: string;
  value: { amount: string; expected_value: string };
  children: ReactNode;
};

/** An amount beside its expected value, for one deal or for all. */
export function ValueCard({ label, caption, value, children }: ValueCardProps): ReactNode {
  const moneyText = useMoneyText();
  const amount = moneyText(value.amount);
  return (
    <Card label={label} className="gap-3 p-5">
      <View>
        <Text variant="note" tone="quiet">
          {caption}
        </Text>
        <Text variant={amount.length > LONGEST_FIGURE ? "title" : "figure"}>{amount}</Text>
        <Text tone="quiet">
          {`${t("deal.fields.expected_value")} `}
          <Text variant="strong">{moneyText(value.expected_value)}</Text>
        </Text>
      </View>
      {children}
    </Card>
  );
}
