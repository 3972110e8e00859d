import type { Ref } from "react";
import type { View } from "react-native";

/** A phone's navigator looks after the focus itself. */
export function useFocusKept(_open: boolean): Ref<View> {
  return null;
}
