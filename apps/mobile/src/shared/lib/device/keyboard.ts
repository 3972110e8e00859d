import { Platform } from "react-native";

/** A list's `keyboardDismissMode`. A browser would drop the focus at any scroll, also one that typing causes. */
export const dismissKeyboardOnDrag = Platform.OS === "web" ? "none" : "on-drag";
