import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { typeScale } from "@placecard/brand";
import type { ReactNode, Ref } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";

import { usePalette } from "@/shared/lib/theme/theme";

export type InputProps = Omit<TextInputProps, "style" | "className"> & { ref?: Ref<TextInput> };

/** Bare text entry, which fills the box around it. Styled by value, since the sheet's input takes no class. */
export function Input(props: InputProps): ReactNode {
  const { ink, quiet, accent } = usePalette();
  // The sheet's own input lifts the sheet above the keyboard, but throws in a browser.
  const inSheet = useBottomSheetInternal(true) !== null && Platform.OS !== "web";
  // The two differ only in the type of their ref.
  const Entry = (inSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return (
    <Entry
      placeholderTextColor={quiet}
      cursorColor={accent}
      textAlignVertical={props.multiline ? "top" : "center"}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: props.multiline ? 104 : 52,
        paddingVertical: 15,
        paddingHorizontal: 0,
        color: ink,
        fontFamily: "Inter400",
        fontSize: typeScale.body[0],
      }}
      {...props}
    />
  );
}
