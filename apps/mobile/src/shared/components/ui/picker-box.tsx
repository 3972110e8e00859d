import { typeScale } from "@placecard/brand";
import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";

import { t } from "@/shared/lib/i18n/i18n";
import { usePalette } from "@/shared/lib/theme/theme";

import { Button } from "./button";
import type { ChoiceProps } from "./chips";
import { Icon } from "./icon";
import { SelectBox } from "./select-box";
import { Sheet, useSheet } from "./sheet";
import { fieldBox } from "./text-field";

function SystemPicker<T extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<T>): ReactNode {
  const { ink, quiet } = usePalette();
  const text = { color: ink, fontFamily: "Inter400" };
  return (
    <Picker
      aria-label={label}
      mode="dropdown"
      selectedValue={value ?? undefined}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={quiet}
      itemStyle={text}
      style={{
        ...text,
        fontSize: typeScale.body[0],
        width: "100%",
        minHeight: 52,
        backgroundColor: "transparent",
      }}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.value} label={choice.label} value={choice.value} />
      ))}
    </Picker>
  );
}

/** On iOS the picker is a tall wheel, so it opens in a sheet, and the choice counts once it has stopped there. */
function WheelPicker<T extends string>({ onChange, ...props }: ChoiceProps<T>): ReactNode {
  const { label, error, choices, value } = props;
  const [turned, setTurned] = useState<T | null>(null);
  const sheet = useSheet();

  function finish(): void {
    if (turned && turned !== value) onChange(turned);
    sheet.onClose();
  }

  return (
    <>
      <SelectBox
        label={label}
        error={error}
        value={choices.find((choice) => choice.value === value)?.label}
        placeholder={label}
        onPress={sheet.show}
      />
      <Sheet {...sheet} title={label} steady onHidden={() => setTurned(null)}>
        <SystemPicker<T> {...props} value={turned ?? value} onChange={setTurned} />
        <Button look="main" label={t("common.done")} onPress={finish} />
      </Sheet>
    </>
  );
}

/** The platform's own picker, in a field's box. */
export function PickerBox<T extends string>(props: ChoiceProps<T>): ReactNode {
  if (Platform.OS === "ios") return <WheelPicker {...props} />;
  return (
    <View className={fieldBox(props.error)}>
      <SystemPicker {...props} />
      {Platform.OS === "web" && (
        <View className="pointer-events-none absolute right-4">
          <Icon glyph={ChevronDown} tone="quiet" />
        </View>
      )}
    </View>
  );
}
