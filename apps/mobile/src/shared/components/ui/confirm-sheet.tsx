import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "./button";
import { Sheet, type SheetState } from "./sheet";

type ConfirmSheetProps = SheetState & {
  title: string;
  note?: string;
  confirm: string;
  cancel: string;
  onConfirm(): void;
};

/** Asks before something that cannot be undone. `Alert.alert` does nothing in a browser. */
export function ConfirmSheet({
  confirm,
  cancel,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <View className="gap-2">
        <Button look="main" label={cancel} onPress={sheet.onClose} />
        <Button
          look="danger"
          label={confirm}
          onPress={() => {
            sheet.onClose();
            onConfirm();
          }}
        />
      </View>
    </Sheet>
  );
}
