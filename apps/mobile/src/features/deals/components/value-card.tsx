import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/shared/components/ui/card";
import { Figure } from "@/shared/components/ui/figure";
import { Text } from "@/shared/components/ui/text";
import { useMoneyText } from "@/shared/lib/format/numbers";
import { t } from "@/shared/lib/i18n/i18n";

type ValueCardProps = {
  label: string;
  caption: string;
  value: { amount: string; expected_value: string };
  children: ReactNode;
};

/** An amount beside its expected value, for one deal or for all. */
export function ValueCard({ label, caption, value, children }: ValueCardProps): ReactNode {
  const moneyText = useMoneyText();
  return (
    <Card label={label} className="gap-3 p-5">
      <View>
        <Text variant="note" tone="quiet">
          {caption}
        </Text>
        <Figure text={moneyText(value.amount)} />
        <Text tone="quiet">
          {`${t("deal.fields.expected_value")} `}
          <Text variant="strong">{moneyText(value.expected_value)}</Text>
        </Text>
      </View>
      {children}
    </Card>
  );
}
