import { typeScale } from "@placecard/brand";
import type { ReactNode, Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

import { usePalette } from "@/shared/lib/theme/theme";

import { KeyboardAwareInput } from "./keyboard";

export type InputProps = Omit<TextInputProps, "style" | "className"> & { ref?: Ref<TextInput> };

/** Bare text entry, which fills the box around it. Styled by value, since the sheet's input takes no class. */
export function Input(props: InputProps): ReactNode {
  const { ink, quiet, accent } = usePalette();
  return (
    <KeyboardAwareInput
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
