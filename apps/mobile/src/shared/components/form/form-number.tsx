import { type BaseFields, plainCharacters, readAmount } from "@placecard/domain";
import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";

import { decimalMark, useMoneyText } from "@/shared/lib/format/numbers";

import { Box } from "../ui/elements";
import type { FieldProps } from "../ui/field";
import { Text } from "../ui/text";
import { TextField } from "../ui/text-field";
import { type FieldOf, useField } from "./use-field";

// Text that is not understood stays in the form as typed, where the field's rule refuses it.

export function FormCount<Fields extends BaseFields>({
  unit,
  locked,
  ...field
}: FieldOf<Fields> & { unit?: string; locked?: boolean }): ReactNode {
  const { label, error, value, onChange } = useField<number | string, Fields>(field);
  const read = (text: string): number | string | null =>
    /^\d{1,9}$/.test(plainCharacters(text)) ? Number(plainCharacters(text)) : text || null;
  return (
    <TextField
      label={label}
      error={error}
      inputMode="numeric"
      selectTextOnFocus
      readOnly={locked}
      value={String(value ?? "")}
      onChangeText={(text) => onChange(read(text))}
      end={unit && <Text tone="quiet">{unit}</Text>}
    />
  );
}

const STORED = /^\d{1,12}\.\d\d$/;
/** Past this many characters, the amount as understood would crowd out the typed one. */
const LONGEST_BESIDE = 16;

export function FormMoney<Fields extends BaseFields>(field: FieldOf<Fields>): ReactNode {
  return <MoneyField {...useField<string, Fields>(field)} />;
}

type MoneyFieldProps = FieldProps & { value: string | null; onChange(value: string): void };

/** Takes the device's decimal mark and grouping, and shows what it understood. */
export function MoneyField({ label, error, value, onChange }: MoneyFieldProps): ReactNode {
  const [typed, setTyped] = useState("");
  const moneyText = useMoneyText();
  const read = (text: string): string => readAmount(text || "0", decimalMark) ?? text;
  const amount = value && STORED.test(value) ? value : null;
  const words = amount ? moneyText(amount) : "";
  const beside = words.length * useWindowDimensions().fontScale <= LONGEST_BESIDE;
  const understood = (
    <Text variant="label" tone="quiet" className="text-right">
      {words}
    </Text>
  );

  return (
    <Box className="gap-1">
      <TextField
        label={label}
        error={error}
        inputMode="decimal"
        placeholder="0"
        value={
          read(typed) === value
            ? typed
            : (amount?.replace(/\.00$/, "").replace(".", decimalMark) ?? value ?? "")
        }
        onChangeText={(text) => {
          setTyped(text);
          onChange(read(text));
        }}
        end={beside && understood}
      />
      {!beside && understood}
    </Box>
  );
}
