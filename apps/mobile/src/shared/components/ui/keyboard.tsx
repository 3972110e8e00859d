import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ComponentPropsWithRef, ReactNode } from "react";
import { type ScrollViewProps, TextInput } from "react-native";

export {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

export const dismissKeyboardOnDrag: ScrollViewProps["keyboardDismissMode"] = "on-drag";

/** In a sheet it is the sheet's own input, which lifts the sheet above the keyboard. */
export function KeyboardAwareInput(props: ComponentPropsWithRef<typeof TextInput>): ReactNode {
  const inSheet = useBottomSheetInternal(true) !== null;
  const Entry = (inSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return <Entry {...props} />;
}
